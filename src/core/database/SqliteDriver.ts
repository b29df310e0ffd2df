import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import type { SqliteConnection } from './sqliteEngine';

const WRITE_QUERY_KINDS = new Set(['InsertQueryNode', 'UpdateQueryNode', 'DeleteQueryNode']);
const WRITE_SQL_PATTERN = /^\s*(insert|update|delete|replace)\b/i;

function isWriteQuery({ query, sql }: CompiledQuery): boolean {
  return WRITE_QUERY_KINDS.has(query.kind) || WRITE_SQL_PATTERN.test(sql);
}

/**
 * Kysely driver for one `SqliteConnection`, which it opens on first use. Kysely serializes access,
 * so a query on `db` inside a transaction deadlocks: use the transaction object.
 */
export class SqliteDriver implements Driver, DatabaseConnection {
  private connection: SqliteConnection | null = null;
  private hasUnreportedWrite = false;

  constructor(
    private readonly openConnection: () => Promise<SqliteConnection>,
    private readonly onChange: () => void,
  ) {}

  async init(): Promise<void> {
    // Kysely keeps its lock when `acquireConnection` throws, so the connection opens per query.
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    return this;
  }

  async releaseConnection(): Promise<void> {
    if (!this.hasUnreportedWrite) return;
    this.hasUnreportedWrite = false;
    this.onChange();
  }

  async beginTransaction(): Promise<void> {
    await (await this.getConnection()).execute('begin');
  }

  async commitTransaction(): Promise<void> {
    await (await this.getConnection()).execute('commit');
  }

  async rollbackTransaction(): Promise<void> {
    this.hasUnreportedWrite = false;
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails and would mask that error.
    await this.connection?.execute('rollback').catch(() => undefined);
  }

  async executeQuery<Row>(compiledQuery: CompiledQuery): Promise<QueryResult<Row>> {
    const connection = await this.getConnection();
    const result = await connection.execute(compiledQuery.sql, compiledQuery.parameters);
    const rows = result.rows as Row[];
    if (!isWriteQuery(compiledQuery)) return { rows };
    if (result.changeCount > 0) this.hasUnreportedWrite = true;
    return { rows, numAffectedRows: BigInt(result.changeCount) };
  }

  streamQuery(): never {
    throw new Error('SqliteDriver does not support streaming. Page by key instead.');
  }

  /** Closes the connection. The next query opens it again. */
  async destroy(): Promise<void> {
    await this.connection?.close();
    this.connection = null;
  }

  private async getConnection(): Promise<SqliteConnection> {
    this.connection ??= await this.openConnection();
    return this.connection;
  }
}
