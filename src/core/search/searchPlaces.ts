import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/database';
import type { PlaceTable } from '../database/tables/stops';
import { getDisplayName } from '../places/displayName';
import { getDaySearchWindow, type DayRange } from '../time/days';
import { toTextMatch } from './matchExpressions';
import {
  EMPTY_PAGE,
  limitMatches,
  toSearchPage,
  type PageRequest,
  type SearchPage,
} from './searchPage';
import type { SearchFilters, SearchTerm } from './searchQuery';

export interface PlaceResult {
  placeId: string;
  displayName: string;
  locality: string | null;
  /** Over the whole journal. */
  visitCount: number;
  /** The last visit, within the range of days if there is one. */
  stopId: string;
  day: string;
}

interface PlaceRow extends Pick<PlaceTable, 'id' | 'name' | 'street' | 'locality' | 'lat' | 'lon'> {
  match_count: number;
  visit_count: number;
  stop_id: string;
  day: string;
}

function selectMatchingPlaces(match: string): RawBuilder<unknown> {
  return sql`select place_id from search_places_fts as fts
    cross join search_places on search_places.id = fts.rowid
    where fts.tokens match ${match}`;
}

/** Ends a subquery on the last stop of a place that begins on or before the end of `dayRange`. */
function limitToLastVisit(dayRange: DayRange | null): RawBuilder<unknown> {
  if (dayRange === null) return sql`order by arrived_at desc limit 1`;
  return sql`and arrived_at < ${getDaySearchWindow(dayRange.toDay).endMs}
    and +day <= ${dayRange.toDay} order by arrived_at desc limit 1`;
}

/** Words match few places, so the last visit of each is looked up and sorted. */
function selectNamedPlacesVisitedIn(dayRange: DayRange, match: string): RawBuilder<unknown> {
  return sql`select matching.place_id from (${selectMatchingPlaces(match)}) as matching
    cross join stops as visit on visit.rowid = (
      select rowid from stops where place_id = matching.place_id ${limitToLastVisit(dayRange)}
    )
    where visit.departure_day is null or visit.departure_day >= ${dayRange.fromDay}
    order by visit.arrived_at desc`;
}

/** Without words most places match, so the stops of the range are read until the page is full. */
function selectPlacesVisitedIn({ fromDay, toDay }: DayRange, match: string): RawBuilder<unknown> {
  // Stops do not overlap, so only one from the last earlier day can continue into the range.
  return sql`select distinct place_id from stops indexed by search_stops_by_day
    where day between coalesce((select max(day) from stops where day < ${fromDay}), '') and ${toDay}
      and (departure_day is null or departure_day >= ${fromDay})
      ${match === '' ? sql`` : sql`and place_id in (${selectMatchingPlaces(match)})`}
    order by day desc, arrived_at desc`;
}

function selectPlaceIdsNewestFirst(
  terms: SearchTerm[],
  filters: SearchFilters,
): RawBuilder<unknown> {
  const { dayRange } = filters;
  const match = toTextMatch(terms, filters);
  // The index is ordered by the last visit overall, which can be outside a range of days.
  if (dayRange === null) return sql`${selectMatchingPlaces(match)} order by fts.rowid desc`;
  return terms.length > 0
    ? selectNamedPlacesVisitedIn(dayRange, match)
    : selectPlacesVisitedIn(dayRange, match);
}

/** Finds places by their displayed name and their town, most recently visited first. */
export async function searchPlaces(
  db: Db,
  terms: SearchTerm[],
  filters: SearchFilters,
  page: PageRequest,
): Promise<SearchPage<PlaceResult>> {
  // Tags belong to entries.
  if (filters.tag !== null) return EMPTY_PAGE;

  const { rows } = await sql<PlaceRow>`
    with matches as materialized (${selectPlaceIdsNewestFirst(terms, filters)} ${limitMatches(page)})
    select (select count(*) from matches) as match_count,
      places.id, name, street, locality, places.lat, places.lon, visit.id as stop_id, visit.day,
      (select count(*) from stops where place_id = places.id) as visit_count
    from (select place_id from matches limit ${page.limit}) as page
    cross join places on places.id = page.place_id
    cross join stops as visit on visit.id = (
      select id from stops where place_id = places.id ${limitToLastVisit(filters.dayRange)}
    )
    order by visit.arrived_at desc`.execute(db);

  return toSearchPage(rows, (row) => ({
    placeId: row.id,
    displayName: getDisplayName(row),
    locality: row.locality,
    visitCount: row.visit_count,
    stopId: row.stop_id,
    day: row.day,
  }));
}
