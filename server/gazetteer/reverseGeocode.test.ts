import type { Pool } from 'pg';
import { createPool } from '../database';
import { createNode, createSquare, getPosition, writeExtract } from '../testing/osmFixture';
import { createTestDatabase, type TestDatabase } from '../testing/testDatabase';
import { replaceGazetteer } from './replaceGazetteer';
import { reverseGeocode } from './reverseGeocode';

const boundary = 'administrative';

// Offsets are metres east and north. The groups are too far apart to affect each other.
const OBJECTS = [
  createNode(0, 0, { amenity: 'cafe', name: 'Harbour Café', 'addr:street': 'Quay Lane' }),
  {
    tags: { highway: 'residential', name: 'Mill Road' },
    positions: [getPosition(-300, 60), getPosition(300, 60)],
  },
  createSquare(200, 0, 12, { building: 'house', 'addr:street': 'Back Lane' }),

  createSquare(1000, 0, 300, { leisure: 'park', name: 'City Park' }),
  createNode(1100, 0, { amenity: 'cafe', name: 'Park Kiosk' }),
  createSquare(920, 0, 50, { leisure: 'garden', name: 'Rose Garden' }),
  createNode(1000, 100, { tourism: 'artwork', name: 'Bronze Horse' }),
  createNode(1000, -100, { amenity: 'parking', name: 'Park Parking' }),

  createSquare(2000, 0, 10, { building: 'house' }),
  createNode(2028, 0, { shop: 'bakery', name: 'Corner Bakery' }),
  createSquare(2000, 200, 10, { building: 'house', name: 'Rose Cottage' }),

  createNode(3000, 0, { office: 'company', name: 'Timber Ltd' }),
  createNode(3012, 0, { amenity: 'restaurant', name: `L'Étoile "<&>"; --` }),
  createNode(3000, -300, { office: 'company', name: 'Sawmill Office' }),
  createSquare(3000, 300, 60, { building: 'yes', name: 'Exchange House' }),

  createSquare(0, 5000, 2000, { boundary, admin_level: '7', name: 'Outer Municipality' }),
  createSquare(0, 5000, 500, { boundary, admin_level: '8', name: 'Inner Commune' }),
  createSquare(0, 9000, 2000, { boundary, admin_level: '4', name: 'Statecity' }),
  createSquare(0, 9000, 500, { boundary, admin_level: '8', name: 'Old Parish' }),
  createNode(600, 9000, { place: 'city', name: 'Statecity' }),
  createNode(9000, -3000, { place: 'village', name: 'Smallby' }),
];

let database: TestDatabase;
let pool: Pool;

beforeAll(async () => {
  database = await createTestDatabase();
  await replaceGazetteer(database.url, [writeExtract(OBJECTS)]);
  pool = createPool(
    { databaseUrl: database.url, databasePoolSize: 1, statementTimeoutMs: 30_000 },
    jest.fn(),
  );
});
afterAll(async () => {
  await pool.end();
  await database.drop();
});

function lookUpOffset(eastMeters: number, northMeters: number) {
  return reverseGeocode(pool, getPosition(eastMeters, northMeters));
}

describe('name', () => {
  test.each([
    ['is a venue within 35 m', 33, 0, 'Harbour Café'],
    ['is null beyond 35 m', 37, 0, null],
    ['is the area that contains the coordinate', 1000, 0, 'City Park'],
    ['is null 10 m outside an area', 1000, 160, null],
    ['prefers a close venue to the area around it', 1110, 0, 'Park Kiosk'],
    ['prefers the area to a distant venue inside it', 1130, 0, 'City Park'],
    ['prefers the smaller of two nested areas', 920, 0, 'Rose Garden'],
    ['ignores an artwork', 1000, 100, 'City Park'],
    ['ignores a car park', 1000, -100, 'City Park'],
    ['is null in a home 28 m from a shop', 2000, 0, null],
    ['is the shop at 28 m where there is no home', 2056, 0, 'Corner Bakery'],
    ['is null in a house that has a name', 2000, 200, null],
    ['prefers a restaurant to a slightly closer office', 3003, 0, `L'Étoile "<&>"; --`],
    ['is an office with no better candidate', 3000, -290, 'Sawmill Office'],
    ['is a large named building', 3020, 300, 'Exchange House'],
  ])('%s', async (_description, eastMeters, northMeters, expected) => {
    expect((await lookUpOffset(eastMeters, northMeters)).name).toBe(expected);
  });
});

describe('street', () => {
  test.each([
    ["is the venue's address", 0, 30, 'Quay Lane'],
    ["is the building's address at a home", 200, 0, 'Back Lane'],
    ['is otherwise the nearest street', -200, 0, 'Mill Road'],
    ['is null beyond 150 m', -200, -100, null],
  ])('%s', async (_description, eastMeters, northMeters, expected) => {
    expect((await lookUpOffset(eastMeters, northMeters)).street).toBe(expected);
  });
});

describe('city', () => {
  test.each([
    ['is the level 8 boundary', 0, 5000, 'Inner Commune'],
    ['is otherwise the level 7 boundary', 600, 5000, 'Outer Municipality'],
    ['prefers the boundary of a city to that of its district', 0, 9000, 'Statecity'],
    ['is a nearby village where there is no boundary', 9200, -3000, 'Smallby'],
  ])('%s', async (_description, eastMeters, northMeters, expected) => {
    expect((await lookUpOffset(eastMeters, northMeters)).city).toBe(expected);
  });
});

describe('outside the extracts', () => {
  test.each([
    ['a city centre', 41.1496, -8.611, 'Porto', 'PT'],
    ['a city district', 60.1841, 24.9497, 'Helsinki', 'FI'],
    ['a town next to a larger city', 48.8352, 2.2409, 'Boulogne-Billancourt', 'FR'],
    ['a town across the border from a city', 48.5726, 7.8156, 'Kehl', 'DE'],
    ['a territory', -20.8821, 55.4507, 'Saint-Denis', 'RE'],
    ['a territory with a reserved code', 35.8893, -5.3198, 'Ceuta', 'ES'],
    ['Crimea', 44.9572, 34.1108, 'Simferopol', 'UA'],
    ['northern Cyprus', 35.3364, 33.3182, 'Kyrenia', 'CY'],
    ['a desert', 23, 3, null, 'DZ'],
  ])(
    '%s has a country and its city',
    async (_description, latitude, longitude, city, isoCountryCode) => {
      expect(await reverseGeocode(pool, { latitude, longitude })).toEqual({
        name: null,
        street: null,
        city,
        isoCountryCode,
      });
    },
  );

  test.each([
    ['the mid-Atlantic', 30, -40],
    ['the Pacific between islands', -25, -140],
    ['the Pacific off Chile', -30, -90],
    ['latitude and longitude 0', 0, 0],
    ['the smallest number', Number.MIN_VALUE, Number.MIN_VALUE],
    ['the antimeridian', 20, 180],
    ['the North Pole', 90, 0],
    ['the South Pole', -90, -180],
  ])('%s has only nulls', async (_description, latitude, longitude) => {
    expect(await reverseGeocode(pool, { latitude, longitude })).toEqual({
      name: null,
      street: null,
      city: null,
      isoCountryCode: null,
    });
  });
});
