import { getFirstAllowedDay } from '../../purchase/plusGates';
import { getSettings } from '../../settings/settings';
import { createTimeSlicer } from '../../storage/job';
import { getToday } from '../../time/clock';
import type { DayRange } from '../../time/days';
import { toEpochMs } from '../../time/timeZones';
import { countLookups } from '../countLookups';
import { batchVisits, fitVisits } from './fitVisits';
import type { HistoryVisit } from './historyFile';
import { createPointDayResolver, getVisitDay } from './historyTimeZones';
import type { HistoryDependencies, HistoryScan } from './scanHistoryFiles';

/** Upper estimates, with indexes. */
const BYTES_PER_POINT = 80;
const BYTES_PER_STOP = 1000;

export interface HistoryContent {
  /** Null when there is no point and no stop. */
  range: DayRange | null;
  pointCount: number;
  stopCount: number;
}

export interface HistoryPlan {
  /** Everything in the files. */
  total: HistoryContent;
  /** The part that the Plus gate allows. It equals `total` unless `isLimited`. */
  allowed: HistoryContent;
  isLimited: boolean;
  /** Nothing before this instant is imported. */
  fromMs: number;
  /** Allowed stops that the journal does not have yet. */
  newStopCount: number;
  lookupCount: number;
  requiredBytes: number;
}

async function getDayRange(
  scan: HistoryScan,
  visits: HistoryVisit[],
  fromMs: number,
): Promise<DayRange | null> {
  const days = (await scan.staging.listOuterPoints(fromMs)).map(createPointDayResolver());
  const firstVisit = visits[0];
  const lastVisit = visits.at(-1);
  if (firstVisit !== undefined) days.push(getVisitDay(firstVisit, firstVisit.startMs));
  if (lastVisit !== undefined) days.push(getVisitDay(lastVisit, lastVisit.endMs));
  const [fromDay] = days.sort();
  return fromDay === undefined ? null : { fromDay, toDay: days.at(-1) ?? fromDay };
}

/** Computes the preview of an import under the Plus state at the time of the call. */
export async function planHistoryImport(
  { db, clock }: Pick<HistoryDependencies, 'db' | 'clock'>,
  scan: HistoryScan,
  signal?: AbortSignal,
): Promise<HistoryPlan> {
  const yieldIfDue = createTimeSlicer(signal);
  const settings = await getSettings(db);
  const firstDay = getFirstAllowedDay(getToday(clock), settings.plus_owned === 1);
  const fromMs = firstDay === null ? 0 : toEpochMs(firstDay, 0, clock.getTimeZone());
  const visits = scan.visits.filter((visit) => visit.startMs >= fromMs);

  const total = {
    range: await getDayRange(scan, scan.visits, 0),
    pointCount: scan.pointCount,
    stopCount: scan.visits.length,
  };
  const allowed = {
    range: await getDayRange(scan, visits, fromMs),
    pointCount: firstDay === null ? scan.pointCount : await scan.staging.countPointsFrom(fromMs),
    stopCount: visits.length,
  };

  const newVisits: HistoryVisit[] = [];
  for (const batch of batchVisits(visits)) {
    newVisits.push(...(await fitVisits(db, batch)));
    await yieldIfDue();
  }
  return {
    total,
    allowed,
    isLimited: allowed.pointCount < total.pointCount || allowed.stopCount < total.stopCount,
    fromMs,
    newStopCount: newVisits.length,
    lookupCount: await countLookups(db, newVisits, yieldIfDue),
    requiredBytes: allowed.pointCount * BYTES_PER_POINT + newVisits.length * BYTES_PER_STOP,
  };
}
