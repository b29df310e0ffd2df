import type { NodeJournal } from '../../../dev/node/nodeJournal';
import { insertPlaceRow, insertPointRow, insertStopRow } from '../../../test/support/factories';
import { createTestJournal, TEST_DAY, TEST_NOW_MS } from '../../../test/support/testJournal';
import { EXPORTS_DIRECTORY } from '../storage/temporaryExports';
import type { DayRange } from '../time/days';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { exportGpx } from './exportGpx';

const ONE_DAY = { fromDay: TEST_DAY, toDay: TEST_DAY };
const ALL_DAYS = { fromDay: '2000-01-01', toDay: '2030-01-01' };

async function exportText(journal: NodeJournal, range: DayRange = ALL_DAYS) {
  const result = await exportGpx(journal, range);
  if (result.status !== 'exported') throw new Error(`exportGpx returned ${result.status}.`);
  return journal.fileStore.readText(result.path);
}

function listSegmentSizes(gpx: string) {
  return gpx
    .split('<trkseg>')
    .slice(1)
    .map((segment) => segment.split('<trkpt').length - 1);
}

test('a stop is a waypoint with its name, arrival, departure and zone', async () => {
  const journal = createTestJournal();
  await insertStopRow(journal.db);

  expect(await exportText(journal)).toContain(
    '<wpt lat="41.1496000" lon="-8.6110000"><time>2026-05-04T10:00:00.000Z</time>' +
      '<name>Harbour Café</name><extensions><journal:stop>' +
      '<journal:departure>2026-05-04T11:00:00.000Z</journal:departure>' +
      '<journal:timeZone>Europe/Lisbon</journal:timeZone>' +
      '<journal:name>Harbour Café</journal:name></journal:stop></extensions></wpt>',
  );
});

test('the open stop has no departure', async () => {
  const journal = createTestJournal();
  await insertStopRow(journal.db, { departedAtMs: null });

  expect(await exportText(journal)).not.toContain('departure');
});

test('a place without a name is labelled by its street but states no name of its own', async () => {
  const journal = createTestJournal();
  await insertStopRow(journal.db, { place: { name: null, street: 'Rua das Flores' } });

  const gpx = await exportText(journal);

  expect(gpx).toContain('<name>Rua das Flores</name>');
  expect(gpx).not.toContain('<journal:name>');
});

test.each([
  ['Fish & Chips <2>', 'Fish &amp; Chips &lt;2&gt;'],
  ['Bell\u0007 tower\uFFFF', 'Bell tower'],
  ['東京駅 🚉', '東京駅 🚉'],
])('the name %j is written as %j', async (name, expectedText) => {
  const journal = createTestJournal();
  await insertStopRow(journal.db, { place: { name } });

  expect(await exportText(journal)).toContain(`<name>${expectedText}</name>`);
});

test.each([
  [-0.0000002, '-0.0000002'],
  [180, '-180.0000000'],
  [179.99999999, '-180.0000000'],
  [-180, '-180.0000000'],
  [18, '18.0000000'],
])('longitude %d is written as %s', async (lon, expectedText) => {
  const journal = createTestJournal();
  await insertPointRow(journal.db, { lon });

  expect(await exportText(journal)).toContain(`lon="${expectedText}"`);
});

test('each day with points is one segment, across a gap of years', async () => {
  const journal = createTestJournal();
  for (const ageMs of [900 * DAY_MS, DAY_MS, DAY_MS - MINUTE_MS, 0]) {
    await insertPointRow(journal.db, { recorded_at: TEST_NOW_MS - ageMs });
  }

  expect(listSegmentSizes(await exportText(journal))).toEqual([1, 2, 1]);
});

test('a day that recurs after crossing the date line is still one segment', async () => {
  const journal = createTestJournal();
  for (const [index, day] of ['2026-05-04', '2026-05-05', '2026-05-04'].entries()) {
    await insertPointRow(journal.db, { recorded_at: TEST_NOW_MS + index * HOUR_MS, day });
  }

  expect(listSegmentSizes(await exportText(journal))).toEqual([2, 1]);
});

test('points of neighbouring days are left out', async () => {
  const journal = createTestJournal();
  for (const offsetMs of [-14 * HOUR_MS, 0, 12 * HOUR_MS]) {
    await insertPointRow(journal.db, { recorded_at: TEST_NOW_MS + offsetMs });
  }

  expect(listSegmentSizes(await exportText(journal, ONE_DAY))).toEqual([1]);
});

test('a stop that continues into the range is included, and one before it is not', async () => {
  const journal = createTestJournal();
  await insertStopRow(journal.db, { arrivedAtMs: TEST_NOW_MS - 5 * DAY_MS });
  await insertStopRow(journal.db, {
    arrivedAtMs: TEST_NOW_MS - 3 * DAY_MS,
    departedAtMs: TEST_NOW_MS,
  });

  expect(await exportGpx(journal, ONE_DAY)).toMatchObject({ waypointCount: 1 });
});

test('points that share a time are all written across pages', async () => {
  const journal = createTestJournal();
  await journal.db.transaction().execute(async (trx) => {
    for (let index = 0; index < 2100; index += 1) await insertPointRow(trx, { lat: index / 100 });
  });

  expect(listSegmentSizes(await exportText(journal))).toEqual([2100]);
});

test('every stop is written across pages', async () => {
  const journal = createTestJournal();
  await journal.db.transaction().execute(async (trx) => {
    const place = await insertPlaceRow(trx);
    for (let index = 1; index <= 600; index += 1) {
      await insertStopRow(trx, { place_id: place.id, arrivedAtMs: TEST_NOW_MS - index * HOUR_MS });
    }
  });

  expect(await exportGpx(journal, ALL_DAYS)).toMatchObject({ waypointCount: 600 });
});

test('a range without data produces no file', async () => {
  const journal = createTestJournal();

  expect(await exportGpx(journal, ONE_DAY)).toEqual({ status: 'empty' });
  expect(await journal.fileStore.listDirectory(EXPORTS_DIRECTORY)).toEqual([]);
});

test('a cancelled export leaves no file', async () => {
  const journal = createTestJournal();
  await insertStopRow(journal.db);

  const result = await exportGpx(journal, ONE_DAY, { signal: AbortSignal.abort() });

  expect(result).toEqual({ status: 'cancelled' });
  expect(await journal.fileStore.listDirectory(EXPORTS_DIRECTORY)).toEqual([]);
});
