import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { addImportCounts } from '../importJobs';
import { createPointDayResolver } from './historyTimeZones';
import type { PointRow } from './StagingDatabase';

type JournalPointRow = [
  epochMs: number,
  latitudeE7: number,
  longitudeE7: number,
  accuracyMeters: number | null,
  day: string,
  sequence: number,
];

/** Returns a function that must get the staged points in order, as it numbers those of one time. */
export function createJournalPointMapper(): (point: PointRow) => JournalPointRow {
  const getPointDay = createPointDayResolver();
  let previousMs: number | null = null;
  let sequence = 0;
  return (point) => {
    const epochMs = point[0];
    sequence = epochMs === previousMs ? sequence + 1 : 0;
    previousMs = epochMs;
    return [epochMs, point[1], point[2], point[3], getPointDay(point), sequence];
  };
}

/**
 * Skips the points of a stop that the user deleted, and points that the journal has. Those can
 * differ by rounding, because a recorded coordinate has more digits than its export.
 */
export async function insertPoints(
  trx: Db,
  jobId: number,
  points: JournalPointRow[],
): Promise<void> {
  const firstMs = points[0]?.[0];
  const lastMs = points.at(-1)?.[0];
  const { numAffectedRows } = await sql`
    insert or ignore into points
      (recorded_at, lat, lon, accuracy_m, day, sequence, source, import_job_id)
    with candidates as materialized (
      select value ->> 0 as time, (value ->> 1) / 1e7 as lat, (value ->> 2) / 1e7 as lon,
        value ->> 3 as accuracy, value ->> 4 as day, value ->> 5 as sequence
      from jsonb_each(${JSON.stringify(points)})
    ), rejections as materialized (
      select started_at, ended_at from detection_exclusions
      where rejects_points = 1 and ended_at >= ${firstMs} and started_at <= ${lastMs}
    )
    select time, lat, lon, accuracy, day, sequence, 'import', ${jobId} from candidates
    where not exists (select 1 from rejections where time between started_at and ended_at)
      and not exists (
        select 1 from points where recorded_at = time
          and points.lat between candidates.lat - 0.6e-7 and candidates.lat + 0.6e-7
          and abs(points.lon - candidates.lon) < 0.6e-7
      )`.execute(trx);
  await addImportCounts(trx, jobId, { pointCount: Number(numAffectedRows) });
}
