import { createContext, use } from 'react';
import type { Settings } from '../core/settings/settings';

export const SettingsContext = createContext<Settings | null>(null);

/** The settings row. The root layout loads it before any screen and keeps it current. */
export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (settings === null) throw new Error('useSettings requires a SettingsContext ancestor.');
  return settings;
}
