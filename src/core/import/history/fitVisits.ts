import type { Db } from '../../database/database';
import { DAY_MS } from '../../time/durations';
import { fitStop, listOccupiedIntervals } from '../occupiedIntervals';
import type { HistoryVisit } from './historyFile';

const MAX_BATCH_SIZE = 25;
/** Bounds the existing stops that a batch is compared with. */
const MAX_BATCH_SPAN_MS = 30 * DAY_MS;

/** Splits visits, which are in time order, into batches that fit one short transaction. */
export function* batchVisits(visits: readonly HistoryVisit[]): Generator<HistoryVisit[]> {
  let batch: HistoryVisit[] = [];
  for (const visit of visits) {
    const spanMs = visit.startMs - (batch[0] ?? visit).startMs;
    if (batch.length === MAX_BATCH_SIZE || spanMs > MAX_BATCH_SPAN_MS) {
      yield batch;
      batch = [];
    }
    batch.push(visit);
  }
  if (batch.length > 0) yield batch;
}

/**
 * Returns the visits of `batch` that overlap no stop of the journal, shortened where necessary. The
 * stops of `ignoredJobId` came from the same timeline, so they are not checked again.
 */
export async function fitVisits(
  db: Db,
  batch: readonly HistoryVisit[],
  ignoredJobId?: number,
): Promise<HistoryVisit[]> {
  const span = {
    startMs: Math.min(...batch.map((visit) => visit.startMs)),
    endMs: Math.max(...batch.map((visit) => visit.endMs)),
  };
  const occupied = (await listOccupiedIntervals(db, span)).filter(
    ({ stop }) => stop === null || stop.importJobId !== ignoredJobId,
  );
  return batch.flatMap((visit) => {
    const fit = fitStop(visit, occupied);
    return fit.kind === 'free' ? [{ ...visit, ...fit.interval }] : [];
  });
}
