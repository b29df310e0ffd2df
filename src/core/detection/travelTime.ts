import { MINUTE_MS, SECOND_MS } from '../time/durations';

const WALKING_METERS_PER_SECOND = 1.3;
const VEHICLE_METERS_PER_SECOND = 10;
const FLIGHT_METERS_PER_SECOND = 230;
const SLOW_WALK_FACTOR = 1.3;
const FAST_WALK_FACTOR = 0.75;
/** The walk to a vehicle. */
const ACCESS_WALK_METERS = 50;
const LONG_TRIP_OVERHEAD_MS = 15 * MINUTE_MS;
const FLIGHT_OVERHEAD_MS = 120 * MINUTE_MS;

/** Beyond this distance the route is too uncertain to infer a short stop from a gap. */
export const MAX_LOCAL_TRIP_METERS = 4000;

function getTravelMs(distanceMeters: number, metersPerSecond: number): number {
  return Math.round((distanceMeters / metersPerSecond) * SECOND_MS);
}

export function getWalkingMs(distanceMeters: number): number {
  return getTravelMs(distanceMeters, WALKING_METERS_PER_SECOND);
}

/** Whether a steady walk of `distanceMeters` fills `gapMs`, leaving no time for a stop. */
export function isWalk(distanceMeters: number, gapMs: number): boolean {
  return (
    !isFasterThanWalk(distanceMeters, gapMs) &&
    gapMs <= getWalkingMs(distanceMeters) * SLOW_WALK_FACTOR
  );
}

export function isFasterThanWalk(distanceMeters: number, gapMs: number): boolean {
  return gapMs < getWalkingMs(distanceMeters) * FAST_WALK_FACTOR;
}

/** Estimates the duration of a trip of which only the two ends were recorded. */
export function estimateTravelMs(distanceMeters: number): number {
  if (distanceMeters > MAX_LOCAL_TRIP_METERS) {
    return Math.min(
      LONG_TRIP_OVERHEAD_MS + getTravelMs(distanceMeters, VEHICLE_METERS_PER_SECOND),
      FLIGHT_OVERHEAD_MS + getTravelMs(distanceMeters, FLIGHT_METERS_PER_SECOND),
    );
  }
  const walkMeters = Math.min(distanceMeters, ACCESS_WALK_METERS);
  return (
    getWalkingMs(walkMeters) + getTravelMs(distanceMeters - walkMeters, VEHICLE_METERS_PER_SECOND)
  );
}
