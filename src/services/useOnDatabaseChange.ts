import { useEffect, useEffectEvent } from 'react';
import { createThrottledTask } from '../core/async/throttledTask';
import { useServices } from './ServicesContext';
import { isAppInBackground } from './useOnForeground';

/** Limits the work that a stream of writes, such as an import, causes in each subscriber. */
const MIN_INTERVAL_MS = 120;

/**
 * Calls `callback` after committed writes while the app is in the foreground. Calls never overlap,
 * and a write during one causes another. Pair it with `useOnForeground` for background writes.
 */
export function useOnDatabaseChange(callback: () => unknown): void {
  const { database } = useServices();
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    const task = createThrottledTask(() => runCallback(), MIN_INTERVAL_MS);
    const unsubscribe = database.subscribeToChanges(() => {
      if (!isAppInBackground()) task.schedule();
    });
    return () => {
      unsubscribe();
      task.dispose();
    };
  }, [database]);
}
