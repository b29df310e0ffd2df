import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { removeTemporaryDirectories } from '../../dev/node/temporaryDirectories';
import { BACKUP_FORMAT_VERSION } from '../../src/core/backup/manifest';
import { HOUR_MS } from '../../src/core/time/durations';
import {
  createBackupBytes,
  createBackupServices,
  insertSmallJournal,
  readJournalContent,
} from './backups';
import { insertEntryRow } from './factories';
import { TEST_NOW_MS } from './testJournal';

/* Writes a backup of the current format version, with a row in every table, and its content. */

const FIXTURE_DIRECTORY = join(__dirname, '../core/fixtures');

async function generateFixture() {
  const services = createBackupServices();
  const { db } = services;
  await insertSmallJournal(services, 'harbour');
  await insertEntryRow(db, { text: '今日は東京駅で昼ご飯 🍜', at: TEST_NOW_MS });
  await db
    .insertInto('import_jobs')
    .values({ kind: 'history', state: 'done', created_at: TEST_NOW_MS })
    .execute();
  await db
    .insertInto('detection_exclusions')
    .values({ started_at: 0, ended_at: HOUR_MS, rejects_points: 1 })
    .execute();

  const basePath = join(FIXTURE_DIRECTORY, `backup-v${BACKUP_FORMAT_VERSION}`);
  const content = JSON.stringify(await readJournalContent(services), null, 2);
  mkdirSync(FIXTURE_DIRECTORY, { recursive: true });
  // The flag `wx` refuses to replace the fixture of a released version.
  writeFileSync(`${basePath}.zip`, await createBackupBytes(services), { flag: 'wx' });
  writeFileSync(`${basePath}.json`, `${content}\n`);
}

void generateFixture().finally(removeTemporaryDirectories);
