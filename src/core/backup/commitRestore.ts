import { DATABASE_FILE_NAME } from '../files/paths';
import {
  commitStagedJournal,
  deleteReplacedJournal,
  type ReplacementServices,
} from '../storage/replaceJournal';
import { restartRecording } from '../tracking/syncRecording';
import { discardRestore, type PreparedRestore } from './prepareRestore';

/** Replaces the journal with the prepared one. If this rejects, the journal is unchanged. */
export async function commitRestore(
  services: ReplacementServices,
  restore: PreparedRestore,
): Promise<void> {
  const { stagedDirectory } = restore;
  try {
    // Opening a missing database would create an empty one, and that would be committed.
    if (!(await services.fileStore.exists(`${stagedDirectory}/${DATABASE_FILE_NAME}`))) {
      throw new Error(`stagedDirectory ${stagedDirectory} holds no database.`);
    }
    await commitStagedJournal(services, stagedDirectory);
  } catch (error) {
    await discardRestore(services.fileStore, restore);
    throw error;
  }
  // The restore has happened. The next foreground repeats either step if it fails.
  await Promise.allSettled([restartRecording(services), deleteReplacedJournal(services)]);
}
