import { BUSY_TIMEOUT_MS } from '../database/journalDatabase';
import type { SqliteConnection, SqliteEngine } from '../database/sqliteEngine';
import type { FileStore } from '../files/fileStore';
import { DATABASE_PATH } from '../files/paths';
import type { TimeSlicer } from '../storage/job';
import { BACKUP_TABLES, listMediaPaths, type BackupRow, type BackupTable } from './backupTables';
import { getChunkPath, type Manifest } from './manifest';

/** The share of the progress that the tables before `points` take. */
const NON_POINT_SHARE = 0.2;

interface SnapshotOptions {
  directory: string;
  yieldIfDue: TimeSlicer;
  onProgress: (fraction: number) => void;
}

export interface Snapshot extends Pick<Manifest, 'settings' | 'tables'> {
  chunkPaths: string[];
  mediaPaths: string[];
}

async function* readChunks(
  connection: SqliteConnection,
  table: BackupTable,
): AsyncGenerator<BackupRow[]> {
  const keys = table.keyColumns.join(', ');
  const columns = new Set([...Object.keys(table.columns), ...table.keyColumns]);
  const select = `select ${[...columns].join(', ')} from ${table.name}`;
  const afterKey = `where (${keys}) > (${table.keyColumns.map(() => '?').join(', ')})`;
  const page = `order by ${keys} limit ${table.chunkRowCount}`;

  let rows = (await connection.execute(`${select} ${page}`)).rows as BackupRow[];
  for (let last = rows.at(-1); last !== undefined; last = rows.at(-1)) {
    yield rows;
    const lastKey = table.keyColumns.map((column) => last[column]);
    rows = (await connection.execute(`${select} ${afterKey} ${page}`, lastKey)).rows as BackupRow[];
  }
}

/** Estimates progress from the time span of the points, since counting them reads every page. */
async function createProgressEstimator(
  connection: SqliteConnection,
): Promise<(table: BackupTable, rows: BackupRow[]) => number> {
  const { rows } = await connection.execute(
    'select (select min(recorded_at) from points) as startMs, (select max(recorded_at) from points) as endMs',
  );
  const [{ startMs, endMs }] = rows as [{ startMs: number; endMs: number }];
  return (table, chunkRows) => {
    if (table.name !== 'points') {
      return (NON_POINT_SHARE * BACKUP_TABLES.indexOf(table)) / BACKUP_TABLES.length;
    }
    const elapsedMs = Number(chunkRows.at(-1)?.recorded_at) - startMs;
    return NON_POINT_SHARE + ((1 - NON_POINT_SHARE) * elapsedMs) / Math.max(1, endMs - startMs);
  };
}

/**
 * Writes every table as JSON chunk files under `directory`. It reads in one transaction on its own
 * connection, so the rows are consistent and, in WAL mode, no location write waits for it.
 */
export async function writeSnapshot(
  { sqlite, fileStore }: { sqlite: SqliteEngine; fileStore: FileStore },
  { directory, yieldIfDue, onProgress }: SnapshotOptions,
): Promise<Snapshot> {
  const connection = await sqlite.open(DATABASE_PATH);
  try {
    await connection.execute(`pragma busy_timeout = ${BUSY_TIMEOUT_MS}`);
    await connection.execute('begin');
    const settingsResult = await connection.execute('select stop_minutes from settings');
    const [settings] = settingsResult.rows as [Manifest['settings']];
    const snapshot: Snapshot = { settings, tables: {}, chunkPaths: [], mediaPaths: [] };
    const estimateProgress = await createProgressEstimator(connection);

    for (const table of BACKUP_TABLES) {
      const counts = { row_count: 0, chunk_count: 0 };
      for await (const rows of readChunks(connection, table)) {
        const chunkPath = getChunkPath(table.name, counts.chunk_count);
        const json = JSON.stringify(rows, Object.keys(table.columns));
        await fileStore.writeText(`${directory}/${chunkPath}`, json);
        snapshot.chunkPaths.push(chunkPath);
        snapshot.mediaPaths.push(...listMediaPaths(table, rows));
        counts.row_count += rows.length;
        counts.chunk_count += 1;
        onProgress(estimateProgress(table, rows));
        await yieldIfDue();
      }
      snapshot.tables[table.name] = counts;
    }
    return snapshot;
  } finally {
    // Closing ends the read transaction.
    await connection.close();
  }
}
