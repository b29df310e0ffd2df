import { sql } from 'kysely';
import type { Db } from '../database/database';
import { addDays, getDaySearchWindow, type DayRange } from '../time/days';

/** Returns the days of `range`, up to a month, that have a stop, an entry or a point. */
export async function listRecordedDays(db: Db, range: DayRange): Promise<string[]> {
  const candidates: [string, number, number][] = [];
  for (let day = range.fromDay; day <= range.toDay; day = addDays(day, 1)) {
    const { startMs, endMs } = getDaySearchWindow(day);
    candidates.push([day, startMs, endMs]);
  }

  const { rows } = await sql<{ day: string }>`
    with candidates as (
      select value ->> 0 as day, value ->> 1 as start_ms, value ->> 2 as end_ms
      from json_each(${JSON.stringify(candidates)})
    )
    select day from candidates
    where (
        select coalesce(departure_day, candidates.day) from stops
        where stops.day <= candidates.day order by stops.day desc, arrived_at desc limit 1
      ) >= candidates.day
      or exists (select 1 from entries where entries.day = candidates.day)
      or exists (
        select 1 from points
        where recorded_at >= start_ms and recorded_at < end_ms and points.day = candidates.day
      )
  `.execute(db);
  return rows.map((row) => row.day);
}
