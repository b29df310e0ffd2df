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

/** Returns the entry, with the other photos of the same save if it is a photo from the composer. */
export async function listEntriesSavedTogether(db: Db, entryId: string): Promise<Entry[]> {
  const entry = await db
    .selectFrom('entries')
    .selectAll()
    .where('id', '=', entryId)
    .executeTakeFirst();
  if (entry === undefined) return [];
  const isComposedPhoto = entry.type === 'photo' && entry.import_key === null;
  return listEntries(db, (eb) =>
    isComposedPhoto
      ? eb
          .and({ type: 'photo', at: entry.at, created_at: entry.created_at })
          .and('import_key', 'is', null)
      : eb('entries.id', '=', entryId),
  );
}

/** Returns the photos and videos of the entry's stop, or those without a stop on its day. */
export function listViewerEntries(db: Db, entry: Pick<Entry, 'stopId' | 'day'>): Promise<Entry[]> {
  return listEntries(db, (eb) =>
    eb.and([
      eb('entries.type', 'in', ['photo', 'video']),
      entry.stopId === null
        ? // The unary plus keeps SQLite on the day index.
          eb('entries.day', '=', entry.day).and(sql`+entries.stop_id`, 'is', null)
        : eb('entries.stop_id', '=', entry.stopId),
    ]),
  );
}

/** Returns every tag, the most used first. */
export async function listTagNames(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('tags')
    .select('name')
    .orderBy(sql`(select count(*) from entry_tags where tag_id = tags.id)`, 'desc')
    .orderBy('name')
    .execute();
  return rows.map((row) => row.name);
}
