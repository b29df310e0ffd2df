import { sql } from 'kysely';
import type { Db } from '../database/database';
import { listTagNames } from '../entries/entryQueries';

interface LabelledPhoto {
  thumbnailPath: string | null;
  labels: string[];
}

interface LabelSuggestion {
  label: string;
  /** Of a recent photo with the label. */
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
const RECENT_PHOTO_COUNT = 300;
const MAX_LABEL_COUNT = 9;

async function listRecentPhotos(db: Db): Promise<LabelledPhoto[]> {
  const { rows } = await sql<{ thumbnail_path: string | null; labels_json: string }>`
    select thumbnail_path, (
      select json_group_array(label order by confidence desc) from photo_labels
      where entry_id = entries.id
    ) as labels_json
    from entries where exists (select 1 from photo_labels where entry_id = entries.id)
    order by at desc limit ${RECENT_PHOTO_COUNT}`.execute(db);
  return rows.map((row) => ({
    thumbnailPath: row.thumbnail_path,
    labels: JSON.parse(row.labels_json) as string[],
  }));
}

/** A tie goes to the newest photo and its most confident label. */
function findMostFrequentLabel(photos: LabelledPhoto[]): string | null {
  const countsByLabel = new Map<string, number>();
  for (const { labels } of photos) {
    for (const label of labels) countsByLabel.set(label, (countsByLabel.get(label) ?? 0) + 1);
  }
  const maxCount = Math.max(...countsByLabel.values());
  return [...countsByLabel].find(([, count]) => count === maxCount)?.[0] ?? null;
}

/** Each label is chosen from the photos that no earlier label covers, which avoids synonyms. */
function selectLabels(photos: LabelledPhoto[]): LabelSuggestion[] {
  const suggestions: LabelSuggestion[] = [];
  let remainingPhotos = photos;
  while (suggestions.length < MAX_LABEL_COUNT) {
    const label = findMostFrequentLabel(remainingPhotos);
    if (label === null) break;
    const newestPhoto = remainingPhotos.find(({ labels }) => labels.includes(label));
    suggestions.push({ label, thumbnailPath: newestPhoto?.thumbnailPath ?? null });
    remainingPhotos = remainingPhotos.filter(({ labels }) => !labels.includes(label));
  }
  return suggestions;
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
    tags: await listTagNames(db),
    labels: selectLabels(await listRecentPhotos(db)),
    countryCodes: await listCountryCodes(db),
  };
}
