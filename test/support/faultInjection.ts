import { openNodeJournal, type NodeJournal } from '../../dev/node/nodeJournal';
import type { SqliteEngine } from '../../src/core/database/sqliteEngine';
import { createLiveDatabase } from '../../src/core/storage/liveDatabase';
import { createBackupServices, type BackupServices } from './backups';

/**
 * `error`: one step fails and later ones work, as on a full disk.
 * `kill`: that step and every later one fail, so no clean-up code has any effect.
 */
export type FaultKind = 'error' | 'kill';

export interface FaultyJournal {
  services: BackupServices;
  /** Makes the step with this zero-based index fail, counting from this call. */
  failAtStep(stepIndex: number, kind: FaultKind): void;
  hasFailed(): boolean;
  /** Closes the files that the simulated process left open. */
  exit(): Promise<void>;
  /** Ends the simulated process, and opens its directory as the next launch would. */
  relaunch(): Promise<NodeJournal>;
}

/** A step is a call of the file store, a reader or the archiver, or an open, statement or close of SQLite. */
export function createFaultyJournal(journal: NodeJournal): FaultyJournal {
  let fault: { remainingStepCount: number; kind: FaultKind } | null = null;
  let hasFailed = false;
  const closeFunctions: (() => Promise<void>)[] = [];

  function beginStep(): void {
    if (fault === null) return;
    const stepCount = fault.remainingStepCount--;
    if (stepCount > 0 || (stepCount < 0 && fault.kind === 'error')) return;
    hasFailed = true;
    throw new Error('Injected fault.');
  }

  function wrapMethods<Target extends object>(target: Target): Target {
    const entries = Object.entries(target).map(([name, method]) => [
      name,
      name === 'getUri' || typeof method !== 'function'
        ? method
        : async (...parameters: unknown[]) => {
            beginStep();
            return method(...parameters);
          },
    ]);
    return Object.fromEntries(entries);
  }

  const fileStore = wrapMethods<NodeJournal['fileStore']>({
    ...journal.fileStore,
    async openReader(uri) {
      const reader = await journal.fileStore.openReader(uri);
      closeFunctions.push(reader.close);
      return wrapMethods(reader);
    },
  });
  const sqlite = wrapMethods<SqliteEngine>({
    async open(path) {
      const connection = await journal.sqlite.open(path);
      closeFunctions.push(connection.close);
      const faultyConnection = wrapMethods(connection);
      return {
        ...faultyConnection,
        // The schema is created in one transaction, whose `begin` and `commit` are steps.
        execute: (sql, parameters) =>
          (sql.startsWith('create ') ? connection : faultyConnection).execute(sql, parameters),
      };
    },
  });
  const database = createLiveDatabase({ sqlite, fileStore });
  const services = createBackupServices({
    ...journal,
    fileStore,
    sqlite,
    database,
    db: database.db,
  });

  async function exit(): Promise<void> {
    for (const close of closeFunctions) await close();
  }

  return {
    services: { ...services, archiver: wrapMethods(services.archiver) },
    failAtStep(stepIndex, kind) {
      fault = { remainingStepCount: stepIndex, kind };
    },
    hasFailed: () => hasFailed,
    exit,
    async relaunch() {
      await exit();
      return openNodeJournal(journal.rootDirectory, journal.clock);
    },
  };
}
