import { createFakePlaceNamer } from '../../../dev/fakes/fakePlaceNamer';
import { COORDINATE_A, COORDINATE_B } from '../../../test/support/factories';
import { createTestJournal, TEST_NOW_MS, TEST_TIME_ZONE } from '../../../test/support/testJournal';
import { offsetCoordinate } from '../geo/coordinate';
import { getSettings, updateSettings } from '../settings/settings';
import { insertStop } from '../stops/insertStop';
import { renameStop } from '../stops/renameStop';
import { findStop } from '../stops/stopQueries';
import { HOUR_MS } from '../time/durations';
import { fillCountryCodes } from './fillCountryCodes';
import { lookUpNextPlace } from './lookUpNextPlace';
import { PlaceNamerError } from './placeNamer';
import { requestPlaceName } from './requestPlaceName';

function createContext() {
  const { db, clock } = createTestJournal();
  const placeNamer = createFakePlaceNamer();
  const dependencies = { db, clock, placeNamer };
  let arrivedAtMs = TEST_NOW_MS - 2000 * HOUR_MS;

  function addStop(overrides: Partial<Parameters<typeof insertStop>[1]> = {}) {
    arrivedAtMs += HOUR_MS;
    return insertStop(db, {
      coordinate: COORDINATE_A,
      radiusMeters: 20,
      arrivedAtMs,
      departedAtMs: arrivedAtMs + HOUR_MS / 2,
      timeZone: TEST_TIME_ZONE,
      source: 'auto',
      nowMs: TEST_NOW_MS,
      ...overrides,
    });
  }
  const rename = (stopId: string, name: string) =>
    renameStop(db, { stopId, name, scope: 'every_visit', nowMs: TEST_NOW_MS });
  async function drainQueue() {
    while ((await lookUpNextPlace(dependencies)) === 'answered');
  }
  return { db, placeNamer, addStop, rename, drainQueue };
}

function getNumberedCoordinate(index: number) {
  return offsetCoordinate(COORDINATE_A, { northMeters: index * 500 });
}

test('names a pending place', async () => {
  const { db, addStop, drainQueue } = createContext();
  const stopId = await addStop();

  await drainQueue();

  expect(await findStop(db, stopId)).toMatchObject({
    nameState: 'named',
    displayName: 'Harbour Café',
    locality: 'Porto',
    countryCode: 'PT',
  });
});

test('a response with only a street names the place after the street', async () => {
  const { db, placeNamer, addStop, drainQueue } = createContext();
  placeNamer.addPlace(COORDINATE_A, { name: ' ', street: 'Rua das Flores' });
  const stopId = await addStop();

  await drainQueue();

  expect(await findStop(db, stopId)).toMatchObject({
    nameState: 'named',
    displayName: 'Rua das Flores',
  });
});

test('an empty response marks the place as failed and keeps the offline country', async () => {
  const { db, placeNamer, addStop, drainQueue } = createContext();
  placeNamer.addPlace(COORDINATE_A, {});
  const stopId = await addStop();
  await fillCountryCodes(db);

  await drainQueue();

  expect(await findStop(db, stopId)).toMatchObject({ nameState: 'failed', countryCode: 'PT' });
});

test.each(['offline', 'refusing'] as const)('the place stays pending while %s', async (mode) => {
  const { db, placeNamer, addStop, drainQueue } = createContext();
  placeNamer.setMode(mode);
  const stopId = await addStop();

  await drainQueue();

  expect(await findStop(db, stopId)).toMatchObject({
    nameState: 'pending',
    displayName: '41.1496, -8.6110',
  });
});

test('a stop 20 m from a place renamed "Work" is "Work" without a lookup', async () => {
  const { db, placeNamer, addStop, rename, drainQueue } = createContext();
  await rename(await addStop(), 'Work');

  const stopId = await addStop({ coordinate: offsetCoordinate(COORDINATE_A, { eastMeters: 20 }) });
  await drainQueue();

  expect(await findStop(db, stopId)).toMatchObject({ displayName: 'Work' });
  expect(placeNamer.requests).toEqual([]);
});

test('a name typed while the lookup is in flight stays', async () => {
  const { db, placeNamer, addStop, rename, drainQueue } = createContext();
  const stopId = await addStop();
  jest.spyOn(placeNamer, 'name').mockImplementation(async () => {
    await rename(stopId, 'Home');
    return { name: 'Harbour Café', street: null, city: 'Porto', isoCountryCode: 'PT' };
  });

  await drainQueue();

  expect(await findStop(db, stopId)).toMatchObject({ nameState: 'user', displayName: 'Home' });
});

test('1,000 imported stops at 3 places cause 3 lookups', async () => {
  const { placeNamer, addStop, drainQueue } = createContext();
  for (let index = 0; index < 1000; index += 1) {
    await addStop({ source: 'import', coordinate: getNumberedCoordinate(index % 3) });
  }

  await drainQueue();

  expect(placeNamer.requests).toHaveLength(3);
});

test('imported places are not looked up in chronological order', async () => {
  const { placeNamer, addStop, drainQueue } = createContext();
  // A random order equals the chronological one with a probability of 1 in 30!.
  const coordinates = Array.from({ length: 30 }, (_, index) => getNumberedCoordinate(index));
  for (const coordinate of coordinates) await addStop({ source: 'import', coordinate });

  await drainQueue();

  expect(placeNamer.requests).toEqual(expect.arrayContaining(coordinates));
  expect(placeNamer.requests).not.toEqual(coordinates);
});

test('a recorded place is looked up before imported ones', async () => {
  const { placeNamer, addStop, drainQueue } = createContext();
  for (let index = 10; index < 40; index += 1) {
    await addStop({ source: 'import', coordinate: getNumberedCoordinate(index) });
  }
  await addStop({ coordinate: COORDINATE_B });

  await drainQueue();

  expect(placeNamer.requests[0]).toEqual(COORDINATE_B);
});

test('a deferred place is looked up only after it is requested', async () => {
  const { db, placeNamer, addStop, drainQueue } = createContext();
  await addStop({ source: 'import', isLookupDeferred: true });
  const stopId = await addStop({
    source: 'import',
    isLookupDeferred: true,
    coordinate: COORDINATE_B,
  });

  await requestPlaceName(db, (await findStop(db, stopId))!.placeId);
  await drainQueue();

  expect(placeNamer.requests).toEqual([COORDINATE_B]);
});

test('nothing is sent while name lookups are off', async () => {
  const { db, placeNamer, addStop, drainQueue } = createContext();
  await updateSettings(db, { name_lookups_enabled: 0 });
  await addStop();

  await drainQueue();

  expect(placeNamer.requests).toEqual([]);
});

test('each answered lookup is counted', async () => {
  const { db, addStop, drainQueue } = createContext();
  await addStop();
  await addStop({ coordinate: COORDINATE_B });

  await drainQueue();

  expect(await getSettings(db)).toMatchObject({ name_lookup_count: 2 });
});

test.each([
  ['refused', 1],
  ['timeout', 1],
  ['unreachable', 0],
  ['not_configured', 0],
] as const)('a lookup that fails as %s adds %i to the count', async (reason, expectedCount) => {
  const { db, placeNamer, addStop, drainQueue } = createContext();
  jest.spyOn(placeNamer, 'name').mockRejectedValue(new PlaceNamerError(reason, reason));
  await addStop();

  await drainQueue();

  expect(await getSettings(db)).toMatchObject({ name_lookup_count: expectedCount });
});
