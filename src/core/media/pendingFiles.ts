import { yieldToEventLoop } from '../async/yieldToEventLoop';
import type { Db } from '../database/database';
import type { FileStore } from '../files/fileStore';
import { toStorePath } from '../files/paths';
import type { Clock } from '../time/clock';
import { HOUR_MS } from '../time/durations';

export interface MediaStorage {
  db: Db;
  fileStore: FileStore;
  clock: Clock;
}

const RESERVATION_DURATION_MS = HOUR_MS;
const DELETION_BATCH_SIZE = 25;

async function scheduleDeletion(
  db: Db,
  mediaPaths: string[],
  deleteAfterMs: number,
): Promise<void> {
  await db
    .insertInto('pending_file_deletions')
    .values(mediaPaths.map((path) => ({ path, delete_after: deleteAfterMs })))
    .onConflict((conflict) => conflict.column('path').doUpdateSet({ delete_after: deleteAfterMs }))
    .execute();
}

/** Deletes the file of an interrupted write. Throws if an entry or a draft owns `mediaPath`. */
async function clearDestination({ db, fileStore }: MediaStorage, mediaPath: string): Promise<void> {
  if (!(await fileStore.exists(toStorePath(mediaPath)))) return;
  const pendingDeletion = await db
    .selectFrom('pending_file_deletions')
    .select('path')
    .where('path', '=', mediaPath)
    .executeTakeFirst();
  if (pendingDeletion === undefined) throw new Error(`mediaPath ${mediaPath} is in use.`);
  await fileStore.delete(toStorePath(mediaPath));
}

/**
 * Runs `writeFiles`, which creates `mediaPaths`. The files are deleted at once if it throws, and
 * after an hour unless an entry or a draft refers to them by then.
 */
export async function writeReservedFiles<Result>(
  storage: MediaStorage,
  mediaPaths: string[],
  writeFiles: () => Promise<Result>,
): Promise<Result> {
  for (const mediaPath of mediaPaths) await clearDestination(storage, mediaPath);
  await scheduleDeletion(
    storage.db,
    mediaPaths,
    storage.clock.getNowMs() + RESERVATION_DURATION_MS,
  );
  try {
    return await writeFiles();
  } catch (error) {
    for (const mediaPath of mediaPaths) await storage.fileStore.delete(toStorePath(mediaPath));
    throw error;
  }
}

/** Deletes the files whose deletion is due. A file that cannot be deleted is tried again later. */
export async function deletePendingFiles({ db, fileStore, clock }: MediaStorage): Promise<void> {
  const nowMs = clock.getNowMs();
  let lastPath = '';
  for (;;) {
    const rows = await db
      .selectFrom('pending_file_deletions')
      .select('path')
      .where('path', '>', lastPath)
      .where('delete_after', '<=', nowMs)
      .orderBy('path')
      .limit(DELETION_BATCH_SIZE)
      .execute();
    if (rows.length === 0) return;

    const paths = rows.map((row) => row.path);
    const results = await Promise.allSettled(
      paths.map((path) => fileStore.delete(toStorePath(path))),
    );
    const deletedPaths = paths.filter((_, index) => results[index]?.status === 'fulfilled');
    await db
      .deleteFrom('pending_file_deletions')
      .where('path', 'in', deletedPaths)
      // A path that was reserved again in the meantime keeps its reservation.
      .where('delete_after', '<=', nowMs)
      .execute();
    lastPath = paths.at(-1) ?? lastPath;
    await yieldToEventLoop();
  }
}
