import { sql } from 'kysely';
import type { Db } from './database';
import { BUSY_TIMEOUT_MS } from './journalDatabase';

/**
 * Removes deleted content from disk. `secure_delete` overwrites only the latest version of a page,
 * and the earlier ones remain in the WAL and the database file until a checkpoint.
 *
 * `db` must not be a transaction. It never rejects and does not wait for a backup that is reading,
 * because the deletion has been committed and the next call also covers it.
 */
export async function truncateWal(db: Db): Promise<void> {
  await db
    .connection()
    .execute(async (connection) => {
      await sql`pragma busy_timeout = 0`.execute(connection);
      try {
        await sql`pragma wal_checkpoint(truncate)`.execute(connection);
      } finally {
        await sql`pragma busy_timeout = ${sql.lit(BUSY_TIMEOUT_MS)}`.execute(connection);
      }
    })
    .catch(() => undefined);
}
