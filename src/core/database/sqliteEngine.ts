export interface SqliteResult {
  rows: unknown[];
  /** Rows changed by the statement. Meaningful only for INSERT, UPDATE and DELETE. */
  changeCount: number;
}

export interface SqliteConnection {
  /** Runs one statement. Parameters are strings, numbers or null. */
  execute(sql: string, parameters?: readonly unknown[]): Promise<SqliteResult>;
  close(): Promise<void>;
}

export interface SqliteEngine {
  /** Opens a separate connection to the `FileStore` path, creating the file and its directory. */
  open(path: string): Promise<SqliteConnection>;
}
