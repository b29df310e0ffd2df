import {
  createBackupBytes,
  createBackupServices,
  findFilesContaining,
  insertSmallJournal,
  readJournalContent,
  restoreBackupBytes,
  writePickedFile,
} from '../../../test/support/backups';
import { insertEntryRow, insertPointRow, insertStopRow } from '../../../test/support/factories';
import { TEST_NOW_MS } from '../../../test/support/testJournal';
import { searchJournal } from '../search/searchJournal';
import { updateSearchIndex } from '../search/updateSearchIndex';
import { getSettings, updateSettings } from '../settings/settings';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { commitRestore } from './commitRestore';
import { discardRestore, prepareRestore } from './prepareRestore';

async function createSourceAndTarget() {
  const source = createBackupServices();
  await insertSmallJournal(source, 'harbour');
  const target = createBackupServices();
  await insertSmallJournal(target, 'meadow');
  return { source, target };
}

test('a restore in another app directory reproduces every row and media file', async () => {
  const { source, target } = await createSourceAndTarget();

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect(await readJournalContent(target)).toEqual(await readJournalContent(source));
});

test('nothing of the replaced journal remains on disk', async () => {
  const { source, target } = await createSourceAndTarget();

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect(findFilesContaining(target.rootDirectory, 'meadow')).toEqual([]);
});

test('search follows a restore at once', async () => {
  const { source, target } = await createSourceAndTarget();
  await updateSearchIndex(target.db);

  await restoreBackupBytes(target, await createBackupBytes(source));

  const filters = { dayRange: null, tag: null, countryCode: null };
  const results = await searchJournal(target.db, { text: 'note', ...filters });
  expect(JSON.stringify(results)).toContain('A note about harbour');
  expect(JSON.stringify(results)).not.toContain('meadow');
});

test('tracking mode, Plus and privacy settings keep the values of this phone', async () => {
  const { source, target } = await createSourceAndTarget();
  await updateSettings(source.db, { tracking_mode: 'detailed', plus_owned: 1 });
  const phoneSettings = {
    tracking_mode: 'off',
    plus_owned: 0,
    app_lock_enabled: 1,
    name_lookups_enabled: 0,
    onboarded: 1,
  } as const;
  await updateSettings(target.db, phoneSettings);

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect(await getSettings(target.db)).toMatchObject(phoneSettings);
});

test('the stop threshold is restored', async () => {
  const { source, target } = await createSourceAndTarget();
  await updateSettings(source.db, { stop_minutes: 12 });

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect((await getSettings(target.db)).stop_minutes).toBe(12);
});

test('the restored journal counts as backed up at the time of the backup', async () => {
  const { source, target } = await createSourceAndTarget();
  target.clock.advanceBy(3 * DAY_MS);

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect(await getSettings(target.db)).toMatchObject({
    last_backup_at: TEST_NOW_MS,
    unsaved_content_since: null,
  });
});

test('a stop that was open in the backup ends at its last point', async () => {
  const source = createBackupServices();
  await insertStopRow(source.db, { arrivedAtMs: TEST_NOW_MS - 2 * HOUR_MS, departedAtMs: null });
  await insertPointRow(source.db, { recorded_at: TEST_NOW_MS - HOUR_MS });
  const target = createBackupServices();
  target.clock.advanceBy(30 * DAY_MS);

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect(await target.db.selectFrom('stops').select('departed_at').execute()).toEqual([
    { departed_at: TEST_NOW_MS - HOUR_MS },
  ]);
});

test('an entry whose file was already missing is restored', async () => {
  const source = createBackupServices();
  const entry = await insertEntryRow(source.db, { type: 'photo' });
  const target = createBackupServices();

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect(await target.db.selectFrom('entries').selectAll().execute()).toEqual([entry]);
});

test('a discarded restore cannot replace the journal with an empty one', async () => {
  const { source, target } = await createSourceAndTarget();
  const expectedContent = await readJournalContent(target);
  const archiveUri = await writePickedFile(target, await createBackupBytes(source));
  const restore = await prepareRestore(target, { archiveUri, password: null });
  if (restore.status !== 'prepared') throw new Error(restore.status);
  await discardRestore(target.fileStore, restore);

  await expect(commitRestore(target, restore)).rejects.toThrow('holds no database');

  expect(await readJournalContent(target)).toEqual(expectedContent);
});
