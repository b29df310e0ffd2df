import type { JournalDatabase } from '../database/journalDatabase';
import type { SqliteEngine } from '../database/sqliteEngine';
import type { FileStore } from '../files/fileStore';
import { getMissingBytes } from '../files/freeSpace';
import {
  CONTENT_DIRECTORY,
  DATABASE_PATH,
  MEDIA_DIRECTORY_NAME,
  toStorePath,
} from '../files/paths';
import { deletePendingFiles } from '../media/pendingFiles';
import {
  createTimeSlicer,
  forEachInBatches,
  type JobOptions,
  type TimeSlicer,
} from '../storage/job';
import { createExportDirectoryPath, EXPORTS_DIRECTORY } from '../storage/temporaryExports';
import { getToday, type Clock } from '../time/clock';
import type { Archiver } from './archiver';
import { normalizePassword } from './backupPassword';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  MANIFEST_PATH,
  TABLES_DIRECTORY_NAME,
  type Manifest,
} from './manifest';
import { writeSnapshot } from './writeSnapshot';

export const BACKUP_MIME_TYPE = 'application/zip';

/** JSON rows are up to three times the size of the database, and exist twice during archiving. */
const TABLE_SPACE_FACTOR = 4;
const COMPRESSED_JSON_RATIO = 0.2;
/** Media does not compress, so compression is worth its time only when the tables are a large part. */
const MIN_TABLE_SHARE_TO_COMPRESS = 0.1;

export type BackupPhase = 'reading' | 'archiving' | 'checking';

export interface BackupDependencies {
  database: JournalDatabase;
  sqlite: SqliteEngine;
  fileStore: FileStore;
  archiver: Archiver;
  clock: Clock;
}

interface BackupOptions extends JobOptions<BackupPhase> {
  password: string | null;
}

export interface CreatedBackup {
  status: 'created';
  path: string;
  sizeBytes: number;
  createdAtMs: number;
  /** Files that entries refer to, but that are missing on this phone. */
  missingMediaCount: number;
}

export type BackupResult =
  | CreatedBackup
  | { status: 'insufficient_storage'; missingBytes: number }
  | { status: 'cancelled' };

interface BackupJob extends BackupDependencies, BackupOptions {
  /** Holds the manifest and the tables until they are archived. */
  workDirectory: string;
  archivePath: string;
  createdAtMs: number;
  mediaBytes: number;
  yieldIfDue: TimeSlicer;
}

/** Deletes earlier exports if the backup does not fit otherwise. Returns the bytes still missing. */
async function reclaimSpace(fileStore: FileStore, mediaBytes: number): Promise<number> {
  const databaseBytes = await fileStore.getSizeBytes(DATABASE_PATH);
  const requiredBytes = mediaBytes + TABLE_SPACE_FACTOR * databaseBytes;
  if ((await getMissingBytes(fileStore, requiredBytes)) === 0) return 0;
  await fileStore.delete(EXPORTS_DIRECTORY);
  return getMissingBytes(fileStore, requiredBytes);
}

/** Returns the paths that the archive must hold, and the manifest. */
async function writeWorkDirectory(
  job: BackupJob,
): Promise<{ expectedPaths: string[]; manifest: Manifest }> {
  const { fileStore, workDirectory, yieldIfDue } = job;
  const snapshot = await writeSnapshot(job, {
    directory: workDirectory,
    yieldIfDue,
    onProgress: (fraction) => job.onProgress?.({ phase: 'reading', fraction }),
  });

  const storedPaths = new Set<string>();
  const storedNames = await fileStore.listDirectory(toStorePath(MEDIA_DIRECTORY_NAME));
  await forEachInBatches(storedNames, yieldIfDue, (name) => {
    storedPaths.add(`${MEDIA_DIRECTORY_NAME}/${name}`);
  });
  const expectedPaths = [MANIFEST_PATH, ...snapshot.chunkPaths];
  const missingPaths: string[] = [];
  await forEachInBatches(snapshot.mediaPaths, yieldIfDue, (path) => {
    (storedPaths.has(path) ? expectedPaths : missingPaths).push(path);
  });

  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    format_version: BACKUP_FORMAT_VERSION,
    created_at: job.createdAtMs,
    settings: snapshot.settings,
    tables: snapshot.tables,
    missing_media: missingPaths,
  };
  await fileStore.writeText(`${workDirectory}/${MANIFEST_PATH}`, JSON.stringify(manifest, null, 2));
  return { expectedPaths, manifest };
}

