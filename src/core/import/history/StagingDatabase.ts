import { createId } from '../../database/createId';
import type { SqliteConnection, SqliteEngine } from '../../database/sqliteEngine';
import type { FileStore } from '../../files/fileStore';
import type { TimeInterval } from '../../time/days';
import { STAGING_DIRECTORY } from '../stagingDirectory';
import { MAX_STORED_ACCURACY_METERS, VISIT_RANKS, type HistoryVisit } from './historyFile';

const POINT_PAGE_SIZE = 1000;
const VISIT_PAGE_SIZE = 500;
const POINT_ROW_SQL =
  'json_array(time, lat_e7, lon_e7, accuracy, device_tag, file_index, record_index)';

/** A tuple, because millions of these cross to SQLite and back as JSON. */
export type PointRow = [
  epochMs: number,
  latitudeE7: number,
  longitudeE7: number,
  accuracyMeters: number | null,
  deviceTag: number | null,
  fileIndex: number,
  /** Counts the valid points of the file. */
  recordIndex: number,
];

export interface StagingDependencies {
  sqlite: SqliteEngine;
  fileStore: Pick<FileStore, 'delete'>;
}

const SETUP_STATEMENTS = [
  // The file is discarded after a crash, so it needs no durability.
  'pragma synchronous = off',
  'pragma cache_size = -16000',
  `create table points (
    time integer, lat_e7 integer, lon_e7 integer, accuracy integer, device_tag, file_index integer,
    record_index integer, primary key (time, lat_e7, lon_e7)
  ) without rowid`,
  `create table visits (
    id integer primary key,
    start_ms integer, end_ms integer, rank integer, file_index integer, json text
  )`,
  'create index visits_by_time on visits (start_ms, end_ms)',
];

/**
 * A temporary database that sorts and deduplicates the records of an import on disk. It has its
 * own connection, so reading a file never locks or changes the journal.
 */
export class StagingDatabase {
  private constructor(
    readonly id: string,
    private readonly connection: SqliteConnection,
    private readonly deleteFiles: () => Promise<void>,
  ) {}

  static async open({ sqlite, fileStore }: StagingDependencies): Promise<StagingDatabase> {
    const id = createId();
    const directory = `${STAGING_DIRECTORY}/${id}`;
    const connection = await sqlite.open(`${directory}/staging.db`);
    const staging = new StagingDatabase(id, connection, () => fileStore.delete(directory));
    try {
      for (const statement of SETUP_STATEMENTS) await connection.execute(statement);
      return staging;
    } catch (error) {
      await staging.discard();
      throw error;
    }
  }

  /** Never rejects: the next launch deletes whatever remains. */
  async discard(): Promise<void> {
    await this.connection.close().catch(() => undefined);
    await this.deleteFiles().catch(() => undefined);
  }

  async runInTransaction<Result>(operation: () => Promise<Result>): Promise<Result> {
    await this.connection.execute('begin');
    try {
      const result = await operation();
      await this.connection.execute('commit');
      return result;
    } catch (error) {
      await this.connection.execute('rollback');
      throw error;
    }
  }

  /** Returns the number of points that were not staged yet. */
  async insertPoints(points: readonly PointRow[]): Promise<number> {
    const { changeCount } = await this.connection.execute(
      `insert or ignore into points
       select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
         value ->> 6
       from jsonb_each(?)`,
      [JSON.stringify(points)],
    );
    return changeCount;
  }

  async insertVisits(visits: readonly HistoryVisit[], fileIndex: number | null): Promise<void> {
    await this.connection.execute(
      `insert into visits (start_ms, end_ms, rank, file_index, json)
       select value ->> 'startMs', value ->> 'endMs', value ->> 'rank', ?, value from json_each(?)`,
      [fileIndex, JSON.stringify(visits)],
    );
  }

  async deleteWaypoints(fileIndex: number): Promise<void> {
    await this.connection.execute('delete from visits where file_index = ? and rank = ?', [
      fileIndex,
      VISIT_RANKS.waypoint,
    ]);
  }

  /** Yields pages of the points from `fromMs` on, by time and then in file order. */
  async *readPoints(fromMs: number): AsyncGenerator<PointRow[]> {
    let cursor = [fromMs, -1, -1];
    for (;;) {
      const { json } = await this.selectOne<{ json: string }>(
        `select json_group_array(${POINT_ROW_SQL}) as json
         from (select * from points where (time, file_index, record_index) > (?, ?, ?)
           order by time, file_index, record_index limit ${POINT_PAGE_SIZE})`,
        cursor,
      );
      const points = JSON.parse(json) as PointRow[];
      const lastPoint = points.at(-1);
      if (lastPoint === undefined) return;
      yield points;
      const [epochMs, , , , , fileIndex, recordIndex] = lastPoint;
      cursor = [epochMs, fileIndex, recordIndex];
    }
  }

  /** Yields pages of all visits, by start, then end, then file order. */
  async *readVisits(): AsyncGenerator<HistoryVisit[]> {
    let cursor = [0, 0, 0];
    for (;;) {
      const result = await this.connection.execute(
        `select id, start_ms, end_ms, json from visits where (start_ms, end_ms, id) > (?, ?, ?)
         order by start_ms, end_ms, id limit ${VISIT_PAGE_SIZE}`,
        cursor,
      );
      const rows = result.rows as { id: number; start_ms: number; end_ms: number; json: string }[];
      const lastRow = rows.at(-1);
      if (lastRow === undefined) return;
      yield rows.map((row) => JSON.parse(row.json) as HistoryVisit);
      cursor = [lastRow.start_ms, lastRow.end_ms, lastRow.id];
    }
  }

  /** Returns the first and the last point from `fromMs` on, or an empty array. */
  async listOuterPoints(fromMs: number): Promise<PointRow[]> {
    const points: PointRow[] = [];
    for (const direction of ['asc', 'desc']) {
      const { rows } = await this.connection.execute(
        `select ${POINT_ROW_SQL} as json
         from points where time >= ? order by time ${direction} limit 1`,
        [fromMs],
      );
      for (const { json } of rows as { json: string }[]) points.push(JSON.parse(json) as PointRow);
    }
    return points;
  }

  /** It scans the points that it counts, so use it only for recent weeks. */
  async countPointsFrom(fromMs: number): Promise<number> {
    const sql = 'select count(*) as count from points where time >= ?';
    return (await this.selectOne<{ count: number }>(sql, [fromMs])).count;
  }

  /** Returns the device tags of the points in `interval`, the most frequent first. */
  async listDeviceTags({ startMs, endMs }: TimeInterval): Promise<number[]> {
    const { rows } = await this.connection.execute(
      `select device_tag from points where time >= ? and time < ? and device_tag is not null
       group by device_tag order by count(*) desc, device_tag`,
      [startMs, endMs],
    );
    return (rows as { device_tag: number }[]).map((row) => row.device_tag);
  }

  /** Gives the points of a device the worst accuracy, so that Routes does not draw them. */
  async markDeviceInaccurate(deviceTag: number, { startMs, endMs }: TimeInterval): Promise<void> {
    await this.connection.execute(
      'update points set accuracy = ? where time >= ? and time < ? and device_tag = ?',
      [MAX_STORED_ACCURACY_METERS, startMs, endMs, deviceTag],
    );
  }

  private async selectOne<Row>(sql: string, parameters: readonly unknown[]): Promise<Row> {
    const { rows } = await this.connection.execute(sql, parameters);
    return rows[0] as Row;
  }
}
