import type { Db } from '../database/database';
import { MAX_EXTENSION_GAP_MS } from '../detection/thresholds';
import { HOUR_MS } from '../time/durations';

/** An observation that arrives later than this is stored, but changes no stop. */
const RETENTION_MS = MAX_EXTENSION_GAP_MS;
const INITIAL_EPOCH_HOUR = 0;

export interface Checkpoint {
  processedUntilMs: number;
  stateJson: string;
}

export function toEpochHour(epochMs: number): number {
  return Math.floor(epochMs / HOUR_MS);
}

export async function findLatestCheckpoint(db: Db): Promise<Checkpoint | undefined> {
  return db
    .selectFrom('detector_checkpoints')
    .select(['processed_until as processedUntilMs', 'state as stateJson'])
    .orderBy('epoch_hour', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Returns the checkpoints, oldest first. */
export function listCheckpoints(db: Db): Promise<Checkpoint[]> {
  return db
    .selectFrom('detector_checkpoints')
    .select(['processed_until as processedUntilMs', 'state as stateJson'])
    .orderBy('epoch_hour')
    .execute();
}

/** Returns the time up to which observations can no longer change a stop. */
export async function getOldestCheckpointMs(db: Db): Promise<number> {
  const { processed_until: processedUntilMs } = await db
    .selectFrom('detector_checkpoints')
    .select('processed_until')
    .orderBy('epoch_hour')
    .limit(1)
    .executeTakeFirstOrThrow();
  return processedUntilMs;
}

export async function saveCheckpoint(
  db: Db,
  checkpoint: Checkpoint,
  epochHour = toEpochHour(checkpoint.processedUntilMs),
): Promise<void> {
  const columns = { processed_until: checkpoint.processedUntilMs, state: checkpoint.stateJson };
  await db
    .insertInto('detector_checkpoints')
    .values({ epoch_hour: epochHour, ...columns })
    .onConflict((conflict) => conflict.column('epoch_hour').doUpdateSet(columns))
    .execute();
}

/** Deletes the markers that precede every checkpoint, which no replay reads. */
async function pruneMarkers(db: Db): Promise<void> {
  const oldestMs = await getOldestCheckpointMs(db);
  await db.deleteFrom('location_markers').where('recorded_at', '<=', oldestMs).execute();
}

/** Replaces every checkpoint. Observations before the first of `checkpoints` change no stop. */
export async function replaceCheckpoints(db: Db, checkpoints: Checkpoint[]): Promise<void> {
  await db.deleteFrom('detector_checkpoints').execute();
  for (const [index, checkpoint] of checkpoints.entries()) {
    await saveCheckpoint(db, checkpoint, index === 0 ? INITIAL_EPOCH_HOUR : undefined);
  }
  await pruneMarkers(db);
}

/**
 * Makes the next run replay the observations stored at `times`. Call it in the transaction that
 * stores them: a process that is killed before detection then loses nothing.
 */
export async function invalidateCheckpoints(db: Db, times: number[]): Promise<void> {
  if (times.length === 0) return;
  const oldestMs = await getOldestCheckpointMs(db);
  const earliestMs = times.reduce(
    (earliest, timeMs) => (timeMs > oldestMs ? Math.min(earliest, timeMs) : earliest),
    Infinity,
  );
  if (earliestMs === Infinity) return;
  await db
    .deleteFrom('detector_checkpoints')
    .where('epoch_hour', '>=', toEpochHour(earliestMs))
    .where('processed_until', '>=', earliestMs)
    .execute();
}

/** Deletes working state older than the retention. One checkpoint remains to replay from. */
export async function pruneWorkingState(db: Db, processedUntilMs: number): Promise<void> {
  const newestExpiredHour = db
    .selectFrom('detector_checkpoints')
    .select((eb) => eb.fn.max('epoch_hour').as('epoch_hour'))
    .where('epoch_hour', '<', toEpochHour(processedUntilMs - RETENTION_MS));
  await db.deleteFrom('detector_checkpoints').where('epoch_hour', '<', newestExpiredHour).execute();

  const oldestMs = await getOldestCheckpointMs(db);
  await pruneMarkers(db);
  await db
    .deleteFrom('detection_closures')
    .where('departed_at', '<', oldestMs - MAX_EXTENSION_GAP_MS)
    .execute();
}
