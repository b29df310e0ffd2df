import { getSettings, updateSettings } from '../settings/settings';
import { restartRecording, syncRecording } from '../tracking/syncRecording';
import { createStagingPath, deleteStagedJournals } from './journalReplacement';
import {
  commitStagedJournal,
  deleteReplacedJournal,
  type ReplacementServices,
} from './replaceJournal';
import { withStagedDatabase } from './stagedJournal';

async function commitEmptyJournal(services: ReplacementServices): Promise<void> {
  const { stop_minutes } = await getSettings(services.database.db);
  const stagedDirectory = createStagingPath();
  await withStagedDatabase(services.sqlite, stagedDirectory, (db) =>
    updateSettings(db, { stop_minutes }),
  );
  await commitStagedJournal(services, stagedDirectory);
}

/**
 * Replaces the journal with an empty one that has the same preferences. Deleting the files leaves
 * nothing in free pages, the WAL or the search index. After a rejection it can be called again.
 */
export async function deleteAllData(services: ReplacementServices): Promise<void> {
  const { fileStore, locationTracker } = services;
  try {
    // Copies go first: after a kill, the user must not see an empty journal while they remain.
    await locationTracker.stopUpdates();
    await fileStore.clearCaches();
    await deleteStagedJournals(fileStore);
    await commitEmptyJournal(services);
  } catch (error) {
    await syncRecording(services).catch(() => undefined);
    throw error;
  }
  // The next foreground starts recording if this fails, and the deletion must go on.
  await restartRecording(services).catch(() => undefined);
  await deleteReplacedJournal(services);
}
