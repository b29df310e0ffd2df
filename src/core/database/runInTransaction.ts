import type { Db } from './database';

/** Runs `operation` in the transaction that `db` already is, or else in a new one. */
export function runInTransaction<Result>(
  db: Db,
  operation: (trx: Db) => Promise<Result>,
): Promise<Result> {
  return db.isTransaction ? operation(db) : db.transaction().execute(operation);
}
