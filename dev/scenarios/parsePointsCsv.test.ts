import { parsePointsCsv } from './parsePointsCsv';

const HEADER = 'recorded_at_ms,lat,lon,accuracy_m';

test('an empty accuracy is unknown', () => {
  expect(parsePointsCsv(`${HEADER}\r\n1000,41.5,-8.5,\r\n`)).toEqual([
    { recordedAtMs: 1000, latitude: 41.5, longitude: -8.5, accuracyMeters: null },
  ]);
});

test('another header is refused', () => {
  expect(() => parsePointsCsv('arrived_at_ms,departed_at_ms,lat,lon')).toThrow('Line 1');
});

test.each(['1000,north,-8.5,5', '1000,,-8.5,5', '1000,41.5,-8.5'])(
  'the row %s is refused by line number',
  (row) => {
    expect(() => parsePointsCsv(`${HEADER}\n${row}`)).toThrow('Line 2');
  },
);
