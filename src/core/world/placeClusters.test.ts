import * as fc from 'fast-check';
import { offsetCoordinate, type Coordinate } from '../geo/coordinate';
import { getEnclosingRegion } from '../geo/mapRegion';
import type { WorldPlace } from './loadWorld';
import { createPlaceClusterIndex, MAX_MARKER_COUNT } from './placeClusters';

const PORTO = { latitude: 41.15, longitude: -8.61 };
const PHONE_SIZE = { width: 390, height: 500 };

function createIndex(coordinates: Coordinate[]) {
  return createPlaceClusterIndex(
    coordinates.map((coordinate, index): WorldPlace => ({
      id: `place-${index}`,
      coordinate,
      displayName: 'Harbour Café',
      locality: null,
      countryCode: null,
      visitCount: 1,
      firstDay: '2026-05-04',
      lastDay: '2026-05-04',
      thumbnailPath: null,
    })),
  );
}

const NEIGHBOURS = [PORTO, offsetCoordinate(PORTO, { eastMeters: 400 })];

test('places in one city are one cluster in a view of the country', () => {
  const region = getEnclosingRegion([PORTO], 500_000);

  expect(createIndex(NEIGHBOURS).listClusters(region, PHONE_SIZE)).toMatchObject([
    { kind: 'cluster', placeCount: 2 },
  ]);
});

test('places in one city are separate in a view of their streets', () => {
  const clusters = createIndex(NEIGHBOURS).listClusters(getEnclosingRegion(NEIGHBOURS), PHONE_SIZE);

  expect(clusters.map(({ kind }) => kind)).toEqual(['place', 'place']);
});

test('places on both sides of the antimeridian are in one view', () => {
  const coordinates = [179.9, -179.9].map((longitude) => ({ latitude: -16.8, longitude }));

  const clusters = createIndex(coordinates).listClusters(
    getEnclosingRegion(coordinates),
    PHONE_SIZE,
  );

  expect(clusters).toHaveLength(2);
});

test('places at one coordinate stay a cluster that cannot expand', () => {
  const clusters = createIndex([PORTO, PORTO]).listClusters(
    getEnclosingRegion([PORTO], 20),
    PHONE_SIZE,
  );

  expect(clusters).toMatchObject([{ placeCount: 2, canExpand: false }]);
});

test('a grid of 3,600 places never needs more than MAX_MARKER_COUNT markers', () => {
  const index = createIndex(
    Array.from({ length: 3600 }, (_, cell) =>
      offsetCoordinate(PORTO, {
        eastMeters: ((cell % 60) - 30) * 200,
        northMeters: (Math.floor(cell / 60) - 30) * 200,
      }),
    ),
  );
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 40_000 }), (spanMeters) => {
      const region = getEnclosingRegion([PORTO], spanMeters);
      return index.listClusters(region, { width: 1000, height: 1200 }).length <= MAX_MARKER_COUNT;
    }),
    { seed: 5 },
  );
});
