import { createExcerpt, highlightMatches } from './highlightMatches';
import { parseSearchTerms } from './searchQuery';

test.each([
  ['food', 'Street food, foodie heaven', 'Street [food], [foodie] heaven'],
  ['strasse', 'Große Straße 4', 'Große [Straße] 4'],
  ['cafe', 'Cafe\u0301 Central', '[Cafe\u0301] Central'],
  ["joe's", 'At Joe’s Diner', 'At [Joe’s] Diner'],
  ['東京', '今日は東京駅で東へ', '今日は[東京]駅で東へ'],
  ['sea se', 'By the sea', 'By the [sea]'],
  ['dine', 'Sardines', 'Sardines'],
])('the query %s highlights %s as %s', (query, text, expected) => {
  const segments = highlightMatches(text, parseSearchTerms(query));

  expect(
    segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join(''),
  ).toBe(expected);
});

test('an excerpt of a short entry is the entry on one line', () => {
  expect(createExcerpt('Window seat.\n\nRain outside.', parseSearchTerms('rain'))).toBe(
    'Window seat. Rain outside.',
  );
});

test('an excerpt starts a few words before a late match', () => {
  const text = `${'Walking along. '.repeat(50)}Then sardines.`;

  expect(createExcerpt(text, parseSearchTerms('sardines'))).toBe('…Walking along. Then sardines.');
});

test('an excerpt of a long entry ends at a word with an ellipsis', () => {
  expect(createExcerpt('Walking '.repeat(500), [])).toBe(`${'Walking '.repeat(30).trim()}…`);
});
