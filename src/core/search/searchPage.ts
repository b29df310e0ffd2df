import { sql, type RawBuilder } from 'kysely';

export interface PageRequest {
  offset: number;
  /** Less than `MAX_COUNTED_MATCHES`. */
  limit: number;
}

export interface SearchPage<Result> {
  /** Newest first. */
  results: Result[];
  /** The matches from the offset onward, counted up to `MAX_COUNTED_MATCHES`. */
  matchCount: number;
}

/** An exact count would visit every match of a common word. */
export const MAX_COUNTED_MATCHES = 100;

export const EMPTY_PAGE: SearchPage<never> = { results: [], matchCount: 0 };

/** Ends a `matches` common table expression, which both the page and its count read. */
export function limitMatches({ offset }: PageRequest): RawBuilder<unknown> {
  return sql`limit ${MAX_COUNTED_MATCHES} offset ${offset}`;
}

export function toSearchPage<Row extends { match_count: number }, Result>(
  rows: Row[],
  toResult: (row: Row) => Result,
): SearchPage<Result> {
  return { results: rows.map(toResult), matchCount: rows[0]?.match_count ?? 0 };
}
