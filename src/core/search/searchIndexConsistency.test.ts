import * as fc from 'fast-check';
import { sql } from 'kysely';
import { insertEntryRow, insertStopRow } from '../../../test/support/factories';
import { listAllStops } from '../../../test/support/stopEditing';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import type { NodeJournal } from '../../../dev/node/nodeJournal';
import type { Db } from '../database/database';
import { deleteEntry } from '../entries/deleteEntries';
import { listEntries } from '../entries/entryQueries';
import { openDraft } from '../entries/openDraft';
import { saveDraft } from '../entries/saveDraft';
import { assignStopToPlace } from '../stops/assignStopToPlace';
import { deleteStop, removeFalseStop } from '../stops/deleteStop';
import { mergeStops } from '../stops/mergeStops';
import { renameStop } from '../stops/renameStop';
import { splitStop } from '../stops/splitStop';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { searchJournal } from './searchJournal';
import { NO_FILTERS, type SearchQuery } from './searchQuery';
import { updateSearchIndex } from './updateSearchIndex';

/** No word is a prefix of another, so the expected results need only `includes`. */
const WORDS = ['amber', 'birch', 'cedar', 'dune'];
const COUNTRY_CODES = ['PT', 'FI'];
const STOP_COUNT = 6;
const FIRST_ARRIVAL_MS = TEST_NOW_MS - 7 * DAY_MS;
const DAY_RANGE = { fromDay: '2026-04-29', toDay: '2026-04-30' };

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'add_entry',
    'edit_entry',
    'delete_entry',
    'merge',
    'split',
    'rename',
    'rename_visit',
    'assign',
    'delete_stop',
    'remove_stop',
    'set_country',
    'update_index',
  ),
  index: fc.nat(50),
  otherIndex: fc.nat(50),
  word: fc.constantFrom(...WORDS),
  tags: fc.subarray(WORDS, { maxLength: 2 }),
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

function listAllEntries(db: Db) {
  return listEntries(db, (eb) => eb.lit(true));
}

async function createIndexedJournal() {
  const journal = createTestJournal();
  const { db } = journal;
  await sql`pragma synchronous = off`.execute(db);
  for (let index = 0; index < STOP_COUNT; index++) {
    const arrivedAtMs = FIRST_ARRIVAL_MS + index * DAY_MS;
    const [word, otherWord] = [pickItem(WORDS, index)!, pickItem(WORDS, index + 1)!];
    const place = { name: word, country_code: pickItem(COUNTRY_CODES, index) };
    const stop = await insertStopRow(db, { arrivedAtMs, place });
    await insertEntryRow(db, { stop_id: stop.id, at: arrivedAtMs, text: word, tags: [otherWord] });
    await insertEntryRow(db, {
      stop_id: stop.id,
      at: arrivedAtMs + 45 * MINUTE_MS,
      type: 'photo',
      labels: [word],
    });
  }
  await updateSearchIndex(db);
  return journal;
}

async function applyOperation(
  journal: NodeJournal,
  { kind, index, otherIndex, word, tags }: Operation,
) {
  const { db } = journal;
  const stops = await listAllStops(db);
  const stop = pickItem(stops, index);
  const entry = pickItem(await listAllEntries(db), index);
  if (stop === undefined || entry === undefined) return;
  const request = { stopId: stop.id, nowMs: TEST_NOW_MS };

  switch (kind) {
    case 'add_entry':
    case 'edit_entry': {
      const { draft } = (await openDraft(
        journal,
        kind === 'add_entry' ? { stopId: stop.id } : { entryId: entry.id },
      ))!;
      const momentMs =
        otherIndex % 2 === 0 ? draft.momentMs : FIRST_ARRIVAL_MS + otherIndex * 3 * HOUR_MS;
      return saveDraft(journal, { ...draft, text: word, tags, momentMs });
    }
    case 'delete_entry':
      return deleteEntry(db, entry.id);
    case 'merge':
      return mergeStops(db, { ...request, otherStopId: pickItem(stops, index + 1)!.id });
    case 'split':
      return splitStop(db, { ...request, splitAtMs: stop.arrival.epochMs + 30 * MINUTE_MS });
    case 'rename':
      return renameStop(db, { ...request, name: word, scope: 'every_visit' });
    case 'rename_visit':
      return renameStop(db, { ...request, name: word, scope: 'this_visit' });
    case 'assign':
      return assignStopToPlace(db, { ...request, placeId: pickItem(stops, otherIndex)!.placeId });
    case 'delete_stop':
      return deleteStop(db, request);
    case 'remove_stop':
      return removeFalseStop(db, request);
    case 'set_country':
      return db
        .updateTable('places')
        .set({ country_code: pickItem(COUNTRY_CODES, otherIndex) })
        .where('id', '=', stop.placeId)
        .execute();
    case 'update_index':
      return updateSearchIndex(db);
  }
}

