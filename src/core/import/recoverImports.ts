import type { Db } from '../database/database';
import type { FileStore } from '../files/fileStore';
import { updateImportJob } from './importJobs';
import { STAGING_DIRECTORY } from './stagingDirectory';
import { undoImport } from './undoImport';

/** Settles what a killed process left. Call it at launch, while no import can be running. */
export async function recoverImports(dependencies: {
  db: Db;
  fileStore: Pick<FileStore, 'delete'>;
}): Promise<void> {
  const { db, fileStore } = dependencies;
  const interruptedJobs = await db
    .selectFrom('import_jobs')
    .select(['id', 'state'])
    .where('state', 'in', ['scanning', 'ready', 'importing', 'undoing'])
    .execute();
  await fileStore.delete(STAGING_DIRECTORY);
  for (const { id, state } of interruptedJobs) {
    if (state === 'undoing') await undoImport(db, id);
    else await updateImportJob(db, id, { state: state === 'importing' ? 'failed' : 'cancelled' });
  }
}
