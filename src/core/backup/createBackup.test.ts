import {
  createBackupBytes,
  createBackupServices,
  insertSmallJournal,
  readZipFiles,
} from '../../../test/support/backups';
import { insertEntryRow, insertPointRow } from '../../../test/support/factories';
import { TEST_NOW_MS } from '../../../test/support/testJournal';
import { toStorePath } from '../files/paths';
import { getSettings } from '../settings/settings';
import { EXPORTS_DIRECTORY } from '../storage/temporaryExports';
import { createBackup, type BackupPhase } from './createBackup';

async function createServicesWithJournal() {
  const services = createBackupServices();
  await insertSmallJournal(services, 'harbour');
  return services;
}

test('a backup holds the manifest, the tables and the media', async () => {
  const services = await createServicesWithJournal();

  const files = await readZipFiles(await createBackupBytes(services));

  expect([...files.keys()].sort()).toEqual([
    'manifest.json',
    'media/harbour-small.jpg',
    'media/harbour.jpg',
    'tables/entries/000001.json',
    'tables/entry_tags/000001.json',
    'tables/photo_labels/000001.json',
    'tables/places/000001.json',
    'tables/points/000001.json',
    'tables/stops/000001.json',
    'tables/tags/000001.json',
  ]);
});

test('a large table is split into chunks without losing rows that share a time', async () => {
  const services = createBackupServices();
  await services.db.transaction().execute(async (trx) => {
    for (let index = 0; index < 2500; index += 1) await insertPointRow(trx, { lat: index / 100 });
  });

  const files = await readZipFiles(await createBackupBytes(services));

  expect(JSON.parse(files.get('manifest.json')!).tables.points).toEqual({
    row_count: 2500,
    chunk_count: 3,
  });
});

test('a point recorded during a backup is stored at once and is not in the snapshot', async () => {
  const services = await createServicesWithJournal();
  const { writeText } = services.fileStore;
  jest.spyOn(services.fileStore, 'writeText').mockImplementationOnce(async (path, text) => {
    await insertPointRow(services.db, { recorded_at: TEST_NOW_MS });
    await writeText(path, text);
  });

  const files = await readZipFiles(await createBackupBytes(services));

  expect(JSON.parse(files.get('tables/points/000001.json')!)).toHaveLength(1);
  expect(await services.db.selectFrom('points').selectAll().execute()).toHaveLength(2);
});

test('the files of a deleted entry are not in the backup', async () => {
  const services = await createServicesWithJournal();
  await services.db.deleteFrom('entries').where('type', '=', 'photo').execute();

  const files = await readZipFiles(await createBackupBytes(services));

  expect([...files.keys()].filter((path) => path.startsWith('media/'))).toEqual([]);
});

test('a missing media file is counted and does not prevent the backup', async () => {
  const services = createBackupServices();
  await insertEntryRow(services.db, { type: 'photo' });

  const backup = await createBackup(services, { password: null });

  expect(backup).toMatchObject({ status: 'created', missingMediaCount: 1 });
});

test('with a password every file is encrypted', async () => {
  const services = await createServicesWithJournal();

  const backup = await createBackup(services, { password: 'correct horse' });

  if (backup.status !== 'created') throw new Error(backup.status);
  const entries = await services.archiver.listEntries(services.fileStore.getUri(backup.path));
  expect(new Set(entries.map((entry) => entry.isEncrypted))).toEqual(new Set([true]));
});

test('only the archive remains, without the unencrypted tables', async () => {
  const services = await createServicesWithJournal();

  const bytes = await createBackupBytes(services, 'correct horse');

  expect(await services.fileStore.getSizeBytes(EXPORTS_DIRECTORY)).toBe(bytes.length);
});

test('creating a backup does not record it as saved', async () => {
  const services = await createServicesWithJournal();

  await createBackupBytes(services);

  expect((await getSettings(services.db)).last_backup_at).toBeNull();
});

test.each<BackupPhase>(['reading', 'archiving', 'checking'])(
  'cancelling while %s leaves no file',
  async (cancelledPhase) => {
    const services = await createServicesWithJournal();
    const controller = new AbortController();

    const backup = await createBackup(services, {
      password: null,
      signal: controller.signal,
      onProgress: ({ phase }) => phase === cancelledPhase && controller.abort(),
    });

    expect(backup).toEqual({ status: 'cancelled' });
    expect(await services.fileStore.listDirectory(EXPORTS_DIRECTORY)).toEqual([]);
  },
);

test('a backup is refused when the media would not fit', async () => {
  const services = await createServicesWithJournal();
  await services.fileStore.writeBytes(toStorePath('media/large.mp4'), new Uint8Array(9_000_000));
  services.fileStore.setFreeBytes(55_000_000);

  const backup = await createBackup(services, { password: null });

  expect(backup.status).toBe('insufficient_storage');
});

test('an archive that lacks a media file fails the check and is deleted', async () => {
  const services = await createServicesWithJournal();
  const { createArchive } = services.archiver;
  jest.spyOn(services.archiver, 'createArchive').mockImplementationOnce(async (options) => {
    await services.fileStore.delete(toStorePath('media/harbour.jpg'));
    await createArchive(options);
  });

  await expect(createBackup(services, { password: null })).rejects.toThrow('expected entry');
  expect(await services.fileStore.listDirectory(EXPORTS_DIRECTORY)).toEqual([]);
});

test('an archive with a damaged table fails the check', async () => {
  const services = await createServicesWithJournal();
  const { archiver, fileStore } = services;
  const { createArchive } = archiver;
  jest.spyOn(archiver, 'createArchive').mockImplementationOnce(async (options) => {
    await createArchive({ ...options, isCompressed: false });
    const bytes = Buffer.from(await fileStore.readBytes(fileStore.getUri(options.archivePath)));
    bytes.write('X', bytes.indexOf('A note about'));
    await fileStore.writeBytes(options.archivePath, bytes);
  });

  await expect(createBackup(services, { password: null })).rejects.toThrow();
});
