import { COORDINATE_B, insertEntryRow, insertStopRow } from '../../../test/support/factories';
import {
  insertStopBetween,
  listAllStops,
  listStopIntervals,
  toTestMs,
} from '../../../test/support/stopEditing';
import { createTestJournal, TEST_NOW_MS, TEST_TIME_ZONE } from '../../../test/support/testJournal';
import { findEntry } from '../entries/entryQueries';
import { addPastStop, getPastStopTimeZone } from './addPastStop';
import { findStop } from './stopQueries';

const nowMs = TEST_NOW_MS;

const PAST_STOP = {
  coordinate: COORDINATE_B,
  arrivedAtMs: toTestMs('09:00'),
  departedAtMs: toTestMs('10:00'),
  timeZone: TEST_TIME_ZONE,
  name: '',
  nowMs,
};

test('adds a manual stop that waits for a name', async () => {
  const { db } = createTestJournal();

  await addPastStop(db, PAST_STOP);

  expect(await listAllStops(db)).toMatchObject([{ source: 'manual', nameState: 'pending' }]);
  expect(await listStopIntervals(db)).toEqual(['09:00-10:00']);
});

test('stores a typed name as the name of the user', async () => {
  const { db } = createTestJournal();

  await addPastStop(db, { ...PAST_STOP, name: ' Picnic ' });

  expect(await listAllStops(db)).toMatchObject([{ displayName: 'Picnic', nameState: 'user' }]);
});

test('takes the entries of that time that have no stop', async () => {
  const { db } = createTestJournal();
  const entry = await insertEntryRow(db, { at: toTestMs('09:30') });

  await addPastStop(db, PAST_STOP);

  const [stop] = await listAllStops(db);
  expect(await findEntry(db, entry.id)).toMatchObject({ stopId: stop!.id });
});

test.each([
  ['contains it', '08:00', '11:00'],
  ['is inside it', '09:20', '09:30'],
  ['is still open', '08:00', null],
])('refuses when another stop %s', async (_description, arrivalTime, departureTime) => {
  const { db } = createTestJournal();
  const other = await insertStopBetween(db, arrivalTime, departureTime);

  expect(await addPastStop(db, PAST_STOP)).toMatchObject({
    reason: 'overlap',
    overlappingStop: { id: other.id },
  });
});

test('uses the zone of a nearby stop', async () => {
  const { db } = createTestJournal();
  const stop = await insertStopRow(db, { timeZone: 'Europe/Madrid' });

  expect(getPastStopTimeZone(COORDINATE_B, await findStop(db, stop.id))).toBe('Europe/Madrid');
});

test('derives the zone from the coordinate when the known stop is far away', async () => {
  const { db } = createTestJournal();
  const stop = await insertStopRow(db);
  const tokyo = { latitude: 35.68, longitude: 139.77 };

  expect(getPastStopTimeZone(tokyo, await findStop(db, stop.id))).toBe('Asia/Tokyo');
});
