import BetterSqlite from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { SqliteEngine } from '../../src/core/database/sqliteEngine';

const MAX_CACHED_STATEMENT_COUNT = 100;

/**
 * better-sqlite3 cannot finalize a statement, so the garbage collector frees thousands of them in
 * one pause, which the phone's adapter does not have. The statements that jobs repeat are therefore
 * reused. A screen's reads are prepared on each call, as on the phone, so benchmarks include that.
 */
function createPreparer(
  connection: BetterSqlite.Database,
): (sql: string) => BetterSqlite.Statement {
  const statementsBySql = new Map<string, BetterSqlite.Statement>();
  return (sql) => {
    const statement = statementsBySql.get(sql) ?? connection.prepare(sql);
    if (statementsBySql.size === MAX_CACHED_STATEMENT_COUNT) statementsBySql.clear();
    if (!statement.readonly || connection.inTransaction) statementsBySql.set(sql, statement);
    return statement;
  };
}

export function createNodeSqliteEngine(rootDirectory: string): SqliteEngine {
  return {
    async open(path) {
      const absolutePath = join(rootDirectory, path);
      mkdirSync(dirname(absolutePath), { recursive: true });
      const connection = new BetterSqlite(absolutePath);
      const prepareStatement = createPreparer(connection);

      return {
        async execute(sql, parameters = []) {
          const statement = prepareStatement(sql);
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
