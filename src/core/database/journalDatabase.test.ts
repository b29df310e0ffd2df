import { sql } from 'kysely';
import { insertPointRow } from '../../../test/support/factories';
import { createTestJournal } from '../../../test/support/testJournal';
import { yieldToEventLoop } from '../async/yieldToEventLoop';
import { getSettings, updateSettings } from '../settings/settings';
import type { Db } from './database';

function createObservedJournal() {
  const journal = createTestJournal();
  const listener = jest.fn();
  return { ...journal, listener, unsubscribe: journal.database.subscribeToChanges(listener) };
}

test.each([
  ['journal_mode', 'wal'],
  ['foreign_keys', 1],
  ['secure_delete', 1],
])('the connection has %s = %s', async (pragma, expectedValue) => {
  const { rows } = await sql.raw(`pragma ${pragma}`).execute(createTestJournal().db);

  expect(rows).toEqual([{ [pragma]: expectedValue }]);
});

test('a transaction notifies listeners once, after its commit', async () => {
  const { db, listener } = createObservedJournal();

  await db.transaction().execute(async (trx) => {
    await insertPointRow(trx, { lat: 1 });
    await insertPointRow(trx, { lat: 2 });
    expect(listener).not.toHaveBeenCalled();
  });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a raw write notifies listeners', async () => {
  const { db, listener } = createObservedJournal();

  await sql`update settings set stop_minutes = 9`.execute(db);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a read notifies no listener', async () => {
  const { db, listener } = createObservedJournal();

  await getSettings(db);

  expect(listener).not.toHaveBeenCalled();
});

test('a write that changes no row notifies no listener', async () => {
  const { db, listener } = createObservedJournal();

  await db.deleteFrom('points').execute();

  expect(listener).not.toHaveBeenCalled();
});

test('an unsubscribed listener is not called', async () => {
  const { db, listener, unsubscribe } = createObservedJournal();
  unsubscribe();

  await insertPointRow(db);

  expect(listener).not.toHaveBeenCalled();
});

async function runFailingTransaction(db: Db) {
  const transaction = db.transaction().execute(async (trx) => {
    await updateSettings(trx, { stop_minutes: 9 });
    throw new Error('Injected fault.');
  });
  await expect(transaction).rejects.toThrow('Injected fault.');
}

test('a failed transaction is rolled back', async () => {
  const { db } = createTestJournal();

  await runFailingTransaction(db);

  expect((await getSettings(db)).stop_minutes).toBe(5);
});

test('a failed transaction notifies no listener', async () => {
  const { db, listener } = createObservedJournal();

  await runFailingTransaction(db);

  expect(listener).not.toHaveBeenCalled();
});

test('a full disk is reported as such, and the connection stays usable', async () => {
  const { db } = createTestJournal();
  await sql`create table filler (bytes blob)`.execute(db);
  await sql`pragma max_page_count = 1`.execute(db);

  const transaction = db
    .transaction()
    .execute((trx) => sql`insert into filler values (zeroblob(1000000))`.execute(trx));

  await expect(transaction).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect((await getSettings(db)).stop_minutes).toBe(5);
});

test('the query after a failed open tries to open again', async () => {
  const { db, sqlite } = createTestJournal();
  jest.spyOn(sqlite, 'open').mockRejectedValueOnce(new Error('The disk is unavailable.'));
  await expect(getSettings(db)).rejects.toThrow('unavailable');

  expect((await getSettings(db)).stop_minutes).toBe(5);
});

test('a query waits until runWhileClosed has finished', async () => {
  const { db, database } = createTestJournal();
  const events: string[] = [];
  let query: Promise<unknown> = Promise.resolve();

  await database.runWhileClosed(async () => {
    query = getSettings(db).then(() => events.push('query'));
    await yieldToEventLoop();
    events.push('operation');
  });
  await query;

  expect(events).toEqual(['operation', 'query']);
});

test('the database opens again after the operation of runWhileClosed fails', async () => {
  const { db, database } = createTestJournal();
  await updateSettings(db, { stop_minutes: 9 });

  await expect(database.runWhileClosed(() => Promise.reject(new Error('EIO')))).rejects.toThrow();

  expect((await getSettings(db)).stop_minutes).toBe(9);
});
