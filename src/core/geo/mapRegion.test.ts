import * as fc from 'fast-check';
import { METERS_PER_DEGREE } from './coordinate';
import { getEnclosingRegion, isInRegion, MAX_MAP_LATITUDE, WORLD_REGION } from './mapRegion';

const ACROSS_ANTIMERIDIAN = [
  { latitude: -16.8, longitude: 179.9 },
  { latitude: -16.8, longitude: -179.9 },
];

test('a region across the antimeridian is narrow', () => {
  expect(getEnclosingRegion(ACROSS_ANTIMERIDIAN).longitudeDelta).toBeCloseTo(0.26);
});

test('a region across the antimeridian is centred on longitude 180', () => {
  expect(Math.abs(getEnclosingRegion(ACROSS_ANTIMERIDIAN).longitude)).toBeCloseTo(180);
});

test('a single coordinate gets a region of a few streets', () => {
  const region = getEnclosingRegion([{ latitude: 41.15, longitude: -8.61 }]);

  expect(region.latitudeDelta * METERS_PER_DEGREE).toBeCloseTo(600);
});

test('no coordinates give the world region', () => {
  expect(getEnclosingRegion([])).toBe(WORLD_REGION);
});

test('a region at the pole stays within the latitudes that a map can show', () => {
  const region = getEnclosingRegion([{ latitude: 90, longitude: 10 }]);

  expect(region.latitude + region.latitudeDelta / 2).toBeCloseTo(MAX_MAP_LATITUDE);
});

test('the enclosing region contains every coordinate', () => {
  const coordinate = fc.record({
    latitude: fc.double({ min: -80, max: 80, noNaN: true }),
    longitude: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(coordinate, { minLength: 1, maxLength: 12 }), (coordinates) => {
      const region = getEnclosingRegion(coordinates);
      return coordinates.every((each) => isInRegion(each, region));
    }),
    { seed: 5 },
  );
});
