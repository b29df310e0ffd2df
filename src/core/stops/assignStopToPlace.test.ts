import { COORDINATE_A, insertStopRow } from '../../../test/support/factories';
import { insertStopBetween } from '../../../test/support/stopEditing';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import { offsetCoordinate } from '../geo/coordinate';
import { listKnownPlaces } from '../places/knownPlaces';
import { assignStopToPlace } from './assignStopToPlace';
import { findStop } from './stopQueries';

const nowMs = TEST_NOW_MS;

test('makes the stop a visit of the other place and deletes the unused place', async () => {
  const { db } = createTestJournal();
  const other = await insertStopBetween(db, '08:00', '09:00', { place: { name: 'Bakery' } });
  const stop = await insertStopBetween(db, '10:00', '11:00');

  await assignStopToPlace(db, { stopId: stop.id, placeId: other.place_id, nowMs });

  expect(await findStop(db, stop.id)).toMatchObject({ displayName: 'Bakery' });
  expect(await db.selectFrom('places').select('id').execute()).toEqual([{ id: other.place_id }]);
});

test('refuses a place that does not exist', async () => {
  const { db } = createTestJournal();
  const stop = await insertStopRow(db);

  const result = await assignStopToPlace(db, { stopId: stop.id, placeId: 'missing', nowMs });

  expect(result).toEqual({ status: 'refused', reason: 'place_not_found' });
});

test('the candidates are the other named places within 300 m, nearest first', async () => {
  const { db } = createTestJournal();
  const stop = await insertStopRow(db);
  const placeNamesByDistance = { 400: 'Museum', 200: 'Florist', 100: null, 50: 'Bakery' };
  for (const [distance, name] of Object.entries(placeNamesByDistance)) {
    const { latitude } = offsetCoordinate(COORDINATE_A, { northMeters: Number(distance) });
    await insertStopRow(db, { lat: latitude, place: { name } });
  }

  expect(await listKnownPlaces(db, COORDINATE_A, stop.place_id)).toMatchObject([
    { displayName: 'Bakery', visitCount: 1 },
    { displayName: 'Florist', visitCount: 1 },
  ]);
});
