import type { Selectable } from 'kysely';
import type { Db } from '../database/database';
import type { ImportJobState, ImportJobTable } from '../database/tables/imports';
import { createTimeSlicer, JobCancelledError } from '../storage/job';
import type { DayRange } from '../time/days';

const STOP_PAGE_SIZE = 500;

export type ImportJob = Selectable<ImportJobTable>;

export interface ImportCounts {
  stopCount: number;
  pointCount: number;
  photoCount: number;
}

/** The counts are of committed rows, which stay in the journal whatever the state is. */
export interface ImportResult extends ImportCounts {
  jobId: number;
  state: 'done' | 'cancelled' | 'failed';
}

interface NewImportJob {
  kind: ImportJob['kind'];
  range: DayRange;
  state: 'scanning' | 'ready';
  nowMs: number;
}

export async function createImportJob(db: Db, job: NewImportJob): Promise<number> {
  const { kind, range, state, nowMs } = job;
  const { id } = await db
    .insertInto('import_jobs')
    .values({ kind, state, from_date: range.fromDay, to_date: range.toDay, created_at: nowMs })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateImportJob(
  db: Db,
  jobId: number,
  changes: { state: ImportJobState },
): Promise<void> {
  await db.updateTable('import_jobs').set(changes).where('id', '=', jobId).execute();
}

/**
 * Runs one batch of a job, or rejects unless the job is in `state`. A restore or Delete all data
 * can replace the journal between two batches, and `jobId` then names another job or none.
 */
export function runJobTransaction<Result>(
  db: Db,
  { jobId, state }: { jobId: number; state: 'importing' | 'undoing' },
  operation: (trx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await trx
      .selectFrom('import_jobs')
      .select('id')
      .where('id', '=', jobId)
      .where('state', '=', state)
      .executeTakeFirstOrThrow(() => new Error(`Job ${jobId} is not in state '${state}'.`));
    return operation(trx);
  });
}

/** Call it in the transaction that inserts the rows, so that the counts survive a kill. */
export async function addImportCounts(
  trx: Db,
  jobId: number,
  { stopCount = 0, pointCount = 0, photoCount = 0 }: Partial<ImportCounts>,
): Promise<void> {
  await trx
    .updateTable('import_jobs')
    .set((eb) => ({
      stops_created: eb('stops_created', '+', stopCount),
      points_created: eb('points_created', '+', pointCount),
      photos_imported: eb('photos_imported', '+', photoCount),
    }))
    .where('id', '=', jobId)
    .execute();
}

export function getImportCounts(job: ImportJob): ImportCounts {
  return {
    stopCount: job.stops_created,
    pointCount: job.points_created,
    photoCount: job.photos_imported,
  };
}

/** Returns the jobs that added something to the journal, newest first. */
export function listImportJobs(db: Db): Promise<ImportJob[]> {
  return db
    .selectFrom('import_jobs')
    .selectAll()
    .where((eb) =>
      eb.or([
        eb('stops_created', '>', 0),
        eb('points_created', '>', 0),
        eb('photos_imported', '>', 0),
      ]),
    )
    .orderBy('id', 'desc')
    .execute();
}

async function releaseDeferredLookups(db: Db, jobId: number): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  for (let offset = 0; ; offset += STOP_PAGE_SIZE) {
    const stops = await db
      .selectFrom('stops')
      .select('place_id')
      .where('import_job_id', '=', jobId)
      .limit(STOP_PAGE_SIZE)
      .offset(offset)
      .execute();
    if (stops.length === 0) return;
    const placeIds = stops.map((stop) => stop.place_id);
    await runJobTransaction(db, { jobId, state: 'importing' }, (trx) =>
      trx
        .updateTable('places')
        .set({ is_lookup_deferred: 0 })
        .where('id', 'in', placeIds)
        .where('is_lookup_deferred', '=', 1)
        .execute(),
    );
    await yieldIfDue();
  }
}

interface ImportJobRun {
  jobId: number;
  /** True to look each place up only when the user opens it. */
  isLookupDeferred: boolean;
  /** Inserts the rows in short transactions, and every stop with `isLookupDeferred: true`. */
  insertRows(): Promise<void>;
}

/**
 * Takes a job through 'importing' to its final state. Lookups start only after the last row,
 * because lookups that kept pace with the import would reach the backend in timeline order.
 * Rejects only when the job's own row cannot be written, as after the journal was replaced.
 */
export async function runImportJob(db: Db, run: ImportJobRun): Promise<ImportResult> {
  const { jobId } = run;
  await updateImportJob(db, jobId, { state: 'importing' });
  let state: ImportResult['state'] = 'done';
  try {
    await run.insertRows();
    if (!run.isLookupDeferred) await releaseDeferredLookups(db, jobId);
  } catch (error) {
    state = error instanceof JobCancelledError ? 'cancelled' : 'failed';
  }
  const job = await db
    .updateTable('import_jobs')
    .set({ state })
    .where('id', '=', jobId)
    .where('state', '=', 'importing')
    .returningAll()
    .executeTakeFirstOrThrow();
  return { jobId, state, ...getImportCounts(job) };
}
