import { sql } from 'kysely';
import { createTestJournal } from '../../../test/support/testJournal';
import { PHONE_SETTINGS_COLUMNS } from '../storage/stagedJournal';
import { BACKUP_TABLES } from './backupTables';

/** Rebuilt from the backed-up rows. */
const DERIVED_TABLE_PATTERN = /^(search_|sqlite_)/;

/** Working state of this phone. A restored journal starts with these empty. */
const PHONE_LOCAL_TABLES = [
  'pending_file_deletions',
  'entry_drafts',
  'draft_files',
  'location_markers',
  'recording_periods',
  'time_zone_periods',
  'detector_checkpoints',
  'detection_closures',
];

const COLUMNS_OUTSIDE_CHUNKS = [
  // Queue state of naming, which the app derives again.
  'places.is_lookup_prioritized',
  'places.is_country_checked',
  // Held by the manifest, or derived from it.
  'settings.id',
  'settings.stop_minutes',
  'settings.last_backup_at',
  'settings.unsaved_content_since',
  'settings.backup_reminder_dismissed_at',
  ...PHONE_SETTINGS_COLUMNS.map((column) => `settings.${column}`),
];

async function listSchemaColumns() {
  const { rows } = await sql<{ table_name: string; column_name: string }>`
    select tables.name as table_name, columns.name as column_name
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table'`.execute(createTestJournal().db);
  return rows;
}

test('every column is either backed up or listed as derived or phone-local', async () => {
  const schemaColumns = (await listSchemaColumns())
    .filter((row) => !DERIVED_TABLE_PATTERN.test(row.table_name))
    .filter((row) => !PHONE_LOCAL_TABLES.includes(row.table_name))
    .map((row) => `${row.table_name}.${row.column_name}`);

  const backedUpColumns = BACKUP_TABLES.flatMap((table) =>
    Object.keys(table.columns).map((column) => `${table.name}.${column}`),
  );

  expect([...backedUpColumns, ...COLUMNS_OUTSIDE_CHUNKS].sort()).toEqual(schemaColumns.sort());
});

test.each(BACKUP_TABLES)('a page of $name is read without sorting', async (table) => {
  const keys = sql.raw(table.keyColumns.join(', '));
  const lastKey = sql.join(table.keyColumns.map(() => 0));

  const { rows } = await sql<{ detail: string }>`explain query plan
    select * from ${sql.table(table.name)} where (${keys}) > (${lastKey})
    order by ${keys} limit 10`.execute(createTestJournal().db);

  expect(rows.map((row) => row.detail)).toEqual([expect.stringMatching(/^SEARCH/)]);
});
