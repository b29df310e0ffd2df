import { startGeofencingAsync, type LocationRegion } from 'expo-location';
import { getTaskOptionsAsync, isTaskRegisteredAsync } from 'expo-task-manager';
import { isValidPoint, type LocationPoint } from '../../core/detection/observation';
import { EXIT_RADIUS_METERS, MAX_ACCURACY_METERS } from '../../core/detection/thresholds';
import { getDistanceMeters } from '../../core/geo/coordinate';
import type { Clock } from '../../core/time/clock';
import { MINUTE_MS } from '../../core/time/durations';
import { EXIT_REGION_TASK, LOCATION_UPDATES_TASK } from './taskNames';

/** The device can be far from an older fix, and a region around it would report an exit at once. */
const MAX_POINT_AGE_MS = 3 * MINUTE_MS;

/**
 * Centres the geofence on `point` if that lies outside it. Its exit wakes the app when the
 * foreground service is not running, as after a reboot.
 *
 * Android only: on iOS a geofencing task would remove the visit monitor's region.
 */
export async function moveExitRegion(clock: Clock, point: LocationPoint): Promise<void> {
  if (!isValidPoint(point) || (point.accuracyMeters ?? 0) > MAX_ACCURACY_METERS) return;
  if (Math.abs(clock.getNowMs() - point.recordedAtMs) > MAX_POINT_AGE_MS) return;
  // A fix can arrive after recording was stopped.
  if (!(await isTaskRegisteredAsync(LOCATION_UPDATES_TASK))) return;

  const options = await getTaskOptionsAsync<{ regions: LocationRegion[] } | null>(EXIT_REGION_TASK);
  const region = options?.regions[0];
  if (region !== undefined && getDistanceMeters(region, point) <= EXIT_RADIUS_METERS) return;

  await startGeofencingAsync(EXIT_REGION_TASK, [
    {
      identifier: EXIT_REGION_TASK,
      latitude: point.latitude,
      longitude: point.longitude,
      radius: EXIT_RADIUS_METERS,
      notifyOnEnter: false,
      notifyOnExit: true,
    },
  ]);
}
