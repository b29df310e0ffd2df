import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { DATABASE_PATH } from '../files/paths';
import type { Database, Db } from './database';
import { migrateDatabase } from './migrations/migrateDatabase';
import { SqliteDriver } from './SqliteDriver';
import type { SqliteConnection, SqliteEngine } from './sqliteEngine';

export interface JournalDatabase {
  db: Db;
  /** Calls `listener` after each committed write. Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
  /** Runs `operation` with the file closed. Other queries wait, and then open the file again. */
  runWhileClosed(operation: () => Promise<void>): Promise<void>;
}

export const BUSY_TIMEOUT_MS = 5000;

const CONNECTION_PRAGMAS = [
  `pragma busy_timeout = ${BUSY_TIMEOUT_MS}`,
  'pragma journal_mode = wal',
  'pragma foreign_keys = on',
  // Deleted notes and coordinates are overwritten instead of remaining in free pages.
  'pragma secure_delete = on',
];

async function openConnection(sqlite: SqliteEngine, path: string): Promise<SqliteConnection> {
  const connection = await sqlite.open(path);
  try {
    for (const pragma of CONNECTION_PRAGMAS) await connection.execute(pragma);
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** The first query opens and migrates the file, so a headless start needs no separate step. */
export function createJournalDatabase(sqlite: SqliteEngine, path = DATABASE_PATH): JournalDatabase {
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  const driver = new SqliteDriver(() => openConnection(sqlite, path), notifyListeners);
  const db = new Kysely<Database>({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    },
  });

  return {
    db,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async runWhileClosed(operation) {
      await db.connection().execute(async () => {
        await driver.destroy();
        await operation();
      });
      notifyListeners();
    },
  };
}
