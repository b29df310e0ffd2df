import { sql } from 'kysely';
import { findFilesContaining } from '../../../test/support/backups';
import { insertEntryRow } from '../../../test/support/factories';
import { createTestJournal } from '../../../test/support/testJournal';
import { DATABASE_PATH } from '../files/paths';
import { BUSY_TIMEOUT_MS } from './journalDatabase';
import { truncateWal } from './truncateWal';

test('deleted text remains in no file', async () => {
  const { db, rootDirectory } = createTestJournal();
  await insertEntryRow(db, { text: 'A note about the meadow' });
  await db.deleteFrom('entries').execute();

  await truncateWal(db);

  expect(findFilesContaining(rootDirectory, 'meadow')).toEqual([]);
});

test('the connection keeps its busy timeout when a reader blocks the checkpoint', async () => {
  const { db, sqlite } = createTestJournal();
  await insertEntryRow(db);
  const reader = await sqlite.open(DATABASE_PATH);
  await reader.execute('begin');
  await reader.execute('select * from entries');
  await db.deleteFrom('entries').execute();

  await truncateWal(db);

  await reader.close();
  expect((await sql`pragma busy_timeout`.execute(db)).rows).toEqual([{ timeout: BUSY_TIMEOUT_MS }]);
});
