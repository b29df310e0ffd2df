import type { PickedDocument } from '../files/documentPicker';
import type { JobOptions } from '../storage/job';
import type { ReplacementServices } from '../storage/replaceJournal';
import { createSerialQueue } from '../async/serialQueue';
import type { Archiver } from './archiver';
import { commitRestore } from './commitRestore';
import { openBackupFile, type OpenBackupFile } from './openBackupFile';
import {
  discardRestore,
  prepareRestore,
  type PreparedRestore,
  type PrepareRestoreResult,
  type RestorePhase,
} from './prepareRestore';

/** Owns the temporary files of restoring one picked document, across password attempts. */
export interface RestoreSession {
  prepare(
    password: string | null,
    options: JobOptions<RestorePhase>,
  ): Promise<PrepareRestoreResult>;
  /** Replaces the journal after `prepare` returned `prepared`. A rejection changes nothing. */
  commit(): Promise<void>;
  /** Deletes the temporary files, after any running call has settled. Never rejects. */
  close(): Promise<void>;
}

export function createRestoreSession(
  services: ReplacementServices & { archiver: Archiver },
  document: PickedDocument,
): RestoreSession {
  // Leaving the screen during a commit must not delete the journal that is being committed.
  const enqueue = createSerialQueue();
  let file: OpenBackupFile | null = null;
  let prepared: PreparedRestore | null = null;

  /** Maintenance deletes whatever remains after a failure. */
  async function closeFile(): Promise<void> {
    await file?.close().catch(() => undefined);
    file = null;
  }

  async function prepareFile(
    password: string | null,
    options: JobOptions<RestorePhase>,
  ): Promise<PrepareRestoreResult> {
    const opened = file ?? (await openBackupFile(services, document));
    if (opened.status !== 'open') return opened;
    file = opened;

    let isPasswordNeeded = false;
    try {
      const result = await prepareRestore(services, { ...options, archiveUri: file.uri, password });
      isPasswordNeeded = ['password_required', 'wrong_password'].includes(result.status);
      if (result.status === 'prepared') prepared = result;
      return result;
    } finally {
      // The copy can be gigabytes, and only another password attempt reads it again.
      if (!isPasswordNeeded) await closeFile();
    }
  }

  return {
    prepare: (password, options) => enqueue(() => prepareFile(password, options)),
    commit: () =>
      enqueue(async () => {
        const restore = prepared;
        if (restore === null) throw new Error('commit requires a prepared restore.');
        prepared = null;
        await commitRestore(services, restore);
      }),
    close: () =>
      enqueue(async () => {
        await closeFile();
        if (prepared) await discardRestore(services.fileStore, prepared).catch(() => undefined);
        prepared = null;
      }),
  };
}
