import { useQuery } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { getSettings } from '../../core/settings/settings';
import { useDb } from '../../services/ServicesContext';
import { SettingsContext } from '../../services/SettingsContext';
import { ErrorState } from '../../ui/ErrorState';
import { useAreFontsReady } from '../../ui/fonts';
import { Screen } from '../../ui/Screen';

/** Keeps the splash screen until the fonts are loaded and the database is open. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const db = useDb();
  const areFontsReady = useAreFontsReady();
  const settingsQuery = useQuery({ queryKey: ['settings'], queryFn: () => getSettings(db) });
  const isReady = areFontsReady && !settingsQuery.isPending;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (settingsQuery.data === undefined) {
    return (
      <Screen>
        <ErrorState
          title="Your journal could not be opened"
          message="Nothing was deleted. Free some space on your phone, check for an app update, and try again. Do not remove the app: that would remove your journal too."
          onRetry={settingsQuery.refetch}
        />
      </Screen>
    );
  }
  return <SettingsContext value={settingsQuery.data}>{children}</SettingsContext>;
}
