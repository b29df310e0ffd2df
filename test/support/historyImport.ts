import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { NodeJournal } from '../../dev/node/nodeJournal';
import { createId } from '../../src/core/database/createId';
import type { Db } from '../../src/core/database/database';
import { importHistory } from '../../src/core/import/history/importHistory';
import { planHistoryImport } from '../../src/core/import/history/planHistoryImport';
import { scanHistoryFiles } from '../../src/core/import/history/scanHistoryFiles';
import { updateSettings } from '../../src/core/settings/settings';
import { createTestJournal } from './testJournal';

type FileContent = string | Uint8Array;
type ImportOptions = Partial<Parameters<typeof importHistory>[2]>;

export function readHistoryFixture(fileName: string) {
  return readFileSync(join(__dirname, '../../src/core/import/history/fixtures', fileName), 'utf8');
}

export async function createPlusJournal() {
  const journal = createTestJournal();
  await updateSettings(journal.db, { plus_owned: 1 });
  return journal;
}

export async function writeDocument({ fileStore }: NodeJournal, content: FileContent) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const path = `cache/picked/${createId()}`;
  await fileStore.writeBytes(path, bytes);
  return { uri: fileStore.getUri(path), name: 'history', sizeBytes: bytes.length };
}

/** Scans, plans and imports, as the screen does. `result` is null when nothing can be imported. */
export async function importFiles(
  journal: NodeJournal,
  contents: FileContent[],
  options: ImportOptions = {},
) {
  const documents = await Promise.all(contents.map((content) => writeDocument(journal, content)));
  const scan = await scanHistoryFiles(journal, documents);
  try {
    const plan = await planHistoryImport(journal, scan);
    const result =
      plan.allowed.range &&
      (await importHistory(journal, { scan, plan }, { isLookupDeferred: false, ...options }));
    return { files: scan.files, plan, result };
  } finally {
    await scan.staging.discard();
  }
}

export async function listStopSummaries(db: Db) {
  const rows = await db
    .selectFrom('stops')
    .innerJoin('places', 'places.id', 'stops.place_id')
    .selectAll('stops')
    .select('places.name')
    .orderBy('arrived_at')
    .orderBy('departed_at')
    .execute();
  return rows.map((row) => ({
    lat: row.lat,
    lon: row.lon,
    arrival: new Date(row.arrived_at).toISOString(),
    departure: row.departed_at === null ? null : new Date(row.departed_at).toISOString(),
    name: row.name,
    day: row.day,
    timeZone: row.time_zone,
    utcOffsetMinutes: row.utc_offset_minutes,
  }));
}

export function listPointRows(db: Db) {
  return db.selectFrom('points').selectAll().execute();
}

/** Imports into an empty journal with Plus, and returns what the journal then holds. */
export async function importAndRead(...contents: FileContent[]) {
  const journal = await createPlusJournal();
  const { files } = await importFiles(journal, contents);
  return {
    file: files[0]!,
    stops: await listStopSummaries(journal.db),
    points: await listPointRows(journal.db),
  };
}

/** Every row that an import or an undo can change. */
export async function dumpJournal(db: Db) {
  return {
    places: await db.selectFrom('places').selectAll().orderBy('id').execute(),
    stops: await db.selectFrom('stops').selectAll().orderBy('id').execute(),
    entries: await db.selectFrom('entries').selectAll().orderBy('id').execute(),
    points: await listPointRows(db),
  };
}
