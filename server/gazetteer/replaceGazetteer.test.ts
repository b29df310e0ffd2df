import { appendFileSync } from 'node:fs';
import type { Pool } from 'pg';
import { createPool } from '../database';
import { createNode, getPosition, writeExtract } from '../testing/osmFixture';
import { createTestDatabase, runSql, type TestDatabase } from '../testing/testDatabase';
import { replaceGazetteer } from './replaceGazetteer';
import { reverseGeocode } from './reverseGeocode';

let database: TestDatabase;
let pool: Pool;

beforeEach(async () => {
  database = await createTestDatabase();
  pool = createPool(
    { databaseUrl: database.url, databasePoolSize: 4, statementTimeoutMs: 30_000 },
    jest.fn(),
  );
});
afterEach(async () => {
  await pool.end();
  await database.drop();
});

function writeCafeExtract(name: string, eastMeters = 0, firstId = 1) {
  return writeExtract([createNode(eastMeters, 0, { amenity: 'cafe', name })], firstId);
}

function writeCorruptExtract() {
  const path = writeCafeExtract('Corrupt Café');
  appendFileSync(path, '<node');
  return path;
}

async function lookUpName(eastMeters = 0) {
  return (await reverseGeocode(pool, getPosition(eastMeters, 0))).name;
}

function listGazetteerSchemas() {
  return runSql(database.url, "SELECT nspname FROM pg_namespace WHERE nspname LIKE 'gazetteer%'");
}

test('a lookup before the first import requests an alert', async () => {
  await expect(lookUpName()).rejects.toMatchObject({ alertCause: 'gazetteer_missing' });
});

test('an import without files loads the cities into an empty database', async () => {
  await replaceGazetteer(database.url, []);

  const place = await reverseGeocode(pool, { latitude: 41.1496, longitude: -8.611 });
  expect(place.city).toBe('Porto');
});

test('an import loads every extract', async () => {
  await replaceGazetteer(database.url, [
    writeCafeExtract('West Café'),
    writeCafeExtract('East Café', 500, 100),
  ]);

  expect([await lookUpName(0), await lookUpName(500)]).toEqual(['West Café', 'East Café']);
});

test('an object in two overlapping extracts is loaded once', async () => {
  const extractPaths = [writeCafeExtract('Border Café'), writeCafeExtract('Border Café')];

  expect(await replaceGazetteer(database.url, extractPaths)).toMatchObject({ venues: 1 });
});

test('during a re-import every lookup gets the old or the new name', async () => {
  await replaceGazetteer(database.url, [writeCafeExtract('Old Café')]);
  const names = new Set<string | null>();
  let isImporting = true;
  const lookUpContinuously = async () => {
    while (isImporting) names.add(await lookUpName());
    names.add(await lookUpName());
  };

  await Promise.all([
    lookUpContinuously(),
    lookUpContinuously(),
    replaceGazetteer(database.url, [writeCafeExtract('New Café')]).finally(() => {
      isImporting = false;
    }),
  ]);

  expect([...names]).toEqual(['Old Café', 'New Café']);
});

test('a failed re-import changes nothing', async () => {
  await replaceGazetteer(database.url, [writeCafeExtract('Old Café')]);

  await expect(replaceGazetteer(database.url, [writeCorruptExtract()])).rejects.toThrow(
    'osm2pgsql failed',
  );

  expect(await lookUpName()).toBe('Old Café');
  expect(await listGazetteerSchemas()).toEqual([{ nspname: 'gazetteer' }]);
});

test('an import removes what a killed import left', async () => {
  await runSql(database.url, 'CREATE SCHEMA gazetteer_staging CREATE TABLE venues ()');

  await replaceGazetteer(database.url, []);

  expect(await listGazetteerSchemas()).toEqual([{ nspname: 'gazetteer' }]);
});

test('one of two simultaneous imports is refused', async () => {
  const results = await Promise.allSettled([
    replaceGazetteer(database.url, []),
    replaceGazetteer(database.url, []),
  ]);

  expect(results.filter((result) => result.status === 'rejected')).toEqual([
    { status: 'rejected', reason: new Error('Another import is running on this database.') },
  ]);
});

test('a missing file is reported by its path', async () => {
  await expect(replaceGazetteer(database.url, ['absent.osm.pbf'])).rejects.toThrow(
    'absent.osm.pbf is not a file',
  );
});
