import type { DayRange } from '../time/days';
import { tokenizeText } from './tokenizeText';

export interface SearchFilters {
  dayRange: DayRange | null;
  tag: string | null;
  countryCode: string | null;
}

export interface SearchQuery extends SearchFilters {
  text: string;
}

/** Consecutive words, of which the last is a prefix. Only unspaced scripts give more than one. */
export type SearchTerm = string[];

export const NO_FILTERS: SearchFilters = { dayRange: null, tag: null, countryCode: null };

export const MAX_QUERY_LENGTH = 200;

export function hasFilter({ dayRange, tag, countryCode }: SearchFilters): boolean {
  return dayRange !== null || tag !== null || countryCode !== null;
}

export function isEmptyQuery(query: SearchQuery): boolean {
  return query.text.trim() === '' && !hasFilter(query);
}

export function parseSearchTerms(text: string): SearchTerm[] {
  const terms: SearchTerm[] = [];
  let unspacedRunEnd = -1;
  for (const token of tokenizeText(text.slice(0, MAX_QUERY_LENGTH))) {
    if (token.isUnspaced && token.start === unspacedRunEnd) terms.at(-1)?.push(token.word);
    else terms.push([token.word]);
    unspacedRunEnd = token.isUnspaced ? token.end : -1;
  }
  return terms;
}
