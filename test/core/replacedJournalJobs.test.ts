import { commitRestore } from '../../src/core/backup/commitRestore';
import { prepareRestore } from '../../src/core/backup/prepareRestore';
import { listImportJobs, updateImportJob } from '../../src/core/import/importJobs';
import { undoImport } from '../../src/core/import/undoImport';
import { labelNextPhotos } from '../../src/core/labels/labelQueue';
import { lookUpNextPlace } from '../../src/core/places/lookUpNextPlace';
import { updateSearchIndex } from '../../src/core/search/updateSearchIndex';
import { deleteAllData } from '../../src/core/storage/deleteAllData';
import { commitReplacement } from '../../src/core/storage/journalReplacement';
import { HOUR_MS } from '../../src/core/time/durations';
import {
  createBackupBytes,
  createBackupServices,
  findFilesContaining,
  readJournalContent,
  restoreBackupBytes,
  writePickedFile,
  type BackupServices,
} from '../support/backups';
import { listMediaFiles } from '../support/drafts';
import { COORDINATE_A, insertEntryRow, insertPlaceRow } from '../support/factories';
import { createTimelineFile } from '../support/historyFiles';
import { dumpJournal, importFiles } from '../support/historyImport';
import { createPhoto, createPhotoServices, importLibrary } from '../support/photoImport';
import { TEST_NOW_MS } from '../support/testJournal';

const EMPTY_ROWS = { places: [], stops: [], entries: [], points: [] };

/** Enough visits for several batches of an import and of an undo. */
const HISTORY_FILE = createTimelineFile(
  Array.from({ length: 250 }, (_, index) => {
    const startMs = TEST_NOW_MS - (index + 1) * HOUR_MS;
    return { coordinate: COORDINATE_A, startMs, endMs: startMs + HOUR_MS / 2 };
  }),
);

async function createImportedJournal() {
  const services = createBackupServices();
  const { result } = await importFiles(services, [HISTORY_FILE]);
  return { services, jobId: result!.jobId };
}

async function stageBackup(services: BackupServices, bytes: Uint8Array) {
  const archiveUri = await writePickedFile(services, bytes);
  const restore = await prepareRestore(services, { archiveUri, password: null });
  if (restore.status !== 'prepared') throw new Error(`prepareRestore returned ${restore.status}.`);
  return restore;
}

test('an import that is running adds nothing to the journal that replaces its own', async () => {
  const services = createBackupServices();
  const { stagedDirectory } = await stageBackup(services, await createBackupBytes(services));
  let replacement: Promise<void> | undefined;

  const importing = importFiles(services, [HISTORY_FILE], {
    onProgress: () => (replacement ??= commitReplacement(services, stagedDirectory)),
  });

  await expect(importing).rejects.toThrow();
  expect(await dumpJournal(services.db)).toEqual(EMPTY_ROWS);
});

test('an undo that is running removes nothing from a restored journal with the same job', async () => {
  const { services, jobId } = await createImportedJournal();
  const expectedContent = await readJournalContent(services);
  const { stagedDirectory } = await stageBackup(services, await createBackupBytes(services));
  let replacement: Promise<void> | undefined;
  services.database.subscribeToChanges(() => {
    replacement ??= commitReplacement(services, stagedDirectory);
  });

  await undoImport(services.db, jobId).catch(() => undefined);

  await replacement;
  expect(await readJournalContent(services)).toEqual(expectedContent);
});

test('an import can be undone after a restore', async () => {
  const { services, jobId } = await createImportedJournal();
  const target = createBackupServices();
  await restoreBackupBytes(target, await createBackupBytes(services));

  await undoImport(target.db, jobId);

  expect(await dumpJournal(target.db)).toEqual(EMPTY_ROWS);
});

test('an import that was running during the backup is restored as failed', async () => {
  const { services, jobId } = await createImportedJournal();
  await updateImportJob(services.db, jobId, { state: 'importing' });

  await commitRestore(services, await stageBackup(services, await createBackupBytes(services)));

  expect(await listImportJobs(services.db)).toMatchObject([{ state: 'failed' }]);
});

test('a photo that is being copied during Delete all data leaves no file', async () => {
  const services = createBackupServices();
  const photoServices = createPhotoServices([createPhoto(0)], services);
  const { createJpeg } = photoServices.imageProcessor;
  jest
    .spyOn(photoServices.imageProcessor, 'createJpeg')
    .mockImplementationOnce(async (...parameters) => {
      const jpegUri = await createJpeg(...parameters);
      const jpegBytes = await services.fileStore.readBytes(jpegUri);
      await deleteAllData(services);
      await services.fileStore.writeBytes('cache/late.jpg', jpegBytes);
      return services.fileStore.getUri('cache/late.jpg');
    });

  await expect(importLibrary(photoServices)).rejects.toThrow();

  expect(await listMediaFiles(services)).toEqual([]);
});

test('a label that arrives after Delete all data is not stored', async () => {
  const services = createBackupServices();
  await insertEntryRow(services.db, { type: 'photo', label_state: 'pending' });
  const photoLabeler = {
    async labelPhoto() {
      await deleteAllData(services);
      return [{ label: 'meadow', confidence: 1 }];
    },
  };

  const photoCount = await labelNextPhotos({ ...services, photoLabeler });

  expect(photoCount).toBe(1);
  expect(findFilesContaining(services.rootDirectory, 'meadow')).toEqual([]);
});

test('a name that arrives after Delete all data is not stored', async () => {
  const services = createBackupServices();
  await insertPlaceRow(services.db, { name: null, name_state: 'pending' });
  const placeNamer = {
    async name() {
      await deleteAllData(services);
      return { name: 'Lighthouse', street: null, city: null, isoCountryCode: null };
    },
  };

  const outcome = await lookUpNextPlace({ ...services, placeNamer });

  expect(outcome).toBe('answered');
  expect(findFilesContaining(services.rootDirectory, 'Lighthouse')).toEqual([]);
});

test('a name that arrives after a restore does not replace the restored name', async () => {
  const services = createBackupServices();
  await insertPlaceRow(services.db, { name: 'Work', name_state: 'user' });
  const backupBytes = await createBackupBytes(services);
  await services.db.updateTable('places').set({ name: null, name_state: 'pending' }).execute();
  const placeNamer = {
    async name() {
      await restoreBackupBytes(services, backupBytes);
      return { name: 'Lighthouse', street: null, city: null, isoCountryCode: null };
    },
  };

  await lookUpNextPlace({ ...services, placeNamer });

  expect(await services.db.selectFrom('places').select('name').execute()).toEqual([
    { name: 'Work' },
  ]);
});

test('indexing that is running during Delete all data leaves no word', async () => {
  const services = createBackupServices();
  // One note fills a batch.
  const text = 'meadow '.repeat(600);
  for (let index = 0; index < 50; index++) await insertEntryRow(services.db, { text });

  await Promise.all([updateSearchIndex(services.db), deleteAllData(services)]);

  expect(findFilesContaining(services.rootDirectory, 'meadow')).toEqual([]);
});
