import { CompiledQuery, sql } from 'kysely';
import * as v from 'valibot';
import type { Db } from '../database/database';
import type { FileStore } from '../files/fileStore';
import type { TimeSlicer } from '../storage/job';
import { BACKUP_TABLES, listMediaPaths, type BackupRow, type BackupTable } from './backupTables';
import { InvalidBackupError } from './InvalidBackupError';
import { getChunkPath, type Manifest } from './manifest';

/** Several times the largest chunk that the app can write: 100 notes of the maximum length. */
const MAX_JSON_BYTES = 32_000_000;
/** The messages of SQLITE_CONSTRAINT. Both engines pass SQLite's text through. */
const CONSTRAINT_ERROR_PATTERN = /constraint failed|cannot store \w+ value/i;

interface LoadOptions {
  db: Db;
  fileStore: FileStore;
  /** Holds the extracted tables. */
  directory: string;
  manifest: Manifest;
  yieldIfDue: TimeSlicer;
  onProgress: (fraction: number) => void;
}

/** Reads an extracted JSON file. A syntax error is replaced, because it quotes the content. */
export async function readJsonFile(fileStore: FileStore, path: string): Promise<unknown> {
  const sizeBytes = await fileStore.getSizeBytes(path);
  if (sizeBytes === 0 || sizeBytes > MAX_JSON_BYTES) {
    throw new InvalidBackupError(`A JSON file has the unsupported size of ${sizeBytes} bytes.`);
  }
  const text = await fileStore.readText(path);
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackupError('A JSON file has a syntax error.');
  }
}

async function insertRows(db: Db, table: BackupTable, rows: BackupRow[]): Promise<void> {
  const columns = Object.keys(table.columns);
  const parameters: unknown[] = [];
  for (const row of rows) for (const column of columns) parameters.push(row[column]);
  // Kysely's query builder would take longer than the insert itself.
  const tuples = Array(rows.length).fill(`(${columns.map(() => '?').join(',')})`);
  const statement = `insert into ${table.name} (${columns.join(',')}) values ${tuples.join(',')}`;
  try {
    await db.executeQuery(CompiledQuery.raw(statement, parameters));
  } catch (error) {
    if (!CONSTRAINT_ERROR_PATTERN.test(String(error))) throw error;
    throw new InvalidBackupError(`A row of ${table.name} violates a constraint.`);
  }
}

/** Validates the rows and inserts them into the empty `db`. Returns the media paths they name. */
export async function loadTables(options: LoadOptions): Promise<string[]> {
  const { db, fileStore, directory, manifest, yieldIfDue, onProgress } = options;
  const totalChunkCount = Object.values(manifest.tables).reduce(
    (chunkCount, counts) => chunkCount + counts.chunk_count,
    0,
  );
  const mediaPaths: string[] = [];
  let loadedChunkCount = 0;
  // A staged journal need not survive a power loss until it is closed, which syncs it.
  await sql`pragma synchronous = normal`.execute(db);

  for (const table of BACKUP_TABLES) {
    const counts = manifest.tables[table.name];
    if (counts === undefined) throw new InvalidBackupError(`The manifest lacks ${table.name}.`);
    const chunkSchema = v.pipe(v.array(v.object(table.columns)), v.nonEmpty());
    let rowCount = 0;

    for (let chunkIndex = 0; chunkIndex < counts.chunk_count; chunkIndex += 1) {
      const chunkPath = getChunkPath(table.name, chunkIndex);
      const json = await readJsonFile(fileStore, `${directory}/${chunkPath}`);
      const chunk = v.safeParse(chunkSchema, json, { abortEarly: true });
      if (!chunk.success) throw new InvalidBackupError(`${chunkPath} holds an invalid row.`);

      // The chunk size is not part of the format, and a statement has a limit of variables.
      for (let start = 0; start < chunk.output.length; start += table.chunkRowCount) {
        await yieldIfDue();
        const rows = chunk.output.slice(start, start + table.chunkRowCount);
        await insertRows(db, table, rows);
        mediaPaths.push(...listMediaPaths(table, rows));
      }
      rowCount += chunk.output.length;
      loadedChunkCount += 1;
      onProgress(loadedChunkCount / totalChunkCount);
    }
    if (rowCount !== counts.row_count) {
      throw new InvalidBackupError(`${table.name} has ${rowCount} of ${counts.row_count} rows.`);
    }
  }
  return mediaPaths;
}
