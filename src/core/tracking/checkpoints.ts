import type { Db } from '../database/database';
import type { DetectorState } from '../detection/detectorState';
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

/** Replaces every checkpoint, so that detection begins with `state` after `afterMs`. */
export async function resetCheckpoints(
  db: Db,
  state: DetectorState,
  afterMs: number,
): Promise<void> {
  await db.deleteFrom('detector_checkpoints').execute();
  await db
    .insertInto('detector_checkpoints')
    .values({
      epoch_hour: INITIAL_EPOCH_HOUR,
      processed_until: afterMs,
      state: JSON.stringify(state),
    })
    .execute();
}

export async function saveCheckpoint(db: Db, checkpoint: Checkpoint): Promise<void> {
  const columns = { processed_until: checkpoint.processedUntilMs, state: checkpoint.stateJson };
  await db
    .insertInto('detector_checkpoints')
    .values({ epoch_hour: toEpochHour(checkpoint.processedUntilMs), ...columns })
    .onConflict((conflict) => conflict.column('epoch_hour').doUpdateSet(columns))
    .execute();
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
  await db.deleteFrom('location_markers').where('recorded_at', '<=', oldestMs).execute();
  await db
    .deleteFrom('detection_closures')
    .where('departed_at', '<', oldestMs - MAX_EXTENSION_GAP_MS)
    .execute();
}
