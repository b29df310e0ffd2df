import { isValidPoint, type LocationPoint } from '../detection/observation';
import { MAX_ACCURACY_METERS } from '../detection/thresholds';
import { SECOND_MS } from '../time/durations';
import type { LocationTracker } from './locationTracker';
import { hasLocationAccess, type Permissions } from './permissions';

export const CURRENT_POINT_TIMEOUT_MS = 10 * SECOND_MS;

/** Returns a fix that can locate a stop, or null. It prompts for access that was never requested. */
export async function requestCurrentPoint(services: {
  permissions: Permissions;
  locationTracker: LocationTracker;
}): Promise<LocationPoint | null> {
  const { permissions, locationTracker } = services;
  let permission = await permissions.getLocationPermission();
  if (permission.access === 'undetermined') {
    permission = await permissions.requestForegroundLocation();
  }
  if (!hasLocationAccess(permission) || !permission.areServicesEnabled) return null;

  const point = await locationTracker.getCurrentPoint(CURRENT_POINT_TIMEOUT_MS);
  if (point === null || !isValidPoint(point)) return null;
  return (point.accuracyMeters ?? 0) <= MAX_ACCURACY_METERS ? point : null;
}
