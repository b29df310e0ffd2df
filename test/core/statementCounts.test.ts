import {
  loadFirstScreen,
  loadRoutesScreen,
  loadWorldScreen,
} from '../../bench/measure/screenLoaders';
import { listRecordedDays } from '../../src/core/calendar/recordedDays';
import type { Db } from '../../src/core/database/database';
import { createJournalDatabase } from '../../src/core/database/journalDatabase';
import type { SqliteEngine } from '../../src/core/database/sqliteEngine';
import { listViewerEntries } from '../../src/core/entries/entryQueries';
import { offsetCoordinate } from '../../src/core/geo/coordinate';
import { searchJournal } from '../../src/core/search/searchJournal';
import { NO_FILTERS } from '../../src/core/search/searchQuery';
import { loadSearchSuggestions } from '../../src/core/search/searchSuggestions';
import { updateSearchIndex } from '../../src/core/search/updateSearchIndex';
import { loadStopDetail } from '../../src/core/stops/loadStopDetail';
import { addDays } from '../../src/core/time/days';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/core/time/durations';
import { loadPlaceVisits } from '../../src/core/world/loadPlaceVisits';
import { COORDINATE_A, insertEntryRow, insertPointRow, insertStopRow } from '../support/factories';
import { createTestJournal, TEST_DAY, TEST_NOW_MS } from '../support/testJournal';

interface OpenStop {
  id: string;
  place_id: string;
}

/** Adds `rowCount` rows to every list: stops and places today, earlier visits, notes and photos. */
async function insertRows(db: Db, rowCount: number): Promise<OpenStop> {
  const stop = await insertStopRow(db, { departedAtMs: null });
  for (let index = 1; index <= rowCount; index += 1) {
    const arrivedAtMs = stop.arrived_at - index * 10 * MINUTE_MS;
    const departedAtMs = arrivedAtMs + 5 * MINUTE_MS;
    const { latitude: lat } = offsetCoordinate(COORDINATE_A, { northMeters: index * 5 });
    await insertStopRow(db, { arrivedAtMs, departedAtMs, lat });
    await insertPointRow(db, { recorded_at: departedAtMs + MINUTE_MS, lat });

    const yearsAgoMs = TEST_NOW_MS - Math.round(index * 365.25) * DAY_MS - HOUR_MS;
    await insertStopRow(db, { arrivedAtMs: yearsAgoMs, place_id: stop.place_id });

    const entry = { stop_id: stop.id, tags: [`tag ${index}`] };
    await insertEntryRow(db, { ...entry, text: 'Harbour lights.' });
    await insertEntryRow(db, { ...entry, type: 'photo', labels: ['harbour', `label ${index}`] });
  }
  await updateSearchIndex(db);
  return stop;
}

async function countStatements(
  rowCount: number,
  loadScreen: (db: Db, stop: OpenStop) => Promise<unknown>,
): Promise<number> {
  const { sqlite } = createTestJournal();
  let statementCount = 0;
  const countingEngine: SqliteEngine = {
    async open(path) {
      const connection = await sqlite.open(path);
      return {
        ...connection,
        execute(sql, parameters) {
          statementCount += 1;
          return connection.execute(sql, parameters);
        },
      };
    },
  };
  const { db } = createJournalDatabase(countingEngine);
  const stop = await insertRows(db, rowCount);
  statementCount = 0;
  await loadScreen(db, stop);
  return statementCount;
}

test.each<[string, number, (db: Db, stop: OpenStop) => Promise<unknown>]>([
  ['Log at start-up', 6, (db) => loadFirstScreen(db, TEST_DAY)],
  ['Routes', 3, (db) => loadRoutesScreen(db, TEST_DAY)],
  ['World', 2, (db) => loadWorldScreen(db)],
  ["A place's visits", 3, (db, stop) => loadPlaceVisits(db, stop.place_id)],
  ['Stop detail', 7, (db, stop) => loadStopDetail(db, stop.id)],
  ['The viewer', 1, (db, stop) => listViewerEntries(db, { stopId: stop.id, day: TEST_DAY })],
  ['Search suggestions', 4, (db) => loadSearchSuggestions(db)],
  ['Search results', 4, (db) => searchJournal(db, { ...NO_FILTERS, text: 'harbour' })],
  [
    'The calendar',
    1,
    (db) => listRecordedDays(db, { fromDay: addDays(TEST_DAY, -30), toDay: TEST_DAY }),
  ],
])('%s runs %i SQL statements for few rows and for many', async (_, expectedCount, loadScreen) => {
  const counts = [await countStatements(1, loadScreen), await countStatements(30, loadScreen)];

  expect(counts).toEqual([expectedCount, expectedCount]);
});
