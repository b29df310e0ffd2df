import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { insertStop } from '../../stops/insertStop';
import { createTimeSlicer, type JobOptions } from '../../storage/job';
import {
  addImportCounts,
  createImportJob,
  runImportJob,
  runJobTransaction,
  type ImportResult,
} from '../importJobs';
import { batchVisits, fitVisits } from './fitVisits';
import type { HistoryVisit } from './historyFile';
import { createPointDayResolver, getVisitTimeZone } from './historyTimeZones';
import type { HistoryPlan } from './planHistoryImport';
import type { HistoryDependencies, HistoryScan } from './scanHistoryFiles';

/** A stop takes about as long to insert as this many points. It weights the progress. */
const POINTS_PER_STOP = 100;

type JournalPointRow = [
  epochMs: number,
  latitudeE7: number,
  longitudeE7: number,
  accuracyMeters: number | null,
  day: string,
];

async function insertVisits(
  trx: Db,
  jobId: number,
  visits: HistoryVisit[],
  nowMs: number,
): Promise<void> {
  for (const visit of visits) {
    await insertStop(trx, {
      coordinate: visit.coordinate,
      radiusMeters: visit.radiusMeters,
      arrivedAtMs: visit.startMs,
      departedAtMs: visit.endMs,
      timeZone: getVisitTimeZone(visit),
      name: visit.name,
      source: 'import',
      importJobId: jobId,
      isLookupDeferred: true,
      nowMs,
    });
  }
  await addImportCounts(trx, jobId, { stopCount: visits.length });
}

/**
 * Skips the points of a stop that the user deleted, and points that the journal has. Those can
 * differ by rounding, because a recorded coordinate has more digits than its export.
 */
async function insertPoints(trx: Db, jobId: number, points: JournalPointRow[]): Promise<void> {
  const firstMs = points[0]?.[0];
  const lastMs = points.at(-1)?.[0];
  const { numAffectedRows } = await sql`
    insert or ignore into points (recorded_at, lat, lon, accuracy_m, day, source, import_job_id)
    with candidates as materialized (
      select value ->> 0 as time, (value ->> 1) / 1e7 as lat, (value ->> 2) / 1e7 as lon,
        value ->> 3 as accuracy, value ->> 4 as day
      from jsonb_each(${JSON.stringify(points)})
    ), rejections as materialized (
      select started_at, ended_at from detection_exclusions
      where rejects_points = 1 and ended_at >= ${firstMs} and started_at <= ${lastMs}
    )
    select time, lat, lon, accuracy, day, 'import', ${jobId} from candidates
    where not exists (select 1 from rejections where time between started_at and ended_at)
      and not exists (
        select 1 from points where recorded_at = time
          and points.lat between candidates.lat - 0.6e-7 and candidates.lat + 0.6e-7
          and abs(points.lon - candidates.lon) < 0.6e-7
      )`.execute(trx);
  await addImportCounts(trx, jobId, { pointCount: Number(numAffectedRows) });
}

interface ImportOptions extends JobOptions<'importing'> {
  isLookupDeferred: boolean;
  /** A cancelled or failed job of the same plan to continue, so that one undo removes it all. */
  resumedJobId?: number;
}

/**
 * Copies a scan to the journal in short transactions, stops first. What was committed before a
 * cancel, a failure or a kill stays, and importing the same files again adds the rest.
 */
export async function importHistory(
  { db, clock }: Pick<HistoryDependencies, 'db' | 'clock'>,
  { scan, plan }: { scan: HistoryScan; plan: HistoryPlan },
  { isLookupDeferred, resumedJobId, signal, onProgress }: ImportOptions,
): Promise<ImportResult> {
  const { range, pointCount, stopCount } = plan.allowed;
  if (range === null) throw new Error('plan.allowed.range is null, so there is nothing to import.');
  const yieldIfDue = createTimeSlicer(signal);
  const nowMs = clock.getNowMs();
  const jobId =
    resumedJobId ?? (await createImportJob(db, { kind: 'history', range, state: 'ready', nowMs }));
  // A resumed job meets its own stops again, and must recognize them as duplicates.
  const ignoredJobId = resumedJobId === undefined ? jobId : undefined;

  const totalWork = pointCount + stopCount * POINTS_PER_STOP;
  let completedWork = 0;
  function reportWork(work: number): Promise<void> {
    completedWork += work;
    onProgress?.({ phase: 'importing', fraction: completedWork / totalWork });
    return yieldIfDue();
  }

  async function insertRows(): Promise<void> {
    await yieldIfDue();
    for (const batch of batchVisits(scan.visits.filter((visit) => visit.startMs >= plan.fromMs))) {
      // Recording continues during an import, so the overlap check shares the transaction.
      await runJobTransaction(db, { jobId, state: 'importing' }, async (trx) => {
        await insertVisits(trx, jobId, await fitVisits(trx, batch, ignoredJobId), nowMs);
      });
      await reportWork(batch.length * POINTS_PER_STOP);
    }

    const getPointDay = createPointDayResolver();
    for await (const page of scan.staging.readPoints(plan.fromMs)) {
      const points = page.map((point): JournalPointRow => [
        point[0],
        point[1],
        point[2],
        point[3],
        getPointDay(point),
      ]);
      await yieldIfDue();
      await runJobTransaction(db, { jobId, state: 'importing' }, (trx) =>
        insertPoints(trx, jobId, points),
      );
      await reportWork(page.length);
    }
  }

  return runImportJob(db, { jobId, isLookupDeferred, insertRows });
}
