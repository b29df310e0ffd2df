import type { Db } from '../database/database';
import type { Clock } from '../time/clock';
import { hasUnsavedChanges, type Draft } from './draft';
import { discardDraft, storeDraft } from './draftStore';
import type { OpenedDraft } from './openDraft';
import { saveDraft, type SaveDraftResult } from './saveDraft';

/**
 * A draft while it is edited. It outlives its screen, so a copy or a recording that ends after
 * the screen has gone still reaches the stored draft.
 */
export interface DraftSession {
  getDraft(): Draft;
  subscribe(listener: () => void): () => void;
  hasChanges(): boolean;
  /** True from the start of a save, unless it fails, and after a discard. */
  isClosed(): boolean;
  /** The change is stored within `AUTOSAVE_DELAY_MS`. */
  update(getChanges: (draft: Draft) => Partial<Draft>): void;
  /** Stores the draft at once. It does not reject: the next change is the retry. */
  flush(): Promise<void>;
  save(): Promise<SaveDraftResult>;
  discard(): Promise<void>;
}

export const AUTOSAVE_DELAY_MS = 500;

export function createDraftSession(
  { db, clock }: { db: Db; clock: Clock },
  { draft: initialDraft, savedDraft }: OpenedDraft,
): DraftSession {
  const listeners = new Set<() => void>();
  let draft = initialDraft;
  let storedDraft = initialDraft;
  let isClosed = false;
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  const hasChanges = (): boolean => hasUnsavedChanges(draft, savedDraft);

  function cancelAutosave(): void {
    clearTimeout(autosaveTimer);
    autosaveTimer = undefined;
  }

  async function flush(): Promise<void> {
    cancelAutosave();
    if (isClosed || draft === storedDraft) return;
    const flushedDraft = draft;
    try {
      await (hasChanges() ? storeDraft(db, draft, clock.getNowMs()) : discardDraft(db, draft.id));
      storedDraft = flushedDraft;
    } catch {
      // The draft is still in memory, and saving reports a full disk to the user.
    }
  }

  return {
    getDraft: () => draft,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    hasChanges,
    isClosed: () => isClosed,
    update(getChanges) {
      if (isClosed) return;
      draft = { ...draft, ...getChanges(draft) };
      // The timer is not restarted, so continuous typing is stored too.
      autosaveTimer ??= setTimeout(flush, AUTOSAVE_DELAY_MS);
      listeners.forEach((listener) => listener());
    },
    flush,
    async save() {
      // If the save fails and the process ends, the stored draft is all that remains.
      await flush();
      if (isClosed) throw new Error(`Draft ${draft.id} is closed.`);
      isClosed = true;
      try {
        const result = await saveDraft({ db, clock }, draft);
        isClosed = result.status === 'saved';
        return result;
      } catch (error) {
        isClosed = false;
        throw error;
      }
    },
    async discard() {
      cancelAutosave();
      isClosed = true;
      try {
        await discardDraft(db, draft.id);
      } catch (error) {
        isClosed = false;
        throw error;
      }
    },
  };
}
