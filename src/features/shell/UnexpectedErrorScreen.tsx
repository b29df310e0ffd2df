import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ErrorState } from '../../ui/ErrorState';
import { Screen } from '../../ui/Screen';

export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Everything you saved is still in your journal, and nothing was sent anywhere."
        onRetry={retry}
      />
    </Screen>
  );
}
