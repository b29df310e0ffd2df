import type { SqliteEngine } from '../database/sqliteEngine';
import type { FileStore } from '../files/fileStore';
import { CONTENT_DIRECTORY_NAME, MEDIA_DIRECTORY_NAME } from '../files/paths';
import { updateSearchIndex } from '../search/updateSearchIndex';
import { updateSettings } from '../settings/settings';
import { visitInSlices, yieldUnlessCancelled, type JobOptions } from '../storage/job';
import { createStagingPath } from '../storage/journalReplacement';
import { getJournalSummary, type JournalSummary } from '../storage/journalSummary';
import { withStagedDatabase } from '../storage/stagedJournal';
import type { Archiver } from './archiver';
import { normalizePassword } from './backupPassword';
import { getMissingBytes } from './freeSpace';
import { InvalidBackupError } from './InvalidBackupError';
import { loadTables, readJsonFile } from './loadTables';
import { MANIFEST_PATH, parseManifest, TABLES_DIRECTORY_NAME, type Manifest } from './manifest';

/** An absolute path, a backslash or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^\/|\\|(^|\/)\.\.(\/|$)/;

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
  | PreparedRestore
  | { status: 'insufficient_storage'; missingBytes: number }
  | {
      status: 'password_required' | 'wrong_password' | 'unreadable' | 'newer_version' | 'cancelled';
    };

interface RestoreJob extends RestoreDependencies, RestoreOptions {
  stagedDirectory: string;
  /** The archive is extracted here, which puts the media at its final relative path. */
  contentDirectory: string;
}

interface ArchiveInventory {
  isEncrypted: boolean;
  requiredBytes: number;
}

async function inspectArchive(job: RestoreJob): Promise<ArchiveInventory> {
  const entries = await job.archiver.listEntries(job.archiveUri).catch(() => {
    throw new InvalidBackupError('The file is not a zip archive.');
  });
  const manifestEntry = entries.find((entry) => entry.path === MANIFEST_PATH);
  if (manifestEntry === undefined) throw new InvalidBackupError(`${MANIFEST_PATH} is missing.`);

  let requiredBytes = 0;
  await visitInSlices(entries, job.signal, ({ path, sizeBytes }) => {
    if (UNSAFE_PATH_PATTERN.test(path)) throw new InvalidBackupError('An entry path is unsafe.');
    // The rows exist twice until the chunk files are deleted.
    requiredBytes += path.startsWith(TABLES_DIRECTORY_NAME) ? 2 * sizeBytes : sizeBytes;
  });
  return { isEncrypted: manifestEntry.isEncrypted, requiredBytes };
}

async function extractEntries(
  job: RestoreJob,
  entryPaths: string[],
  onProgress?: (fraction: number) => void,
): ReturnType<Archiver['extractArchive']> {
  const { archiveUri, password, signal, contentDirectory: destinationDirectory } = job;
  try {
    const options = { archiveUri, destinationDirectory, password, entryPaths, signal, onProgress };
    return await job.archiver.extractArchive(options);
  } catch (error) {
    // The library reports a full disk and damaged data with the same code.
    if ((await getMissingBytes(job.fileStore, 0)) > 0) throw error;
    throw new InvalidBackupError('The archive could not be extracted.');
  }
}

/** Checks that every referenced file was extracted, and deletes those that nothing refers to. */
async function reconcileMedia(
  { fileStore, contentDirectory, signal }: RestoreJob,
  mediaPaths: string[],
  manifest: Manifest,
): Promise<void> {
  const isReferencedByPath = new Map<string, boolean>();
  const names = await fileStore.listDirectory(`${contentDirectory}/${MEDIA_DIRECTORY_NAME}`);
  await visitInSlices(names, signal, (name) => {
    isReferencedByPath.set(`${MEDIA_DIRECTORY_NAME}/${name}`, false);
  });

  const knownMissingPaths = new Set(manifest.missing_media);
  await visitInSlices(mediaPaths, signal, (path) => {
    if (isReferencedByPath.has(path)) isReferencedByPath.set(path, true);
    else if (!knownMissingPaths.has(path)) throw new InvalidBackupError('A media file is missing.');
  });

  for (const [path, isReferenced] of isReferencedByPath) {
    if (!isReferenced) await fileStore.delete(`${contentDirectory}/${path}`);
  }
}

async function buildStagedJournal(job: RestoreJob, manifest: Manifest): Promise<JournalSummary> {
  const { fileStore, contentDirectory: directory, signal } = job;
  const summary = await withStagedDatabase(job.sqlite, job.stagedDirectory, async (db) => {
    const onProgress = (fraction: number): void =>
      job.onProgress?.({ phase: 'checking', fraction });
    const mediaPaths = await loadTables({ db, fileStore, directory, manifest, signal, onProgress });
    await reconcileMedia(job, mediaPaths, manifest);
    job.onProgress?.({ phase: 'indexing', fraction: 0 });
    await updateSearchIndex(db);
    await updateSettings(db, {
      ...manifest.settings,
      last_backup_at: manifest.created_at,
      unsaved_content_since: null,
    });
    await yieldUnlessCancelled(signal);
    return getJournalSummary(db);
  });
  await fileStore.delete(`${directory}/${TABLES_DIRECTORY_NAME}`);
  await fileStore.delete(`${directory}/${MANIFEST_PATH}`);
  return summary;
}

async function runRestoreJob(initialJob: RestoreJob): Promise<PrepareRestoreResult> {
  const { isEncrypted, requiredBytes } = await inspectArchive(initialJob);
  if (isEncrypted && !initialJob.password) return { status: 'password_required' };
  const missingBytes = await getMissingBytes(initialJob.fileStore, requiredBytes);
  if (missingBytes > 0) return { status: 'insufficient_storage', missingBytes };

  const job = { ...initialJob, password: isEncrypted ? initialJob.password : null };
  if ((await extractEntries(job, [MANIFEST_PATH])) === 'wrong_password') {
    return { status: 'wrong_password' };
  }
  const manifestPath = `${job.contentDirectory}/${MANIFEST_PATH}`;
  const manifest = parseManifest(await readJsonFile(job.fileStore, manifestPath));
  if (manifest === 'newer_version') return { status: 'newer_version' };

  // The manifest is listed again because the library rejects a selection that matches nothing.
  const outcome = await extractEntries(
    job,
    [MANIFEST_PATH, TABLES_DIRECTORY_NAME, MEDIA_DIRECTORY_NAME],
    (fraction) => job.onProgress?.({ phase: 'extracting', fraction }),
  );
  // The password opened the manifest, so this is damage.
  if (outcome === 'wrong_password') throw new InvalidBackupError('An entry cannot be decrypted.');

  const summary = await buildStagedJournal(job, manifest);
  const { stagedDirectory } = job;
  return { status: 'prepared', stagedDirectory, createdAtMs: manifest.created_at, summary };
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
      contentDirectory: `${stagedDirectory}/${CONTENT_DIRECTORY_NAME}`,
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
