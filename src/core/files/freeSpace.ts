import type { FileStore } from './fileStore';

/** Stays free during a backup, a restore or a photo import, so that recording can still write. */
const RESERVED_BYTES = 50_000_000;

/** Returns how many more bytes must be freed before writing `requiredBytes`, or 0. */
export async function getMissingBytes(
  fileStore: Pick<FileStore, 'getFreeBytes'>,
  requiredBytes: number,
): Promise<number> {
  return Math.max(0, requiredBytes + RESERVED_BYTES - (await fileStore.getFreeBytes()));
}
