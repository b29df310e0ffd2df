import { createJournalDatabase, type JournalDatabase } from '../database/journalDatabase';
import type { SqliteEngine } from '../database/sqliteEngine';
import type { FileStore } from '../files/fileStore';
import { DATABASE_PATH } from '../files/paths';
import { installReplacement } from './journalReplacement';

/** The app's database. Each open first completes a committed restore or deletion. */
export function createLiveDatabase({
  sqlite,
  fileStore,
}: {
  sqlite: SqliteEngine;
  fileStore: FileStore;
}): JournalDatabase {
  const installingEngine: SqliteEngine = {
    async open(path) {
      await installReplacement(fileStore);
      return sqlite.open(path);
    },
  };
  return createJournalDatabase(installingEngine, DATABASE_PATH);
}
