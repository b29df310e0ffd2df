import type { PickedDocument } from '../files/documentPicker';
import type { FileStore } from '../files/fileStore';
import { getMissingBytes } from '../files/freeSpace';
import { createExportDirectoryPath } from '../storage/temporaryExports';
import type { Clock } from '../time/clock';

const ANDROID_CONTENT_SCHEME = 'content://';

export interface OpenBackupFile {
  status: 'open';
  /** Readable by `Archiver`. */
  uri: string;
  /** Deletes the temporary copy. The user's own file is never changed. */
  close(): Promise<void>;
}

/** The zip library reads only files, so a document of an Android provider is copied first. */
export async function openBackupFile(
  { fileStore, clock }: { fileStore: FileStore; clock: Clock },
  document: PickedDocument,
): Promise<OpenBackupFile | { status: 'insufficient_storage'; missingBytes: number }> {
  const { uri, sizeBytes } = document;
  if (!uri.startsWith(ANDROID_CONTENT_SCHEME)) {
    return { status: 'open', uri, close: () => fileStore.deleteTemporaryUri(uri) };
  }

  // The copy and its extracted files exist at the same time.
  const missingBytes = await getMissingBytes(fileStore, 2 * sizeBytes);
  if (missingBytes > 0) return { status: 'insufficient_storage', missingBytes };

  // As a temporary export, the copy expires even if the process is killed.
  const directory = createExportDirectoryPath(clock.getNowMs());
  const path = `${directory}/backup.zip`;
  const close = (): Promise<void> => fileStore.delete(directory);
  try {
    await fileStore.copyFromUri(uri, path);
  } catch (error) {
    await close();
    throw error;
  }
  return { status: 'open', uri: fileStore.getUri(path), close };
}
