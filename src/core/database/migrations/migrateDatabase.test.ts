import { createTestJournal } from '../../../../test/support/testJournal';
import type { SqliteConnection } from '../sqliteEngine';
import { migrateDatabase } from './migrateDatabase';

const PATH = 'journal/migration.db';
const FIRST_MIGRATION = ['create table notes (text text)', `insert into notes values ('first')`];
const SECOND_MIGRATION = [`insert into notes values ('second')`];

async function listNotes(connection: SqliteConnection) {
  return (await connection.execute('select text from notes')).rows;
}

test('only the migrations after user_version run', async () => {
  const connection = await createTestJournal().sqlite.open(PATH);
  await migrateDatabase(connection, [FIRST_MIGRATION]);

  await migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await listNotes(connection)).toEqual([{ text: 'first' }, { text: 'second' }]);
});

test('a failed migration leaves no change and runs again at the next open', async () => {
  const { sqlite } = createTestJournal();
  const failedConnection = await sqlite.open(PATH);
  await expect(
    migrateDatabase(failedConnection, [FIRST_MIGRATION, [...SECOND_MIGRATION, 'not sql']]),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  await failedConnection.close();

  const connection = await sqlite.open(PATH);
  await migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await listNotes(connection)).toEqual([{ text: 'first' }, { text: 'second' }]);
});

test('a database of a newer app version is refused', async () => {
  const connection = await createTestJournal().sqlite.open(PATH);
  await migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(migrateDatabase(connection, [FIRST_MIGRATION])).rejects.toThrow(
    'user_version 2 exceeds the supported 1.',
  );
});
