import { insertEntryRow } from '../../../test/support/factories';
import { insertStopBetween, listStopIntervals, toTestMs } from '../../../test/support/stopEditing';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import { findEntry } from '../entries/entryQueries';
import { editStopTimes } from './editStopTimes';
import { findStop } from './stopQueries';

const nowMs = TEST_NOW_MS;

/** Stops at 08:00-09:00:40, 10:00-11:00 (the edited one) and 12:00-12:30. */
async function createContext() {
  const { db } = createTestJournal();
  await insertStopBetween(db, '08:00', '09:00:40', { place: { name: 'Home' } });
  const stop = await insertStopBetween(db, '10:00', '11:00');
  await insertStopBetween(db, '12:00', '12:30', { place: { name: 'Work' } });
  const editTimes = (arrivalTime: string, departureTime: string) =>
    editStopTimes(db, {
      stopId: stop.id,
      arrivedAtMs: toTestMs(arrivalTime),
      departedAtMs: toTestMs(departureTime),
      nowMs,
    });
  return { db, stop, editTimes };
}

test('changes both times, up to the arrival of the next stop', async () => {
  const { db, editTimes } = await createContext();

  await editTimes('09:30', '12:00');

  expect(await listStopIntervals(db)).toEqual(['08:00-09:00', '09:30-12:00', '12:00-12:30']);
});

test('an arrival in the minute of the previous departure begins at that departure', async () => {
  const { db, stop, editTimes } = await createContext();

  await editTimes('09:00', '11:00');

  expect((await findStop(db, stop.id))?.arrival.epochMs).toBe(toTestMs('09:00:40'));
});

test.each([
  ['08:59', '11:00', { reason: 'overlap', overlappingStop: { displayName: 'Home' } }],
  ['10:00', '12:01', { reason: 'overlap', overlappingStop: { displayName: 'Work' } }],
  ['10:00', '12:45', { reason: 'overlap', overlappingStop: { displayName: 'Work' } }],
  ['10:00', '10:00', { reason: 'departure_not_after_arrival' }],
  ['12:45', '13:01', { reason: 'future_time' }],
])('refuses %s to %s and changes nothing', async (arrivalTime, departureTime, expectedRefusal) => {
  const { db, editTimes } = await createContext();

  expect(await editTimes(arrivalTime, departureTime)).toMatchObject(expectedRefusal);
  expect(await listStopIntervals(db)).toEqual(['08:00-09:00', '10:00-11:00', '12:00-12:30']);
});

test('an open stop stays open when its arrival changes', async () => {
  const { db } = createTestJournal();
  const stop = await insertStopBetween(db, '12:00', null);

  await editStopTimes(db, { stopId: stop.id, arrivedAtMs: toTestMs('11:15'), nowMs });

  expect(await listStopIntervals(db)).toEqual(['11:15-open']);
});

test('an arrival before midnight files the stop under that day', async () => {
  const { db } = createTestJournal();
  const stop = await insertStopBetween(db, '00:10', '08:00');

  await editStopTimes(db, { stopId: stop.id, arrivedAtMs: Date.parse('2026-05-03T22:30Z'), nowMs });

  expect(await findStop(db, stop.id)).toMatchObject({
    day: '2026-05-03',
    departureDay: '2026-05-04',
  });
});

test('a shortened stop keeps an entry that is outside its times', async () => {
  const { db, stop, editTimes } = await createContext();
  const entry = await insertEntryRow(db, { stop_id: stop.id, at: toTestMs('10:55') });

  await editTimes('10:00', '10:10');

  expect(await findEntry(db, entry.id)).toMatchObject({ stopId: stop.id });
});
