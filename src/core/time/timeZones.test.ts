import { HOUR_MS } from './durations';
import { toEpochMs, toZonedTime } from './timeZones';
import { getLocalDay, getMinuteOfDay } from './zonedTime';

test('an instant in UTC+13 falls on the next local day', () => {
  const time = toZonedTime(Date.parse('2024-05-31T12:00:00Z'), 'Pacific/Tongatapu');

  expect(getLocalDay(time)).toBe('2024-06-01');
});

test('a day without midnight starts at 01:00', () => {
  const startMs = toEpochMs('2024-09-08', 0, 'America/Santiago');

  expect(getMinuteOfDay(toZonedTime(startMs, 'America/Santiago'))).toBe(60);
});

test('a day without midnight lasts 23 hours', () => {
  const startMs = toEpochMs('2024-09-08', 0, 'America/Santiago');

  expect(toEpochMs('2024-09-09', 0, 'America/Santiago') - startMs).toBe(23 * HOUR_MS);
});

test('an offset keeps its minutes', () => {
  expect(toZonedTime(Date.parse('2026-01-01T00:00Z'), 'Asia/Kathmandu').utcOffsetMinutes).toBe(345);
});
