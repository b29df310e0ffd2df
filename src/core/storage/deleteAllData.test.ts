import {
  createBackupBytes,
  createBackupServices,
  findFilesContaining,
  insertSmallJournal,
  writePickedFile,
} from '../../../test/support/backups';
import { COORDINATE_A, insertEntryRow } from '../../../test/support/factories';
import { TEST_DAY, TEST_NOW_MS } from '../../../test/support/testJournal';
import { prepareRestore } from '../backup/prepareRestore';
import { exportGpx } from '../export/exportGpx';
import { updateSearchIndex } from '../search/updateSearchIndex';
import { getSettings, updateSettings } from '../settings/settings';
import { deleteAllData } from './deleteAllData';

async function createServicesWithJournal() {
  const services = createBackupServices();
  await insertSmallJournal(services, 'harbour');
  await updateSettings(services.db, { onboarded: 1 });
  services.permissions.setLocationPermission({ access: 'always' });
  return services;
}

test('no text remains in the database, its WAL, the index, media, drafts or exports', async () => {
  const services = await createServicesWithJournal();
  const { db, rootDirectory } = services;
  await updateSearchIndex(db);
  await db
    .insertInto('entry_drafts')
    .values({ id: 'draft', content: 'harbour draft', updated_at: TEST_NOW_MS })
    .execute();
  await exportGpx(services, { fromDay: TEST_DAY, toDay: TEST_DAY });
  const archiveUri = await writePickedFile(services, await createBackupBytes(services));
  await prepareRestore(services, { archiveUri, password: null });
  expect(findFilesContaining(rootDirectory, 'harbour')).toContain('journal/journal.db-wal');

  await deleteAllData(services);

  expect(findFilesContaining(rootDirectory, 'harbour')).toEqual([]);
});

test('no coordinate remains on disk', async () => {
  const services = await createServicesWithJournal();
  // SQLite stores a real as a big-endian double.
  const latitudeBytes = Buffer.alloc(8);
  latitudeBytes.writeDoubleBE(COORDINATE_A.latitude);
  expect(findFilesContaining(services.rootDirectory, latitudeBytes)).not.toEqual([]);

  await deleteAllData(services);

  expect(findFilesContaining(services.rootDirectory, latitudeBytes)).toEqual([]);
});

test('the event queue and regions are discarded while the old journal is still live', async () => {
  const services = await createServicesWithJournal();
  let stopCountAtStop = 0;
  jest.spyOn(services.locationTracker, 'stopUpdates').mockImplementationOnce(async () => {
    stopCountAtStop = (await services.db.selectFrom('stops').select('id').execute()).length;
  });

  await deleteAllData(services);

  expect(stopCountAtStop).toBe(1);
});

test('recording starts again', async () => {
  const services = await createServicesWithJournal();
  const startUpdates = jest.spyOn(services.locationTracker, 'startBackgroundUpdates');

  await deleteAllData(services);

  expect(startUpdates).toHaveBeenCalledWith('lowpower');
});

test('recording starts again after a failed deletion', async () => {
  const services = await createServicesWithJournal();
  const startUpdates = jest.spyOn(services.locationTracker, 'startBackgroundUpdates');
  jest.spyOn(services.fileStore, 'clearCaches').mockRejectedValueOnce(new Error('EIO'));

  await expect(deleteAllData(services)).rejects.toThrow('EIO');

  expect(startUpdates).toHaveBeenCalledWith('lowpower');
});

test('preferences and Plus stay', async () => {
  const services = await createServicesWithJournal();
  const preferences = { stop_minutes: 15, plus_owned: 1, app_lock_enabled: 1 } as const;
  await updateSettings(services.db, preferences);

  await deleteAllData(services);

  expect(await getSettings(services.db)).toMatchObject(preferences);
});

test('the empty journal accepts entries', async () => {
  const services = await createServicesWithJournal();
  await deleteAllData(services);

  const entry = await insertEntryRow(services.db);

  expect(await services.db.selectFrom('entries').selectAll().execute()).toEqual([entry]);
});
