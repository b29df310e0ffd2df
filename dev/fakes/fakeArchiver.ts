import { Uint8ArrayReader } from '@zip.js/zip.js';
import type { Archiver } from '../../src/core/backup/archiver';
import type { FakeDependencies } from './fakeDependencies';
import { createZipArchiver } from './zipArchiver';

export type FakeArchiver = Archiver;

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Holds each file in memory. `dev/node/nodeArchiver.ts` streams large archives. */
export function createFakeArchiver({
  fileStore,
}: Pick<FakeDependencies, 'fileStore'>): FakeArchiver {
  return createZipArchiver({
    getUri: (path) => fileStore.getUri(path),
    listDirectory: (path) => fileStore.listDirectory(path),
    // `FileStore` does not report the type of a path, but only a file can be read.
    isDirectory: async (path) => {
      try {
        await fileStore.readBytes(fileStore.getUri(path));
        return false;
      } catch {
        return true;
      }
    },
    openSource: async (uri) => new Uint8ArrayReader(new Uint8Array(await fileStore.readBytes(uri))),
    async openDestination(path) {
      const chunks: Uint8Array[] = [];
      return new WritableStream({
        write: (chunk) => void chunks.push(chunk),
        close: () => fileStore.writeBytes(path, concatenateChunks(chunks)),
      });
    },
  });
}
