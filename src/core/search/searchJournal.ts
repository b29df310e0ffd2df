import type { Db } from '../database/database';
import { searchEntries, searchPhotos, type EntryResult, type PhotoResult } from './searchEntries';
import { EMPTY_PAGE, type PageRequest, type SearchPage } from './searchPage';
import { searchPlaces, type PlaceResult } from './searchPlaces';
import { hasFilter, parseSearchTerms, type SearchQuery } from './searchQuery';
import { updateSearchIndex } from './updateSearchIndex';

export interface SearchResults {
  entries: SearchPage<EntryResult>;
  places: SearchPage<PlaceResult>;
  photos: SearchPage<PhotoResult>;
}

export type SearchGroup = keyof SearchResults;

/** The page to read of each group. A group that is absent is returned empty. */
type PageRequests = Partial<Record<SearchGroup, PageRequest>>;

const FIRST_PAGES: PageRequests = {
  entries: { offset: 0, limit: 4 },
  places: { offset: 0, limit: 3 },
  photos: { offset: 0, limit: 6 },
};

/** Searches the current journal in at most four statements, once queued rows are indexed. */
export async function searchJournal(
  db: Db,
  query: SearchQuery,
  pages = FIRST_PAGES,
): Promise<SearchResults> {
  const terms = parseSearchTerms(query.text);
  // Text without a word, such as "%", matches nothing instead of everything.
  const canMatch = query.text.trim() === '' ? hasFilter(query) : terms.length > 0;
  if (!canMatch) return { entries: EMPTY_PAGE, places: EMPTY_PAGE, photos: EMPTY_PAGE };

  await updateSearchIndex(db);
  return {
    entries: pages.entries ? await searchEntries(db, terms, query, pages.entries) : EMPTY_PAGE,
    places: pages.places ? await searchPlaces(db, terms, query, pages.places) : EMPTY_PAGE,
    photos: pages.photos ? await searchPhotos(db, terms, query, pages.photos) : EMPTY_PAGE,
  };
}
