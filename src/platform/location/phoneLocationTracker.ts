import {
  Accuracy,
  startLocationUpdatesAsync,
  watchPositionAsync,
  type LocationSubscription,
  type LocationTaskOptions,
} from 'expo-location';
import { unregisterAllTasksAsync } from 'expo-task-manager';
import { Platform } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../../core/time/durations';
import type { ActiveTrackingMode, LocationTracker } from '../../core/tracking/locationTracker';
import { createPointThinner } from '../../core/tracking/pointThinner';
import type { RecordingContext } from '../../core/tracking/recordingContext';
import { recordPoints } from '../../core/tracking/recordPoints';
import { moveExitRegion } from './exitRegion';
import { getFreshPoint, toLocationPoint } from './fixes';
import { LOCATION_UPDATES_TASK } from './taskNames';
import { createVisitMonitor } from './visitMonitor';

/** Without `distanceInterval: 0`, Android applies a preset filter and a still phone sends nothing. */
const UPDATE_OPTIONS: Record<ActiveTrackingMode, LocationTaskOptions> = {
  lowpower: { accuracy: Accuracy.Balanced, timeInterval: 2 * MINUTE_MS, distanceInterval: 0 },
  detailed: { accuracy: Accuracy.High, timeInterval: 5 * SECOND_MS, distanceInterval: 0 },
};

const ANDROID_TASK_OPTIONS: Record<ActiveTrackingMode, LocationTaskOptions> = {
  lowpower: {
    ...UPDATE_OPTIONS.lowpower,
    foregroundService: {
      notificationTitle: 'Recording your stops',
      notificationBody: 'Low-power mode. Your journal stays on this phone.',
    },
  },
  detailed: {
    ...UPDATE_OPTIONS.detailed,
    deferredUpdatesInterval: MINUTE_MS,
    foregroundService: {
      notificationTitle: 'Recording your stops and routes',
      notificationBody: 'Detailed mode uses more battery. Your journal stays on this phone.',
    },
  },
};

/** No distance filter, with which iOS can suspend the app. */
const IOS_DETAILED_TASK_OPTIONS: LocationTaskOptions = {
  accuracy: Accuracy.High,
  deferredUpdatesInterval: 30 * SECOND_MS,
  pausesUpdatesAutomatically: false,
};

export function createPhoneLocationTracker(context: RecordingContext): LocationTracker {
  const visitMonitor = Platform.OS === 'ios' ? createVisitMonitor(context) : null;
  let foregroundSubscription: LocationSubscription | null = null;

  function stopForegroundUpdates(): void {
    foregroundSubscription?.remove();
    foregroundSubscription = null;
  }

  async function stopUpdates(): Promise<void> {
    stopForegroundUpdates();
    // Unlike the stop functions of expo-location, it needs no permission and no registered task.
    await unregisterAllTasksAsync();
    await visitMonitor?.stop();
  }

  return {
    stopUpdates,

    async startBackgroundUpdates(mode) {
      stopForegroundUpdates();
      if (visitMonitor === null) {
        await startLocationUpdatesAsync(LOCATION_UPDATES_TASK, ANDROID_TASK_OPTIONS[mode]);
        return;
      }
      if (mode === 'lowpower') await unregisterAllTasksAsync();
      else await startLocationUpdatesAsync(LOCATION_UPDATES_TASK, IOS_DETAILED_TASK_OPTIONS);
      // It starts last, because stopping the task can end significant changes for the whole app.
      await visitMonitor.start();
    },

    async startForegroundUpdates(mode) {
      await stopUpdates();
      const isDistinctPoint = createPointThinner();
      const options = { ...UPDATE_OPTIONS[mode], mayShowUserSettingsDialog: false };
      foregroundSubscription = await watchPositionAsync(options, (location) => {
        const point = toLocationPoint(location);
        // A failed write has no caller to report to, and the next fix replaces this one.
        if (isDistinctPoint(point)) recordPoints(context, [point]).catch(() => undefined);
      });
    },

    async recordQueuedEvents() {
      await visitMonitor?.recordQueuedEvents();
    },

    async getCurrentPoint(timeoutMs) {
      const point = await getFreshPoint(context.clock, timeoutMs);
      if (point !== null && Platform.OS === 'android') {
        // The geofence is a fallback, so its failure must not cost the caller the fix.
        await moveExitRegion(context.clock, point).catch(() => undefined);
      }
      return point;
    },
  };
}
