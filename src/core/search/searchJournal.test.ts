import * as fc from 'fast-check';
import { insertEntryRow, insertPlaceRow, insertStopRow } from '../../../test/support/factories';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import type { Db } from '../database/database';
import { DAY_MS } from '../time/durations';
import { searchJournal } from './searchJournal';
import { MAX_COUNTED_MATCHES } from './searchPage';
import { NO_FILTERS, type SearchFilters } from './searchQuery';

let db: Db;

beforeEach(() => {
  ({ db } = createTestJournal());
});

function search(text: string, filters: Partial<SearchFilters> = {}) {
  return searchJournal(db, { text, ...NO_FILTERS, ...filters });
}

async function findEntryTexts(text: string, filters?: Partial<SearchFilters>) {
  return (await search(text, filters)).entries.results.map((entry) => entry.text);
}

async function findPlaceNames(text: string, filters?: Partial<SearchFilters>) {
  return (await search(text, filters)).places.results.map((place) => place.displayName);
}

async function findPhotoIds(text: string, filters?: Partial<SearchFilters>) {
  return (await search(text, filters)).photos.results.map((photo) => photo.entryId);
}

describe('text', () => {
  test.each([
    ['lodz', 'Łódź'],
    ['oresund', 'Øresund'],
    ['da nang', 'Đà Nẵng'],
    ['kadikoy', 'Kadıköy'],
    ['strasse', 'Straße'],
    ['cafe', 'Café'],
    ['CAFÉ', 'cafe'],
    ['café', 'Cafe\u0301'],
    ['istanbul', 'İstanbul'],
    ['αθηνα', 'ΑΘΉΝΑ'],
    ['москва', 'МОСКВА'],
    ["joe's", 'Joe’s Diner'],
    ['joes', 'Joe’s Diner'],
    ['eglise', 'L’église'],
    ['hawaii', 'Hawaiʻi'],
    ['東京', '今日は東京駅で昼ご飯'],
    ['駅', '今日は東京駅で昼ご飯'],
    ['ガイド', 'ｶﾞｲﾄﾞブック'],
    ['iphone', '新しいiPhoneを買った'],
    ['서울', '오늘은 서울에서 점심'],
    ['กรุงเทพ', 'ไปกรุงเทพมหานคร'],
    ['दिल्ली', 'नई दिल्ली में'],
    ['🍕', 'Finally🍕!'],
    ['sard', 'Best sardines yet'],
    ['yet best', 'Best sardines yet'],
    ['OR', 'Tea or coffee'],
    ['a:b', 'Plan A, then plan B'],
  ])('the query %s finds an entry and a place with the text %s', async (query, text) => {
    await insertEntryRow(db, { text });
    await insertStopRow(db, { place: { name: text } });

    expect(await findEntryTexts(query)).toEqual([text]);
    expect(await findPlaceNames(query)).toEqual([text]);
  });

  test.each([
    ['dine', 'Best sardines yet'],
    ['best tea', 'Best sardines yet'],
    ['京東', '今日は東京駅で昼ご飯'],
    ['カイト', 'ガイド'],
    ['"', 'She said "yes"'],
    ['%', '100% worth it'],
    ['*', 'Anything'],
    ['§a', 'Window'],
    ['', 'Anything'],
  ])('the query %s does not find %s', async (query, text) => {
    await insertEntryRow(db, { text });

    expect(await findEntryTexts(query)).toEqual([]);
  });

  test('an entry is found by its tag', async () => {
    await insertEntryRow(db, { text: 'Window seat.', tags: ['lunch'] });

    expect(await findEntryTexts('lun')).toEqual(['Window seat.']);
  });

  test('a file is found by its name', async () => {
    await insertEntryRow(db, { type: 'file', file_name: 'ferry_ticket.pdf' });

    expect((await search('ticket')).entries.results).toMatchObject([
      { fileName: 'ferry_ticket.pdf' },
    ]);
  });

  test('a place is found by its town', async () => {
    await insertStopRow(db, { place: { name: 'Harbour Café', locality: 'Porto' } });

    expect(await findPlaceNames('porto')).toEqual(['Harbour Café']);
  });

  test('no query or filter raises an error', async () => {
    await insertEntryRow(db, { stop_id: (await insertStopRow(db)).id, tags: ['lunch'] });
    const syntax = fc.constantFrom(
      ...`" ' ( ) * ^ : + - , { } % _ \\ AND OR NOT NEAR tokens a 東 § ·`.split(' '),
      ' ',
      '\0',
      '\ud83d',
      '\u0301',
    );
    const anyText = fc.oneof(
      fc.string({ unit: syntax }),
      fc.string({ unit: 'binary', size: 'medium' }),
      fc.string({ unit: 'grapheme' }),
    );
    const filters = fc.record({
      tag: fc.option(anyText, { freq: 2 }),
      countryCode: fc.option(anyText, { freq: 2 }),
      dayRange: fc.constantFrom(null, { fromDay: '1900-01-01', toDay: '9999-12-31' }),
    });

    await fc.assert(
      fc.asyncProperty(anyText, filters, async (text, anyFilters) => {
        await expect(search(text, anyFilters)).resolves.toHaveProperty('entries');
      }),
      { seed: 5, numRuns: 2000 },
    );
  });
});

