import type { Db } from '../database/database';
import { createDetectorState, type DetectorState } from '../detection/detectorState';
import { getSettings } from '../settings/settings';
import { findOpenStop } from '../stops/stopQueries';
import { MINUTE_MS } from '../time/durations';
import { findLatestCheckpoint, replaceCheckpoints } from './checkpoints';
import { closeStop } from './closeStop';
import { findLastPointMs } from './lastPoint';
import { getMaxEventTimeMs, type RecordingContext } from './recordingContext';
import { findCurrentPeriod, startPeriod } from './recordingPeriods';

/** The first fix after recording starts can come from the OS's cache. */
const MAX_INITIAL_FIX_AGE_MS = 5 * MINUTE_MS;

function resetCheckpoints(db: Db, state: DetectorState, afterMs: number): Promise<void> {
  return replaceCheckpoints(db, [{ processedUntilMs: afterMs, stateJson: JSON.stringify(state) }]);
}

/** Closes the open stop at its last point and begins detection afresh. `db` must be a transaction. */
export async function resetDetection(context: RecordingContext): Promise<void> {
  const { db, clock } = context;
  const openStop = await findOpenStop(db);
  if (openStop !== null) {
    const arrivedAtMs = openStop.arrival.epochMs;
    await closeStop(context, openStop, (await findLastPointMs(db, arrivedAtMs)) ?? arrivedAtMs);
  }

  const coverage = (await findCurrentPeriod(db))?.coverage ?? 'off';
  const { stop_minutes: stopMinutes } = await getSettings(db);
  await db.deleteFrom('location_markers').execute();
  await db.deleteFrom('recording_periods').execute();
  await db.deleteFrom('time_zone_periods').execute();
  await db.deleteFrom('detection_closures').execute();
  const nowMs = clock.getNowMs();
  await resetCheckpoints(db, createDetectorState(coverage, stopMinutes), nowMs - 1);
  await startPeriod(db, { startedAtMs: nowMs, coverage, stopMinutes });
}

/** Ensures a checkpoint that is not in the future. `db` must be a transaction. */
export async function prepareDetection(context: RecordingContext): Promise<void> {
  const { db, clock } = context;
  const checkpoint = await findLatestCheckpoint(db);
  if (checkpoint === undefined) {
    const state = createDetectorState('off', (await getSettings(db)).stop_minutes);
    await resetCheckpoints(db, state, clock.getNowMs() - MAX_INITIAL_FIX_AGE_MS);
  } else if (checkpoint.processedUntilMs > getMaxEventTimeMs(clock)) {
    // The clock was set back, so the state describes a time that has not come yet.
    await resetDetection(context);
  }
}
