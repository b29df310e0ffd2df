import { insertEntryRow, insertStopRow } from '../../../test/support/factories';
import { createTestJournal, TEST_DAY } from '../../../test/support/testJournal';
import { HOUR_MS } from '../time/durations';
import { listAnniversaries } from './onThisDay';

const LAST_YEAR_MS = Date.parse('2025-05-04T10:00:00Z');

test('earlier years with this date are listed latest first', async () => {
  const { db } = createTestJournal();
  await insertStopRow(db, { arrivedAtMs: Date.parse('2019-05-04T10:00:00Z') });
  await insertStopRow(db, { arrivedAtMs: LAST_YEAR_MS });

  expect(await listAnniversaries(db, TEST_DAY)).toMatchObject([{ yearsAgo: 1 }, { yearsAgo: 7 }]);
});

test('today and other dates are not listed', async () => {
  const { db } = createTestJournal();
  await insertStopRow(db);
  await insertStopRow(db, { arrivedAtMs: Date.parse('2025-05-05T10:00:00Z') });

  expect(await listAnniversaries(db, TEST_DAY)).toEqual([]);
});

test('the stop with entries is preferred to a longer one', async () => {
  const { db } = createTestJournal();
  await insertStopRow(db, {
    arrivedAtMs: LAST_YEAR_MS - 6 * HOUR_MS,
    departedAtMs: LAST_YEAR_MS - HOUR_MS,
  });
  const stop = await insertStopRow(db, { arrivedAtMs: LAST_YEAR_MS, place: { name: 'Beach' } });
  await insertEntryRow(db, { stop_id: stop.id, at: LAST_YEAR_MS });

  expect(await listAnniversaries(db, TEST_DAY)).toMatchObject([
    { placeName: 'Beach', stopCount: 2 },
  ]);
});

test('a day with only entries shows its note and photo', async () => {
  const { db } = createTestJournal();
  await insertEntryRow(db, { at: LAST_YEAR_MS, text: 'On the train.' });
  await insertEntryRow(db, { at: LAST_YEAR_MS, type: 'photo', thumbnail_path: 'media/a.jpg' });

  expect(await listAnniversaries(db, TEST_DAY)).toMatchObject([
    { placeName: null, note: 'On the train.', thumbnailPath: 'media/a.jpg' },
  ]);
});
