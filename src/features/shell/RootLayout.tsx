import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { LocaleProvider } from '../../services/LocaleContext';
import { QueryProvider } from '../../services/QueryProvider';
import { useColors } from '../../ui/theme';
import { ToastProvider, useShowToast } from '../../ui/Toast';
import { AppLockGate } from '../app-lock/AppLockGate';
import { BackgroundJobs } from './BackgroundJobs';
import { RootStack } from './RootStack';
import { StartupGate } from './StartupGate';

// `StartupGate` hides the splash screen.
void SplashScreen.preventAutoHideAsync();

function Journal(): ReactNode {
  const showToast = useShowToast();
  return (
    <QueryProvider onMutationError={() => showToast('That could not be saved. Please try again.')}>
      <LocaleProvider>
        <StartupGate>
          <BackgroundJobs />
          <AppLockGate>
            <RootStack />
          </AppLockGate>
        </StartupGate>
      </LocaleProvider>
    </QueryProvider>
  );
}

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().background }}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <ToastProvider>
          <Journal />
        </ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
