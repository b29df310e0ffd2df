import type { JournalDatabase } from '../../src/core/database/journalDatabase';
import type { SqliteEngine } from '../../src/core/database/sqliteEngine';
import type { FileStore } from '../../src/core/files/fileStore';
import type { FakeClock } from './fakeClock';

/** A `FileStore` that fakes can also read and write as bytes. */
export interface FakeFileStore extends FileStore {
  readBytes(uri: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  setFreeBytes(freeBytes: number): void;
}

/** The storage and the clock, which differ between Node and the browser. */
export interface FakeDependencies {
  database: JournalDatabase;
  sqlite: SqliteEngine;
  fileStore: FakeFileStore;
  clock: FakeClock;
}
