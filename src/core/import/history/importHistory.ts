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
import { getVisitTimeZone } from './historyTimeZones';
import { createJournalPointMapper, insertPoints } from './insertPoints';
import type { HistoryPlan } from './planHistoryImport';
import type { HistoryDependencies, HistoryScan } from './scanHistoryFiles';

/** A stop takes about as long to insert as this many points. It weights the progress. */
const POINTS_PER_STOP = 100;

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

    const toJournalPoint = createJournalPointMapper();
    for await (const page of scan.staging.readPoints(plan.fromMs)) {
      const points = page.map(toJournalPoint);
      await yieldIfDue();
      await runJobTransaction(db, { jobId, state: 'importing' }, (trx) =>
        insertPoints(trx, jobId, points),
      );
      await reportWork(page.length);
    }
  }

  return runImportJob(db, { jobId, isLookupDeferred, insertRows });
}
