import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';
import { sql } from 'kysely';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { createFakeArchiver } from '../../dev/fakes/fakeArchiver';
import { createFakeLocationTracker } from '../../dev/fakes/fakeLocationTracker';
import { createFakePermissions } from '../../dev/fakes/fakePermissions';
import type { NodeJournal } from '../../dev/node/nodeJournal';
import { BACKUP_TABLES } from '../../src/core/backup/backupTables';
import { commitRestore } from '../../src/core/backup/commitRestore';
import { createBackup } from '../../src/core/backup/createBackup';
import { prepareRestore } from '../../src/core/backup/prepareRestore';
import { MEDIA_DIRECTORY_NAME, toStorePath } from '../../src/core/files/paths';
import { HOUR_MS } from '../../src/core/time/durations';
import { insertEntryRow, insertPointRow, insertStopRow } from './factories';
import { createTestJournal, TEST_NOW_MS } from './testJournal';

type Storage = Pick<NodeJournal, 'database' | 'fileStore'>;

/** `journal` with the other services that backup, restore and deletion use. */
export function createBackupServices(journal: NodeJournal = createTestJournal()) {
  return {
    ...journal,
    archiver: createFakeArchiver(journal),
    locationTracker: createFakeLocationTracker(journal),
    permissions: createFakePermissions(),
  };
}

export type BackupServices = ReturnType<typeof createBackupServices>;

/** Adds one stop with a note, a photo and a point. Every text and file contains `word`. */
export async function insertSmallJournal({ database: { db }, fileStore }: Storage, word: string) {
  const stop = await insertStopRow(db, { place: { name: `${word} café` } });
  await insertEntryRow(db, { stop_id: stop.id, text: `A note about ${word}`, tags: [word] });
  const paths = { media_path: `media/${word}.jpg`, thumbnail_path: `media/${word}-small.jpg` };
  await insertEntryRow(db, { stop_id: stop.id, type: 'photo', labels: ['dog'], ...paths });
  for (const path of Object.values(paths)) await fileStore.writeText(toStorePath(path), path);
  await insertPointRow(db, { recorded_at: TEST_NOW_MS - 2 * HOUR_MS });
}

/** Every backed-up column of every row, and every media byte, in a stable order. */
export async function readJournalContent({ database: { db }, fileStore }: Storage) {
  const tables: Record<string, unknown[]> = {};
  for (const table of BACKUP_TABLES) {
    const columns = sql.raw(Object.keys(table.columns).join(', '));
    const query = sql`select ${columns} from ${sql.table(table.name)} order by ${columns}`;
    tables[table.name] = (await query.execute(db)).rows;
  }
  const media: Record<string, string> = {};
  for (const name of await fileStore.listDirectory(toStorePath(MEDIA_DIRECTORY_NAME))) {
    const uri = fileStore.getUri(toStorePath(`${MEDIA_DIRECTORY_NAME}/${name}`));
    media[name] = Buffer.from(await fileStore.readBytes(uri)).toString('base64');
  }
  return { tables, media };
}

export async function createBackupBytes(services: BackupServices, password: string | null = null) {
  const backup = await createBackup(services, { password });
  if (backup.status !== 'created') throw new Error(`createBackup returned ${backup.status}.`);
  return services.fileStore.readBytes(services.fileStore.getUri(backup.path));
}

export async function writePickedFile({ fileStore }: Storage, bytes: Uint8Array) {
  await fileStore.writeBytes('cache/picked.zip', bytes);
  return fileStore.getUri('cache/picked.zip');
}

/** Prepares the backup and, if it is valid, commits it. Returns the result of preparing. */
export async function restoreBackupBytes(
  services: BackupServices,
  bytes: Uint8Array,
  password: string | null = null,
) {
  const archiveUri = await writePickedFile(services, bytes);
  const result = await prepareRestore(services, { archiveUri, password });
  if (result.status === 'prepared') await commitRestore(services, result);
  return result;
}

/** Returns the text of each file by path. */
export async function readZipFiles(bytes: Uint8Array) {
  const files = new Map<string, string>();
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes)), {
    useWebWorkers: false,
  });
  for (const entry of await reader.getEntries()) {
    if (entry.directory) continue;
    files.set(entry.filename, Buffer.from(await entry.getData(new Uint8ArrayWriter())).toString());
  }
  return files;
}

export async function createZipBytes(files: Map<string, string>) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, level: 0 });
  for (const [path, text] of files) {
    await writer.add(path, new Uint8ArrayReader(new Uint8Array(Buffer.from(text))));
  }
  return writer.close();
}

/** Returns the paths, relative to `directory`, of the files whose name or bytes contain `text`. */
export function findFilesContaining(directory: string, text: string | Buffer) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .filter(
      (path) =>
        Buffer.from(path).includes(text) || readFileSync(join(directory, path)).includes(text),
    );
}
