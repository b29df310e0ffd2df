export type LocationAccess = 'undetermined' | 'denied' | 'whileUsing' | 'always';

export interface LocationPermission {
  access: LocationAccess;
  /** False when the user allowed only an approximate location. */
  isPrecise: boolean;
  /** The phone-wide location switch. */
  areServicesEnabled: boolean;
}

export interface Permissions {
  getLocationPermission(): Promise<LocationPermission>;
  /** Resolves without a prompt when the OS no longer allows one, like the background request. */
  requestForegroundLocation(): Promise<LocationPermission>;
  /** Requires foreground access. Android shows a page of its settings instead of a dialog. */
  requestBackgroundLocation(): Promise<LocationPermission>;
  /** Calls `listener` after each request. The OS does not report changes made in its settings. */
  subscribeToChanges(listener: () => void): () => void;
  openAppSettings(): Promise<void>;
  /** Opens the page with the phone-wide location switch, or the nearest one that the OS allows. */
  openLocationSettings(): Promise<void>;
}

export function hasLocationAccess({ access }: LocationPermission): boolean {
  return access === 'always' || access === 'whileUsing';
}

/** Prompts in the order that both platforms require. */
export async function requestAlwaysAccess(permissions: Permissions): Promise<LocationPermission> {
  const permission = await permissions.requestForegroundLocation();
  return permission.access === 'whileUsing' ? permissions.requestBackgroundLocation() : permission;
}
