import type { Db } from '../database/database';
import type { FileStore } from '../files/fileStore';
import { CACHE_DIRECTORY, JOURNAL_DIRECTORY } from '../files/paths';

export interface StorageUsage {
  photoBytes: number;
  /** Spoken notes and videos. */
  recordingBytes: number;
  fileBytes: number;
  /** The database, and files that no entry accounts for, such as temporary exports. */
  otherBytes: number;
  totalBytes: number;
}

/** Walks every file, so it is too slow to repeat after each write. */
export async function getStorageUsage(db: Db, fileStore: FileStore): Promise<StorageUsage> {
  const rows = await db
    .selectFrom('entries')
    .select(({ fn }) => ['type', fn.sum<number | null>('size_bytes').as('size_bytes')])
    .groupBy('type')
    .execute();
  const getBytes = (type: string): number => rows.find((row) => row.type === type)?.size_bytes ?? 0;
  const photoBytes = getBytes('photo');
  const recordingBytes = getBytes('voice') + getBytes('video');
  const fileBytes = getBytes('file');
  const entryBytes = photoBytes + recordingBytes + fileBytes;

  const diskBytes =
    (await fileStore.getSizeBytes(JOURNAL_DIRECTORY)) +
    (await fileStore.getSizeBytes(CACHE_DIRECTORY));
  // An entry whose file is missing still states a size.
  const otherBytes = Math.max(0, diskBytes - entryBytes);
  return { photoBytes, recordingBytes, fileBytes, otherBytes, totalBytes: entryBytes + otherBytes };
}
