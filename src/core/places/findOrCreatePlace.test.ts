import { COORDINATE_A, insertPlaceRow } from '../../../test/support/factories';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import { offsetCoordinate } from '../geo/coordinate';
import { findOrCreatePlace, type PlaceRequest } from './findOrCreatePlace';

function createRequest(eastMeters: number, overrides: Partial<PlaceRequest> = {}): PlaceRequest {
  const coordinate = offsetCoordinate(COORDINATE_A, { eastMeters });
  return { coordinate, source: 'auto', nowMs: TEST_NOW_MS, ...overrides };
}

test.each([
  ['named', 29, true],
  ['named', 31, false],
  ['user', 49, true],
  ['user', 51, false],
] as const)('a %s place %i m away is reused: %s', async (nameState, eastMeters, isReused) => {
  const { db } = createTestJournal();
  const place = await insertPlaceRow(db, { name_state: nameState });

  const placeId = await findOrCreatePlace(db, createRequest(eastMeters));

  expect(placeId === place.id).toBe(isReused);
});

test('the nearest of two reusable places wins', async () => {
  const { db } = createTestJournal();
  await insertPlaceRow(db);
  const { longitude } = offsetCoordinate(COORDINATE_A, { eastMeters: 35 });
  const nearerPlace = await insertPlaceRow(db, { lon: longitude });

  expect(await findOrCreatePlace(db, createRequest(25))).toBe(nearerPlace.id);
});

test('a place across the antimeridian is reused', async () => {
  const { db } = createTestJournal();
  const place = await insertPlaceRow(db, { lat: -16.8, lon: 179.9999 });
  const coordinate = { latitude: -16.8, longitude: -179.9999 };

  expect(await findOrCreatePlace(db, createRequest(0, { coordinate }))).toBe(place.id);
});

test('an import that states the same name reuses the place', async () => {
  const { db } = createTestJournal();
  const place = await insertPlaceRow(db, { name: 'Bakery' });

  expect(await findOrCreatePlace(db, createRequest(5, { name: 'Bakery' }))).toBe(place.id);
});

test('an import that states a different name gets its own place', async () => {
  const { db } = createTestJournal();
  const place = await insertPlaceRow(db, { name: 'Bakery' });

  expect(await findOrCreatePlace(db, createRequest(5, { name: 'Florist' }))).not.toBe(place.id);
});

test.each([
  ['auto', 0],
  ['import', 1],
] as const)(
  'an %s stop at a deferred place leaves is_lookup_deferred at %i',
  async (source, expectedFlag) => {
    const { db } = createTestJournal();
    await insertPlaceRow(db, { name: null, name_state: 'pending', is_lookup_deferred: 1 });

    await findOrCreatePlace(db, createRequest(5, { source }));

    expect(await db.selectFrom('places').select('is_lookup_deferred').execute()).toEqual([
      { is_lookup_deferred: expectedFlag },
    ]);
  },
);
