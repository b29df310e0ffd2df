import { insertEntryRow } from '../../../test/support/factories';
import { createTestJournal } from '../../../test/support/testJournal';
import { JOURNAL_DIRECTORY, toStorePath } from '../files/paths';
import { getStorageUsage } from './storageUsage';

test('media is summed by kind', async () => {
  const { db, fileStore } = createTestJournal();
  await insertEntryRow(db, { type: 'photo', size_bytes: 1 });
  await insertEntryRow(db, { type: 'photo', size_bytes: 2 });
  await insertEntryRow(db, { type: 'voice', size_bytes: 10 });
  await insertEntryRow(db, { type: 'video', size_bytes: 20 });
  await insertEntryRow(db, { type: 'file', size_bytes: 100 });

  expect(await getStorageUsage(db, fileStore)).toMatchObject({
    photoBytes: 3,
    recordingBytes: 30,
    fileBytes: 100,
  });
});

test('the total is what the journal and temporary exports occupy on disk', async () => {
  const { db, fileStore } = createTestJournal();
  const entry = await insertEntryRow(db, { type: 'photo', size_bytes: 500 });
  await fileStore.writeBytes(toStorePath(entry.media_path!), new Uint8Array(500));
  await fileStore.writeBytes('cache/exports/1/backup.zip', new Uint8Array(70));

  const { totalBytes } = await getStorageUsage(db, fileStore);

  expect(totalBytes).toBe((await fileStore.getSizeBytes(JOURNAL_DIRECTORY)) + 70);
});
