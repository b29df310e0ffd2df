import { insertEntryRow, insertPointRow, insertStopRow } from '../../../test/support/factories';
import { createTestJournal, TEST_DAY, TEST_NOW_MS } from '../../../test/support/testJournal';
import type { Db } from '../database/database';
import { addDays } from '../time/days';
import { DAY_MS } from '../time/durations';
import { loadPlaceVisits } from './loadPlaceVisits';
import { loadWorld } from './loadWorld';
import { summarizePlaces } from './summarizePlaces';

const FROM_DAY = addDays(TEST_DAY, -30);

let db: Db;
beforeEach(() => {
  db = createTestJournal().db;
});

function insertVisit(daysAgo: number, overrides: Parameters<typeof insertStopRow>[1] = {}) {
  return insertStopRow(db, { arrivedAtMs: TEST_NOW_MS - daysAgo * DAY_MS, ...overrides });
}

async function listPlaceNames(fromDay: string | null) {
  return (await loadWorld(db, fromDay)).places.map(({ displayName }) => displayName);
}

describe('loadWorld', () => {
  test('lists every place, the most recently visited first', async () => {
    await insertVisit(900, { place: { name: 'Old' } });
    await insertVisit(1, { place: { name: 'Recent' } });

    expect(await listPlaceNames(null)).toEqual(['Recent', 'Old']);
  });

  test('includes a visit on fromDay and excludes one on the day before', async () => {
    await insertVisit(30, { place: { name: 'Included' } });
    await insertVisit(31, { place: { name: 'Excluded' } });

    expect(await listPlaceNames(FROM_DAY)).toEqual(['Included']);
  });

  test('includes a stay that began before fromDay and continued into it', async () => {
    await insertVisit(33, { departedAtMs: TEST_NOW_MS - 29 * DAY_MS, place: { name: 'Cabin' } });

    expect(await listPlaceNames(FROM_DAY)).toEqual(['Cabin']);
  });

  test('counts the places that fromDay excludes', async () => {
    await insertVisit(1);
    await insertVisit(40);
    await insertVisit(50);

    expect((await loadWorld(db, FROM_DAY)).olderPlaceCount).toBe(2);
  });

  test('combines the visits of a place', async () => {
    const { place_id } = await insertVisit(10);
    await insertVisit(2, { place_id });

    expect((await loadWorld(db, null)).places).toMatchObject([
      { visitCount: 2, firstDay: addDays(TEST_DAY, -10), lastDay: addDays(TEST_DAY, -2) },
    ]);
  });

  test('takes the thumbnail from the latest visit that has one', async () => {
    const first = await insertVisit(10);
    const second = await insertVisit(5, { place_id: first.place_id });
    await insertVisit(1, { place_id: first.place_id });
    await insertEntryRow(db, { stop_id: first.id, type: 'photo', thumbnail_path: 'first.jpg' });
    await insertEntryRow(db, { stop_id: second.id, type: 'photo', thumbnail_path: 'second.jpg' });

    expect((await loadWorld(db, null)).places[0]?.thumbnailPath).toBe('second.jpg');
  });
});

describe('summarizePlaces', () => {
  test('stops in PT and FR with in-flight points over ES are two countries visited', async () => {
    await insertVisit(2, { place: { country_code: 'PT' } });
    await insertPointRow(db, { recorded_at: TEST_NOW_MS - 1.5 * DAY_MS, lat: 42.3, lon: -3.7 });
    await insertVisit(1, { lat: 48.86, lon: 2.35, place: { country_code: 'FR' } });

    const { countryCodes } = summarizePlaces((await loadWorld(db, null)).places);

    expect(countryCodes.sort()).toEqual(['FR', 'PT']);
  });

  test('counts a city name once in each country', async () => {
    await insertVisit(3, { place: { locality: 'Paris', country_code: 'FR' } });
    await insertVisit(2, { place: { locality: 'Paris', country_code: 'FR' } });
    await insertVisit(1, { place: { locality: 'Paris', country_code: 'US' } });

    expect(summarizePlaces((await loadWorld(db, null)).places).cityCount).toBe(2);
  });

  test('counts no city or country for a place that has none', async () => {
    await insertVisit(1, { place: { locality: null, country_code: null } });

    expect(summarizePlaces((await loadWorld(db, null)).places)).toMatchObject({
      cityCount: 0,
      countryCodes: [],
    });
  });
});

describe('loadPlaceVisits', () => {
  test('lists the visits newest first, each with its entry count', async () => {
    const first = await insertVisit(10);
    const second = await insertVisit(2, { place_id: first.place_id });
    await insertEntryRow(db, { stop_id: first.id });

    expect((await loadPlaceVisits(db, first.place_id))?.visits).toMatchObject([
      { stopId: second.id, entryCount: 0 },
      { stopId: first.id, entryCount: 1 },
    ]);
  });

  test('lists only the photos of that place', async () => {
    const stop = await insertVisit(2);
    const photo = await insertEntryRow(db, { stop_id: stop.id, type: 'photo' });
    await insertEntryRow(db, { stop_id: stop.id, type: 'text' });
    await insertEntryRow(db, { stop_id: (await insertVisit(1)).id, type: 'photo' });

    expect((await loadPlaceVisits(db, stop.place_id))?.photos).toMatchObject([
      { entryId: photo.id },
    ]);
  });

  test('returns null for an unknown place', async () => {
    expect(await loadPlaceVisits(db, 'unknown')).toBeNull();
  });
});

test('a visit shows the first of the photos that were saved together', async () => {
  const stop = await insertStopRow(db);
  await insertEntryRow(db, { stop_id: stop.id, type: 'photo', thumbnail_path: 'media/z.jpg' });
  await insertEntryRow(db, { stop_id: stop.id, type: 'photo', thumbnail_path: 'media/a.jpg' });

  const placeVisits = await loadPlaceVisits(db, stop.place_id);

  expect(placeVisits?.visits[0]?.thumbnailPath).toBe('media/z.jpg');
});
