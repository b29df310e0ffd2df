const NO_BREAK_SPACE = '\u00a0';
/** A longer phrase may not fit on a line at the largest text size. */
const MAX_UNBROKEN_LENGTH = 14;

/** Joins `phrases` so that a line breaks after `separator`, and not inside a date or a count. */
export function joinPhrases(phrases: string[], separator = '·'): string {
  return phrases
    .map((phrase) =>
      phrase.length <= MAX_UNBROKEN_LENGTH ? phrase.replaceAll(' ', NO_BREAK_SPACE) : phrase,
    )
    .join(`${NO_BREAK_SPACE}${separator} `);
}
