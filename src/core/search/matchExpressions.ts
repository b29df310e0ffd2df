import { ANY_ROW_TOKEN, toCountryToken, toLabelToken, toTagToken } from './indexTokens';
import type { SearchFilters, SearchTerm } from './searchQuery';

/** Builds FTS5 MATCH expressions. Tokens hold no ASCII punctuation, and each is a quoted string. */

function quote(token: string): string {
  return `"${token}"`;
}

function toPrefixPhrase(term: SearchTerm): string {
  return `${quote(term.join(' '))}*`;
}

function listFilterPhrases({ tag, countryCode }: SearchFilters): string[] {
  const phrases: string[] = [];
  if (tag !== null) phrases.push(quote(toTagToken(tag)));
  if (countryCode !== null) phrases.push(quote(toCountryToken(countryCode)));
  return phrases;
}

/** Returns an empty string when there is neither a term nor a tag or country. */
export function toTextMatch(terms: SearchTerm[], filters: SearchFilters): string {
  return [...terms.map(toPrefixPhrase), ...listFilterPhrases(filters)].join(' AND ');
}

export function toEntryMatch(terms: SearchTerm[], filters: SearchFilters): string {
  return toTextMatch(terms, filters) || quote(ANY_ROW_TOKEN);
}

/** Each term is a whole label or begins a word of a tag. "hot dog" also matches as one label. */
export function toPhotoMatch(terms: SearchTerm[], filters: SearchFilters): string {
  if (terms.length === 0) return toEntryMatch(terms, filters);

  const everyTerm = terms
    .map((term) => `(${quote(toLabelToken(term))} OR ${toPrefixPhrase(term)})`)
    .join(' AND ');
  const textPhrase =
    terms.length === 1 ? everyTerm : `(${quote(toLabelToken(terms.flat()))} OR (${everyTerm}))`;
  return [textPhrase, ...listFilterPhrases(filters)].join(' AND ');
}
