import { COORDINATE_A, COORDINATE_B, insertStopRow } from '../../../test/support/factories';
import { insertStopBetween } from '../../../test/support/stopEditing';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import { offsetCoordinate } from '../geo/coordinate';
import { moveStop } from './moveStop';
import { findStop } from './stopQueries';

const nowMs = TEST_NOW_MS;

test('a stop moved to an unknown position waits for a name', async () => {
  const { db } = createTestJournal();
  const stop = await insertStopRow(db);

  await moveStop(db, { stopId: stop.id, coordinate: COORDINATE_B, nowMs });

  expect(await findStop(db, stop.id)).toMatchObject({
    coordinate: COORDINATE_B,
    nameState: 'pending',
  });
});

test('a stop moved onto a known place becomes a visit of it', async () => {
  const { db } = createTestJournal();
  const other = await insertStopBetween(db, '08:00', '09:00', { lat: COORDINATE_B.latitude });
  const stop = await insertStopBetween(db, '10:00', '11:00');

  await moveStop(db, { stopId: stop.id, coordinate: COORDINATE_B, nowMs });

  expect(await findStop(db, stop.id)).toMatchObject({ placeId: other.place_id });
});

test('a typed name moves with its only visit, without the old address', async () => {
  const { db } = createTestJournal();
  const stop = await insertStopRow(db, { place: { name: 'Picnic', name_state: 'user' } });

  await moveStop(db, { stopId: stop.id, coordinate: COORDINATE_B, nowMs });

  expect(await db.selectFrom('places').selectAll().execute()).toMatchObject([
    { name: 'Picnic', lat: COORDINATE_B.latitude, locality: null, country_code: null },
  ]);
});

test('a small move keeps the name and the address', async () => {
  const { db } = createTestJournal();
  const stop = await insertStopRow(db);
  const coordinate = offsetCoordinate(COORDINATE_A, { eastMeters: 10 });

  await moveStop(db, { stopId: stop.id, coordinate, nowMs });

  expect(await findStop(db, stop.id)).toMatchObject({
    displayName: 'Harbour Café',
    locality: 'Porto',
  });
});

test('moving one visit does not move a place that has others', async () => {
  const { db } = createTestJournal();
  const first = await insertStopBetween(db, '08:00', '09:00', { place: { name_state: 'user' } });
  const second = await insertStopBetween(db, '10:00', '11:00', { place_id: first.place_id });

  await moveStop(db, { stopId: second.id, coordinate: COORDINATE_B, nowMs });

  const places = await db
    .selectFrom('places')
    .select('lat')
    .where('id', '=', first.place_id)
    .execute();
  expect(places).toEqual([{ lat: COORDINATE_A.latitude }]);
});

test('refuses an invalid coordinate', async () => {
  const { db } = createTestJournal();
  const stop = await insertStopRow(db);
  const coordinate = { latitude: NaN, longitude: 0 };

  expect(await moveStop(db, { stopId: stop.id, coordinate, nowMs })).toMatchObject({
    reason: 'invalid_coordinate',
  });
});
