import {
  attachPhoto,
  createMediaJournal,
  createPhotoSource,
  listMediaFiles,
} from '../../../test/support/drafts';
import { insertEntryRow } from '../../../test/support/factories';
import { toStorePath } from '../files/paths';
import { HOUR_MS } from '../time/durations';
import { deletePendingFiles } from './pendingFiles';
import { storePhoto } from './storeMedia';

let journal: ReturnType<typeof createMediaJournal>;
beforeEach(() => {
  journal = createMediaJournal();
});

async function deleteEntriesWithFiles(entryCount: number) {
  for (let index = 0; index < entryCount; index += 1) {
    const entry = await insertEntryRow(journal.db, { type: 'file' });
    await journal.fileStore.writeText(toStorePath(entry.media_path!), 'content');
  }
  await journal.db.deleteFrom('entries').execute();
}

async function storeNamedPhoto(baseName: string) {
  return storePhoto(journal, { sourceUri: (await createPhotoSource(journal)).uri, baseName });
}

test('a file that was just copied is not deleted', async () => {
  await attachPhoto(journal);

  await deletePendingFiles(journal);

  expect(await listMediaFiles(journal)).toHaveLength(2);
});

test('a copied file that nothing refers to is deleted after an hour', async () => {
  await attachPhoto(journal);
  journal.clock.advanceBy(HOUR_MS);

  await deletePendingFiles(journal);

  expect(await listMediaFiles(journal)).toEqual([]);
});

test('the files of more deleted entries than fit in one batch are deleted', async () => {
  await deleteEntriesWithFiles(60);

  await deletePendingFiles(journal);

  expect(await listMediaFiles(journal)).toEqual([]);
});

test('a file that could not be deleted is deleted by the next run', async () => {
  await deleteEntriesWithFiles(2);
  jest.spyOn(journal.fileStore, 'delete').mockRejectedValueOnce(new Error('EBUSY'));
  await deletePendingFiles(journal);
  expect(await listMediaFiles(journal)).toHaveLength(1);

  await deletePendingFiles(journal);

  expect(await listMediaFiles(journal)).toEqual([]);
});

test('storePhoto replaces the files of an interrupted attempt', async () => {
  await storeNamedPhoto('import-1');

  expect(await storeNamedPhoto('import-1')).toMatchObject({ mediaPath: 'media/import-1.jpg' });
});

test('storePhoto does not overwrite the file of an entry', async () => {
  const { mediaPath, thumbnailPath } = await storeNamedPhoto('import-1');
  await insertEntryRow(journal.db, {
    type: 'photo',
    media_path: mediaPath,
    thumbnail_path: thumbnailPath,
  });

  await expect(storeNamedPhoto('import-1')).rejects.toThrow('is in use');

  expect(await listMediaFiles(journal)).toHaveLength(2);
});

test('storePhoto rejects a baseName with a path separator', async () => {
  await expect(storeNamedPhoto('../journal')).rejects.toThrow('not a safe file name');
});
