import { mergeTags, splitTagInput, suggestTags } from './tags';

test.each([
  ['Lunch, SUMMER', ['lunch', 'summer']],
  ['ÉTÉ', ['été']],
  ['#lunch', ['lunch']],
  ['  road   trip ', ['road trip']],
  [', ,#,', []],
  ['東京、寿司', ['東京', '寿司']],
  ['cafe\u0301, café', ['café']],
])('mergeTags parses %j', (input, expectedTags) => {
  expect(mergeTags([], input)).toEqual(expectedTags);
});

test('mergeTags does not repeat an existing tag', () => {
  expect(mergeTags(['lunch'], 'Lunch')).toEqual(['lunch']);
});

test('splitTagInput keeps the text after the last comma as the input', () => {
  expect(splitTagInput([], 'lunch, Sum')).toEqual({ tags: ['lunch'], tagInput: 'Sum' });
});

test('suggestTags offers the unused tags that start with the input', () => {
  expect(suggestTags(['lunch', 'lake', 'sea'], ['lake'], '#L')).toEqual(['lunch']);
});
