import type { Pool } from 'pg';
import { createPool, queryRow } from './database';
import { createTestDatabase, runSql, type TestDatabase } from './testing/testDatabase';

let database: TestDatabase;
let pool: Pool;

function createTestPool(databaseUrl: string, statementTimeoutMs = 10_000) {
  return createPool({ databaseUrl, databasePoolSize: 1, statementTimeoutMs }, jest.fn());
}

function setDatabaseDefault(assignment: string) {
  return runSql(database.url, `ALTER DATABASE ${database.name} SET ${assignment}`);
}

/** With client_min_messages = log, PostgreSQL also sends its log entries to the client. */
async function captureLogEntries() {
  await setDatabaseDefault('client_min_messages = log');
  const entries: string[] = [];
  pool.on('connect', (client) => {
    client.on('notice', ({ message, detail }) => entries.push(`${message} ${detail}`));
  });
  return entries;
}

beforeEach(async () => {
  database = await createTestDatabase();
  pool = createTestPool(database.url);
});
afterEach(async () => {
  await pool.end();
  await database.drop();
});

test.each(['log_statement = "all"', 'log_min_duration_statement = 0'])(
  'with %s, PostgreSQL logs a statement without its parameters',
  async (assignment) => {
    await setDatabaseDefault(assignment);
    const entries = await captureLogEntries();

    await queryRow(pool, { text: 'SELECT $1::float8', values: [41.14961] });

    expect(entries.join()).toContain('SELECT $1');
    expect(entries.join()).not.toContain('41.14961');
  },
);

test('PostgreSQL reports a failed statement without its parameters', async () => {
  await setDatabaseDefault('log_parameter_max_length_on_error = -1');

  const failure = pool.query('SELECT $1::float8 / 0', [41.14961]);

  await expect(failure).rejects.toMatchObject({ code: '22012', where: undefined });
});

describe('a role that cannot turn parameter logging off', () => {
  beforeEach(async () => {
    const separator = database.url.includes('?') ? '&' : '?';
    await pool.end();
    pool = createTestPool(`${database.url}${separator}options=--role%3Dpg_read_all_data`);
    await setDatabaseDefault('log_statement = "all"');
  });

  test('is refused while parameters would be logged', async () => {
    await expect(queryRow(pool, { text: 'SELECT 1' })).rejects.toMatchObject({
      alertCause: 'parameter_logging_enabled',
    });
  });

  test('is accepted once the operator has turned it off', async () => {
    await setDatabaseDefault('log_parameter_max_length = 0');

    expect(await queryRow(pool, { text: 'SELECT 1 AS value' })).toEqual({ value: 1 });
  });
});

test('connections cannot write', async () => {
  await expect(pool.query('CREATE TABLE requests ()')).rejects.toMatchObject({ code: '25006' });
});

test('a statement is cancelled at statementTimeoutMs', async () => {
  await pool.end();
  pool = createTestPool(database.url, 200);

  await expect(queryRow(pool, { text: 'SELECT pg_sleep(60)' })).rejects.toMatchObject({
    errorCode: '57014',
  });
});
