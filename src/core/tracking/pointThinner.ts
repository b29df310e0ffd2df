import type { LocationPoint } from '../detection/observation';
import { getDistanceMeters } from '../geo/coordinate';
import { MINUTE_MS } from '../time/durations';

const MIN_DISTANCE_METERS = 10;
const MAX_INTERVAL_MS = 2 * MINUTE_MS;

/**
 * Returns a predicate that accepts a fix 10 m or 2 minutes from the last one that it accepted.
 * It replaces the OS's distance filter, with which iOS can suspend the app.
 */
export function createPointThinner(): (point: LocationPoint) => boolean {
  let lastPoint: LocationPoint | null = null;
  return (point) => {
    const isRedundant =
      lastPoint !== null &&
      Math.abs(point.recordedAtMs - lastPoint.recordedAtMs) < MAX_INTERVAL_MS &&
      getDistanceMeters(lastPoint, point) < MIN_DISTANCE_METERS;
    if (!isRedundant) lastPoint = point;
    return !isRedundant;
  };
}
