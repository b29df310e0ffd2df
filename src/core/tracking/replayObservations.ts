import type { Db } from '../database/database';
import { applyObservation } from '../detection/detector';
import {
  getUnsettledStartMs,
  takeSettledStops,
  type DetectorState,
} from '../detection/detectorState';
import type { DetectedStop, Observation } from '../detection/observation';
import { listProvisionalStops } from '../detection/provisionalStops';
import { toEpochHour, type Checkpoint } from './checkpoints';
import { getMaxEventTimeMs, type RecordingContext } from './recordingContext';

const PAGE_POINT_COUNT = 500;

export interface Replay {
  /** `stops` are all the detected stops that arrive at or after this time. */
  startMs: number;
  stops: DetectedStop[];
  checkpoints: Checkpoint[];
}

/** Returns the next observations after `afterMs` in time order, and the time that they reach. */
async function loadPage(
  db: Db,
  afterMs: number,
  maxEventTimeMs: number,
): Promise<{ observations: Observation[]; untilMs: number }> {
  const points = await db
    .selectFrom('points')
    .select(['recorded_at as recordedAtMs', 'lat as latitude', 'lon as longitude'])
    .select('accuracy_m as accuracyMeters')
    .where('recorded_at', '>', afterMs)
    .where('recorded_at', '<=', maxEventTimeMs)
    .where('source', '!=', 'import')
    .orderBy('recorded_at')
    .orderBy('lat')
    .orderBy('lon')
    .limit(PAGE_POINT_COUNT)
    .execute();
  const untilMs = points[PAGE_POINT_COUNT - 1]?.recordedAtMs ?? maxEventTimeMs;

  const markers = await db
    .selectFrom('location_markers')
    .select(['kind', 'recorded_at as recordedAtMs', 'lat as latitude', 'lon as longitude'])
    .where('recorded_at', '>', afterMs)
    .where('recorded_at', '<=', untilMs)
    .orderBy('recorded_at')
    .orderBy('kind')
    .orderBy('lat')
    .orderBy('lon')
    .execute();
  const periods = await db
    .selectFrom('recording_periods')
    .select(['started_at as recordedAtMs', 'coverage', 'stop_minutes as stopMinutes'])
    .where('started_at', '>', afterMs)
    .where('started_at', '<=', untilMs)
    .execute();

  // The sort is stable, so this order decides between equal times: a region exit precedes the
  // fix that was requested for it.
  const observations: Observation[] = [
    ...periods.map((period) => ({ ...period, kind: 'configuration' as const })),
    ...markers,
    ...points.map((point) => ({ ...point, kind: 'point' as const })),
  ];
  observations.sort((first, second) => first.recordedAtMs - second.recordedAtMs);
  return { observations, untilMs };
}

/** Runs the detector from `checkpoint` over every later observation. It writes nothing. */
export async function replayObservations(
  { db, clock }: RecordingContext,
  checkpoint: Checkpoint,
): Promise<Replay> {
  const state = JSON.parse(checkpoint.stateJson) as DetectorState;
  const startMs = getUnsettledStartMs(state) ?? checkpoint.processedUntilMs + 1;
  const maxEventTimeMs = getMaxEventTimeMs(clock);
  const settledStops: DetectedStop[] = [];
  const checkpoints: Checkpoint[] = [];
  let processedUntilMs = checkpoint.processedUntilMs;

  function addCheckpoint(): void {
    if (processedUntilMs === checkpoint.processedUntilMs) return;
    settledStops.push(...takeSettledStops(state));
    checkpoints.push({ processedUntilMs, stateJson: JSON.stringify(state) });
  }

  let afterMs = processedUntilMs;
  while (afterMs < maxEventTimeMs) {
    const { observations, untilMs } = await loadPage(db, afterMs, maxEventTimeMs);
    for (const observation of observations) {
      if (toEpochHour(observation.recordedAtMs) !== toEpochHour(processedUntilMs)) addCheckpoint();
      applyObservation(state, observation);
      processedUntilMs = observation.recordedAtMs;
    }
    afterMs = untilMs;
  }
  addCheckpoint();

  const stops = [...settledStops, ...listProvisionalStops(state, clock.getNowMs())];
  return { startMs, stops, checkpoints };
}
