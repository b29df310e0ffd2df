import { COORDINATE_A } from '../../../test/support/factories';
import {
  createPoint,
  createRecordingJournal,
  createStay,
  deliverEvents,
  listStopRows,
  toEpochMs,
} from '../../../test/support/traces';
import { findOpenStop, listStopsByDay } from '../stops/stopQueries';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getMinuteOfDay } from '../time/zonedTime';

/** Records an open stop of `durationMs` that begins at `isoTime` while the phone is in `timeZone`. */
async function recordStay(isoTime: string, timeZone: string, durationMs = 10 * MINUTE_MS) {
  const nowMs = Date.parse(isoTime);
  const journal = await createRecordingJournal('background', { nowMs, timeZone });
  for (const recordedAtMs of [nowMs, nowMs + durationMs]) {
    await deliverEvents(journal, [
      { ...COORDINATE_A, kind: 'point', recordedAtMs, accuracyMeters: 10 },
    ]);
  }
  return journal;
}

async function getOpenStopArrival({ db }: Awaited<ReturnType<typeof recordStay>>) {
  const stop = (await findOpenStop(db))!;
  return { day: stop.day, hour: getMinuteOfDay(stop.arrival) / 60 };
}

test('a stop recorded in UTC+13 stays on 1 June at 01:00 after the phone moves to UTC+8', async () => {
  const journal = await recordStay('2024-05-31T12:00Z', 'Pacific/Tongatapu');
  journal.clock.setTimeZone('Asia/Singapore');
  await deliverEvents(journal, [
    { ...createPoint(0, 20), recordedAtMs: Date.parse('2024-05-31T13:00Z') },
  ]);
  expect(await getOpenStopArrival(journal)).toEqual({ day: '2024-06-01', hour: 1 });
});

test('an arrival at 02:00 UTC in Los Angeles is filed on 17 April at 19:00', async () => {
  const journal = await recordStay('2026-04-18T02:00Z', 'America/Los_Angeles');
  expect(await getOpenStopArrival(journal)).toEqual({ day: '2026-04-17', hour: 19 });
});

test('points are filed under their local day', async () => {
  const { db } = await recordStay('2026-04-18T02:00Z', 'America/Los_Angeles');
  expect(await db.selectFrom('points').select('day').distinct().execute()).toEqual([
    { day: '2026-04-17' },
  ]);
});

test('a stop from Friday 18:00 to Monday 08:00 is listed on all four days', async () => {
  const journal = await recordStay('2026-05-01T18:00+01:00', 'Europe/Lisbon', 62 * HOUR_MS);
  await deliverEvents(journal, [
    { ...createPoint(0, 600), recordedAtMs: Date.parse('2026-05-04T08:01+01:00') },
  ]);

  const days = ['2026-05-01', '2026-05-02', '2026-05-03', '2026-05-04', '2026-05-05'];
  const stopsByDay = await Promise.all(days.map((day) => listStopsByDay(journal.db, day)));
  expect(stopsByDay.map((stops) => stops.length)).toEqual([1, 1, 1, 1, 0]);
});

test('8 September 2024 in Santiago starts at 01:00', async () => {
  const journal = await recordStay('2024-09-08T04:00Z', 'America/Santiago');
  expect(await getOpenStopArrival(journal)).toEqual({ day: '2024-09-08', hour: 1 });
});

test('a stop after a change of zone uses the new zone', async () => {
  const journal = await createRecordingJournal();
  await deliverEvents(journal, createStay(0, 10));
  journal.clock.setTimeZone('Europe/Madrid');
  await deliverEvents(journal, createStay(20, 30, 5000));

  const stops = await listStopRows(journal);
  expect(stops.map((stop) => stop.time_zone)).toEqual(['Europe/Lisbon', 'Europe/Madrid']);
});

test('a stop takes the zone that the phone switches to within minutes of the arrival', async () => {
  const journal = await createRecordingJournal();
  await deliverEvents(journal, [createPoint(0)]);

  journal.clock.setTimeZone('Europe/Madrid');
  await deliverEvents(journal, createStay(2, 10));

  expect(await listStopRows(journal)).toMatchObject([{ time_zone: 'Europe/Madrid' }]);
});

test('queued events keep the zone in which they happened', async () => {
  const journal = await createRecordingJournal();
  journal.clock.setNowMs(toEpochMs(600));
  const zone = { timeZone: 'Asia/Tokyo', utcOffsetMinutes: 540 };
  await deliverEvents(
    journal,
    createStay(0, 10).map((point) => ({ ...point, zone })),
  );
  expect(await listStopRows(journal)).toMatchObject([{ time_zone: 'Asia/Tokyo' }]);
});

test('a zone that the bundled rules lack falls back to the zone of the coordinate', async () => {
  const journal = await createRecordingJournal();
  const zone = { timeZone: 'GMT+05:30', utcOffsetMinutes: 330 };
  await deliverEvents(
    journal,
    createStay(0, 10).map((point) => ({ ...point, zone })),
  );
  expect(await listStopRows(journal)).toMatchObject([{ time_zone: 'Europe/Lisbon' }]);
});
