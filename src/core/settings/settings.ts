import type { Db } from '../database/database';
import type { SettingsTable } from '../database/tables/settings';

export type Settings = SettingsTable;

export function getSettings(db: Db): Promise<Settings> {
  return db.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
}

export async function updateSettings(
  db: Db,
  changes: Partial<Omit<Settings, 'id'>>,
): Promise<void> {
  await db.updateTable('settings').set(changes).execute();
}