describe('labels', () => {
  beforeEach(async () => {
    await insertEntryRow(db, { id: 'dog', type: 'photo', labels: ['dog', 'beach'] });
    await insertEntryRow(db, { id: 'cat', type: 'photo', labels: ['cat', 'beach'] });
    await insertEntryRow(db, { id: 'hotdog', type: 'photo', labels: ['hotdog'] });
    await insertEntryRow(db, { id: 'hot dog', type: 'photo', labels: ['hot dog'] });
  });

  test.each([
    ['dog', ['dog']],
    [' Dog ', ['dog']],
    ['do', []],
    ['hot dog', ['hot dog']],
    ['beach dog', ['dog']],
  ])('the query "%s" finds the photos %j', async (query, expectedIds) => {
    expect(await findPhotoIds(query)).toEqual(expectedIds);
  });
});

test('a tagged photo without a caption is found under Photos only', async () => {
  await insertEntryRow(db, { id: 'photo', type: 'photo', tags: ['lunch'] });

  expect([await findPhotoIds('lun'), await findEntryTexts('lun')]).toEqual([['photo'], []]);
});

describe('order and paging', () => {
  test('entries are newest first, whatever the order of writing', async () => {
    for (const daysAgo of [2, 0, 25_000, 1]) {
      await insertEntryRow(db, { text: `Walk ${daysAgo}`, at: TEST_NOW_MS - daysAgo * DAY_MS });
    }

    expect(await findEntryTexts('walk')).toEqual(['Walk 0', 'Walk 1', 'Walk 2', 'Walk 25000']);
  });

  test('places are ordered by their last visit, which the result opens', async () => {
    const place = await insertPlaceRow(db, { name: 'Old Café' });
    await insertStopRow(db, { place_id: place.id, arrivedAtMs: TEST_NOW_MS - 3 * DAY_MS });
    await insertStopRow(db, {
      place: { name: 'Other Café' },
      arrivedAtMs: TEST_NOW_MS - 2 * DAY_MS,
    });
    const lastStop = await insertStopRow(db, { place_id: place.id });

    expect((await search('cafe')).places.results).toMatchObject([
      { displayName: 'Old Café', visitCount: 2, stopId: lastStop.id },
      { displayName: 'Other Café', visitCount: 1 },
    ]);
  });

  test('pages list each entry of one moment exactly once', async () => {
    for (let index = 0; index < 70; index++) await insertEntryRow(db, { text: 'Walk' });

    const entryIds: string[] = [];
    for (const offset of [0, 30, 60]) {
      const { entries } = await searchJournal(
        db,
        { text: 'walk', ...NO_FILTERS },
        { entries: { offset, limit: 30 } },
      );
      entryIds.push(...entries.results.map((entry) => entry.entryId));
    }

    expect([entryIds.length, new Set(entryIds).size]).toEqual([70, 70]);
  });

  test('the count stops at its limit', async () => {
    for (let index = 0; index <= MAX_COUNTED_MATCHES; index++)
      await insertEntryRow(db, { text: 'Walk' });

    expect((await search('walk')).entries.matchCount).toBe(MAX_COUNTED_MATCHES);
  });
});

