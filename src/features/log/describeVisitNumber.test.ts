import { describeVisitNumber } from './describeVisitNumber';

test.each([
  [1, 'your first visit'],
  [2, 'your 2nd visit'],
  [12, 'your 12th visit'],
  [23, 'your 23rd visit'],
  [111, 'your 111th visit'],
  [3045, 'your 3,045th visit'],
])('visit %d reads "%s"', (visitCount, expected) => {
  expect(describeVisitNumber(visitCount, new Intl.NumberFormat('en-GB').format)).toBe(expected);
});
