import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';
import { getConnectionConfig } from '../connectionConfig';
import { getErrorMessage } from '../log';

const MAINTENANCE_URL = process.env.DATABASE_URL || 'postgresql:///postgres';

export interface TestDatabase {
  name: string;
  url: string;
  /** Closes all connections and refuses further ones, or accepts them again. */
  setReachable(isReachable: boolean): Promise<void>;
  drop(): Promise<void>;
}

export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    ...getConnectionConfig(databaseUrl),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `The server tests cannot connect to PostgreSQL (${getErrorMessage(error)}). Start a local ` +
        'server with PostGIS and a superuser role named after your OS user, or set DATABASE_URL.',
      { cause: error },
    );
  }
  return client;
}

export async function runSql(databaseUrl: string, text: string): Promise<QueryResultRow[]> {
  const client = await connectClient(databaseUrl);
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at DATABASE_URL, whose own database is not changed. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `location_journal_test_${randomBytes(6).toString('hex')}`;
  await runSql(MAINTENANCE_URL, `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);
  return {
    name,
    // `URL` rejects the valid form postgresql://user@/database.
    url: MAINTENANCE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    async setReachable(isReachable) {
      await runSql(MAINTENANCE_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isReachable}`);
      await runSql(
        MAINTENANCE_URL,
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`,
      );
    },
    async drop() {
      await runSql(MAINTENANCE_URL, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
