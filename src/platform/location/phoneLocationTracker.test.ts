import {
  getExitRegion,
  locationOs,
  queueLocation,
  queueRecord,
  runTask,
  toLocationObject,
} from '../../../test/support/mockLocationLibraries';
import { Accuracy, GeofencingEventType } from 'expo-location';
import { sql } from 'kysely';
import { Platform } from 'react-native';
import { COORDINATE_A } from '../../../test/support/factories';
import {
  createPoint,
  createRecordingJournal,
  createStay,
  listStopRanges,
  toEpochMs,
  toMinute,
  toPosition,
  type PointEvent,
} from '../../../test/support/traces';
import { updateSettings } from '../../core/settings/settings';
import type { ActiveTrackingMode } from '../../core/tracking/locationTracker';
import { refreshStops } from '../../core/tracking/recordPoints';
import { defineBackgroundTasks } from './backgroundTasks';
import { createPhoneLocationTracker } from './phoneLocationTracker';
import { EXIT_REGION_TASK, LOCATION_UPDATES_TASK } from './taskNames';

async function startTracker(mode: ActiveTrackingMode) {
  const journal = await createRecordingJournal();
  await updateSettings(journal.db, { tracking_mode: mode });
  defineBackgroundTasks(journal);
  const tracker = createPhoneLocationTracker(journal);
  await tracker.startBackgroundUpdates(mode);

  return {
    journal,
    tracker,
    deliverLocations(points: PointEvent[]) {
      journal.clock.setNowMs(points.at(-1)!.recordedAtMs);
      return runTask(LOCATION_UPDATES_TASK, { locations: points.map(toLocationObject) });
    },
    async listPointMinutes() {
      const rows = await journal.db.selectFrom('points').select('recorded_at').execute();
      return rows.map((row) => toMinute(row.recorded_at));
    },
  };
}

test('Detailed stores a fix that is 10 m or 2 minutes from the last stored one', async () => {
  const { deliverLocations, listPointMinutes } = await startTracker('detailed');
  await deliverLocations([
    createPoint(0),
    createPoint(1, 4),
    createPoint(2, 4),
    createPoint(3, 16),
  ]);
  expect(await listPointMinutes()).toEqual([0, 2, 3]);
});

test('an error event stores nothing', async () => {
  const { listPointMinutes } = await startTracker('detailed');
  await runTask(LOCATION_UPDATES_TASK, {}, { code: 1, message: 'kCLErrorDomain error 1' });
  expect(await listPointMinutes()).toEqual([]);
});

test('stopping leaves no task, region, monitor or queued event', async () => {
  const { tracker, deliverLocations } = await startTracker('detailed');
  await deliverLocations([createPoint(0)]);
  if (Platform.OS === 'ios') queueLocation(createPoint(0));
  await tracker.stopUpdates();
  expect(locationOs).toMatchObject({ taskOptions: new Map(), isMonitoring: false, queue: [] });
});

test('foreground updates replace the background sources', async () => {
  const { tracker } = await startTracker('detailed');
  await tracker.startForegroundUpdates('detailed');
  expect(locationOs).toMatchObject({ taskOptions: new Map(), isMonitoring: false });
});

test('foreground updates that are started twice record through one watcher', async () => {
  const { journal, tracker, listPointMinutes } = await startTracker('lowpower');
  await tracker.startForegroundUpdates('lowpower');
  await tracker.startForegroundUpdates('lowpower');
  [...locationOs.watchers].forEach((watcher, index) =>
    watcher(toLocationObject(createPoint(index))),
  );
  await refreshStops(journal);
  expect(await listPointMinutes()).toEqual([0]);
});

test.each([
  ['a stale cached fix', createPoint(-30)],
  ['no fix', null],
  ['a rejection', new Error('Location services are disabled.')],
])('getCurrentPoint resolves to null for %s', async (_, position) => {
  const { tracker } = await startTracker('lowpower');
  locationOs.position = position;
  expect(await tracker.getCurrentPoint(1000)).toBeNull();
});

