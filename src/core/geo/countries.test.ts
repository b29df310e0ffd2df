import { findCountryCode, getCountryPolygons, listCountries } from './countries';
import { getCountryName } from './countryNames';

test.each([
  ['Paris', 48.8566, 2.3522, 'FR'],
  ['Oslo', 59.9139, 10.7522, 'NO'],
  ['Taipei', 25.033, 121.5654, 'TW'],
  ['the waterfront of Lisbon', 38.7071, -9.1355, 'PT'],
  ['Manhattan', 40.758, -73.9855, 'US'],
  ['Venice', 45.4341, 12.3388, 'IT'],
  ['Rovaniemi', 66.5039, 25.7294, 'FI'],
  ['Pristina, which has no ISO number', 42.6629, 21.1655, 'XK'],
  ['Lesotho, a hole in South Africa', -29.5, 28.2, 'LS'],
  ['Chukotka, east of the antimeridian', 67, -176, 'RU'],
  ['Chukotka, west of the antimeridian', 67, 179.9, 'RU'],
  ['the South Pole', -89.99, 139.27, 'AQ'],
])('findCountryCode resolves %s', (_name, latitude, longitude, expectedCode) => {
  expect(findCountryCode({ latitude, longitude })).toBe(expectedCode);
});

test.each([
  ['the middle of the Atlantic', 30, -40],
  ['the sea 60 km off Porto', 41.15, -9.4],
  ['the Norwegian Sea, at the latitude where Russia crosses the antimeridian', 67, 0],
  ['the North Pole', 90, 0],
])('findCountryCode returns null for %s', (_name, latitude, longitude) => {
  expect(findCountryCode({ latitude, longitude })).toBeNull();
});

test('every country has a distinct two-letter code', () => {
  const codes = listCountries().map(({ code }) => code);

  expect([...new Set(codes.filter((code) => /^[A-Z]{2}$/.test(code)))]).toEqual(codes);
});

test('getCountryName agrees with the names in the boundary file', () => {
  const mismatches = listCountries().filter(({ code, name }) => getCountryName(code) !== name);

  expect(mismatches).toEqual([]);
});

test('getCountryName knows a territory that has no boundary', () => {
  expect(getCountryName('GI')).toBe('Gibraltar');
});

test.each(['RU', 'FJ'])('no edge of %s jumps across the antimeridian', (code) => {
  const edgeWidths = getCountryPolygons(code)
    .flat()
    .flatMap((ring) => ring.slice(1).map((end, index) => Math.abs(end[0] - ring[index]![0])));

  expect(Math.max(...edgeWidths)).toBeLessThan(10);
});
