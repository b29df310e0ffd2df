import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { createFormatter } from './formatter';

const TODAY = '2027-06-12';
const metricFormatter = createFormatter(
  { languageTag: 'en-GB', uses24HourClock: true, usesMiles: false, firstWeekday: 1 },
  TODAY,
);
const usFormatter = createFormatter(
  { languageTag: 'en-US', uses24HourClock: false, usesMiles: true, firstWeekday: 0 },
  TODAY,
);
const TIME_IN_TONGA = { epochMs: Date.parse('2024-05-31T12:00:00Z'), utcOffsetMinutes: 13 * 60 };

test('a time is shown in the zone where it happened', () => {
  expect(metricFormatter.formatTime(TIME_IN_TONGA)).toBe('01:00');
});

test('a time follows the 12-hour setting', () => {
  expect(usFormatter.formatTime(TIME_IN_TONGA)).toMatch(/^1:00\sAM$/);
});

test.each([
  ['2027-06-12', 'Today'],
  ['2027-06-11', 'Yesterday'],
  ['2027-06-02', '2 June'],
  ['2026-06-02', '2 June 2026'],
])('the day %s reads "%s"', (day, expected) => {
  expect(metricFormatter.formatRelativeDay(day, 'short')).toBe(expected);
});

test.each([
  [42 * MINUTE_MS, '42 min'],
  [59.7 * MINUTE_MS, '1 h'],
  [75 * MINUTE_MS, '1 h 15 min'],
  [62 * HOUR_MS, '2 d 14 h'],
  [1556 * 24 * HOUR_MS, '1,556 d'],
])('a duration of %d ms reads "%s"', (durationMs, expected) => {
  expect(metricFormatter.formatDuration(durationMs)).toBe(expected);
});

test.each([
  [618, '620 m', '0.4 mi'],
  [997, '1 km', '0.6 mi'],
  [120, '120 m', '390 ft'],
  [21_300, '21 km', '13 mi'],
])('a distance of %d m reads "%s" or "%s"', (distanceMeters, expectedMetric, expectedUs) => {
  expect(metricFormatter.formatDistance(distanceMeters)).toBe(expectedMetric);
  expect(usFormatter.formatDistance(distanceMeters)).toBe(expectedUs);
});

test.each([
  [12, '1 KB'],
  [999_900, '1 MB'],
  [1_420_000_000, '1.4 GB'],
])('a size of %d bytes reads "%s"', (sizeBytes, expected) => {
  expect(metricFormatter.formatBytes(sizeBytes)).toBe(expected);
});
