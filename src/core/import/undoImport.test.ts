import {
  COORDINATE_B,
  insertEntryRow,
  insertPointRow,
  insertStopRow,
} from '../../../test/support/factories';
import { createTimelineFile } from '../../../test/support/historyFiles';
import { createPlusJournal, dumpJournal, importFiles } from '../../../test/support/historyImport';
import { createPhotoJob, insertPhotoImport } from '../../../test/support/importJobs';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import { HOUR_MS } from '../time/durations';
import { listImportJobs } from './importJobs';
import { undoImport } from './undoImport';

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

test('a stop with photos of two imports is removed by the second undo', async () => {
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
