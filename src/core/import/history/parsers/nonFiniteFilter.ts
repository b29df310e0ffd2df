const NON_FINITE_PATTERN = /([^\\]"\s*:\s*)(?:NaN|-?Infinity)(?=\s*[,}])/g;
const DELIMITERS = [',', '{', '}', '[', ']'];
/** Longer than a key, a colon, the value and the white space between them. */
const MAX_HELD_CHARACTERS = 200;

/**
 * Returns a function over the chunks of a JSON text that turns bare `NaN` and `Infinity` values
 * into null. Python and Java write them, and a syntax error would lose the rest of the file.
 * It holds back only text after the last delimiter, so a whole document needs no final call.
 */
export function createNonFiniteFilter(): (chunk: string) => string {
  let heldText = '';
  return (chunk) => {
    const text = heldText + chunk;
    const tail = text.slice(-MAX_HELD_CHARACTERS);
    const lastDelimiterIndex = Math.max(
      ...DELIMITERS.map((delimiter) => tail.lastIndexOf(delimiter)),
    );
    const heldLength = tail.length - 1 - lastDelimiterIndex;
    const releasedText = text.slice(0, text.length - heldLength);
    heldText = text.slice(text.length - heldLength);
    // The substring search is far faster than the pattern, and nearly always finds nothing.
    const hasNonFinite = releasedText.includes('NaN') || releasedText.includes('Infinity');
    return hasNonFinite ? releasedText.replace(NON_FINITE_PATTERN, '$1null') : releasedText;
  };
}
