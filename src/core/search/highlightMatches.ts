import type { SearchTerm } from './searchQuery';
import { listSearchableWords, tokenizeText, type Token } from './tokenizeText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

interface TextRange {
  start: number;
  end: number;
}

/** In UTF-16 units. An excerpt fills three lines, and its match is on the first or the second. */
const EXCERPT_LENGTH = 240;
const EXCERPT_CONTEXT_LENGTH = 24;
const MAX_UNCUT_PREFIX_LENGTH = 56;

function isTermAt(text: string, tokens: Token[], index: number, term: SearchTerm): boolean {
  return term.every((word, wordIndex) => {
    const token = tokens[index + wordIndex];
    if (token === undefined) return false;
    if (wordIndex < term.length - 1) return token.word === word;
    return listSearchableWords(text, token).some((candidate) => candidate.startsWith(word));
  });
}

/** Returns the ranges of whole matching words, in order and merged where they touch. */
function findMatchRanges(text: string, tokens: Token[], terms: SearchTerm[]): TextRange[] {
  const ranges: TextRange[] = [];
  for (const [index, { start }] of tokens.entries()) {
    for (const term of terms) {
      const lastToken = tokens[index + term.length - 1];
      if (lastToken === undefined || !isTermAt(text, tokens, index, term)) continue;
      const previous = ranges.at(-1);
      if (previous && start <= previous.end) previous.end = Math.max(previous.end, lastToken.end);
      else ranges.push({ start, end: lastToken.end });
    }
  }
  return ranges;
}

/** Splits `text` into matching and other segments, which concatenate to `text`. */
export function highlightMatches(text: string, terms: SearchTerm[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(text, tokenizeText(text), terms)) {
    segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns a single paragraph of `text` that shows its first match early. It cuts between words. */
export function createExcerpt(text: string, terms: SearchTerm[]): string {
  const paragraph = text.replace(/\s+/g, ' ').trim();
  const tokens = tokenizeText(paragraph);
  const matchStart = findMatchRanges(paragraph, tokens, terms)[0]?.start ?? 0;
  const findWordStart = (offset: number): number | undefined =>
    tokens.find((token) => token.start >= offset)?.start;

  const start =
    matchStart > MAX_UNCUT_PREFIX_LENGTH
      ? (findWordStart(matchStart - EXCERPT_CONTEXT_LENGTH) ?? 0)
      : 0;
  const end = findWordStart(start + EXCERPT_LENGTH);
  return `${start > 0 ? '…' : ''}${paragraph.slice(start, end).trimEnd()}${end === undefined ? '' : '…'}`;
}
