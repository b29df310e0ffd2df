import { sql } from 'kysely';
import { cpSync, rmSync } from 'node:fs';
import { openNodeJournal, type NodeJournal } from '../../dev/node/nodeJournal';
import { createTemporaryDirectory } from '../../dev/node/temporaryDirectories';
import { commitRestore } from '../../src/core/backup/commitRestore';
import { prepareRestore } from '../../src/core/backup/prepareRestore';
import { getSettings, updateSettings } from '../../src/core/settings/settings';
import { deleteAllData } from '../../src/core/storage/deleteAllData';
import {
  deleteDiscardedJournals,
  deleteStagedJournals,
} from '../../src/core/storage/journalReplacement';
import {
  createBackupBytes,
  createBackupServices,
  findFilesContaining,
  insertSmallJournal,
  readJournalContent,
  writePickedFile,
  type BackupServices,
} from '../support/backups';
import { createFaultyJournal, type FaultKind } from '../support/faultInjection';
import { createTestJournal } from '../support/testJournal';

type Content = Awaited<ReturnType<typeof readJournalContent>>;

interface Run {
  /** What the operation told its caller. */
  wasReportedDone: boolean;
  content: Content;
  relaunched: NodeJournal;
}

/** A sweep repeats the whole operation for each of more than a hundred steps. */
const SWEEP_TIMEOUT_MS = 900_000;

async function createOldJournal(): Promise<{ journal: NodeJournal; content: Content }> {
  const journal = createTestJournal();
  await insertSmallJournal(journal, 'meadow');
  await updateSettings(journal.db, { app_lock_enabled: 1 });
  const content = await readJournalContent(journal);
  await journal.db.destroy();
  return { journal, content };
}

/** Runs `operation` on a copy of `template` once for each of its steps, failing that step. */
async function* sweepFaults(
  template: NodeJournal,
  kind: FaultKind,
  operation: (services: BackupServices) => Promise<boolean>,
): AsyncGenerator<Run> {
  for (let stepIndex = 0; ; stepIndex += 1) {
    const rootDirectory = createTemporaryDirectory();
    cpSync(template.rootDirectory, rootDirectory, { recursive: true });
    const faulty = createFaultyJournal(openNodeJournal(rootDirectory, template.clock));
    await getSettings(faulty.services.db);

    faulty.failAtStep(stepIndex, kind);
    const wasReportedDone = await operation(faulty.services).catch(() => false);
    if (!faulty.hasFailed()) return;

    const relaunched = await faulty.relaunch();
    const content = await readJournalContent(relaunched);
    const { rows } = await sql`pragma integrity_check`.execute(relaunched.db);
    expect(rows).toEqual([{ integrity_check: 'ok' }]);
    expect((await getSettings(relaunched.db)).app_lock_enabled).toBe(1);
    await deleteStagedJournals(relaunched.fileStore);
    await deleteDiscardedJournals(relaunched.fileStore);
    yield { wasReportedDone, content, relaunched };

    await relaunched.db.destroy();
    rmSync(rootDirectory, { recursive: true });
  }
}

test.each<FaultKind>(['error', 'kill'])(
  'after an injected %s at any step of a restore, the journal is the one that was reported',
  async (kind) => {
    const source = createBackupServices();
    await insertSmallJournal(source, 'harbour');
    const newContent = await readJournalContent(source);
    const { journal, content: oldContent } = await createOldJournal();
    await writePickedFile(journal, await createBackupBytes(source));
    const outcomes = new Set<boolean>();

    for await (const run of sweepFaults(journal, kind, async (services) => {
      const archiveUri = services.fileStore.getUri('cache/picked.zip');
      const restore = await prepareRestore(services, { archiveUri, password: null });
      if (restore.status !== 'prepared') return false;
      await commitRestore(services, restore);
      return true;
    })) {
      expect(run.content).toEqual(run.wasReportedDone ? newContent : oldContent);
      const absentWord = run.wasReportedDone ? 'meadow' : 'harbour';
      const journalDirectory = `${run.relaunched.rootDirectory}/journal`;
      expect(findFilesContaining(journalDirectory, absentWord)).toEqual([]);
      outcomes.add(run.wasReportedDone);
    }

    expect(outcomes).toEqual(new Set([false, true]));
  },
  SWEEP_TIMEOUT_MS,
);

test(
  'after a kill at any step of Delete all data, the journal is whole or erased',
  async () => {
    const emptyContent = await readJournalContent(createTestJournal());
    const { journal, content: oldContent } = await createOldJournal();
    const outcomes = new Set<boolean>();

    for await (const run of sweepFaults(journal, 'kill', async (services) => {
      await deleteAllData(services);
      return true;
    })) {
      const isErased = findFilesContaining(run.relaunched.rootDirectory, 'meadow').length === 0;
      expect(run.content).toEqual(isErased ? emptyContent : oldContent);
      outcomes.add(isErased);
    }

    expect(outcomes).toEqual(new Set([false, true]));
  },
  SWEEP_TIMEOUT_MS,
);
