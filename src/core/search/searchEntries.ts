import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/database';
import { DOCUMENT_IDS_PER_MS } from '../database/migrations/initial/search';
import type { EntryTable, EntryType } from '../database/tables/entries';
import type { PlaceTable } from '../database/tables/stops';
import { getDisplayName } from '../places/displayName';
import { getDaySearchWindow, type DayRange } from '../time/days';
import { toEntryMatch, toPhotoMatch } from './matchExpressions';
import { limitMatches, toSearchPage, type PageRequest, type SearchPage } from './searchPage';
import type { SearchFilters, SearchTerm } from './searchQuery';

export interface PhotoResult {
  entryId: string;
  stopId: string | null;
  day: string;
  thumbnailPath: string | null;
}

export interface EntryResult extends PhotoResult {
  type: EntryType;
  text: string | null;
  fileName: string | null;
  tags: string[];
  place: { displayName: string; locality: string | null } | null;
}

type PhotoRow = Pick<EntryTable, 'id' | 'stop_id' | 'day' | 'thumbnail_path'> & {
  match_count: number;
};
type EntryRow = PhotoRow &
  Pick<EntryTable, 'type' | 'text' | 'file_name'> &
  Pick<PlaceTable, 'name' | 'street' | 'locality' | 'lat' | 'lon'> & { tags_json: string };

function restrictToDays({ fromDay, toDay }: DayRange): RawBuilder<unknown> {
  const first = getDaySearchWindow(fromDay);
  const last = getDaySearchWindow(toDay);
  // iOS binds numbers as reals, and FTS5 seeks only to an integer rowid.
  const toId = (epochMs: number): RawBuilder<number> =>
    sql`cast(${epochMs * DOCUMENT_IDS_PER_MS} as integer)`;

  // Between the windows of the first and the last day, an instant is in the range in every zone.
  return sql`and fts.rowid between ${toId(first.startMs)} and ${toId(last.endMs)} and (
    fts.rowid between ${toId(first.endMs)} and ${toId(last.startMs)} or exists (
      select 1 from search_entries cross join entries on entries.id = search_entries.entry_id
      where search_entries.id = fts.rowid and entries.day between ${fromDay} and ${toDay}
    )
  )`;
}

/** Defines `matches`, and `page` with the document and entry ids of the requested rows. */
function withMatches(
  ftsTable: string,
  match: string,
  dayRange: DayRange | null,
  page: PageRequest,
): RawBuilder<unknown> {
  return sql`with matches as materialized (
    select fts.rowid as id from ${sql.raw(ftsTable)} as fts
    where fts.tokens match ${match} ${dayRange === null ? sql`` : restrictToDays(dayRange)}
    order by fts.rowid desc ${limitMatches(page)}
  ), page as (
    select id, entry_id from (select id from matches order by id desc limit ${page.limit})
    cross join search_entries using (id)
  )`;
}

function toPhotoResult(row: PhotoRow): PhotoResult {
  return { entryId: row.id, stopId: row.stop_id, day: row.day, thumbnailPath: row.thumbnail_path };
}

/** Finds entries by their text, file name and tags. */
export async function searchEntries(
  db: Db,
  terms: SearchTerm[],
  filters: SearchFilters,
  page: PageRequest,
): Promise<SearchPage<EntryResult>> {
  const { rows } = await sql<EntryRow>`
    ${withMatches('search_entries_fts', toEntryMatch(terms, filters), filters.dayRange, page)}
    select (select count(*) from matches) as match_count,
      entries.id, stop_id, entries.day, thumbnail_path, type, text, file_name,
      places.name, street, locality, places.lat, places.lon,
      (select json_group_array(tags.name order by tags.name)
        from entry_tags join tags on tags.id = tag_id where entry_id = entries.id) as tags_json
    from page cross join entries on entries.id = page.entry_id
    left join stops on stops.id = stop_id
    left join places on places.id = place_id
    order by page.id desc`.execute(db);

  return toSearchPage(rows, (row) => ({
    ...toPhotoResult(row),
    type: row.type,
    text: row.text,
    fileName: row.file_name,
    tags: JSON.parse(row.tags_json) as string[],
    place:
      row.stop_id === null ? null : { displayName: getDisplayName(row), locality: row.locality },
  }));
}

/** Finds photos by whole labels and by their tags. */
export async function searchPhotos(
  db: Db,
  terms: SearchTerm[],
  filters: SearchFilters,
  page: PageRequest,
): Promise<SearchPage<PhotoResult>> {
  const { rows } = await sql<PhotoRow>`
    ${withMatches('search_photos_fts', toPhotoMatch(terms, filters), filters.dayRange, page)}
    select (select count(*) from matches) as match_count, entries.id, stop_id, day, thumbnail_path
    from page cross join entries on entries.id = page.entry_id
    order by page.id desc`.execute(db);

  return toSearchPage(rows, toPhotoResult);
}
