import { SECOND_MS } from '../time/durations';
import { getCentroidDistanceMeters } from './cluster';
import { toStop } from './clusterStop';
import { finishDetection } from './detector';
import type { DetectorState } from './detectorState';
import type { DetectedStop } from './observation';
import { applySilence, clearExit, confirmExit, rejoinPrevious } from './transitions';

/** A faster exit from a stop is a jump of the fix until another point confirms it. */
const MAX_EXIT_METERS_PER_SECOND = 70;

function isPlausibleExit({ cluster, unconfirmedExit }: DetectorState): boolean {
  if (cluster === null || unconfirmedExit === null) return false;
  const gapSeconds = (unconfirmedExit.recordedAtMs - cluster.lastMs) / SECOND_MS;
  const distanceMeters = getCentroidDistanceMeters(cluster, unconfirmedExit);
  return distanceMeters <= gapSeconds * MAX_EXIT_METERS_PER_SECOND;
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
  const isTracked = copy.coverage !== 'off' || cluster?.userPresenceMs !== null;
  const openStop = cluster && isPresent && isTracked ? toStop(cluster) : null;
  if (openStop === null) return finishDetection(copy);

  copy.cluster = null;
  return [...finishDetection(copy), { ...openStop, departedAtMs: null }];
}
