import { offsetCoordinate } from './coordinate';
import { interpolateGreatCircle, simplifyPolyline, splitAtAntimeridian } from './polyline';

const ORIGIN = { latitude: 41.15, longitude: -8.61 };

function at(eastMeters: number, northMeters: number) {
  return offsetCoordinate(ORIGIN, { eastMeters, northMeters });
}

test('simplifyPolyline removes a point within the tolerance', () => {
  expect(simplifyPolyline([at(0, 0), at(50, 3), at(100, 0)], 4)).toEqual([at(0, 0), at(100, 0)]);
});

test('simplifyPolyline keeps a point beyond the tolerance', () => {
  expect(simplifyPolyline([at(0, 0), at(50, 5), at(100, 0)], 4)).toHaveLength(3);
});

test('simplifyPolyline keeps the far end of a U-turn', () => {
  expect(simplifyPolyline([at(0, 0), at(500, 0), at(100, 0)], 4)).toContainEqual(at(500, 0));
});

test('simplifyPolyline treats a line across the antimeridian as straight', () => {
  const line = [179.8, 179.9, -179.9].map((longitude) => ({ latitude: -16.8, longitude }));

  expect(simplifyPolyline(line, 4)).toHaveLength(2);
});

test('splitAtAntimeridian ends one part and starts the next at the crossing', () => {
  const from = { latitude: -16, longitude: 179 };
  const to = { latitude: -18, longitude: -179 };

  expect(splitAtAntimeridian([from, to])).toEqual([
    [from, { latitude: -17, longitude: 180 }],
    [{ latitude: -17, longitude: -180 }, to],
  ]);
});

test('splitAtAntimeridian keeps any other line whole', () => {
  expect(splitAtAntimeridian([at(0, 0), at(100, 0)])).toEqual([[at(0, 0), at(100, 0)]]);
});

test('the great circle from Helsinki to San Francisco passes over the Arctic', () => {
  const path = interpolateGreatCircle(
    { latitude: 60.3, longitude: 25 },
    { latitude: 37.6, longitude: -122.4 },
  );

  expect(Math.max(...path.map(({ latitude }) => latitude))).toBeGreaterThan(75);
});
