import BetterSqlite from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { SqliteEngine } from '../../src/core/database/sqliteEngine';

export function createNodeSqliteEngine(rootDirectory: string): SqliteEngine {
  return {
    async open(path) {
      const absolutePath = join(rootDirectory, path);
      mkdirSync(dirname(absolutePath), { recursive: true });
      const connection = new BetterSqlite(absolutePath);

      return {
        async execute(sql, parameters = []) {
          const statement = connection.prepare(sql);
          if (!statement.reader) {
            return { rows: [], changeCount: statement.run(parameters).changes };
          }
          const rows = statement.all(parameters);
          return { rows, changeCount: statement.readonly ? 0 : rows.length };
        },
        async close() {
          connection.close();
        },
      };
    },
  };
}
