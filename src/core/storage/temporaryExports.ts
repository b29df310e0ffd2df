import { createId } from '../database/createId';
import type { FileStore } from '../files/fileStore';
import { CACHE_DIRECTORY } from '../files/paths';
import { DAY_MS } from '../time/durations';

export const EXPORTS_DIRECTORY = `${CACHE_DIRECTORY}/exports`;

/** The receiver of a share can still be reading the file after the share sheet has closed. */
const EXPORT_LIFETIME_MS = DAY_MS;

/** Returns an unused directory path for one export. Its name starts with `nowMs`. */
export function createExportDirectoryPath(nowMs: number): string {
  return `${EXPORTS_DIRECTORY}/${nowMs}-${createId()}`;
}

export async function deleteExpiredExports(fileStore: FileStore, nowMs: number): Promise<void> {
  for (const name of await fileStore.listDirectory(EXPORTS_DIRECTORY)) {
    // The absolute age also expires an export that was made while the clock was set ahead.
    const isRecent = Math.abs(nowMs - Number.parseInt(name, 10)) < EXPORT_LIFETIME_MS;
    if (!isRecent) await fileStore.delete(`${EXPORTS_DIRECTORY}/${name}`);
  }
}
