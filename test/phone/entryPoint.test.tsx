import {
  locationOs,
  queueRecord,
  runTask,
  toLocationObject,
} from '../support/mockLocationLibraries';
import {
  clearEvaluatedHeavyModules,
  listEvaluatedHeavyModules,
} from '../support/trackHeavyModules';
import { render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext as mockGetRouteContext } from 'expo-router/testing-library';
import React from 'react';
import type * as ReactNative from 'react-native';
import { Platform } from 'react-native';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { openNodeJournal } from '../../dev/node/nodeJournal';
import { updateSettings } from '../../src/core/settings/settings';
import { recordCoverage } from '../../src/core/tracking/recordPoints';
import { EXIT_REGION_TASK, LOCATION_UPDATES_TASK } from '../../src/platform/location/taskNames';
import { COORDINATE_A, insertStopRow } from '../support/factories';
import { expoSqlite as mockExpoSqlite } from '../support/mockExpoSqlite';
import * as mockFileLibraries from '../support/phoneFileLibraries';
import { TEST_NOW_MS, TEST_TIME_ZONE } from '../support/testJournal';
import { createPoint, createStay, listStopRanges, toEpochMs } from '../support/traces';

// The other native modules have mocks in the preset.
jest.mock('expo-sqlite', () => mockExpoSqlite);
jest.mock('react-native-blob-util', () => mockFileLibraries.blobUtil);
jest.mock('expo-file-system', () => mockFileLibraries.expoFileSystem);
jest.mock('expo-file-system/legacy', () => mockFileLibraries.expoLegacyFileSystem);
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({ default: {} }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('../../node_modules/expo-audio/build/AudioModule', () => ({
  AudioPlayer: jest.fn(),
  AudioRecorder: jest.fn(),
}));
jest.mock('../../node_modules/expo-iap/build/ExpoIapModule', () => {
  const store = {
    initConnection: () => Promise.reject(new Error('The store is unreachable.')),
    addListener: () => ({ remove() {} }),
  };
  return { __esModule: true, default: store, getNativeModule: () => store };
});
jest.mock('../../node_modules/expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock(
  '../../node_modules/expo-notifications/build/NotificationChannelGroupManager',
  () => ({}),
);
// The preset imitates Expo Go, in which expo-notifications refuses to load.
jest.mock('../../node_modules/expo/build/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
}));
// Jest has no `require.context`.
jest.mock('../../src/routeContext', () => ({ routeContext: mockGetRouteContext('src/app') }));

function setMinute(minute: number) {
  jest.spyOn(Date, 'now').mockReturnValue(toEpochMs(minute));
}

/** Leaves the files and the OS as an earlier process that started recording would. */
async function prepareRecordingPhone() {
  const clock = createFakeClock({ nowMs: TEST_NOW_MS, timeZone: TEST_TIME_ZONE });
  const journal = openNodeJournal(mockFileLibraries.dirs.DocumentDir, clock);
  await updateSettings(journal.db, { onboarded: 1 });
  await recordCoverage(journal, 'background');
  locationOs.isMonitoring = Platform.OS === 'ios';
  locationOs.taskOptions.set(LOCATION_UPDATES_TASK, {});
  return journal;
}

/** Evaluates index.ts in a fresh module registry, and returns the component that it registers. */
function startProcess(appState: ReactNative.AppStateStatus) {
  jest.resetModules();
  // Hooks work only with the instance of React that the renderer has loaded.
  jest.doMock('react', () => React);
  const { AppRegistry, AppState } = require('react-native') as typeof ReactNative;
  Object.assign(AppState, { currentState: appState });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index');

  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main')!;
  return getComponent();
}

beforeEach(() => {
  setMinute(0);
  mockFileLibraries.createAppContainer();
});

describe('without a React tree', () => {
  test('both background tasks are defined', () => {
    startProcess('background');

    expect([...locationOs.executors.keys()]).toEqual([LOCATION_UPDATES_TASK, EXIT_REGION_TASK]);
  });

  test('a location task stores a stop', async () => {
    const journal = await prepareRecordingPhone();
    startProcess('background');
    const points = [...createStay(0, 30, 0, 2), createPoint(30.25, 400), createPoint(35, 4000)];
    setMinute(35);

    await runTask(LOCATION_UPDATES_TASK, { locations: points.map(toLocationObject) });

    expect(await listStopRanges(journal)).toEqual([[0, 30]]);
  });

  test('a location task evaluates the time zone rules, and no other large module', async () => {
    await prepareRecordingPhone();
    clearEvaluatedHeavyModules();
    startProcess('background');
    const modulesAtStart = listEvaluatedHeavyModules();
    setMinute(30);

    await runTask(LOCATION_UPDATES_TASK, {
      locations: createStay(0, 30, 0, 2).map(toLocationObject),
    });

    expect(modulesAtStart).toEqual([]);
    expect(listEvaluatedHeavyModules()).toEqual(['time zone rules']);
  });

  if (Platform.OS === 'ios') {
    test('a queued visit stores a stop', async () => {
      const journal = await prepareRecordingPhone();
      startProcess('background');
      const times = { arrivalMs: toEpochMs(0), departureMs: toEpochMs(45) };
      queueRecord({ kind: 'visit', ...COORDINATE_A, accuracyMeters: 40, ...times });
      setMinute(50);

      locationOs.onEventsAvailable();

      await waitFor(() => expect(locationOs.queue).toEqual([]));
      expect(await listStopRanges(journal)).toEqual([[0, 45]]);
    });
  }
});

describe('the registered component', () => {
  test('shows Onboarding on a fresh install', async () => {
    const App = startProcess('active');

    await render(<App />);

    expect(await screen.findByLabelText('Step 1 of 4')).toBeOnTheScreen();
  });

  test('shows a stored stop in Log', async () => {
    await insertStopRow((await prepareRecordingPhone()).db);
    const App = startProcess('active');

    await render(<App />);

    expect(await screen.findByRole('button', { name: /^Harbour Café/ })).toBeOnTheScreen();
  });

  test('restarts a recording that the OS has ended', async () => {
    await prepareRecordingPhone();
    locationOs.isMonitoring = false;
    locationOs.taskOptions.clear();
    const App = startProcess('active');

    await render(<App />);

    const isRecording = () =>
      Platform.OS === 'ios'
        ? locationOs.isMonitoring
        : locationOs.taskOptions.has(LOCATION_UPDATES_TASK);
    await waitFor(() => expect(isRecording()).toBe(true));
  });
});
