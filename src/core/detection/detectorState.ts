import type { Cluster } from './cluster';
import type { ClosedStop, Coverage, LocationPoint } from './observation';

/** Plain JSON of bounded size. The detector changes it in place. */
export interface DetectorState {
  coverage: Coverage;
  stopMinutes: number;
  lastPointMs: number | null;
  /** The last stop, while a return can still continue it. */
  previous: Cluster | null;
  cluster: Cluster | null;
  /** Set while `cluster` follows `previous` with no point between them, so it can be an outlier. */
  directExit: { isJump: boolean } | null;
  /** A point outside `cluster`. It is an outlier if the next point is inside again. */
  unconfirmedExit: LocationPoint | null;
  /** The `inaccuratePoint` of the cluster that `unconfirmedExit` would start. */
  inaccuratePointAfterExit: LocationPoint | null;
  /** Stops that no later observation can change. `takeSettledStops` empties it. */
  settledStops: ClosedStop[];
}

export function createDetectorState(coverage: Coverage, stopMinutes: number): DetectorState {
  return {
    coverage,
    stopMinutes,
    lastPointMs: null,
    previous: null,
    cluster: null,
    directExit: null,
    unconfirmedExit: null,
    inaccuratePointAfterExit: null,
    settledStops: [],
  };
}

export function takeSettledStops(state: DetectorState): ClosedStop[] {
  return state.settledStops.splice(0);
}

/** Returns the earliest time at which a stop that is not settled in `state` can begin. */
export function getUnsettledStartMs(state: DetectorState): number | null {
  return (state.previous ?? state.cluster)?.firstMs ?? null;
}
