import { getDistanceMeters } from '../geo/coordinate';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getLastCell, toCoordinate, type Cluster } from './cluster';
import type { LocationPoint } from './observation';
import { estimateTravelMs, getWalkingMs, MAX_LOCAL_TRIP_METERS } from './travelTime';

/** The walk to the edge of the exit region plus the time that the OS takes to report it. */
export const REGION_EXIT_DELAY_MS = 5 * MINUTE_MS;
/** Before a long trip, a shorter silence at a new position is a tunnel, a delay or boarding. */
const MIN_STAY_BEFORE_LONG_TRIP_MS = HOUR_MS;
/** A gap that a walk fills to within these factors is a walk. */
const SLOW_WALK_FACTOR = 1.3;
const FAST_WALK_FACTOR = 0.75;

/** Returns when the device left its latest position in `cluster`, given the next point. */
export function estimateDepartureMs(cluster: Cluster, next: LocationPoint): number {
  const { exit, lastMs } = cluster;
  if (exit?.kind === 'visit_departure') return lastMs;

  const distanceMeters = getDistanceMeters(toCoordinate(cluster, getLastCell(cluster)), next);
  const walkingMs = getWalkingMs(distanceMeters);
  if (exit !== null) {
    const walkStartMs = Math.min(exit.recordedAtMs, next.recordedAtMs - walkingMs);
    return Math.max(lastMs, walkStartMs, exit.recordedAtMs - REGION_EXIT_DELAY_MS);
  }

  const departureMs = Math.max(lastMs, next.recordedAtMs - estimateTravelMs(distanceMeters));
  const hasStayed =
    cluster.visitArrivalMs !== null ||
    cluster.userPresenceMs !== null ||
    lastMs - cluster.firstMs >= cluster.minDurationMs;
  if (hasStayed) return departureMs;

  if (distanceMeters > MAX_LOCAL_TRIP_METERS) {
    return departureMs - lastMs >= MIN_STAY_BEFORE_LONG_TRIP_MS ? departureMs : lastMs;
  }
  const gapMs = next.recordedAtMs - lastMs;
  const isWalk = gapMs >= walkingMs * FAST_WALK_FACTOR && gapMs <= walkingMs * SLOW_WALK_FACTOR;
  return isWalk ? lastMs : departureMs;
}
