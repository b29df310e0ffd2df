import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { SqliteEngine, SqliteResult } from '../core/database/sqliteEngine';
import { JOURNAL_DIRECTORY } from '../core/files/paths';
import { getParentPath, toAbsolutePath } from './storagePaths';

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: readonly unknown[],
): Promise<SqliteResult> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeAsync(parameters as SQLiteBindValue[]);
    const rows = await result.getAllAsync();
    // `changes` is read after the first step. With RETURNING it still counts an earlier statement.
    return { rows, changeCount: rows.length > 0 ? rows.length : result.changes };
  } finally {
    await statement.finalizeAsync();
  }
}

/** Android excludes the journal in its manifest, and there this call never settles. */
async function excludeJournalFromOsBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(toAbsolutePath(JOURNAL_DIRECTORY));
}

export function createPhoneSqliteEngine(): SqliteEngine {
  return {
    async open(path) {
      const absolutePath = toAbsolutePath(path);
      const directory = getParentPath(absolutePath);
      // Without `useNewConnection`, a backup's read transaction would share the app's connection.
      const database = await openDatabaseAsync(
        absolutePath.slice(directory.length + 1),
        { useNewConnection: true },
        directory,
      );
      try {
        // Every launch and every restore opens the database before it stores anything.
        await excludeJournalFromOsBackup();
      } catch (error) {
        await database.closeAsync();
        throw error;
      }
      return {
        execute: (sql, parameters = []) => executeStatement(database, sql, parameters),
        close: () => database.closeAsync(),
      };
    },
  };
}
