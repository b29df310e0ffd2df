import { getMonthGrid, getMonthRange } from './months';

test.each([
  [1, '2026-04-27'],
  [0, '2026-04-26'],
  [6, '2026-04-25'],
])('with first weekday %d the grid of May 2026 starts on %s', (firstWeekday, expectedDay) => {
  expect(getMonthGrid('2026-05-01', firstWeekday)[0]![0]).toBe(expectedDay);
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2024-02-01').toDay).toBe('2024-02-29');
});
