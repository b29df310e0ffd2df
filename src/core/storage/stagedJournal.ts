import type { Db } from '../database/database';
import { createJournalDatabase } from '../database/journalDatabase';
import type { SqliteEngine } from '../database/sqliteEngine';
import { DATABASE_FILE_NAME } from '../files/paths';
import { getSettings, updateSettings, type Settings } from '../settings/settings';

/** Settings that describe this phone. A backup neither holds nor changes them. */
export const PHONE_SETTINGS_COLUMNS = [
  'tracking_mode',
  'plus_owned',
  'plus_checked_at',
  'onboarded',
  'onboarding_step',
  'app_lock_enabled',
  'name_lookups_enabled',
  'name_lookup_count',
] as const satisfies (keyof Settings)[];

/** Opens the database of a staged journal, creating it if necessary, and closes it afterwards. */
export async function withStagedDatabase<Result>(
  sqlite: SqliteEngine,
  stagedDirectory: string,
  operation: (db: Db) => Promise<Result>,
): Promise<Result> {
  const { db } = createJournalDatabase(sqlite, `${stagedDirectory}/${DATABASE_FILE_NAME}`);
  try {
    return await operation(db);
  } finally {
    await db.destroy();
  }
}

export async function copyPhoneSettings(liveDb: Db, stagedDb: Db): Promise<void> {
  const settings = await getSettings(liveDb);
  const columns = PHONE_SETTINGS_COLUMNS.map((column) => [column, settings[column]]);
  await updateSettings(stagedDb, Object.fromEntries(columns));
}
