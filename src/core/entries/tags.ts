/** Commas of the Latin, Arabic and East Asian scripts, and line breaks. */
const TAG_SEPARATOR_PATTERN = /[,،，、\n]/;

function normalizeTag(input: string): string {
  return input
    .normalize('NFC')
    .replace(/[\s\0]+/g, ' ')
    .replace(/^[# ]+/, '')
    .trim()
    .toLowerCase();
}

/** Returns `tags` followed by those in the comma-separated `input`, without duplicates. */
export function mergeTags(tags: readonly string[], input: string): string[] {
  const typedTags = input.split(TAG_SEPARATOR_PATTERN).map(normalizeTag);
  return [...new Set([...tags, ...typedTags])].filter((tag) => tag !== '');
}

/** Turns the parts of `input` that a comma ends into tags, and returns the rest as the input. */
export function splitTagInput(
  tags: readonly string[],
  input: string,
): { tags: string[]; tagInput: string } {
  const parts = input.split(TAG_SEPARATOR_PATTERN);
  const tagInput = parts.pop() ?? '';
  return { tags: mergeTags(tags, parts.join(',')), tagInput: tagInput.trimStart() };
}

export function suggestTags(
  knownTags: readonly string[],
  tags: readonly string[],
  input: string,
): string[] {
  const prefix = normalizeTag(input);
  return knownTags.filter((tag) => tag.startsWith(prefix) && !tags.includes(tag));
}
