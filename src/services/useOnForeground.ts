import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

/**
 * Calls `callback` on mount, unless the OS started the app in the background, and each time that
 * the app becomes active. A rejection is ignored: the next foreground is the retry.
 */
export function useOnForeground(callback: () => unknown): void {
  const runCallback = useEffectEvent(async () => {
    try {
      await callback();
    } catch {
      // The error can quote journal content, so it is not logged.
    }
  });

  useEffect(() => {
    if (!isAppInBackground()) void runCallback();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void runCallback();
    });
    return () => subscription.remove();
  }, []);
}
