import { useRef, useState } from 'react';
import type { AttachmentSource } from '../../core/entries/createAttachment';
import type { DraftSession } from '../../core/entries/draftSession';
import { MAX_PHOTO_COUNT, MAX_VIDEO_SECONDS } from '../../core/entries/entryLimits';
import type { MediaPickerResult, MediaSource } from '../../core/media/mediaPicker';
import { useServices } from '../../services/ServicesContext';
import type { Notice } from './ComposerNotice';
import { useAttachmentCopier, type AttachmentCopier } from './useAttachmentCopier';
import { useVoiceRecording, type LiveRecording } from './useVoiceRecording';

export interface MediaCapture extends Omit<AttachmentCopier, 'attachSources'> {
  /** True from the opening of a picker or the recorder until its result is in the draft. */
  isCapturing: boolean;
  liveRecording: LiveRecording | null;
  addPhotos(source: MediaSource): void;
  addVideo(source: MediaSource): void;
  addFile(): void;
  startRecording(): void;
  stopRecording(): void;
}

/** Adds media from the pickers and the recorder to the draft, one capture at a time. */
export function useMediaCapture(
  session: DraftSession,
  showNotice: (notice: Notice | null) => void,
): MediaCapture {
  const { mediaPicker, documentPicker } = useServices();
  const { attachSources, ...copier } = useAttachmentCopier(session, showNotice);
  const { liveRecording, recordVoice, stopRecording } = useVoiceRecording(showNotice);
  const [isCapturing, setIsCapturing] = useState(false);
  // A second tap can arrive before the state has rendered.
  const isCapturingRef = useRef(false);

  async function runCapture(getSources: () => Promise<AttachmentSource[]>): Promise<void> {
    if (isCapturingRef.current) return;
    isCapturingRef.current = true;
    setIsCapturing(true);
    showNotice(null);
    try {
      // Android can end the process while the camera is open.
      await session.flush();
      await attachSources(await getSources());
    } catch {
      showNotice('picker_failed');
    } finally {
      isCapturingRef.current = false;
      setIsCapturing(false);
    }
  }

  function toSources(
    type: 'photo' | 'video',
    source: MediaSource,
    result: MediaPickerResult,
  ): AttachmentSource[] {
    if (result.status === 'permission_denied') showNotice(`${source}_denied`);
    if (result.status === 'camera_unavailable') showNotice('camera_unavailable');
    return result.status === 'picked' ? result.media.map((media) => ({ type, ...media })) : [];
  }

  function addPhotos(source: MediaSource): void {
    const photoCount = session.getDraft().attachments.filter(({ type }) => type === 'photo').length;
    const maxCount = MAX_PHOTO_COUNT - photoCount;
    if (maxCount <= 0) return showNotice({ violation: 'too_many_photos' });
    void runCapture(async () =>
      toSources('photo', source, await mediaPicker.pickPhotos({ source, maxCount })),
    );
  }

  function addVideo(source: MediaSource): void {
    const options = { source, maxDurationSeconds: MAX_VIDEO_SECONDS };
    void runCapture(async () => toSources('video', source, await mediaPicker.pickVideo(options)));
  }

  function addFile(): void {
    void runCapture(async () => {
      const documents = await documentPicker.pickDocuments({ allowsMultiple: false });
      return documents.map((pickedDocument) => ({ type: 'file', ...pickedDocument }));
    });
  }

  return {
    ...copier,
    isCapturing: isCapturing || copier.pendingCount > 0,
    liveRecording,
    addPhotos,
    addVideo,
    addFile,
    startRecording: () => void runCapture(recordVoice),
    stopRecording,
  };
}
