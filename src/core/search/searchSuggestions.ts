import { sql } from 'kysely';
import type { Db } from '../database/database';

export interface LabelSuggestion {
  label: string;
  /** Of the recent photo that shows the label with the highest confidence. */
  thumbnailPath: string | null;
}

export interface SearchSuggestions {
  isJournalEmpty: boolean;
  /** Every tag, most used first. */
  tags: string[];
  labels: LabelSuggestion[];
  /** Every visited country. */
  countryCodes: string[];
}

/** Labels are counted over recent photos only, so the cost does not grow with the journal. */
const RECENT_PHOTO_COUNT = 500;
const MAX_LABEL_COUNT = 9;

async function listTags(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('tags')
    .select('name')
    .orderBy(sql`(select count(*) from entry_tags where tag_id = tags.id)`, 'desc')
    .orderBy('name')
    .execute();
  return rows.map(({ name }) => name);
}

async function listLabels(db: Db): Promise<LabelSuggestion[]> {
  // With max(), SQLite takes the other columns from the row that has the maximum.
  const { rows } = await sql<{ label: string; thumbnail_path: string | null }>`
    select label, thumbnail_path, max(confidence) from (
      select id, thumbnail_path from entries
      where exists (select 1 from photo_labels where entry_id = entries.id)
      order by at desc limit ${RECENT_PHOTO_COUNT}
    ) as photos
    cross join photo_labels on entry_id = photos.id
    group by label order by count(*) desc, label limit ${MAX_LABEL_COUNT}`.execute(db);
  return rows.map((row) => ({ label: row.label, thumbnailPath: row.thumbnail_path }));
}

async function listCountryCodes(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('places').select('country_code').distinct().execute();
  return rows.flatMap(({ country_code }) => country_code ?? []);
}

async function isJournalEmpty(db: Db): Promise<boolean> {
  const { rows } = await sql`select 1 from stops union all select 1 from entries limit 1`.execute(
    db,
  );
  return rows.length === 0;
}

export async function loadSearchSuggestions(db: Db): Promise<SearchSuggestions> {
  return {
    isJournalEmpty: await isJournalEmpty(db),
    tags: await listTags(db),
    labels: await listLabels(db),
    countryCodes: await listCountryCodes(db),
  };
}
