import type { Db } from '../../src/core/database/database';
import { addImportCounts, createImportJob } from '../../src/core/import/importJobs';
import { insertEntryRow, insertStopRow } from './factories';
import { TEST_DAY, TEST_NOW_MS } from './testJournal';

export function createPhotoJob(db: Db) {
  const range = { fromDay: TEST_DAY, toDay: TEST_DAY };
  return createImportJob(db, { kind: 'photos', range, state: 'ready', nowMs: TEST_NOW_MS });
}

/** A job with one stop that holds one photo. */
export async function insertPhotoImport(
  db: Db,
  photoColumns: Parameters<typeof insertEntryRow>[1] = {},
) {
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
