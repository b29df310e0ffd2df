import type { JournalDatabase } from '../database/journalDatabase';
import { runInTransaction } from '../database/runInTransaction';
import type { SqliteEngine } from '../database/sqliteEngine';
import type { FileStore } from '../files/fileStore';
import { getSettings } from '../settings/settings';
import { runExclusively } from '../tracking/recordingContext';
import { resetDetection } from '../tracking/resetDetection';
import type { RecordingServices } from '../tracking/syncRecording';
import { commitReplacement, deleteDiscardedJournals } from './journalReplacement';
import { copyPhoneSettings, withStagedDatabase } from './stagedJournal';

export interface ReplacementServices extends RecordingServices {
  database: JournalDatabase;
  sqlite: SqliteEngine;
  fileStore: FileStore;
}

/** Gives the staged journal this phone's settings and commits it. A rejection changes nothing. */
export async function commitStagedJournal(
  services: ReplacementServices,
  stagedDirectory: string,
): Promise<void> {
  const { database, sqlite, clock } = services;
  await withStagedDatabase(sqlite, stagedDirectory, async (stagedDb) => {
    await copyPhoneSettings(database.db, stagedDb);
    // Before the commit, so that no later kill can leave the open stop of an old backup open.
    await runInTransaction(stagedDb, (trx) => resetDetection({ db: trx, clock }));
  });
  // A detection run must not read the old journal and then write its stops to the replacement.
  await runExclusively(() => commitReplacement(services, stagedDirectory));
}

/** Installs the committed journal and deletes the files of the one that it replaces. */
export async function deleteReplacedJournal(services: ReplacementServices): Promise<void> {
  // The first query after a commit moves the replaced files aside.
  await getSettings(services.database.db);
  await deleteDiscardedJournals(services.fileStore);
}
