import type { LocationObject } from 'expo-location';
import { Location } from 'expo-location/next';
import type { LocationPoint } from '../../core/detection/observation';
import type { Clock } from '../../core/time/clock';
import { SECOND_MS } from '../../core/time/durations';

const MAX_CACHED_AGE_MS = 60 * SECOND_MS;

export function toLocationPoint({ coords, timestamp }: LocationObject): LocationPoint {
  const { latitude, longitude, accuracy } = coords;
  return { recordedAtMs: timestamp, latitude, longitude, accuracyMeters: accuracy };
}

/** Uses `expo-location/next`, because `getCurrentPositionAsync` has no timeout. */
export async function getFreshPoint(
  clock: Clock,
  timeoutMs: number,
): Promise<LocationPoint | null> {
  const oldestMs = clock.getNowMs() - MAX_CACHED_AGE_MS;
  const options = { maxCachedAge: MAX_CACHED_AGE_MS / SECOND_MS, timeout: timeoutMs / SECOND_MS };
  // It rejects when access is missing or location is switched off, which both mean "no fix".
  const position = await Location.getPosition(options).catch(() => null);
  // After the timeout it returns the cached fix, however old.
  if (position === null || position.timestamp < oldestMs) return null;
  return {
    recordedAtMs: position.timestamp,
    latitude: position.coordinates.latitude,
    longitude: position.coordinates.longitude,
    accuracyMeters: position.horizontalAccuracy,
  };
}
