import { sql } from 'kysely';
import { yieldToEventLoop } from '../async/yieldToEventLoop';
import type { Db } from '../database/database';
import type { EntryTable } from '../database/tables/entries';
import {
  ANY_ROW_TOKEN,
  toCountryToken,
  toLabelToken,
  toTagToken,
  toTextTokens,
} from './indexTokens';
import { tokenizeText } from './tokenizeText';

/** The two limits keep a batch well under 100 ms on an engine without a JIT compiler. */
const MAX_BATCH_ROW_COUNT = 150;
const MAX_BATCH_TEXT_LENGTH = 4000;

type FtsRow = [id: number, tokens: string];

interface QueuedEntry extends Pick<EntryTable, 'type' | 'text' | 'file_name'> {
  id: number;
  country_code: string | null;
  tags_json: string;
  labels_json: string;
}

async function insertFtsRows(trx: Db, table: string, rows: FtsRow[]): Promise<void> {
  if (rows.length === 0) return;
  await sql`insert into ${sql.table(table)} (rowid, tokens)
    select value ->> 0, value ->> 1 from json_each(${JSON.stringify(rows)})`.execute(trx);
}

function listCountryTokens(countryCode: string | null): string[] {
  return countryCode === null ? [] : [toCountryToken(countryCode)];
}

function listFilterTokens(entry: QueuedEntry, tags: string[]): string[] {
  return [ANY_ROW_TOKEN, ...tags.map(toTagToken), ...listCountryTokens(entry.country_code)];
}

function toEntryTokens(entry: QueuedEntry, tags: string[]): string {
  const fileName = entry.type === 'file' ? entry.file_name : null;
  return [toTextTokens([entry.text, fileName, ...tags]), ...listFilterTokens(entry, tags)].join(
    ' ',
  );
}

function toPhotoTokens(entry: QueuedEntry, tags: string[]): string {
  const labelTokens = (JSON.parse(entry.labels_json) as string[]).map((label) =>
    toLabelToken(tokenizeText(label).map(({ word }) => word)),
  );
  return [toTextTokens(tags), ...labelTokens, ...listFilterTokens(entry, tags)].join(' ');
}

async function indexEntryBatch(trx: Db): Promise<void> {
  const { rows } = await sql<QueuedEntry>`
    select queued.id, entries.type, entries.text, entries.file_name, places.country_code,
      (select json_group_array(tags.name) from entry_tags join tags on tags.id = entry_tags.tag_id
        where entry_tags.entry_id = entries.id) as tags_json,
      (select json_group_array(label) from photo_labels
        where photo_labels.entry_id = entries.id) as labels_json
    from search_entries as queued
    cross join entries on entries.id = queued.entry_id
    left join stops on stops.id = entries.stop_id
    left join places on places.id = stops.place_id
    where queued.is_indexed = 0
    order by queued.id
    limit ${MAX_BATCH_ROW_COUNT}`.execute(trx);

  const entryRows: FtsRow[] = [];
  const photoRows: FtsRow[] = [];
  const indexedIds: number[] = [];
  let textLength = 0;
  for (const entry of rows) {
    const tags = JSON.parse(entry.tags_json) as string[];
    const isPhoto = entry.type === 'photo';
    // A photo without a caption has nothing to show in the Entries group.
    if (!isPhoto || entry.text !== null) entryRows.push([entry.id, toEntryTokens(entry, tags)]);
    if (isPhoto) photoRows.push([entry.id, toPhotoTokens(entry, tags)]);
    indexedIds.push(entry.id);
    textLength += entry.text?.length ?? 0;
    if (textLength >= MAX_BATCH_TEXT_LENGTH) break;
  }

  await insertFtsRows(trx, 'search_entries_fts', entryRows);
  await insertFtsRows(trx, 'search_photos_fts', photoRows);
  await trx
    .updateTable('search_entries')
    .set({ is_indexed: 1 })
    .where('id', 'in', indexedIds)
    .execute();
}

async function indexPlaceBatch(trx: Db): Promise<void> {
  const places = await trx
    .selectFrom('search_places as queued')
    .innerJoin('places', 'places.id', 'queued.place_id')
    .select(['queued.id', 'name', 'street', 'locality', 'country_code'])
    .where('is_indexed', '=', sql.lit(0))
    .orderBy('queued.id')
    .limit(MAX_BATCH_ROW_COUNT)
    .execute();

  // The street is indexed only when it is the displayed name, so every match can be highlighted.
  const rows = places.map(({ id, name, street, locality, country_code }): FtsRow => [
    id,
    [toTextTokens([name ?? street, locality]), ...listCountryTokens(country_code)].join(' '),
  ]);
  await insertFtsRows(trx, 'search_places_fts', rows);
  const indexedIds = places.map(({ id }) => id);
  await trx
    .updateTable('search_places')
    .set({ is_indexed: 1 })
    .where('id', 'in', indexedIds)
    .execute();
}

async function findNextBatch(db: Db): Promise<((trx: Db) => Promise<void>) | null> {
  const { rows } = await sql<{ has_entries: number; has_places: number }>`select
    exists (select 1 from search_entries where is_indexed = 0) as has_entries,
    exists (select 1 from search_places where is_indexed = 0) as has_places`.execute(db);
  if (rows[0]?.has_places) return indexPlaceBatch;
  return rows[0]?.has_entries ? indexEntryBatch : null;
}

/**
 * Indexes every queued row, one short transaction at a time, so `db` must not be a transaction.
 * Concurrent calls are safe. With an empty queue it runs one read and no write. After an abort
 * of `signal` it resolves, and the remaining rows stay queued.
 */
export async function updateSearchIndex(db: Db, signal?: AbortSignal): Promise<void> {
  let indexBatch = await findNextBatch(db);
  while (indexBatch !== null && !signal?.aborted) {
    await db.transaction().execute(indexBatch);
    indexBatch = await findNextBatch(db);
    if (indexBatch !== null) await yieldToEventLoop();
  }
}
