import { MINUTE_MS } from '../time/durations';
import {
  getCentroidDistanceMeters,
  getLastPositionDistanceMeters,
  isReported,
  type Cluster,
} from './cluster';
import type { DetectorState } from './detectorState';
import type { LocationPoint } from './observation';
import { EXIT_RADIUS_METERS } from './thresholds';
import { isFasterThanWalk } from './travelTime';

/** At one fix every 2 minutes, more points than this last longer than the default threshold. */
const MAX_OUTLIER_POINT_COUNT = 3;
const MAX_JUMP_GAP_MS = 5 * MINUTE_MS;
const MIN_PERIODIC_POINT_COUNT = 15;
/** Allows for the hours in which Android's Doze suspends its fixes. */
const MAX_PERIODIC_INTERVAL_MS = 10 * MINUTE_MS;

/** Whether the phone reports fixes while it is still, so that a real stop has many. */
function hasPeriodicPoints({ pointCount, firstMs, lastMs }: Cluster): boolean {
  return (
    pointCount >= MIN_PERIODIC_POINT_COUNT &&
    (lastMs - firstMs) / pointCount <= MAX_PERIODIC_INTERVAL_MS
  );
}

/** Whether `point` follows the last point of `cluster` at once, and too far away for a walk. */
export function isJump(cluster: Cluster, point: LocationPoint): boolean {
  const gapMs = point.recordedAtMs - cluster.lastMs;
  const distanceMeters = getLastPositionDistanceMeters(cluster, point);
  return gapMs <= MAX_JUMP_GAP_MS && isFasterThanWalk(distanceMeters, gapMs);
}

/**
 * Whether `next` shows that the cluster is a few fixes from a mislocated access point: it lies
 * directly between two points of the previous stop, and a real stop would have more points or a
 * slower way in and out.
 */
export function isOutlierCluster(state: DetectorState, next: LocationPoint): boolean {
  const { previous, cluster, directExit } = state;
  if (previous === null || cluster === null || directExit === null) return false;
  return (
    cluster.pointCount <= MAX_OUTLIER_POINT_COUNT &&
    !isReported(cluster) &&
    getCentroidDistanceMeters(previous, next) <= EXIT_RADIUS_METERS &&
    (hasPeriodicPoints(previous) || directExit.isJump || isJump(cluster, next))
  );
}
