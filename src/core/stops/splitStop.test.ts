import { insertEntryRow } from '../../../test/support/factories';
import {
  insertStopBetween,
  listAllStops,
  listStopIntervals,
  toTestMs,
} from '../../../test/support/stopEditing';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import { listEntriesByStop } from '../entries/entryQueries';
import { splitStop } from './splitStop';

const nowMs = TEST_NOW_MS;

test.each([
  ['11:00', ['08:00-09:15', '09:15-11:00']],
  [null, ['08:00-09:15', '09:15-open']],
])('splits a stop that ends at %s', async (departureTime, expectedIntervals) => {
  const { db } = createTestJournal();
  const stop = await insertStopBetween(db, '08:00', departureTime);

  await splitStop(db, { stopId: stop.id, splitAtMs: toTestMs('09:15'), nowMs });

  expect(await listStopIntervals(db)).toEqual(expectedIntervals);
});

test('divides the entries by their time', async () => {
  const { db } = createTestJournal();
  const stop = await insertStopBetween(db, '08:00', '11:00');
  await insertEntryRow(db, { stop_id: stop.id, at: toTestMs('09:14'), text: 'Before' });
  await insertEntryRow(db, { stop_id: stop.id, at: toTestMs('09:15'), text: 'After' });

  await splitStop(db, { stopId: stop.id, splitAtMs: toTestMs('09:15'), nowMs });

  const [earlier, later] = await listAllStops(db);
  expect(await listEntriesByStop(db, earlier!.id)).toMatchObject([{ text: 'Before' }]);
  expect(await listEntriesByStop(db, later!.id)).toMatchObject([{ text: 'After' }]);
});

test.each(['07:00', '08:00', '11:00'])('refuses to split 08:00-11:00 at %s', async (time) => {
  const { db } = createTestJournal();
  const stop = await insertStopBetween(db, '08:00', '11:00');

  const result = await splitStop(db, { stopId: stop.id, splitAtMs: toTestMs(time), nowMs });

  expect(result).toEqual({ status: 'refused', reason: 'split_outside_stop' });
});
