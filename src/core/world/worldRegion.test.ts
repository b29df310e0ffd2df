import { isInRegion } from '../geo/mapRegion';
import { listCountryShapes } from './countryShapes';
import { getCountryRegion, getPlacesRegion } from './worldRegion';

const PORTO = { latitude: 41.15, longitude: -8.61 };
const FARO = { latitude: 37.02, longitude: -7.93 };
const AZORES = { latitude: 37.74, longitude: -25.67 };
const HELSINKI = { latitude: 60.17, longitude: 24.94 };
const TOKYO = { latitude: 35.68, longitude: 139.69 };
const GIBRALTAR = { latitude: 36.14, longitude: -5.35 };

test('places too far apart for one view open on the area with the most places', () => {
  const region = getPlacesRegion([TOKYO, PORTO, HELSINKI]);

  expect([TOKYO, PORTO, HELSINKI].filter((city) => isInRegion(city, region))).toEqual([
    PORTO,
    HELSINKI,
  ]);
});

test('the region of a country shows its whole mainland', () => {
  expect(isInRegion(FARO, getCountryRegion('PT', [PORTO]))).toBe(true);
});

test('the region of a country leaves out distant islands that were not visited', () => {
  expect(isInRegion(AZORES, getCountryRegion('PT', [PORTO]))).toBe(false);
});

test('a territory without a boundary gets the region of its places', () => {
  expect(getCountryRegion('GI', [GIBRALTAR])).toEqual(getPlacesRegion([GIBRALTAR]));
});

test('a small country keeps its shape among countries with hundreds of islands', () => {
  const shapes = listCountryShapes(['CA', 'ID', 'RU', 'US', 'LI']);

  expect(shapes.map(({ id }) => id)).toContain('LI-0');
});

test('places in distant cities open on a view of the whole country', () => {
  expect(isInRegion(FARO, getPlacesRegion([PORTO, { latitude: 40.42, longitude: -3.68 }]))).toBe(
    true,
  );
});
