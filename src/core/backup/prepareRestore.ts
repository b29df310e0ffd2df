import type { SqliteEngine } from '../database/sqliteEngine';
import type { FileStore } from '../files/fileStore';
import { CONTENT_DIRECTORY_NAME, MEDIA_DIRECTORY_NAME } from '../files/paths';
import { finishInterruptedJobs } from '../import/recoverImports';
import { updateSearchIndex } from '../search/updateSearchIndex';
import { updateSettings } from '../settings/settings';
import {
  createTimeSlicer,
  forEachInBatches,
  type JobOptions,
  type TimeSlicer,
} from '../storage/job';
import { createStagingPath } from '../storage/journalReplacement';
import { getJournalSummary, type JournalSummary } from '../storage/journalSummary';
import { withStagedDatabase } from '../storage/stagedJournal';
import type { Archiver } from './archiver';
import { normalizePassword } from './backupPassword';
import { extractBackup, type ExtractedBackup, type ExtractionRefusal } from './extractBackup';
import { InvalidBackupError } from './InvalidBackupError';
import { loadTables } from './loadTables';

export type RestorePhase = 'extracting' | 'checking' | 'indexing';

interface RestoreDependencies {
  sqlite: SqliteEngine;
  fileStore: FileStore;
  archiver: Archiver;
}

interface RestoreOptions extends JobOptions<RestorePhase> {
  archiveUri: string;
  password: string | null;
}

/** A complete, validated journal that waits for `commitRestore` or `discardRestore`. */
export interface PreparedRestore {
  status: 'prepared';
  stagedDirectory: string;
  createdAtMs: number;
  summary: JournalSummary;
}

export type PrepareRestoreResult =
  PreparedRestore | ExtractionRefusal | { status: 'unreadable' | 'cancelled' };

interface RestoreJob extends RestoreDependencies, RestoreOptions {
  stagedDirectory: string;
  yieldIfDue: TimeSlicer;
}

/** Checks that every referenced file was extracted, and deletes those that nothing refers to. */
async function reconcileMedia(
  { fileStore, yieldIfDue }: RestoreJob,
  { manifest, directory }: ExtractedBackup,
  mediaPaths: string[],
): Promise<void> {
  const isReferencedByPath = new Map<string, boolean>();
  const names = await fileStore.listDirectory(`${directory}/${MEDIA_DIRECTORY_NAME}`);
  await forEachInBatches(names, yieldIfDue, (name) => {
    isReferencedByPath.set(`${MEDIA_DIRECTORY_NAME}/${name}`, false);
  });

  const knownMissingPaths = new Set(manifest.missing_media);
  await forEachInBatches(mediaPaths, yieldIfDue, (path) => {
    if (isReferencedByPath.has(path)) isReferencedByPath.set(path, true);
    else if (!knownMissingPaths.has(path)) throw new InvalidBackupError('A media file is missing.');
  });

  for (const [path, isReferenced] of isReferencedByPath) {
    if (!isReferenced) await fileStore.delete(`${directory}/${path}`);
  }
}

function buildStagedDatabase(job: RestoreJob, backup: ExtractedBackup): Promise<JournalSummary> {
  const { fileStore, yieldIfDue } = job;
  const { manifest, directory } = backup;
  return withStagedDatabase(job.sqlite, job.stagedDirectory, async (db) => {
    const mediaPaths = await loadTables({
      db,
      fileStore,
      directory,
      manifest,
      yieldIfDue,
      onProgress: (fraction) => job.onProgress?.({ phase: 'checking', fraction }),
    });
    await reconcileMedia(job, backup, mediaPaths);
    await finishInterruptedJobs(db);

    job.onProgress?.({ phase: 'indexing', fraction: 0 });
    await updateSearchIndex(db, job.signal);
    await updateSettings(db, {
      ...manifest.settings,
      last_backup_at: manifest.created_at,
      unsaved_content_since: null,
    });
    await yieldIfDue();
    return getJournalSummary(db);
  });
}

async function runRestoreJob(job: RestoreJob): Promise<PrepareRestoreResult> {
  const { fileStore, stagedDirectory } = job;
  const destinationDirectory = `${stagedDirectory}/extracted`;
  const backup = await extractBackup({
    ...job,
    destinationDirectory,
    onProgress: (fraction) => job.onProgress?.({ phase: 'extracting', fraction }),
  });
  if (backup.status !== 'extracted') return backup;
  const summary = await buildStagedDatabase(job, backup);

  // A journal without media has no such directory in its backup.
  const mediaDirectory = `${backup.directory}/${MEDIA_DIRECTORY_NAME}`;
  await fileStore.createDirectory(mediaDirectory);
  await fileStore.move(
    mediaDirectory,
    `${stagedDirectory}/${CONTENT_DIRECTORY_NAME}/${MEDIA_DIRECTORY_NAME}`,
  );
  await fileStore.delete(destinationDirectory);
  return { status: 'prepared', stagedDirectory, createdAtMs: backup.manifest.created_at, summary };
}

/** Builds and validates the journal of a backup beside the live one, which it never touches. */
export async function prepareRestore(
  dependencies: RestoreDependencies,
  options: RestoreOptions,
): Promise<PrepareRestoreResult> {
  const stagedDirectory = createStagingPath();
  let result: PrepareRestoreResult | null = null;
  try {
    result = await runRestoreJob({
      ...dependencies,
      ...options,
      password: normalizePassword(options.password),
      stagedDirectory,
      yieldIfDue: createTimeSlicer(options.signal),
    });
    return result;
  } catch (error) {
    if (options.signal?.aborted) return { status: 'cancelled' };
    if (error instanceof InvalidBackupError) return { status: 'unreadable' };
    throw error;
  } finally {
    if (result?.status !== 'prepared') await dependencies.fileStore.delete(stagedDirectory);
  }
}

export function discardRestore(fileStore: FileStore, restore: PreparedRestore): Promise<void> {
  return fileStore.delete(restore.stagedDirectory);
}