if (Platform.OS === 'android') {
  test('Low-power requests balanced fixes every 2 minutes under a foreground service', async () => {
    await startTracker('lowpower');
    expect(locationOs.taskOptions.get(LOCATION_UPDATES_TASK)).toEqual({
      accuracy: Accuracy.Balanced,
      timeInterval: 120_000,
      distanceInterval: 0,
      foregroundService: expect.any(Object),
    });
  });

  test('a fix inside the exit region does not move it', async () => {
    const { deliverLocations } = await startTracker('lowpower');
    await deliverLocations([createPoint(0)]);
    await deliverLocations([createPoint(2, 100)]);
    expect(getExitRegion()).toMatchObject({ ...COORDINATE_A, radius: 150 });
  });

  test('an exit moves the region to a fresh fix', async () => {
    const { journal, deliverLocations } = await startTracker('lowpower');
    await deliverLocations([createPoint(0)]);
    journal.clock.setNowMs(toEpochMs(20));
    locationOs.position = createPoint(20, 400);
    await runTask(EXIT_REGION_TASK, {
      eventType: GeofencingEventType.Exit,
      region: getExitRegion(),
    });
    expect(getExitRegion()).toMatchObject(toPosition(400));
  });

  test('the initial Enter event of a geofence leaves the stop open', async () => {
    const { journal, deliverLocations } = await startTracker('lowpower');
    await deliverLocations(createStay(0, 10, 0, 2));
    await runTask(EXIT_REGION_TASK, {
      eventType: GeofencingEventType.Enter,
      region: getExitRegion(),
    });
    expect(await listStopRanges(journal)).toEqual([[0, null]]);
  });

  test('a fix after stopping registers no region', async () => {
    const { tracker } = await startTracker('lowpower');
    await tracker.stopUpdates();
    locationOs.position = createPoint(0);
    await tracker.getCurrentPoint(1000);
    expect(getExitRegion()).toBeUndefined();
  });
} else {
  const visit = { kind: 'visit', ...COORDINATE_A, accuracyMeters: 40, arrivalMs: toEpochMs(0) };

  async function recordQueueAt(
    minute: number,
    { journal, tracker }: Awaited<ReturnType<typeof startTracker>>,
  ) {
    journal.clock.setNowMs(toEpochMs(minute));
    await tracker.recordQueuedEvents();
  }

  test('switching to Low-power leaves only the visit monitor', async () => {
    const { tracker } = await startTracker('detailed');
    await tracker.startBackgroundUpdates('lowpower');
    expect(locationOs).toMatchObject({ taskOptions: new Map(), isMonitoring: true });
  });

  test('a visit that arrives open and then complete is one stop', async () => {
    const phone = await startTracker('lowpower');
    queueRecord(visit);
    await recordQueueAt(15, phone);
    queueRecord({ ...visit, ...toPosition(30), departureMs: toEpochMs(45) });
    await recordQueueAt(50, phone);
    expect(await listStopRanges(phone.journal)).toEqual([[0, 45]]);
  });

  test('a queue of several pages is recorded in full', async () => {
    const phone = await startTracker('lowpower');
    createStay(1, 450).forEach(queueLocation);
    await recordQueueAt(450, phone);
    expect(await phone.listPointMinutes()).toHaveLength(450);
  });

  test('a malformed record does not block the queue', async () => {
    const phone = await startTracker('lowpower');
    locationOs.queue.push({ id: 'truncated', json: '{"kind":"loc' });
    queueLocation(createPoint(1));
    await recordQueueAt(1, phone);
    expect([await phone.listPointMinutes(), locationOs.queue]).toEqual([[1], []]);
  });

  test('records stay queued when the database refuses them', async () => {
    const phone = await startTracker('lowpower');
    await sql`pragma query_only = on`.execute(phone.journal.db);
    queueLocation(createPoint(1));
    await expect(recordQueueAt(1, phone)).rejects.toMatchObject({ code: 'SQLITE_READONLY' });
    expect(locationOs.queue).toHaveLength(1);
  });
}
