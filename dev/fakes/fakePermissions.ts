import type {
  LocationAccess,
  LocationPermission,
  Permissions,
} from '../../src/core/tracking/permissions';

export interface FakePermissions extends Permissions {
  /** Changes the permission, as the user would in the phone's settings. */
  setLocationPermission(changes: Partial<LocationPermission>): void;
  /** Sets the most that the user grants when prompted. The default is `always`. */
  setPromptAnswer(answer: Exclude<LocationAccess, 'undetermined'>): void;
  getOpenedSettingsPages(): ('app' | 'location')[];
}

/** Starts as a fresh install, with access not yet requested. */
export function createFakePermissions(): FakePermissions {
  const listeners = new Set<() => void>();
  const openedSettingsPages: ('app' | 'location')[] = [];
  let promptAnswer: LocationAccess = 'always';
  let permission: LocationPermission = {
    access: 'undetermined',
    isPrecise: true,
    areServicesEnabled: true,
  };

  function setLocationPermission(changes: Partial<LocationPermission>): void {
    permission = { ...permission, ...changes };
    listeners.forEach((listener) => listener());
  }

  return {
    setLocationPermission,
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    getOpenedSettingsPages: () => openedSettingsPages,
    getLocationPermission: async () => permission,
    async requestForegroundLocation() {
      if (permission.access === 'undetermined') {
        setLocationPermission({ access: promptAnswer === 'denied' ? 'denied' : 'whileUsing' });
      }
      return permission;
    },
    async requestBackgroundLocation() {
      if (permission.access === 'whileUsing' && promptAnswer === 'always') {
        setLocationPermission({ access: 'always' });
      }
      return permission;
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openAppSettings() {
      openedSettingsPages.push('app');
    },
    async openLocationSettings() {
      openedSettingsPages.push('location');
    },
  };
}
