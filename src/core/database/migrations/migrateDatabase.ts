import type { SqliteConnection } from '../sqliteEngine';
import { BACKUP_STATEMENTS } from './initial/backup';
import { ENTRY_STATEMENTS } from './initial/entries';
import { IMPORT_STATEMENTS } from './initial/imports';
import { SEARCH_STATEMENTS } from './initial/search';
import { SETTINGS_STATEMENTS } from './initial/settings';
import { STOP_STATEMENTS } from './initial/stops';
import { TRACKING_STATEMENTS } from './initial/tracking';

type Migration = readonly string[];

/** Element `n` upgrades `user_version` from `n` to `n + 1`. A released element never changes. */
const MIGRATIONS: readonly Migration[] = [
  [
    ...SETTINGS_STATEMENTS,
    ...IMPORT_STATEMENTS,
    ...STOP_STATEMENTS,
    ...TRACKING_STATEMENTS,
    ...ENTRY_STATEMENTS,
    ...SEARCH_STATEMENTS,
    ...BACKUP_STATEMENTS,
  ],
];

/** Applies each missing migration in its own transaction. The caller closes a failed connection. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const { rows } = await connection.execute('pragma user_version');
  const [{ user_version: userVersion }] = rows as [{ user_version: number }];
  if (userVersion > migrations.length) {
    throw new Error(`user_version ${userVersion} exceeds the supported ${migrations.length}.`);
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < userVersion) continue;
    await connection.execute('begin');
    for (const statement of statements) await connection.execute(statement);
    await connection.execute(`pragma user_version = ${index + 1}`);
    await connection.execute('commit');
  }
}