describe('filters', () => {
  test('a range of days uses the local day of each entry', async () => {
    const at = Date.parse('2024-05-31T12:00Z');
    await insertEntryRow(db, { text: 'Tonga', at, time_zone: 'Pacific/Tongatapu' });
    await insertEntryRow(db, { text: 'Lisbon', at });

    expect(
      await findEntryTexts('', { dayRange: { fromDay: '2024-06-01', toDay: '2024-06-30' } }),
    ).toEqual(['Tonga']);
  });

  test.each(['', 'harbour'])(
    'a range finds a stop that continues into it, with the text "%s"',
    async (text) => {
      await insertStopRow(db, { arrivedAtMs: TEST_NOW_MS - 9 * DAY_MS, departedAtMs: TEST_NOW_MS });

      expect(
        await findPlaceNames(text, { dayRange: { fromDay: '2026-05-01', toDay: '2026-05-02' } }),
      ).toEqual(['Harbour Café']);
    },
  );

  test('a place result opens its last visit within the range', async () => {
    const stop = await insertStopRow(db, { arrivedAtMs: TEST_NOW_MS - 3 * DAY_MS });
    await insertStopRow(db, { place_id: stop.place_id });

    const { places } = await search('', {
      dayRange: { fromDay: '2026-05-01', toDay: '2026-05-03' },
    });

    expect(places.results).toMatchObject([{ stopId: stop.id }]);
  });

  test('the tag filter matches the whole tag with its accents', async () => {
    for (const tag of ['café', 'cafe', 'café au lait'])
      await insertEntryRow(db, { text: tag, tags: [tag] });

    expect(await findEntryTexts('', { tag: 'café' })).toEqual(['café']);
  });

  test('the country filter applies to entries, places and photos', async () => {
    for (const [index, countryCode] of ['PT', 'FI'].entries()) {
      const stop = await insertStopRow(db, {
        arrivedAtMs: index * DAY_MS,
        place: { name: countryCode, country_code: countryCode },
      });
      await insertEntryRow(db, { stop_id: stop.id, text: countryCode });
      await insertEntryRow(db, { stop_id: stop.id, type: 'photo', id: countryCode });
    }

    expect(await search('', { countryCode: 'FI' })).toMatchObject({
      entries: { results: [{ text: 'FI' }] },
      places: { results: [{ displayName: 'FI' }] },
      photos: { results: [{ entryId: 'FI' }] },
    });
  });
});

describe('changes', () => {
  test('an edited entry is found by its edited text only', async () => {
    await insertEntryRow(db, { text: 'Sardines' });
    await search('sardines');

    await db.updateTable('entries').set({ text: 'Octopus' }).execute();

    expect([await findEntryTexts('sardines'), await findEntryTexts('octopus')]).toEqual([
      [],
      ['Octopus'],
    ]);
  });

  test('a deleted entry is not found', async () => {
    await insertEntryRow(db, { text: 'Sardines' });
    await search('sardines');

    await db.deleteFrom('entries').execute();

    expect(await findEntryTexts('sardines')).toEqual([]);
  });

  test('a renamed place is found by its current name only', async () => {
    await insertStopRow(db, { place: { name: 'Harbour Café' } });
    await search('harbour');

    await db.updateTable('places').set({ name: 'Work' }).execute();

    expect([await findPlaceNames('harbour'), await findPlaceNames('work')]).toEqual([[], ['Work']]);
  });

  test('a photo is found by a label that was computed after indexing', async () => {
    await insertEntryRow(db, { id: 'photo', type: 'photo' });
    await search('dog');

    await db
      .insertInto('photo_labels')
      .values({ entry_id: 'photo', label: 'dog', confidence: 1 })
      .execute();

    expect(await findPhotoIds('dog')).toEqual(['photo']);
  });
});
