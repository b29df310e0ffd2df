import BetterSqlite from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

/** The part of expo-sqlite that the phone's engine calls, over real SQLite. */
export const expoSqlite = {
  async openDatabaseAsync(fileName: string, _options: object, directory: string) {
    mkdirSync(directory, { recursive: true });
    const connection = new BetterSqlite(join(directory, fileName));
    const countChanges = () => connection.prepare('select changes()').pluck().get();

    async function prepareAsync(sql: string) {
      const statement = connection.prepare(sql);
      return {
        async executeAsync(parameters: unknown[]) {
          // The library reads `changes` after the first step, before RETURNING has finished.
          const earlierChanges = countChanges();
          if (!statement.reader) statement.run(parameters);
          const rows = statement.reader ? statement.all(parameters) : [];
          const changes = rows.length > 0 ? earlierChanges : countChanges();
          return { changes, getAllAsync: async () => rows };
        },
        finalizeAsync: async () => undefined,
      };
    }
    return { prepareAsync, closeAsync: async () => void connection.close() };
  },
};
