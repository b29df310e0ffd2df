import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getLastPositionDistanceMeters, hasStayed, type Cluster } from './cluster';
import type { LocationPoint } from './observation';
import { estimateTravelMs, getWalkingMs, isWalk, MAX_LOCAL_TRIP_METERS } from './travelTime';

/** The walk to the edge of the exit region plus the time that the OS takes to report it. */
export const REGION_EXIT_DELAY_MS = 5 * MINUTE_MS;
/** Before a long trip, a shorter silence at a new position is a tunnel, a delay or boarding. */
const MIN_STAY_BEFORE_LONG_TRIP_MS = HOUR_MS;
/** An inaccurate point that is longer before the next accurate one is noise during the stay. */
const MAX_UNDERGROUND_TRIP_MS = 30 * MINUTE_MS;

/** Returns the departure that a trip of `distanceMeters` ending at `arrivalMs` implies. */
function subtractTravelTime(cluster: Cluster, arrivalMs: number, distanceMeters: number): number {
  const { lastMs } = cluster;
  const departureMs = Math.max(lastMs, arrivalMs - estimateTravelMs(distanceMeters));
  if (hasStayed(cluster)) return departureMs;

  if (distanceMeters > MAX_LOCAL_TRIP_METERS) {
    return departureMs - lastMs >= MIN_STAY_BEFORE_LONG_TRIP_MS ? departureMs : lastMs;
  }
  return isWalk(distanceMeters, arrivalMs - lastMs) ? lastMs : departureMs;
}

/** Returns when the device left its latest position in `cluster`, given the next point. */
export function estimateDepartureMs(cluster: Cluster, next: LocationPoint): number {
  const { exit, lastMs, inaccuratePoint } = cluster;
  if (exit?.kind === 'visit_departure') return lastMs;

  const distanceMeters = getLastPositionDistanceMeters(cluster, next);
  if (exit !== null && distanceMeters > MAX_LOCAL_TRIP_METERS) {
    // A phone that was in flight mode or underground reports the exit only at the other end.
    const departureMs = subtractTravelTime(cluster, next.recordedAtMs, distanceMeters);
    return Math.max(lastMs, Math.min(departureMs, exit.recordedAtMs - REGION_EXIT_DELAY_MS));
  }
  if (exit !== null) {
    const walkStartMs = next.recordedAtMs - getWalkingMs(distanceMeters);
    const earliestMs = Math.max(lastMs, exit.recordedAtMs - REGION_EXIT_DELAY_MS);
    const departureMs = Math.max(earliestMs, Math.min(exit.recordedAtMs, walkStartMs));
    return Math.min(departureMs, next.recordedAtMs);
  }

  // A phone that goes underground ends its silence with inaccurate points.
  const isPartOfTrip =
    inaccuratePoint !== null &&
    next.recordedAtMs - inaccuratePoint.recordedAtMs <= MAX_UNDERGROUND_TRIP_MS;
  if (!isPartOfTrip) return subtractTravelTime(cluster, next.recordedAtMs, distanceMeters);
  return subtractTravelTime(
    cluster,
    inaccuratePoint.recordedAtMs,
    Math.min(distanceMeters, getLastPositionDistanceMeters(cluster, inaccuratePoint)),
  );
}
