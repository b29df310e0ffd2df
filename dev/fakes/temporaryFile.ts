import { createId } from '../../src/core/database/createId';
import { CACHE_DIRECTORY } from '../../src/core/files/paths';
import type { FakeFileStore } from './fakeDependencies';

export const FAKE_TEMPORARY_DIRECTORY = `${CACHE_DIRECTORY}/temporary`;

/** Writes a file as a picker or a recorder would, and returns its URI. */
export async function writeTemporaryFile(
  fileStore: FakeFileStore,
  extension: string,
  content: string | Uint8Array,
): Promise<string> {
  const path = `${FAKE_TEMPORARY_DIRECTORY}/${createId()}.${extension}`;
  if (typeof content === 'string') await fileStore.writeText(path, content);
  else await fileStore.writeBytes(path, content);
  return fileStore.getUri(path);
}
