import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSettings } from '../../services/SettingsContext';
import { useColors, useIsDarkTheme } from '../../ui/theme';
import { LockableContent } from '../app-lock/LockableContent';

const PUSHED_ROUTES = [
  'import/index',
  'import/photos',
  'import/history',
  'export-gpx',
  'backup',
  'restore',
  'delete-all',
  'privacy',
  'licences',
];
const PAGE_SHEET_ROUTES = ['stop/[id]', 'place/[id]'];
const FULL_SCREEN_ROUTES = ['composer', 'add-stop', 'move-pin'];

/** An iOS page sheet starts below the status bar, so each screen measures its own insets. */
function wrapScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaProvider>
      <LockableContent>{children}</LockableContent>
    </SafeAreaProvider>
  );
}

export function RootStack(): ReactNode {
  const isOnboarded = useSettings().onboarded === 1;
  const { background } = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false }} screenLayout={wrapScreen}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
          {PUSHED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {PAGE_SHEET_ROUTES.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              options={{ presentation: 'modal', animation: 'slide_from_bottom' }}
            />
          ))}
          {FULL_SCREEN_ROUTES.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              options={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
            />
          ))}
          <Stack.Screen
            name="viewer"
            options={{
              presentation: 'fullScreenModal',
              animation: 'fade',
              // An iOS modal ignores `<StatusBar>`. On Android this option would outlast the screen.
              statusBarStyle: Platform.OS === 'ios' ? 'light' : undefined,
            }}
          />
          <Stack.Screen
            name="purchase"
            options={{
              presentation: 'transparentModal',
              animation: 'none',
              contentStyle: { backgroundColor: 'transparent' },
            }}
          />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
