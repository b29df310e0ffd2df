/**
 * Replaces the native side of expo-location, expo-task-manager and the visit monitor with one
 * simulated OS. Import it before the adapters. Payloads follow the libraries' native sources.
 */
import type * as ExpoLocation from 'expo-location';
import type { TaskManagerTaskExecutor } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { LocationPoint } from '../../src/core/detection/observation';
import type { VisitMonitorModule } from '../../src/platform/location/visitMonitor';

function createOsState() {
  return {
    executors: new Map<string, TaskManagerTaskExecutor>(),
    taskOptions: new Map<string, object>(),
    watchers: new Set<ExpoLocation.LocationCallback>(),
    /** What `getPosition` resolves to, or rejects with. */
    position: null as LocationPoint | Error | null,
    permission: { scope: 'always', isPrecise: true, canAskAgain: true },
    areServicesEnabled: true,
    isMonitoring: false,
    queue: [] as { id: string; json: string }[],
    queuedCount: 0,
    onEventsAvailable: () => {},
  };
}

const mockOs = createOsState();
export { mockOs as locationOs };

beforeEach(() => void Object.assign(mockOs, createOsState()));

function mockGetForegroundPermissions() {
  const { scope, isPrecise, canAskAgain } = mockOs.permission;
  const granted = scope !== 'none';
  const androidAccuracy = isPrecise ? 'fine' : 'coarse';
  const details =
    Platform.OS === 'ios'
      ? { ios: { scope, accuracy: isPrecise ? 'full' : 'reduced' } }
      : { android: { accuracy: granted ? androidAccuracy : 'none' } };
  return {
    granted,
    canAskAgain,
    expires: 'never',
    status: granted ? 'granted' : 'denied',
    ...details,
  };
}

const mockVisitMonitor: VisitMonitorModule = {
  startMonitoring: async () => void (mockOs.isMonitoring = true),
  stopMonitoring: async () => void (mockOs.isMonitoring = false),
  readEvents: async (maxCount) => mockOs.queue.slice(0, maxCount),
  async acknowledgeEvents(ids) {
    mockOs.queue = mockOs.queue.filter(({ id }) => !ids.includes(id));
  },
  clearEvents: async () => void (mockOs.queue = []),
  addListener(_, listener) {
    mockOs.onEventsAvailable = listener;
    return { remove() {} };
  },
};

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'VisitMonitor' ? mockVisitMonitor : expo.requireNativeModule(name),
  };
});

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, executor: TaskManagerTaskExecutor) =>
    mockOs.executors.set(name, executor),
  isTaskRegisteredAsync: async (name: string) => mockOs.taskOptions.has(name),
  getTaskOptionsAsync: async (name: string) => mockOs.taskOptions.get(name) ?? null,
  unregisterAllTasksAsync: async () => mockOs.taskOptions.clear(),
}));

jest.mock('expo-location', () => {
  const { Accuracy, GeofencingEventType } = jest.requireActual('expo-location');
  return {
    Accuracy,
    GeofencingEventType,
    startLocationUpdatesAsync: async (name: string, options: object) =>
      void mockOs.taskOptions.set(name, options),
    startGeofencingAsync: async (name: string, regions: object[]) =>
      void mockOs.taskOptions.set(name, { regions }),
    async watchPositionAsync(_: object, callback: ExpoLocation.LocationCallback) {
      mockOs.watchers.add(callback);
      return { remove: () => mockOs.watchers.delete(callback) };
    },
    hasServicesEnabledAsync: async () => mockOs.areServicesEnabled,
    getForegroundPermissionsAsync: async () => mockGetForegroundPermissions(),
    requestForegroundPermissionsAsync: async () => mockGetForegroundPermissions(),
    getBackgroundPermissionsAsync: async () => ({ granted: mockOs.permission.scope === 'always' }),
  };
});

jest.mock('expo-location/next', () => ({
  Location: {
    async getPosition() {
      const { position } = mockOs;
      if (position instanceof Error) throw position;
      if (position === null) return null;
      const { latitude, longitude, accuracyMeters, recordedAtMs } = position;
      return {
        coordinates: { latitude, longitude },
        horizontalAccuracy: accuracyMeters,
        timestamp: recordedAtMs,
      };
    },
  },
}));

export function toLocationObject(point: LocationPoint): ExpoLocation.LocationObject {
  const { latitude, longitude, accuracyMeters: accuracy, recordedAtMs: timestamp } = point;
  const coords = {
    latitude,
    longitude,
    accuracy,
    altitude: 0,
    altitudeAccuracy: 0,
    heading: 0,
    speed: 0,
  };
  return { coords, timestamp, mocked: false };
}

/** Runs a task as the OS would, which requires that the app has registered it. */
export async function runTask(
  taskName: string,
  data: object,
  error: { code: number; message: string } | null = null,
) {
  if (!mockOs.taskOptions.has(taskName)) throw new Error(`Task ${taskName} is not registered.`);
  await mockOs.executors.get(taskName)!({ data, error, executionInfo: { eventId: '1', taskName } });
}

export function getExitRegion() {
  const options = mockOs.taskOptions.get('exit-region') as
    { regions: ExpoLocation.LocationRegion[] } | undefined;
  return options?.regions[0];
}

/** Appends a record as LocationMonitor.swift writes it, without waking JavaScript. */
export function queueRecord(record: object) {
  if (!mockOs.isMonitoring) throw new Error('The visit monitor is not started.');
  const json = JSON.stringify({ timeZone: 'Europe/Lisbon', utcOffsetMinutes: 60, ...record });
  mockOs.queue.push({ id: String((mockOs.queuedCount += 1)), json });
}

export function queueLocation({
  latitude,
  longitude,
  accuracyMeters,
  recordedAtMs,
}: LocationPoint) {
  queueRecord({ kind: 'location', latitude, longitude, accuracyMeters, timestampMs: recordedAtMs });
}
