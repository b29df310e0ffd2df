import { parseE7, parseLatLng, parseName, parseNumber, parseTime } from './values';

test.each([
  ['2022-06-01T07:00:00Z', '2022-06-01T07:00:00.000Z'],
  ['2022-06-01T07:00:00', '2022-06-01T07:00:00.000Z'],
  ['2022-06-01 07:00:00.9999', '2022-06-01T07:00:00.999Z'],
  ['2022-06-01T07:00:00.5-0330', '2022-06-01T10:30:00.500Z'],
  ['\n 2022-05-31T07:00+02 ', '2022-05-31T05:00:00.000Z'],
])('parseTime reads %j', (text, expectedTime) => {
  expect(parseTime(text)).toBe(Date.parse(expectedTime));
});

test.each([
  '',
  '01/02/2022 07:00',
  '2022-06-01',
  '2022-02-30T07:00:00Z',
  '2022-13-01T07:00:00Z',
  5,
])('parseTime rejects %j', (value) => {
  expect(parseTime(value)).toBeNull();
});

test.each(['', ' ', '0x10', 'NaN', '1e999', true, null])('parseNumber rejects %j', (value) => {
  expect(parseNumber(value)).toBeNull();
});

test('parseE7 repairs values that were written as unsigned integers', () => {
  expect(parseE7(3960467296, 3588467296)).toEqual({ latitude: -33.45, longitude: -70.65 });
});

test.each([
  '1.5°, -2.5°',
  '1.5\uFFFD, -2.5\uFFFD',
  '1.5Â°, -2.5Â°',
  '1.5, -2.5',
  'geo:1.5,-2.5,30',
  '1,5°, -2,5°',
])('parseLatLng reads %j', (text) => {
  expect(parseLatLng(text)).toEqual({ latitude: 1.5, longitude: -2.5 });
});

test('parseName replaces control characters and unpaired surrogates', () => {
  expect(parseName(' Fish\r\n\u0000market\ud83c ')).toBe('Fish market');
});

test('parseName shortens a long name without splitting a character', () => {
  expect(parseName('🍜'.repeat(500))).toBe('🍜'.repeat(100));
});
