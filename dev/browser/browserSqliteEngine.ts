import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { BindingSpec, Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { createThrottledTask } from '../../src/core/async/throttledTask';
import type { SqliteEngine } from '../../src/core/database/sqliteEngine';
import type { FakeFileStore } from '../fakes/fakeDependencies';

/** Metro cannot bundle this package, so `startPreview` puts it in the public directory. */
const SQLITE_MODULE_URL = '/sqlite/index.mjs';
const SAVE_INTERVAL_MS = 250;
/** Header bytes 18 and 19 are 2 in a WAL database, which an in-memory database cannot open. */
const FORMAT_VERSION_OFFSET = 18;

export interface BrowserSqliteEngine extends SqliteEngine {
  /** Writes every open database to the file store. */
  saveAll(): Promise<void>;
}

function loadBytes({ capi, wasm }: Sqlite3Static, database: Database, bytes: Uint8Array): void {
  bytes.set([1, 1], FORMAT_VERSION_OFFSET);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  const pointer = wasm.allocFromTypedArray(bytes);
  database.checkRc(
    capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags),
  );
}

/** A connection is an in-memory copy of a file of `fileStore`, written back after changes. */
export async function createBrowserSqliteEngine(
  fileStore: FakeFileStore,
): Promise<BrowserSqliteEngine> {
  const sqliteModule = (await import(/* @metro-ignore */ SQLITE_MODULE_URL)) as {
    default: typeof initializeSqlite;
  };
  const sqlite = await sqliteModule.default();
  const saveFunctions = new Set<() => Promise<void>>();

  async function saveAll(): Promise<void> {
    for (const saveChanges of saveFunctions) await saveChanges();
  }

  return {
    saveAll,
    async open(path) {
      await saveAll();
      const database = new sqlite.oo1.DB();
      const isExisting = await fileStore.exists(path);
      if (isExisting)
        loadBytes(sqlite, database, await fileStore.readBytes(fileStore.getUri(path)));
      let savedChangeCount = isExisting ? 0 : -1;
      let lastSave = Promise.resolve();

      function saveChanges(): Promise<void> {
        const isInTransaction = sqlite.capi.sqlite3_get_autocommit(database) === 0;
        if (!isInTransaction && database.changes(true) !== savedChangeCount) {
          savedChangeCount = database.changes(true);
          lastSave = fileStore.writeBytes(path, sqlite.capi.sqlite3_js_db_export(database));
        }
        return lastSave;
      }
      const saveTask = createThrottledTask(saveChanges, SAVE_INTERVAL_MS);
      saveFunctions.add(saveChanges);

      return {
        async execute(sql, parameters = []) {
          const bind = parameters.length > 0 ? (parameters as BindingSpec) : undefined;
          const rows = database.selectObjects(sql, bind);
          saveTask.schedule();
          return { rows, changeCount: database.changes() };
        },
        async close() {
          saveTask.dispose();
          saveFunctions.delete(saveChanges);
          await saveChanges();
          database.close();
        },
      };
    },
  };
}
