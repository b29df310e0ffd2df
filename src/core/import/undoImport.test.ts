import {
  COORDINATE_B,
  insertEntryRow,
  insertPointRow,
  insertStopRow,
} from '../../../test/support/factories';
import { createTimelineFile } from '../../../test/support/historyFiles';
import { createPlusJournal, dumpJournal, importFiles } from '../../../test/support/historyImport';
import { createTestJournal, TEST_DAY, TEST_NOW_MS } from '../../../test/support/testJournal';
import type { Db } from '../database/database';
import { HOUR_MS } from '../time/durations';
import { addImportCounts, createImportJob, listImportJobs, updateImportJob } from './importJobs';
import { recoverImports } from './recoverImports';
import { STAGING_DIRECTORY } from './stagingDirectory';
import { undoImport } from './undoImport';

function createPhotoJob(db: Db) {
  const range = { fromDay: TEST_DAY, toDay: TEST_DAY };
  return createImportJob(db, { kind: 'photos', range, state: 'ready', nowMs: TEST_NOW_MS });
}

/** A job with one stop that holds one photo. */
async function insertPhotoImport(db: Db, photoColumns: Parameters<typeof insertEntryRow>[1] = {}) {
  const jobId = await createPhotoJob(db);
  const stop = await insertStopRow(db, { source: 'import', import_job_id: jobId });
  const photo = await insertEntryRow(db, {
    type: 'photo',
    stop_id: stop.id,
    import_job_id: jobId,
    ...photoColumns,
  });
  await addImportCounts(db, jobId, { stopCount: 1, photoCount: 1 });
  return { jobId, stop, photo };
}

test('undoing a history import restores every row', async () => {
  const journal = await createPlusJournal();
  await insertStopRow(journal.db);
  await insertPointRow(journal.db, { recorded_at: TEST_NOW_MS - 500.25 * HOUR_MS });
  const expectedRows = await dumpJournal(journal.db);
  const visits = Array.from({ length: 1100 }, (_, index) => {
    const startMs = TEST_NOW_MS - (index + 5) * HOUR_MS;
    return { coordinate: COORDINATE_B, startMs, endMs: startMs + HOUR_MS / 2 };
  });
  const { result } = await importFiles(journal, [createTimelineFile(visits)]);

  await undoImport(journal.db, result!.jobId);

  expect(result).toMatchObject({ stopCount: 1100, pointCount: 2200 });
  expect(await dumpJournal(journal.db)).toEqual(expectedRows);
});

test('an undone import is no longer listed', async () => {
  const { db } = createTestJournal();
  const { jobId } = await insertPhotoImport(db);

  await undoImport(db, jobId);

  expect(await listImportJobs(db)).toEqual([]);
});

test('undoing a photo import queues its files for deletion', async () => {
  const { db } = createTestJournal();
  const { jobId, photo } = await insertPhotoImport(db);

  await undoImport(db, jobId);

  expect(await db.selectFrom('pending_file_deletions').select('path').execute()).toEqual([
    { path: photo.media_path },
  ]);
});

test('an entry that the user wrote stays at its stop', async () => {
  const { db } = createTestJournal();
  const { jobId, stop } = await insertPhotoImport(db);
  const note = await insertEntryRow(db, { stop_id: stop.id });

  await undoImport(db, jobId);

  expect(await dumpJournal(db)).toMatchObject({
    entries: [note],
    stops: [{ id: stop.id, import_job_id: null }],
  });
});

test.each([{ text: 'Low tide.' }, { tags: ['beach'] }])(
  'a photo with %j stays',
  async (columns) => {
    const { db } = createTestJournal();
    const { jobId, photo } = await insertPhotoImport(db, columns);

    await undoImport(db, jobId);

    expect((await dumpJournal(db)).entries).toEqual([{ ...photo, import_job_id: null }]);
  },
);

test('a stop that the user edited stays', async () => {
  const { db } = createTestJournal();
  const { jobId } = await insertPhotoImport(db);
  await db.updateTable('stops').set({ is_user_edited: 1 }).execute();

  await undoImport(db, jobId);

  expect((await dumpJournal(db)).stops).toHaveLength(1);
});

test('a stop with photos of two imports goes with the second undo', async () => {
  const { db } = createTestJournal();
  const { jobId, stop } = await insertPhotoImport(db);
  const secondJobId = await createPhotoJob(db);
  await insertEntryRow(db, { type: 'photo', stop_id: stop.id, import_job_id: secondJobId });

  await undoImport(db, jobId);
  const stopsAfterFirstUndo = (await dumpJournal(db)).stops;
  await undoImport(db, secondJobId);

  expect(stopsAfterFirstUndo).toHaveLength(1);
  expect((await dumpJournal(db)).stops).toEqual([]);
});

describe('recoverImports', () => {
  test.each([
    ['importing', 'failed'],
    ['scanning', 'cancelled'],
    ['done', 'done'],
  ] as const)('turns a job that was %s into %s', async (state, expectedState) => {
    const journal = createTestJournal();
    const { jobId } = await insertPhotoImport(journal.db);
    await updateImportJob(journal.db, jobId, { state });

    await recoverImports(journal);

    expect(await listImportJobs(journal.db)).toMatchObject([{ state: expectedState }]);
  });

  test('completes an interrupted undo', async () => {
    const journal = createTestJournal();
    const { jobId } = await insertPhotoImport(journal.db);
    await updateImportJob(journal.db, jobId, { state: 'undoing' });

    await recoverImports(journal);

    expect(await dumpJournal(journal.db)).toMatchObject({ entries: [], stops: [] });
  });

  test('deletes staged data', async () => {
    const journal = createTestJournal();
    await journal.fileStore.writeText(`${STAGING_DIRECTORY}/a/staging.db`, 'coordinates');

    await recoverImports(journal);

    expect(await journal.fileStore.exists(STAGING_DIRECTORY)).toBe(false);
  });
});
