import { addDays, isValidDay } from './days';

test.each(['2026-02-30', '2026-13-01', '2026-5-4', '', undefined, ['2026-05-04']])(
  '%p is not a day',
  (value) => {
    expect(isValidDay(value)).toBe(false);
  },
);

test('adding a day reaches 29 February in a leap year', () => {
  expect(addDays('2024-02-28', 1)).toBe('2024-02-29');
});
