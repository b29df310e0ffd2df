import type { Db } from '../../src/core/database/database';
import { createLiveDatabase } from '../../src/core/storage/liveDatabase';
import type { FakeClock } from '../fakes/fakeClock';
import type { FakeDependencies } from '../fakes/fakeDependencies';
import { createNodeFileStore } from './nodeFileStore';
import { createNodeSqliteEngine } from './nodeSqliteEngine';

export interface NodeJournal extends FakeDependencies {
  db: Db;
  rootDirectory: string;
}

/** A journal on real SQLite and real files. Opening `rootDirectory` again simulates a restart. */
export function openNodeJournal(rootDirectory: string, clock: FakeClock): NodeJournal {
  const sqlite = createNodeSqliteEngine(rootDirectory);
  const fileStore = createNodeFileStore(rootDirectory);
  const database = createLiveDatabase({ sqlite, fileStore });
  return { database, db: database.db, sqlite, fileStore, clock, rootDirectory };
}
