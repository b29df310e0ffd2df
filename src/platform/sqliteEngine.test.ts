import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import { blobUtil, createAppContainer, dirs } from '../../test/support/phoneFileLibraries';
import { createPhoneSqliteEngine } from './sqliteEngine';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/support/phoneFileLibraries').blobUtil,
);
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const statement = { executeAsync: jest.fn(), finalizeAsync: jest.fn() };
const database = { prepareAsync: async () => statement, closeAsync: jest.fn() };

function setStatementResult(changes: number, rows: object[]) {
  statement.executeAsync.mockResolvedValue({ changes, getAllAsync: async () => rows });
}

function openConnection() {
  return createPhoneSqliteEngine().open('journal/journal.db');
}

beforeEach(() => {
  jest.clearAllMocks();
  createAppContainer();
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as unknown as SQLiteDatabase);
});

test('each open is a separate connection to the file in the journal directory', async () => {
  await openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'journal.db',
    { useNewConnection: true },
    `${dirs.DocumentDir}/journal`,
  );
});

test('opening excludes the journal from OS backups on iOS only', async () => {
  await openConnection();

  expect(blobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[`${dirs.DocumentDir}/journal`]] : [],
  );
});

test('parameters are bound as one array', async () => {
  setStatementResult(0, []);

  await (await openConnection()).execute('select ?, ?', ['text', null]);

  expect(statement.executeAsync).toHaveBeenCalledWith(['text', null]);
});

test('a write reports its changed rows', async () => {
  setStatementResult(3, []);

  const result = await (await openConnection()).execute('delete from points');

  expect(result).toEqual({ rows: [], changeCount: 3 });
});

test('a write with RETURNING counts its rows, since `changes` is stale', async () => {
  setStatementResult(0, [{ id: 'a' }, { id: 'b' }]);

  const result = await (await openConnection()).execute('delete from stops returning id');

  expect(result.changeCount).toBe(2);
});

test('a failed statement is finalized', async () => {
  statement.executeAsync.mockRejectedValue(new Error('Error code 19: UNIQUE constraint failed'));

  await expect((await openConnection()).execute('insert')).rejects.toThrow('constraint failed');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