async function writeArchive(job: BackupJob, tableBytes: number): Promise<void> {
  const isCompressed = tableBytes > MIN_TABLE_SHARE_TO_COMPRESS * job.mediaBytes;
  const expectedBytes = job.mediaBytes + tableBytes * (isCompressed ? COMPRESSED_JSON_RATIO : 1);
  job.onProgress?.({ phase: 'archiving', fraction: 0 });
  await job.archiver.createArchive({
    sourceDirectories: [job.workDirectory, CONTENT_DIRECTORY],
    archivePath: job.archivePath,
    password: job.password,
    isCompressed,
    signal: job.signal,
    onProgress: (writtenBytes) =>
      job.onProgress?.({ phase: 'archiving', fraction: Math.min(1, writtenBytes / expectedBytes) }),
  });
}

/**
 * Checks that the archive lists every file, and extracts the tables again, which verifies their
 * checksums and the password. Extracting the media too would need its size in free space again.
 */
async function verifyArchive(
  job: BackupJob,
  expectedPaths: string[],
  tableBytes: number,
): Promise<void> {
  const { fileStore, archiver, workDirectory, password, signal, yieldIfDue } = job;
  const archiveUri = fileStore.getUri(job.archivePath);
  job.onProgress?.({ phase: 'checking', fraction: 0 });

  const archivedPaths = new Set<string>();
  await forEachInBatches(await archiver.listEntries(archiveUri), yieldIfDue, (entry) => {
    if (entry.isEncrypted === (password !== null)) archivedPaths.add(entry.path);
  });
  await forEachInBatches(expectedPaths, yieldIfDue, (path) => {
    if (!archivedPaths.has(path)) throw new Error('The archive lacks an expected entry.');
  });

  await fileStore.delete(workDirectory);
  const outcome = await archiver.extractArchive({
    archiveUri,
    destinationDirectory: workDirectory,
    password,
    entryPaths: [MANIFEST_PATH, TABLES_DIRECTORY_NAME],
    signal,
    onProgress: (fraction) => job.onProgress?.({ phase: 'checking', fraction }),
  });
  if (outcome !== 'extracted' || (await fileStore.getSizeBytes(workDirectory)) !== tableBytes) {
    throw new Error('The tables in the archive differ from the snapshot.');
  }
}

async function runBackupJob(job: BackupJob): Promise<CreatedBackup> {
  const { fileStore, workDirectory, archivePath } = job;
  const { expectedPaths, manifest } = await writeWorkDirectory(job);
  const tableBytes = await fileStore.getSizeBytes(workDirectory);
  await writeArchive(job, tableBytes);
  await verifyArchive(job, expectedPaths, tableBytes);
  await fileStore.delete(workDirectory);
  return {
    status: 'created',
    path: archivePath,
    sizeBytes: await fileStore.getSizeBytes(archivePath),
    createdAtMs: job.createdAtMs,
    missingMediaCount: manifest.missing_media.length,
  };
}

/** Writes and checks a temporary backup file. Recording can continue meanwhile. */
export async function createBackup(
  dependencies: BackupDependencies,
  options: BackupOptions,
): Promise<BackupResult> {
  const { database, fileStore, clock } = dependencies;
  // The whole media directory is archived, so the files of deleted entries must be gone first.
  await deletePendingFiles({ db: database.db, fileStore, clock });
  await fileStore.createDirectory(CONTENT_DIRECTORY);

  const mediaBytes = await fileStore.getSizeBytes(CONTENT_DIRECTORY);
  const missingBytes = await reclaimSpace(fileStore, mediaBytes);
  if (missingBytes > 0) return { status: 'insufficient_storage', missingBytes };

  const createdAtMs = clock.getNowMs();
  const directory = createExportDirectoryPath(createdAtMs);
  try {
    return await runBackupJob({
      ...dependencies,
      ...options,
      password: normalizePassword(options.password),
      workDirectory: `${directory}/work`,
      archivePath: `${directory}/journal-backup-${getToday(clock)}.zip`,
      createdAtMs,
      mediaBytes,
      yieldIfDue: createTimeSlicer(options.signal),
    });
  } catch (error) {
    await fileStore.delete(directory);
    if (options.signal?.aborted) return { status: 'cancelled' };
    throw error;
  }
}
