import type { LocationPermission } from '../../src/core/tracking/permissions';

const STORAGE_KEY = 'preview-state';

/** The state of the simulated phone, which lasts across reloads like the journal. */
export interface PreviewState {
  clockOffsetMs: number;
  timeZone: string;
  permission: Partial<LocationPermission>;
  isOnline: boolean;
}

export function loadPreviewState(): PreviewState {
  return {
    clockOffsetMs: 0,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    permission: {},
    isOnline: true,
    ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<PreviewState>),
  };
}

export function savePreviewState(changes: Partial<PreviewState>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...loadPreviewState(), ...changes }));
}

export function clearPreviewState(): void {
  localStorage.removeItem(STORAGE_KEY);
}
