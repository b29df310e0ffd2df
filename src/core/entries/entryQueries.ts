import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { Database, Db } from '../database/database';
import type { Entry } from './entry';

type EntryFilter = (eb: ExpressionBuilder<Database, 'entries'>) => Expression<SqlBool>;

const TAG_NAMES_JSON = sql<string>`(
  select json_group_array(tags.name order by tags.name)
  from entry_tags join tags on tags.id = entry_tags.tag_id
  where entry_tags.entry_id = entries.id
)`;

/** Returns the entries that match `filter` with their tags, oldest first, in one statement. */
export async function listEntries(db: Db, filter: EntryFilter): Promise<Entry[]> {
  const rows = await db
    .selectFrom('entries')
    .selectAll()
    .select(TAG_NAMES_JSON.as('tag_names'))
    .where(filter)
    // The unary plus keeps SQLite from scanning the time index instead of the index of `filter`.
    .orderBy(sql`+entries.at`)
    .orderBy(sql`entries.rowid`)
    .execute();

  return rows.map((row) => ({
    id: row.id,
    stopId: row.stop_id,
    time: { epochMs: row.at, utcOffsetMinutes: row.utc_offset_minutes },
    day: row.day,
    timeZone: row.time_zone,
    type: row.type,
    text: row.text,
    mediaPath: row.media_path,
    thumbnailPath: row.thumbnail_path,
    mimeType: row.mime,
    durationSeconds: row.duration_s,
    fileName: row.file_name,
    sizeBytes: row.size_bytes,
    waveform: row.waveform === null ? null : (JSON.parse(row.waveform) as number[]),
    tags: JSON.parse(row.tag_names) as string[],
  }));
}

export async function findEntry(db: Db, entryId: string): Promise<Entry | null> {
  const [entry] = await listEntries(db, (eb) => eb('entries.id', '=', entryId));
  return entry ?? null;
}

export function listEntriesByStop(db: Db, stopId: string): Promise<Entry[]> {
  return listEntries(db, (eb) => eb('entries.stop_id', '=', stopId));
}
