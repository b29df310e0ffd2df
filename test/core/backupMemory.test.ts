import { sql } from 'kysely';
import { exportGpx } from '../../src/core/export/exportGpx';
import {
  createBackupBytes,
  createBackupServices,
  insertSmallJournal,
  restoreBackupBytes,
} from '../support/backups';
import { TEST_DAY, TEST_NOW_MS } from '../support/testJournal';

/* Memory is bounded if no single piece that passes through JS grows with the journal. */

/** Returns the largest text and query result that the exports and a restore handle. */
async function measureLargestPieces(pointCount: number) {
  const services = createBackupServices();
  const { sqlite, fileStore, db } = services;
  const largest = { rowCount: 0, textLength: 0 };
  const { open } = sqlite;
  jest.spyOn(sqlite, 'open').mockImplementation(async (path) => {
    const connection = await open(path);
    const execute: typeof connection.execute = async (statement, parameters) => {
      const result = await connection.execute(statement, parameters);
      largest.rowCount = Math.max(largest.rowCount, result.rows.length);
      return result;
    };
    return { ...connection, execute };
  });
  const { readText } = fileStore;
  jest.spyOn(fileStore, 'readText').mockImplementation(async (path) => {
    const text = await readText(path);
    largest.textLength = Math.max(largest.textLength, text.length);
    return text;
  });
  await sql`with recursive indexes (value) as
      (select 1 union all select value + 1 from indexes where value < ${pointCount})
    insert into points (recorded_at, lat, lon, source, day)
      select ${TEST_NOW_MS} + value, 41, -8, 'detailed', ${TEST_DAY} from indexes`.execute(db);

  await exportGpx(services, { fromDay: TEST_DAY, toDay: TEST_DAY });
  const { status } = await restoreBackupBytes(services, await createBackupBytes(services));
  expect(status).toBe('prepared');
  return largest;
}

test('ten times the points need no larger query result or file read', async () => {
  expect(await measureLargestPieces(20_000)).toEqual(await measureLargestPieces(2000));
});

test('only the archiver reads or copies media', async () => {
  const services = createBackupServices();
  await insertSmallJournal(services, 'harbour');
  const spies = (['readText', 'openReader', 'copyFromUri'] as const).map((method) =>
    jest.spyOn(services.fileStore, method),
  );

  await restoreBackupBytes(services, await createBackupBytes(services));

  const readPaths = spies.flatMap((spy) => spy.mock.calls.map(([path]) => path));
  expect(readPaths).toContainEqual(expect.stringContaining('manifest.json'));
  expect(readPaths).not.toContainEqual(expect.stringContaining('media/'));
});
