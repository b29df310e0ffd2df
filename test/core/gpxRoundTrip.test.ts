import type { NodeJournal } from '../../dev/node/nodeJournal';
import { exportGpx } from '../../src/core/export/exportGpx';
import { HOUR_MS, MINUTE_MS } from '../../src/core/time/durations';
import { insertPointRow, insertStopRow } from '../support/factories';
import { createRecordsFile } from '../support/historyFiles';
import {
  createPlusJournal,
  dumpJournal,
  importAndRead,
  importFiles,
  listStopSummaries,
} from '../support/historyImport';
import { TEST_DAY, TEST_NOW_MS } from '../support/testJournal';

async function exportJournal(journal: NodeJournal) {
  const result = await exportGpx(journal, { fromDay: '2026-01-01', toDay: TEST_DAY });
  if (result.status !== 'exported') throw new Error(`The export has status '${result.status}'.`);
  return journal.fileStore.readText(result.path);
}

test('an export without a track reproduces the stops with their names, times and zones', async () => {
  const journal = await createPlusJournal();
  const stops = [
    { lat: 51.5, lon: -0.0000002, timeZone: 'Europe/London', place: { name: 'Fish & Chips <2>' } },
    { lat: 35.68, lon: 139.76, timeZone: 'Asia/Tokyo', place: { name: '東京駅' } },
    {
      lat: 41.15,
      lon: -8.61,
      timeZone: 'Europe/Madrid',
      place: { name: null, street: 'Rua Nova' },
    },
  ];
  for (const [index, stop] of stops.entries()) {
    await insertStopRow(journal.db, {
      ...stop,
      arrivedAtMs: TEST_NOW_MS - (index + 1) * 30 * HOUR_MS + 123,
    });
  }

  const imported = await importAndRead(await exportJournal(journal));

  expect(imported.stops).toEqual(await listStopSummaries(journal.db));
});

test('both parts of a split open stop are imported, and neither is open', async () => {
  const journal = await createPlusJournal();
  const firstPart = await insertStopRow(journal.db);
  await insertStopRow(journal.db, {
    place_id: firstPart.place_id,
    arrivedAtMs: firstPart.departed_at!,
    departedAtMs: null,
  });

  const { stops } = await importAndRead(await exportJournal(journal));

  const splitTime = new Date(firstPart.departed_at!).toISOString();
  expect(stops).toMatchObject([
    { departure: splitTime },
    { arrival: splitTime, departure: splitTime },
  ]);
});

test('no stop is detected in an export whose journal had none', async () => {
  const journal = await createPlusJournal();
  for (const minutesAgo of [30, 20, 10]) {
    await insertPointRow(journal.db, { recorded_at: TEST_NOW_MS - minutesAgo * MINUTE_MS });
  }

  const { stops, points } = await importAndRead(await exportJournal(journal));

  expect(points).toHaveLength(3);
  expect(stops).toEqual([]);
});

test('importing an export into its own journal adds nothing', async () => {
  const journal = await createPlusJournal();
  await insertStopRow(journal.db, { lat: 41.123456789 });
  await insertStopRow(journal.db, { arrivedAtMs: TEST_NOW_MS - MINUTE_MS, departedAtMs: null });
  await insertPointRow(journal.db, { lat: 41.123456749, lon: -8.987654351 });
  const expectedRows = await dumpJournal(journal.db);

  await importFiles(journal, [await exportJournal(journal)]);

  expect(await dumpJournal(journal.db)).toEqual(expectedRows);
});

test('points that share a time keep their file order through an import and an export', async () => {
  const journal = await createPlusJournal();
  const latitudes = [41.3, 41.1, 41.2];
  const locations = latitudes.map((latitude) => ({
    coordinate: { latitude, longitude: -8.6 },
    epochMs: TEST_NOW_MS - HOUR_MS,
  }));
  await importFiles(journal, [createRecordsFile(locations)]);

  const gpx = await exportJournal(journal);

  const matches = [...gpx.matchAll(/<trkpt lat="([^"]+)"/g)];
  expect(matches.map((match) => Number(match[1]))).toEqual(latitudes);
});