/** Reads the journal's own tables and returns a search over them that uses no index. */
async function createReferenceSearch(db: Db) {
  const stops = await listAllStops(db);
  const entries = await listAllEntries(db);
  const labels = await db.selectFrom('photo_labels').selectAll().execute();

  return ({ text, tag, countryCode, dayRange }: SearchQuery) => {
    const overlapsRange = (fromDay: string, toDay: string) =>
      dayRange === null || (fromDay <= dayRange.toDay && toDay >= dayRange.fromDay);
    const filteredEntries = entries.filter(
      (entry) =>
        overlapsRange(entry.day, entry.day) &&
        (tag === null || entry.tags.includes(tag)) &&
        (countryCode === null ||
          stops.find(({ id }) => id === entry.stopId)?.countryCode === countryCode),
    );
    const matchingEntries = filteredEntries.filter(
      (entry) => entry.text !== null && ['', entry.text, ...entry.tags].includes(text),
    );
    const matchingPhotos = filteredEntries.filter(({ id, type, tags }) => {
      const photoLabels = labels.filter((row) => row.entry_id === id).map((row) => row.label);
      return type === 'photo' && ['', ...photoLabels, ...tags].includes(text);
    });
    const matchingStops = stops.filter(
      (stop) =>
        tag === null &&
        overlapsRange(stop.day, stop.departureDay!) &&
        (text === '' || stop.placeName === text) &&
        (countryCode === null || stop.countryCode === countryCode),
    );
    return {
      entryIds: matchingEntries.map(({ id }) => id).sort(),
      entryDays: matchingEntries.map(({ day }) => day).reverse(),
      photoIds: matchingPhotos.map(({ id }) => id).sort(),
      placeIds: [...new Set(matchingStops.map(({ placeId }) => placeId).reverse())],
    };
  };
}

async function searchIndex(db: Db, query: SearchQuery) {
  const page = { offset: 0, limit: 99 };
  const { entries, photos, places } = await searchJournal(db, query, {
    entries: page,
    photos: page,
    places: page,
  });
  return {
    entryIds: entries.results.map(({ entryId }) => entryId).sort(),
    entryDays: entries.results.map(({ day }) => day),
    photoIds: photos.results.map(({ entryId }) => entryId).sort(),
    placeIds: places.results.map(({ placeId }) => placeId),
  };
}

const QUERIES: SearchQuery[] = [
  ...WORDS.flatMap((word) => [{ text: word }, { tag: word }, { text: word, dayRange: DAY_RANGE }]),
  ...COUNTRY_CODES.flatMap((countryCode) => [
    { countryCode },
    { countryCode, dayRange: DAY_RANGE },
  ]),
  { dayRange: DAY_RANGE },
].map((changes) => ({ text: '', ...NO_FILTERS, ...changes }));

test('the index agrees with the tables after any sequence of edits, merges and deletions', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { maxLength: 25, size: 'max' }),
      async (operations) => {
        const journal = await createIndexedJournal();
        const { db } = journal;
        for (const operation of operations) await applyOperation(journal, operation);

        const searchTables = await createReferenceSearch(db);
        for (const query of QUERIES)
          expect(await searchIndex(db, query)).toEqual(searchTables(query));
        // This also checks each FTS5 index against its content.
        expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([
          { integrity_check: 'ok' },
        ]);
        await db.destroy();
      },
    ),
    { seed: 5, numRuns: 80 },
  );
});
