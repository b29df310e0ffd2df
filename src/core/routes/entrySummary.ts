import { sql } from 'kysely';
import type { Db } from '../database/database';

export interface EntrySummary {
  entryCount: number;
  /** The thumbnail of the first entry that has one. */
  thumbnailPath: string | null;
}

/** Selects an `EntrySummary` for each row of `stops`. */
export const ENTRY_SUMMARY_COLUMNS = [
  sql<number>`(select count(*) from entries where stop_id = stops.id)`.as('entryCount'),
  sql<string | null>`(
    select thumbnail_path from entries
    where stop_id = stops.id and thumbnail_path is not null order by at, rowid limit 1
  )`.as('thumbnailPath'),
] as const;

export async function getEntrySummariesByStopId(
  db: Db,
  stopIds: string[],
): Promise<Record<string, EntrySummary>> {
  const rows = await db
    .selectFrom('stops')
    .select(['id', ...ENTRY_SUMMARY_COLUMNS])
    .where('id', 'in', stopIds)
    .execute();
  return Object.fromEntries(rows.map(({ id, ...summary }) => [id, summary]));
}
