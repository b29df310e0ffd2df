import {
  createBackupBytes,
  createBackupServices,
  insertSmallJournal,
  readJournalContent,
  restoreBackupBytes,
} from '../../test/support/backups';
import { deleteAllData } from '../../src/core/storage/deleteAllData';
import { createNodeArchiver } from './nodeArchiver';

test('the streaming archiver writes and reads an encrypted backup', async () => {
  const journal = createBackupServices();
  await insertSmallJournal(journal, 'harbour');
  const expectedContent = await readJournalContent(journal);
  const archiver = createNodeArchiver(journal.rootDirectory);
  const services = { ...journal, archiver };

  try {
    const bytes = await createBackupBytes(services, 'correct horse');
    await deleteAllData(services);
    await restoreBackupBytes(services, bytes, 'correct horse');
  } finally {
    archiver.close();
  }

  expect(await readJournalContent(journal)).toEqual(expectedContent);
});
