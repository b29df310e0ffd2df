import { sql } from 'kysely';
import {
  createBackupBytes,
  createBackupServices,
  findFilesContaining,
  insertSmallJournal,
  restoreBackupBytes,
} from '../../../test/support/backups';
import { insertEntryRow, insertStopRow } from '../../../test/support/factories';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import type { Db } from '../database/database';
import { searchJournal } from './searchJournal';
import { NO_FILTERS } from './searchQuery';
import { updateSearchIndex } from './updateSearchIndex';

async function countEntryMatches(db: Db, text: string) {
  return (await searchJournal(db, { text, ...NO_FILTERS })).entries.matchCount;
}

test('deleted text, tags, labels and place names leave no word in the database file', async () => {
  const { db, rootDirectory } = createTestJournal();
  for (let index = 0; index < 300; index++)
    await insertEntryRow(db, { text: `Walk number${index}` });
  const stop = await insertStopRow(db, { place: { name: 'Zanzibar' } });
  await insertEntryRow(db, {
    id: 'secret',
    type: 'photo',
    text: 'Quixotic',
    tags: ['xylophone'],
    labels: ['jellyfish'],
  });
  await updateSearchIndex(db);

  await db.deleteFrom('entries').where('id', '=', 'secret').execute();
  await db.deleteFrom('stops').where('id', '=', stop.id).execute();
  await sql`pragma wal_checkpoint(truncate)`.execute(db);

  // FTS5 omits the prefix that a term shares with its predecessor, so the ends are searched.
  const remainingWords = ['zibar', 'xotic', 'ophone', 'lyfish'].filter(
    (word) => findFilesContaining(rootDirectory, word).length > 0,
  );
  expect(remainingWords).toEqual([]);
});

test('an edit removes the old words before the index is updated', async () => {
  const { db, rootDirectory } = createTestJournal();
  await insertEntryRow(db, { text: 'Quixotic' });
  await updateSearchIndex(db);

  await db.updateTable('entries').set({ text: 'Plain' }).execute();
  await sql`pragma wal_checkpoint(truncate)`.execute(db);

  expect(findFilesContaining(rootDirectory, 'xotic')).toEqual([]);
});

test('the index survives a vacuum that renumbers rowids', async () => {
  const { db } = createTestJournal();
  await insertEntryRow(db, { id: 'first', text: 'Sardines' });
  await insertEntryRow(db, { id: 'second', text: 'Octopus' });
  await updateSearchIndex(db);
  await db.deleteFrom('entries').where('id', '=', 'first').execute();

  await sql`vacuum`.execute(db);

  const { entries } = await searchJournal(db, { text: 'octopus', ...NO_FILTERS });
  expect(entries.results).toMatchObject([{ entryId: 'second' }]);
});

test('results follow a restored backup', async () => {
  const source = createBackupServices();
  const target = createBackupServices();
  await insertSmallJournal(source, 'sardines');
  await insertSmallJournal(target, 'octopus');
  await updateSearchIndex(target.db);

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect([
    await countEntryMatches(target.db, 'sardines'),
    await countEntryMatches(target.db, 'octopus'),
  ]).toEqual([1, 0]);
});

test('concurrent updates index each row of several batches once', async () => {
  const { db } = createTestJournal();
  for (let index = 0; index < 20; index++) {
    await insertEntryRow(db, { text: 'Long walk. '.repeat(200), at: TEST_NOW_MS + index });
  }

  await Promise.all([updateSearchIndex(db), updateSearchIndex(db)]);

  expect(await countEntryMatches(db, 'walk')).toBe(20);
});

test('an update with an empty queue reports no change, so it cannot trigger itself', async () => {
  const { db, database } = createTestJournal();
  await insertEntryRow(db);
  await updateSearchIndex(db);
  const listener = jest.fn();
  database.subscribeToChanges(listener);

  await updateSearchIndex(db);

  expect(listener).not.toHaveBeenCalled();
});
