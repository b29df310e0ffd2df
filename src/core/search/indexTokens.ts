import { listSearchableWords, tokenizeText } from './tokenizeText';

/**
 * Filters are tokens in the same FTS5 row as the text, so the index intersects them without a
 * join. They start with a section sign, which `tokenizeText` never returns.
 */

/** In every row of the entry and photo indexes, for a search that has only a range of days. */
export const ANY_ROW_TOKEN = '§a';
/** Stands between two fields, so that a phrase does not match across them. */
const FIELD_SEPARATOR = ' § ';

/** Unlike folding, this keeps "café" and "cafe" apart. */
function encodeExactly(value: string): string {
  return Array.from(value, (character) => character.codePointAt(0)?.toString(16)).join('x');
}

export function toTagToken(tag: string): string {
  return `§t${encodeExactly(tag)}`;
}

export function toCountryToken(countryCode: string): string {
  return `§c${encodeExactly(countryCode)}`;
}

/** One token for the whole label, so that "dog" does not match "hot dog". */
export function toLabelToken(words: string[]): string {
  return `§l${words.join('·')}`;
}

export function toTextTokens(fields: (string | null)[]): string {
  return fields
    .filter((field) => field !== null)
    .map((field) =>
      tokenizeText(field)
        .flatMap((token) => listSearchableWords(field, token))
        .join(' '),
    )
    .join(FIELD_SEPARATOR);
}
