import type { Db } from '../database/database';
import type { FileStore } from '../files/fileStore';
import { updateImportJob } from './importJobs';
import { STAGING_DIRECTORY } from './stagingDirectory';
import { undoImport } from './undoImport';

/** Gives each job a final state, or completes its undo. No import may be running on `db`. */
export async function finishInterruptedJobs(db: Db): Promise<void> {
  const interruptedJobs = await db
    .selectFrom('import_jobs')
    .select(['id', 'state'])
    .where('state', 'in', ['scanning', 'ready', 'importing', 'undoing'])
    .execute();
  for (const { id, state } of interruptedJobs) {
    if (state === 'undoing') await undoImport(db, id);
    else await updateImportJob(db, id, { state: state === 'importing' ? 'failed' : 'cancelled' });
  }
}

/** Cleans up after a killed process. Call it at launch, while no import can be running. */
export async function recoverImports(dependencies: {
  db: Db;
  fileStore: Pick<FileStore, 'delete'>;
}): Promise<void> {
  await dependencies.fileStore.delete(STAGING_DIRECTORY);
  await finishInterruptedJobs(dependencies.db);
}
