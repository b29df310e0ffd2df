import {
  createBackupBytes,
  createBackupServices,
  findFilesContaining,
  insertSmallJournal,
  readJournalContent,
  writePickedFile,
} from '../../../test/support/backups';
import { createRestoreSession } from './restoreSession';

async function pickBackup(password: string | null = null) {
  const source = createBackupServices();
  await insertSmallJournal(source, 'harbour');
  const bytes = await createBackupBytes(source, password);
  const target = createBackupServices();
  const uri = await writePickedFile(target, bytes);
  const document = { uri, name: 'backup.zip', mimeType: null, sizeBytes: bytes.length };
  return { source, target, document };
}

test('closing without a commit deletes the staged journal and the picked copy', async () => {
  const { target, document } = await pickBackup();
  const session = createRestoreSession(target, document);
  await session.prepare(null, {});

  await session.close();

  expect(findFilesContaining(target.rootDirectory, 'harbour')).toEqual([]);
});

test('closing during a commit lets the restore finish', async () => {
  const { source, target, document } = await pickBackup();
  const session = createRestoreSession(target, document);
  await session.prepare(null, {});

  await Promise.all([session.commit(), session.close()]);

  expect(await readJournalContent(target)).toEqual(await readJournalContent(source));
});

test('an Android document is copied once for several password attempts', async () => {
  const { target, document } = await pickBackup('correct horse');
  const { copyFromUri } = target.fileStore;
  const copyDocument = jest
    .spyOn(target.fileStore, 'copyFromUri')
    .mockImplementation((_, path) => copyFromUri(document.uri, path));
  const session = createRestoreSession(target, { ...document, uri: 'content://downloads/7' });

  await session.prepare('wrong horse', {});
  const result = await session.prepare('correct horse', {});

  expect(result.status).toBe('prepared');
  expect(copyDocument).toHaveBeenCalledTimes(1);
});

test('an Android document that would not fit twice is not copied', async () => {
  const { target, document } = await pickBackup();
  target.fileStore.setFreeBytes(1_500_000_000);
  const largeDocument = { ...document, uri: 'content://downloads/7', sizeBytes: 1_000_000_000 };

  const result = await createRestoreSession(target, largeDocument).prepare(null, {});

  expect(result).toEqual({ status: 'insufficient_storage', missingBytes: 550_000_000 });
});

test('the picked copy is deleted as soon as it has been read', async () => {
  const { target, document } = await pickBackup();

  await createRestoreSession(target, document).prepare(null, {});

  expect(await target.fileStore.getSizeBytes('cache')).toBe(0);
});
