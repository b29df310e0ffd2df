import type { Db } from '../database/database';
import { runInTransaction } from '../database/runInTransaction';
import { findOpenStop } from '../stops/stopQueries';
import {
  findLatestCheckpoint,
  getOldestCheckpointMs,
  pruneWorkingState,
  saveCheckpoint,
  toEpochHour,
} from './checkpoints';
import { closeStop } from './closeStop';
import { eraseDeletedStops } from './eraseDeletedStops';
import type { RecordingContext } from './recordingContext';
import { replayObservations } from './replayObservations';
import { saveStops } from './saveStops';
import type { StoredStop } from './storedStops';
import { saveUserPresence } from './userPresence';

/** Returns the open stop that prevented saving, if any. */
async function replayAndSave(context: RecordingContext): Promise<StoredStop | null> {
  const checkpoint = await findLatestCheckpoint(context.db);
  if (checkpoint === undefined) return null;
  const replay = await replayObservations(context, checkpoint);

  return runInTransaction(context.db, async (trx) => {
    const undetectedOpenStop = await saveStops({ ...context, db: trx }, replay);
    if (undetectedOpenStop !== null) return undetectedOpenStop;
    const lastCheckpoint = replay.checkpoints.at(-1) ?? checkpoint;

    for (const nextCheckpoint of replay.checkpoints) await saveCheckpoint(trx, nextCheckpoint);
    if (toEpochHour(lastCheckpoint.processedUntilMs) !== toEpochHour(checkpoint.processedUntilMs)) {
      await pruneWorkingState(trx, lastCheckpoint.processedUntilMs);
    }
    await eraseDeletedStops(trx, context.clock.getNowMs());
    return null;
  });
}

/** Tells the detector that the device was at `stop` when that was last known to be open. */
async function markUserPresence(db: Db, stop: StoredStop, nowMs: number): Promise<void> {
  const atMs = Math.max(
    Math.min(stop.openAtMs ?? nowMs, nowMs),
    (await getOldestCheckpointMs(db)) + 1,
  );
  await saveUserPresence(db, stop, atMs);
}

/** Brings the stops up to date with the stored observations and the clock. */
export async function runDetection(context: RecordingContext): Promise<void> {
  const undetectedOpenStop = await replayAndSave(context);
  if (undetectedOpenStop === null) return;

  // The user edited this stop or wrote at it, which is evidence that the points do not give.
  await runInTransaction(context.db, (trx) =>
    markUserPresence(trx, undetectedOpenStop, context.clock.getNowMs()),
  );
  if ((await replayAndSave(context)) === null) return;

  // A stop that the detector still cannot follow must not block every later stop.
  const openStop = await findOpenStop(context.db);
  if (openStop !== null) await closeStop(context, openStop, context.clock.getNowMs());
  await replayAndSave(context);
}
