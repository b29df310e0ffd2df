import { dumpJournal } from '../../../test/support/historyImport';
import { insertPhotoImport } from '../../../test/support/importJobs';
import { createTestJournal } from '../../../test/support/testJournal';
import { listImportJobs, updateImportJob } from './importJobs';
import { recoverImports } from './recoverImports';
import { STAGING_DIRECTORY } from './stagingDirectory';

test.each([
  ['importing', 'failed'],
  ['scanning', 'cancelled'],
  ['done', 'done'],
] as const)('a job that was %s becomes %s', async (state, expectedState) => {
  const journal = createTestJournal();
  const { jobId } = await insertPhotoImport(journal.db);
  await updateImportJob(journal.db, jobId, { state });

  await recoverImports(journal);

  expect(await listImportJobs(journal.db)).toMatchObject([{ state: expectedState }]);
});

test('an interrupted undo is completed', async () => {
  const journal = createTestJournal();
  const { jobId } = await insertPhotoImport(journal.db);
  await updateImportJob(journal.db, jobId, { state: 'undoing' });

  await recoverImports(journal);

  expect(await dumpJournal(journal.db)).toMatchObject({ entries: [], stops: [] });
});

test('staged data is deleted', async () => {
  const journal = createTestJournal();
  await journal.fileStore.writeText(`${STAGING_DIRECTORY}/a/staging.db`, 'coordinates');

  await recoverImports(journal);

  expect(await journal.fileStore.exists(STAGING_DIRECTORY)).toBe(false);
});
