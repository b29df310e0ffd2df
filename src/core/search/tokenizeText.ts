export interface Token {
  /** Folded: lower case, without accents or apostrophes. */
  word: string;
  /** UTF-16 offsets in the text. The end is exclusive. */
  start: number;
  end: number;
  /** True for one character of a script that does not separate words with spaces. */
  isUnspaced: boolean;
}

/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, whose particles attach to their noun. */
const UNSPACED_CHARACTER =
  '[\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3005-\\u3007\\u3040-\\u30FF\\u3400-\\u9FFF' +
  '\\uAC00-\\uD7AF\\uF900-\\uFAFF\\uFF66-\\uFF9F\\u{20000}-\\u{323AF}]';
const SPACED_WORD = `(?:[a-zA-Z0-9]|(?!${UNSPACED_CHARACTER})[\\p{L}\\p{N}\\p{M}])+`;
const TOKEN_PATTERN = new RegExp(
  [
    `${SPACED_WORD}(?:['’]${SPACED_WORD})*`,
    // U+FF9E and U+FF9F are the voicing marks of half-width kana.
    `([\\p{L}\\p{N}][\\p{M}\\uFF9E\\uFF9F]*)`,
    '\\p{Extended_Pictographic}',
  ].join('|'),
  'gu',
);

const ASCII_WORD_PATTERN = /^[a-zA-Z0-9]+$/;

/**
 * Accents, Hebrew and Arabic vowel points, modifier apostrophes and variation selectors. Other
 * marks, such as Indic vowel signs and kana voicing, distinguish words and are kept.
 */
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036F]|[\u0591-\u05C7]|[\u064B-\u065F]|[\u02BB\u02BC]|[\uFE00-\uFE0F]/g;
const NON_WORD_PATTERN = /[^\p{L}\p{N}\p{M}\p{Extended_Pictographic}]/gu;

/** Letters that have no Unicode decomposition. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  ŧ: 't',
  ə: 'e',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Kana, Han and Hangul characters that folding leaves unchanged. */
const FOLDED_CHARACTER_PATTERN = /^[\u3041-\u3096\u30A1-\u30FA\u4E00-\u9FFF\uAC00-\uD7A3]$/;

function foldWord(word: string): string {
  // Both tests avoid `normalize`, which Hermes delegates to the operating system.
  if (ASCII_WORD_PATTERN.test(word)) return word.toLowerCase();
  if (FOLDED_CHARACTER_PATTERN.test(word)) return word;
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(NON_WORD_PATTERN, '')
    .normalize('NFC');
}

/** Splits text for the index, for queries and for highlighting, so that the three agree. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const word = foldWord(match[0]);
    if (word === '') continue;
    const end = match.index + match[0].length;
    tokens.push({ word, start: match.index, end, isUnspaced: match[1] !== undefined });
  }
  return tokens;
}

/** Returns the words that find `token`. "L’église" is found by "leglise" and by "eglise". */
export function listSearchableWords(text: string, token: Token): string[] {
  const parts = text.slice(token.start, token.end).split(/['’]/);
  // A single letter after an apostrophe is a suffix, as in "Joe’s".
  const laterParts = parts.slice(1).filter((part) => part.length > 1);
  return [token.word, ...laterParts.map(foldWord)];
}
