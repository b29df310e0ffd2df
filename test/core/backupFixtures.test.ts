import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BACKUP_FORMAT_VERSION } from '../../src/core/backup/manifest';
import { createBackupServices, readJournalContent, restoreBackupBytes } from '../support/backups';

const FORMAT_VERSIONS = Array.from({ length: BACKUP_FORMAT_VERSION }, (_, index) => index + 1);

test.each(FORMAT_VERSIONS)('a backup of format version %d is restored', async (version) => {
  const basePath = join(__dirname, 'fixtures', `backup-v${version}`);
  const services = createBackupServices();

  await restoreBackupBytes(services, readFileSync(`${basePath}.zip`));

  const expectedContent = JSON.parse(readFileSync(`${basePath}.json`, 'utf8'));
  expect(await readJournalContent(services)).toMatchObject(expectedContent);
});
