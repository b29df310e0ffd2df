import type { JournalDatabase } from '../database/journalDatabase';
import { createId } from '../database/createId';
import type { FileStore } from '../files/fileStore';
import { JOURNAL_DIRECTORY } from '../files/paths';

/*
 * Replaces the whole journal using only renames. The name of the directory that holds the
 * replacement is the state, so every step can be repeated after the process is killed:
 *
 *   staging     Being built. The live journal is unchanged, and the directory can be deleted.
 *   committed   Complete. The live files move to `discarded`.
 *   installing  No live file remains. The files of the replacement move to the journal directory.
 *
 * All of them are inside the journal directory: on its volume, and excluded from OS backups.
 */
const REPLACEMENT_DIRECTORY_NAME = 'replacement';
const REPLACEMENT_DIRECTORY = `${JOURNAL_DIRECTORY}/${REPLACEMENT_DIRECTORY_NAME}`;
const STAGING_DIRECTORY = `${REPLACEMENT_DIRECTORY}/staging`;
const COMMITTED_DIRECTORY = `${REPLACEMENT_DIRECTORY}/committed`;
const INSTALLING_DIRECTORY = `${REPLACEMENT_DIRECTORY}/installing`;
const DISCARDED_DIRECTORY = `${REPLACEMENT_DIRECTORY}/discarded`;

/** Returns an unused path, so a cancelled job that is still writing cannot affect a later one. */
export function createStagingPath(): string {
  return `${STAGING_DIRECTORY}/${createId()}`;
}

/**
 * Makes `stagedDirectory`, which has the layout of the journal directory, the journal. If this
 * rejects, the journal is unchanged. If it resolves, the next query reads the replacement.
 */
export async function commitReplacement(
  { database, fileStore }: { database: JournalDatabase; fileStore: FileStore },
  stagedDirectory: string,
): Promise<void> {
  await database.runWhileClosed(() => fileStore.move(stagedDirectory, COMMITTED_DIRECTORY));
}

/** Completes a committed replacement, if there is one. The database must be closed. */
export async function installReplacement(fileStore: FileStore): Promise<void> {
  if (await fileStore.exists(COMMITTED_DIRECTORY)) {
    const discardedDirectory = `${DISCARDED_DIRECTORY}/${createId()}`;
    for (const name of await fileStore.listDirectory(JOURNAL_DIRECTORY)) {
      if (name === REPLACEMENT_DIRECTORY_NAME) continue;
      await fileStore.move(`${JOURNAL_DIRECTORY}/${name}`, `${discardedDirectory}/${name}`);
    }
    await fileStore.move(COMMITTED_DIRECTORY, INSTALLING_DIRECTORY);
  }

  if (await fileStore.exists(INSTALLING_DIRECTORY)) {
    for (const name of await fileStore.listDirectory(INSTALLING_DIRECTORY)) {
      // A media write that was in progress can have created the directory again.
      await fileStore.delete(`${JOURNAL_DIRECTORY}/${name}`);
      await fileStore.move(`${INSTALLING_DIRECTORY}/${name}`, `${JOURNAL_DIRECTORY}/${name}`);
    }
    await fileStore.delete(INSTALLING_DIRECTORY);
  }
}

async function deleteChildren(fileStore: FileStore, directory: string): Promise<void> {
  for (const name of await fileStore.listDirectory(directory)) {
    await fileStore.delete(`${directory}/${name}`);
  }
}

/** Deletes the files of replaced journals. It can take minutes, so it holds no database lock. */
export function deleteDiscardedJournals(fileStore: FileStore): Promise<void> {
  return deleteChildren(fileStore, DISCARDED_DIRECTORY);
}

/** Deletes the uncommitted replacements that exist now. No restore may be in progress. */
export function deleteStagedJournals(fileStore: FileStore): Promise<void> {
  return deleteChildren(fileStore, STAGING_DIRECTORY);
}
