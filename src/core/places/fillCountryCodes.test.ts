import { insertPlaceRow, insertPointRow, insertStopRow } from '../../../test/support/factories';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import type { Db } from '../database/database';
import { HOUR_MS } from '../time/durations';
import { fillCountryCodes } from './fillCountryCodes';

async function listCountryCodes(db: Db) {
  const rows = await db.selectFrom('places').select('country_code').distinct().execute();
  return rows.map((row) => row.country_code).sort();
}

test('stops in Portugal and France with a flight over Spain give two countries', async () => {
  const { db } = createTestJournal();
  const place = { country_code: null };
  await insertStopRow(db, { arrivedAtMs: TEST_NOW_MS - 6 * HOUR_MS, place });
  await insertPointRow(db, { recorded_at: TEST_NOW_MS - 4 * HOUR_MS, lat: 42.3, lon: -3.7 });
  await insertStopRow(db, { lat: 48.8566, lon: 2.3522, place });

  await fillCountryCodes(db);

  expect(await listCountryCodes(db)).toEqual(['FR', 'PT']);
});

test('fills more places than one batch holds', async () => {
  const { db } = createTestJournal();
  for (let index = 0; index < 45; index += 1) await insertPlaceRow(db, { country_code: null });

  await fillCountryCodes(db);

  expect(await listCountryCodes(db)).toEqual(['PT']);
});

test('keeps a code that came from the backend', async () => {
  const { db } = createTestJournal();
  await insertPlaceRow(db, { lat: 36.1408, lon: -5.3536, country_code: 'GI' });

  await fillCountryCodes(db);

  expect(await listCountryCodes(db)).toEqual(['GI']);
});

test('a place at sea is checked only once', async () => {
  const { db, database } = createTestJournal();
  await insertPlaceRow(db, { lat: 30, lon: -40, country_code: null });
  await fillCountryCodes(db);
  const onChange = jest.fn();
  database.subscribeToChanges(onChange);

  await fillCountryCodes(db);

  expect(onChange).not.toHaveBeenCalled();
});
