import {
  LISTED_ENTRY_TOKEN,
  PHOTO_TOKEN,
  toCountryToken,
  toLabelToken,
  toTagToken,
} from './indexTokens';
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

export function toEntryMatch(terms: SearchTerm[], filters: SearchFilters): string {
  const phrases = terms.length > 0 ? terms.map(toPrefixPhrase) : [quote(LISTED_ENTRY_TOKEN)];
  return [...phrases, ...listFilterPhrases(filters)].join(' AND ');
}

/** Returns an empty string when nothing restricts the places. */
export function toPlaceMatch(terms: SearchTerm[], filters: SearchFilters): string {
  return [...terms.map(toPrefixPhrase), ...listFilterPhrases(filters)].join(' AND ');
}

/** "hot dog" matches that label, and "dog beach" matches a photo with both labels. */
export function toPhotoMatch(terms: SearchTerm[], filters: SearchFilters): string {
  const alternatives = new Set([
    quote(toLabelToken(terms.flat())),
    terms.map((term) => quote(toLabelToken(term))).join(' AND '),
  ]);
  const labelPhrase = terms.length > 0 ? `(${[...alternatives].join(' OR ')})` : quote(PHOTO_TOKEN);
  return [labelPhrase, ...listFilterPhrases(filters)].join(' AND ');
}
