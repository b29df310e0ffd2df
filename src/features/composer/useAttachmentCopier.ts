import { useEffect, useEffectEvent, useState } from 'react';
import { createAttachment, type AttachmentSource } from '../../core/entries/createAttachment';
import { addAttachment } from '../../core/entries/draft';
import type { DraftSession } from '../../core/entries/draftSession';
import { useServices } from '../../services/ServicesContext';
import type { Notice } from './ComposerNotice';

export interface AttachmentCopier {
  /** Sources that are still being copied. */
  pendingCount: number;
  /** Sources whose copy failed. Their temporary files are kept until the composer closes. */
  failedSources: AttachmentSource[];
  /** Copies `sources` into the journal one by one, and stores the draft after each. */
  attachSources(sources: AttachmentSource[]): Promise<{ hasFailedCopy: boolean }>;
  retryFailedSources(): void;
}

export function useAttachmentCopier(
  session: DraftSession,
  showNotice: (notice: Notice | null) => void,
): AttachmentCopier {
  const { database, fileStore, clock, imageProcessor, audioRecorder } = useServices();
  const [pendingCount, setPendingCount] = useState(0);
  const [failedSources, setFailedSources] = useState<AttachmentSource[]>([]);

  const deleteFailedSources = useEffectEvent(() => {
    void Promise.allSettled(failedSources.map(({ uri }) => fileStore.deleteTemporaryUri(uri)));
  });
  useEffect(() => () => deleteFailedSources(), []);

  async function attachSource(source: AttachmentSource): Promise<void> {
    if (session.isClosed()) return fileStore.deleteTemporaryUri(source.uri);
    const result = await createAttachment(
      { db: database.db, fileStore, clock, imageProcessor, audioRecorder },
      source,
    );
    if (result.status === 'rejected') return showNotice({ violation: result.violation });
    session.update((draft) => addAttachment(draft, result.attachment));
    await session.flush();
  }

  async function attachSources(sources: AttachmentSource[]): Promise<{ hasFailedCopy: boolean }> {
    let hasFailedCopy = false;
    setPendingCount((count) => count + sources.length);
    for (const source of sources) {
      try {
        await attachSource(source);
      } catch {
        hasFailedCopy = true;
        setFailedSources((previousSources) => [...previousSources, source]);
        showNotice('copy_failed');
      } finally {
        setPendingCount((count) => count - 1);
      }
    }
    return { hasFailedCopy };
  }

  return {
    pendingCount,
    failedSources,
    attachSources,
    retryFailedSources() {
      showNotice(null);
      setFailedSources([]);
      void attachSources(failedSources);
    },
  };
}
