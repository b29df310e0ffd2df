import {
  COORDINATE_A,
  COORDINATE_B,
  insertPointRow,
  insertStopRow,
} from '../../../../test/support/factories';
import {
  createRecordsFile,
  createSemanticFile,
  createTimelineFile,
} from '../../../../test/support/historyFiles';
import {
  createPlusJournal,
  dumpJournal,
  importFiles,
  listPointRows,
  listStopSummaries,
  readHistoryFixture,
  writeDocument,
} from '../../../../test/support/historyImport';
import {
  createStay,
  createVisit,
  getHourMs,
  listStopHours,
  START_MS,
} from '../../../../test/support/historyVisits';
import { TEST_NOW_MS } from '../../../../test/support/testJournal';
import { deleteStop } from '../../stops/deleteStop';
import { JobCancelledError } from '../../storage/job';
import { STAGING_DIRECTORY } from '../stagingDirectory';
import { scanHistoryFiles } from './scanHistoryFiles';

const POSITION_B = { lat: COORDINATE_B.latitude, lon: COORDINATE_B.longitude };

describe('importing twice', () => {
  test.each([
    'records.json',
    'semantic.json',
    'android.json',
    'ios.json',
    'track.gpx',
    'waypoints.gpx',
  ])('%s adds nothing', async (fileName) => {
    const journal = await createPlusJournal();
    await importFiles(journal, [readHistoryFixture(fileName)]);
    const expectedRows = await dumpJournal(journal.db);

    const { plan } = await importFiles(journal, [readHistoryFixture(fileName)]);

    expect(plan.newStopCount).toBe(0);
    expect(await dumpJournal(journal.db)).toEqual(expectedRows);
  });

  test('does not bring back a stop that the user deleted, or its points', async () => {
    const journal = await createPlusJournal();
    const text = createRecordsFile(createStay(9, COORDINATE_A));
    await importFiles(journal, [text]);
    const stop = await journal.db.selectFrom('stops').select('id').executeTakeFirstOrThrow();
    await deleteStop(journal.db, { stopId: stop.id, nowMs: TEST_NOW_MS });

    await importFiles(journal, [text]);

    expect(await dumpJournal(journal.db)).toMatchObject({ stops: [], points: [] });
  });
});

describe('existing stops', () => {
  test('a visit that overlaps a stop at the same place is skipped', async () => {
    const journal = await createPlusJournal();
    await insertStopRow(journal.db, { arrivedAtMs: getHourMs(10), departedAtMs: getHourMs(11) });

    await importFiles(journal, [createSemanticFile([createVisit(9, 12)])]);

    expect(await listStopHours(journal.db)).toEqual([[10, 11]]);
  });

  test('a visit that overlaps a stop elsewhere gets its longest free part, once', async () => {
    const journal = await createPlusJournal();
    await insertStopRow(journal.db, {
      arrivedAtMs: getHourMs(10),
      departedAtMs: getHourMs(11),
      ...POSITION_B,
    });
    const text = createSemanticFile([createVisit(9, 14)]);

    await importFiles(journal, [text]);
    await importFiles(journal, [text]);

    expect(await listStopHours(journal.db)).toEqual([
      [10, 11],
      [11, 14],
    ]);
  });

  test('a visit around a much shorter imported stop gets its longest free part, once', async () => {
    const journal = await createPlusJournal();
    await insertStopRow(journal.db, {
      arrivedAtMs: getHourMs(11),
      departedAtMs: getHourMs(11),
      import_job_id: 99,
    });
    const text = createSemanticFile([createVisit(9, 17)]);

    await importFiles(journal, [text]);
    await importFiles(journal, [text]);

    expect(await listStopHours(journal.db)).toEqual([
      [11, 11],
      [11, 17],
    ]);
  });

  test('nothing is imported after the arrival of the open stop', async () => {
    const journal = await createPlusJournal();
    await insertStopRow(journal.db, {
      arrivedAtMs: getHourMs(10),
      departedAtMs: null,
      ...POSITION_B,
    });

    await importFiles(journal, [createSemanticFile([createVisit(9, 11), createVisit(50, 51)])]);

    expect(await listStopHours(journal.db)).toEqual([
      [9, 10],
      [10, null],
    ]);
  });

  test('a recorded point is not added again with fewer digits', async () => {
    const journal = await createPlusJournal();
    const coordinate = { latitude: 41.14960004321, longitude: -8.61100006789 };
    await insertPointRow(journal.db, {
      recorded_at: START_MS,
      lat: coordinate.latitude,
      lon: coordinate.longitude,
    });

    await importFiles(journal, [createRecordsFile([{ coordinate, epochMs: START_MS }])]);

    expect(await listPointRows(journal.db)).toHaveLength(1);
  });
});

describe('cancelling', () => {
  const text = createTimelineFile(
    Array.from({ length: 60 }, (_, index) => createVisit(index, index + 0.5)),
  );

  test('a scan leaves no temporary file', async () => {
    const journal = await createPlusJournal();
    const controller = new AbortController();

    const scanning = scanHistoryFiles(journal, [await writeDocument(journal, text)], {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(scanning).rejects.toThrow(JobCancelledError);
    expect(await journal.fileStore.listDirectory(STAGING_DIRECTORY)).toEqual([]);
  });

  test('an import keeps its rows, and the next import adds the rest', async () => {
    const journal = await createPlusJournal();
    const controller = new AbortController();

    const first = await importFiles(journal, [text], {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    const second = await importFiles(journal, [text]);

    expect(first.result).toMatchObject({ state: 'cancelled', stopCount: 25, pointCount: 0 });
    expect(second.result).toMatchObject({ state: 'done', stopCount: 35, pointCount: 120 });
    expect(await listStopSummaries(journal.db)).toHaveLength(60);
  });
});
