import { statSync } from 'node:fs';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { Pool } from 'pg';
import { getConnectionConfig } from '../connectionConfig';
import { getErrorMessage } from '../log';
import {
  createTables,
  dropOsmTables,
  fillTablesFromOsm,
  indexCities,
  indexOsmData,
} from './buildTables';
import { insertGeoNamesCities, insertOsmSettlements } from './insertCities';
import { runOsm2pgsql } from './runOsm2pgsql';

const LIVE_SCHEMA = 'gazetteer';
/** style.lua has the same name. */
const STAGING_SCHEMA = 'gazetteer_staging';
const PREVIOUS_SCHEMA = 'gazetteer_previous';
const CONNECTION_TIMEOUT_MS = 10_000;

type Database = Kysely<unknown>;
type ReportProgress = (message: string) => void;

async function listTables(db: Database, schema: string): Promise<string[]> {
  const { rows } = await sql<{ tablename: string }>`
    SELECT tablename FROM pg_tables WHERE schemaname = ${schema} ORDER BY tablename`.execute(db);
  return rows.map((row) => row.tablename);
}

/** Drops one table per transaction, which cannot deadlock with a lookup that reads several. */
async function dropSchema(db: Database, schema: string): Promise<void> {
  for (const table of await listTables(db, schema)) {
    await db.schema.withSchema(schema).dropTable(table).execute();
  }
  await db.schema.dropSchema(schema).ifExists().cascade().execute();
}

/** The lock ends with the session, so a killed import does not block the next one. */
async function acquireImportLock(db: Database): Promise<void> {
  const { rows } = await sql<{ is_acquired: boolean }>`
    SELECT pg_try_advisory_lock(hashtext(${STAGING_SCHEMA})) AS is_acquired`.execute(db);
  if (!rows[0]?.is_acquired) throw new Error('Another import is running on this database.');
}

async function enablePostgis(db: Database): Promise<void> {
  try {
    await sql`CREATE EXTENSION IF NOT EXISTS postgis`.execute(db);
  } catch (error) {
    throw new Error(
      `PostGIS could not be enabled (${getErrorMessage(error)}). Install it and run ` +
        '"CREATE EXTENSION postgis" in this database as a superuser.',
      { cause: error },
    );
  }
}

async function buildStagingSchema(
  db: Database,
  databaseUrl: string,
  extractPaths: string[],
  reportProgress: ReportProgress,
): Promise<void> {
  await db.schema.createSchema(STAGING_SCHEMA).execute();
  await sql`
    SELECT set_config('search_path', ${STAGING_SCHEMA} || ', ' || current_setting('search_path'), false)
  `.execute(db);
  await createTables(db);

  reportProgress('Loading the GeoNames cities.');
  await insertGeoNamesCities(db);
  await indexCities(db);

  if (extractPaths.length > 0) {
    reportProgress(`Loading ${extractPaths.join(', ')}.`);
    await runOsm2pgsql(databaseUrl, extractPaths);
    await fillTablesFromOsm(db);
    await insertOsmSettlements(db);
    await dropOsmTables(db);
  }
  await indexOsmData(db);
}

async function countRows(db: Database, schema: string): Promise<Record<string, number>> {
  const rowCounts: Record<string, number> = {};
  for (const table of await listTables(db, schema)) {
    const { rows } = await sql<{ count: string }>`
      SELECT count(*) FROM ${sql.id(schema, table)}`.execute(db);
    rowCounts[table] = Number(rows[0]?.count);
  }
  return rowCounts;
}

/** Renaming a schema takes no table lock, so lookups do not wait for this transaction. */
async function publishStagingSchema(db: Database): Promise<void> {
  const [live, staging, previous] = [LIVE_SCHEMA, STAGING_SCHEMA, PREVIOUS_SCHEMA].map((schema) =>
    sql.id(schema),
  );
  await db.transaction().execute(async (transaction) => {
    for (const statement of [
      // The data is public, and the server's role need not be the importer's.
      sql`GRANT USAGE ON SCHEMA ${staging} TO PUBLIC`,
      sql`GRANT SELECT ON ALL TABLES IN SCHEMA ${staging} TO PUBLIC`,
      sql`CREATE SCHEMA IF NOT EXISTS ${live}`,
      sql`ALTER SCHEMA ${live} RENAME TO ${previous}`,
      sql`ALTER SCHEMA ${staging} RENAME TO ${live}`,
    ]) {
      await statement.execute(transaction);
    }
  });
}

/**
 * Builds a gazetteer of the world's cities and the given OpenStreetMap extracts beside the live
 * one, then swaps them in one transaction. Returns the row count of each table.
 */
export async function replaceGazetteer(
  databaseUrl: string,
  extractPaths: string[],
  reportProgress: ReportProgress = () => {},
): Promise<Record<string, number>> {
  for (const path of extractPaths) {
    if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
      throw new Error(`${path} is not a file.`);
    }
  }

  const pool = new Pool({
    ...getConnectionConfig(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection also fails the next statement, which reports it.
  pool.on('connect', (client) => client.on('error', () => {}));
  const database = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  try {
    // One connection, because the lock and search_path belong to a session.
    return await database.connection().execute(async (db) => {
      await acquireImportLock(db);
      await enablePostgis(db);
      await dropSchema(db, STAGING_SCHEMA);
      await dropSchema(db, PREVIOUS_SCHEMA);
      try {
        await buildStagingSchema(db, databaseUrl, extractPaths, reportProgress);
        const rowCounts = await countRows(db, STAGING_SCHEMA);
        await publishStagingSchema(db);
        return rowCounts;
      } finally {
        await dropSchema(db, STAGING_SCHEMA);
        await dropSchema(db, PREVIOUS_SCHEMA);
      }
    });
  } finally {
    await database.destroy();
  }
}
