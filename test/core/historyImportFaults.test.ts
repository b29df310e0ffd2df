import { sql } from 'kysely';
import type { NodeJournal } from '../../dev/node/nodeJournal';
import type { Db } from '../../src/core/database/database';
import { listImportJobs } from '../../src/core/import/importJobs';
import { recoverImports } from '../../src/core/import/recoverImports';
import { STAGING_DIRECTORY } from '../../src/core/import/stagingDirectory';
import { undoImport } from '../../src/core/import/undoImport';
import { insertEntryRow, insertPointRow, insertStopRow } from '../support/factories';
import { createFaultyJournal, type FaultKind } from '../support/faultInjection';
import {
  createPlusJournal,
  dumpJournal,
  importFiles,
  listPointRows,
  listStopSummaries,
  readHistoryFixture,
} from '../support/historyImport';

const FILES = ['records.json', 'android.json'].map(readHistoryFixture);

/** Runs `operation` on separate connections, with its step number `stepIndex` failing. */
async function runWithFault(
  journal: NodeJournal,
  stepIndex: number,
  kind: FaultKind,
  operation: (faultyJournal: NodeJournal) => Promise<unknown>,
) {
  const faultyJournal = createFaultyJournal(journal);
  faultyJournal.failAtStep(stepIndex, kind);
  await operation(faultyJournal.services).catch(() => undefined);
  await faultyJournal.exit();
  return { wasFaultReached: faultyJournal.hasFailed() };
}

async function createJournalWithContent() {
  const journal = await createPlusJournal();
  const stop = await insertStopRow(journal.db);
  await insertEntryRow(journal.db, { stop_id: stop.id });
  await insertPointRow(journal.db);
  return journal;
}

async function undoAllImports(db: Db) {
  for (const job of await listImportJobs(db)) await undoImport(db, job.id);
}

async function readContent(db: Db) {
  const points = (await listPointRows(db)).map(({ import_job_id: _jobId, ...point }) => point);
  return { stops: await listStopSummaries(db), points };
}

describe.each<FaultKind>(['error', 'kill'])('with a fault of kind %s at each step', (kind) => {
  test('an import leaves a whole journal that a second import completes', async () => {
    const journal = await createJournalWithContent();
    const { db } = journal;
    const initialRows = await dumpJournal(db);
    await importFiles(journal, FILES);
    const expectedContent = await readContent(db);
    await undoAllImports(db);

    let stepIndex = 0;
    for (let wasFaultReached = true; wasFaultReached; stepIndex += 1) {
      ({ wasFaultReached } = await runWithFault(journal, stepIndex, kind, (faulty) =>
        importFiles(faulty, FILES),
      ));
      await recoverImports(journal);

      expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([
        { integrity_check: 'ok' },
      ]);
      expect(await journal.fileStore.exists(STAGING_DIRECTORY)).toBe(false);
      await importFiles(journal, FILES);
      expect(await readContent(db)).toEqual(expectedContent);
      await undoAllImports(db);
      expect(await dumpJournal(db)).toEqual(initialRows);
    }
    expect(stepIndex).toBeGreaterThan(50);
  });

  test('an undo has either not begun or is completed by recovery', async () => {
    const journal = await createJournalWithContent();
    const initialRows = await dumpJournal(journal.db);

    let stepIndex = 0;
    for (let wasFaultReached = true; wasFaultReached; stepIndex += 1) {
      await importFiles(journal, FILES);
      const importedRows = await dumpJournal(journal.db);

      ({ wasFaultReached } = await runWithFault(journal, stepIndex, kind, ({ db }) =>
        undoAllImports(db),
      ));
      await recoverImports(journal);

      expect([initialRows, importedRows]).toContainEqual(await dumpJournal(journal.db));
    }
    expect(stepIndex).toBeGreaterThan(15);
  });
});
