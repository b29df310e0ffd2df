import type { FileStore } from './fileStore';

const LOW_STORAGE_BYTES = 200_000_000;

/** True when under 200 MB would be free after writing `requiredBytes`. */
export async function isStorageLow(
  fileStore: Pick<FileStore, 'getFreeBytes'>,
  requiredBytes = 0,
): Promise<boolean> {
  return (await fileStore.getFreeBytes()) - requiredBytes < LOW_STORAGE_BYTES;
}
