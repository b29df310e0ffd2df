import { applyObservation } from '../../src/core/detection/detector';
import { createDetectorState } from '../../src/core/detection/detectorState';
import type { Coverage, Observation } from '../../src/core/detection/observation';
import { listProvisionalStops } from '../../src/core/detection/provisionalStops';
import { toEpochMs, toMinuteRanges } from './traces';

/** Trace times are in minutes. */
export const HOUR = 60;
export const DAY = 24 * HOUR;
export const B_METERS = 2000;

interface Options {
  coverage?: Coverage;
  /** The default is the time of the last observation. */
  nowMinute?: number;
}

export function runDetector(observations: Observation[], coverage: Coverage = 'background') {
  const state = createDetectorState(coverage, 5);
  for (const observation of observations) applyObservation(state, observation);
  return state;
}

export function detectStops(observations: Observation[], { coverage, nowMinute }: Options = {}) {
  const nowMs = nowMinute === undefined ? observations.at(-1)!.recordedAtMs : toEpochMs(nowMinute);
  return listProvisionalStops(runDetector(observations, coverage), nowMs);
}

export function detectRanges(observations: Observation[], options?: Options) {
  return toMinuteRanges(detectStops(observations, options));
}
