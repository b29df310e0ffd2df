import { MINUTE_MS, SECOND_MS } from '../time/durations';
import { getCentroidDistanceMeters, isConfirmedByUser } from './cluster';
import { toStop } from './clusterStop';
import { finishDetection } from './detector';
import type { DetectorState } from './detectorState';
import type { DetectedStop } from './observation';
import { applySilence, clearExit, confirmExit, rejoinPrevious } from './transitions';

/** A faster exit from a stop is a jump of the fix until another point confirms it. */
const MAX_EXIT_METERS_PER_SECOND = 70;
/** After a gap of this length any speed is plausible. */
const MIN_FLIGHT_MS = 20 * MINUTE_MS;

function isPlausibleExit({ cluster, unconfirmedExit }: DetectorState): boolean {
  if (cluster === null || unconfirmedExit === null) return false;
  const gapMs = unconfirmedExit.recordedAtMs - cluster.lastMs;
  if (gapMs >= MIN_FLIGHT_MS) return true;
  const distanceMeters = getCentroidDistanceMeters(cluster, unconfirmedExit);
  return distanceMeters <= (gapMs / SECOND_MS) * MAX_EXIT_METERS_PER_SECOND;
}

/**
 * Returns the unsettled stops as they appear at `nowMs`, without changing `state`. Later
 * observations can move, extend or retract them.
 */
export function listProvisionalStops(state: DetectorState, nowMs: number): DetectedStop[] {
  const copy = JSON.parse(JSON.stringify(state)) as DetectorState;
  if (isPlausibleExit(copy)) confirmExit(copy);
  clearExit(copy);

  const isPresent = copy.cluster !== null && applySilence(copy, copy.cluster, nowMs);
  rejoinPrevious(copy);
  const { cluster } = copy;
  const isTracked = copy.coverage !== 'off' || (cluster !== null && isConfirmedByUser(cluster));
  const openStop = cluster && isPresent && isTracked ? toStop(cluster) : null;
  if (openStop === null) return finishDetection(copy);

  copy.cluster = null;
  return [...finishDetection(copy), { ...openStop, departedAtMs: null }];
}
