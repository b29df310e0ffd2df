import {
  getBackgroundPermissionsAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import { Linking, Platform } from 'react-native';
import type {
  LocationAccess,
  LocationPermission,
  Permissions,
} from '../../core/tracking/permissions';

async function getAccess(foreground: LocationPermissionResponse): Promise<LocationAccess> {
  // Android allows a second prompt after one refusal, and after a one-time grant has expired.
  if (!foreground.granted) return foreground.canAskAgain ? 'undetermined' : 'denied';
  if (foreground.ios !== undefined)
    return foreground.ios.scope === 'always' ? 'always' : 'whileUsing';
  return (await getBackgroundPermissionsAsync()).granted ? 'always' : 'whileUsing';
}

async function getLocationPermission(): Promise<LocationPermission> {
  const foreground = await getForegroundPermissionsAsync();
  return {
    access: await getAccess(foreground),
    isPrecise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    areServicesEnabled: await hasServicesEnabledAsync(),
  };
}

export function createPhonePermissions(): Permissions {
  const listeners = new Set<() => void>();

  async function runRequest(request: () => Promise<unknown>): Promise<LocationPermission> {
    await request();
    listeners.forEach((listener) => listener());
    return getLocationPermission();
  }

  return {
    getLocationPermission,
    requestForegroundLocation: () => runRequest(requestForegroundPermissionsAsync),
    requestBackgroundLocation: () => runRequest(requestBackgroundPermissionsAsync),
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openAppSettings: () => Linking.openSettings(),
    // iOS has no public link to the phone-wide switch.
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
