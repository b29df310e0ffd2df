import { createStore, del, entries, set } from 'idb-keyval';
import { CACHE_DIRECTORY } from '../../src/core/files/paths';
import type { FakeFileStore } from '../fakes/fakeDependencies';

const MISSING_FILE_URI = 'data:,';
const SVG_PREFIX = '<svg';

export interface BrowserFileStore extends FakeFileStore {
  /** Returns a URI that this store can read, for a file that the user chose in the browser. */
  registerBlob(blob: Blob): string;
}

function toBlob(bytes: Uint8Array): Blob {
  // The fake camera stores SVG under photo and video names, and browsers do not sniff SVG.
  const isSvg = new TextDecoder().decode(bytes.subarray(0, SVG_PREFIX.length)) === SVG_PREFIX;
  return new Blob([bytes as Uint8Array<ArrayBuffer>], { type: isSvg ? 'image/svg+xml' : '' });
}

/** Files are blobs in IndexedDB, keyed by path. A directory is a key that ends with a slash. */
export async function openBrowserFileStore(): Promise<BrowserFileStore> {
  const store = createStore('location-journal', 'files');
  const blobsByPath = new Map(await entries<string, Blob>(store));
  const blobsByUri = new Map<string, Blob>();
  const urisByBlob = new WeakMap<Blob, string>();
  let freeBytes = 64_000_000_000;

  function registerBlob(blob: Blob): string {
    const uri = urisByBlob.get(blob) ?? URL.createObjectURL(blob);
    urisByBlob.set(blob, uri);
    blobsByUri.set(uri, blob);
    return uri;
  }

  function requireBlob(blob: Blob | undefined): Blob {
    if (!blob) throw new Error('The file does not exist.');
    return blob;
  }

  function listTree(path: string): [string, Blob][] {
    const file = blobsByPath.get(path);
    if (file) return [[path, file]];
    return [...blobsByPath].filter(([key]) => key.startsWith(`${path}/`));
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    blobsByPath.set(path, blob);
    await set(path, blob, store);
  }

  async function deleteTree(path: string): Promise<void> {
    const keys = listTree(path).map(([key]) => key);
    keys.forEach((key) => blobsByPath.delete(key));
    await Promise.all(keys.map((key) => del(key, store)));
  }

  return {
    registerBlob,
    getUri(path) {
      const blob = blobsByPath.get(path);
      return blob ? registerBlob(blob) : MISSING_FILE_URI;
    },
    exists: async (path) => listTree(path).length > 0,
    getSizeBytes: async (path) => listTree(path).reduce((sum, [, blob]) => sum + blob.size, 0),
    getFreeBytes: async () => freeBytes,
    setFreeBytes(nextFreeBytes) {
      freeBytes = nextFreeBytes;
    },
    async listDirectory(path) {
      const names = listTree(path).map(([key]) => key.slice(path.length + 1).split('/')[0] ?? '');
      return [...new Set(names)].filter((name) => name !== '');
    },
    createDirectory: (path) => writeBlob(`${path}/`, new Blob()),
    readText: async (path) => requireBlob(blobsByPath.get(path)).text(),
    readBytes: async (uri) => new Uint8Array(await requireBlob(blobsByUri.get(uri)).arrayBuffer()),
    writeText: (path, text) => writeBlob(path, toBlob(new TextEncoder().encode(text))),
    writeBytes: (path, bytes) => writeBlob(path, toBlob(bytes)),
    async openReader(uri) {
      const blob = requireBlob(blobsByUri.get(uri));
      let offset = 0;
      return {
        sizeBytes: blob.size,
        async read(maxBytes) {
          const slice = blob.slice(offset, offset + maxBytes);
          offset += slice.size;
          return new Uint8Array(await slice.arrayBuffer());
        },
        close: async () => undefined,
      };
    },
    async openWriter(path) {
      const parts: string[] = [];
      return {
        write: async (text) => void parts.push(text),
        close: () => writeBlob(path, new Blob(parts)),
      };
    },
    async copyFromUri(sourceUri, destinationPath) {
      const blob = requireBlob(blobsByUri.get(sourceUri));
      await writeBlob(destinationPath, new Blob([blob], { type: blob.type }));
    },
    async move(sourcePath, destinationPath) {
      const tree = listTree(sourcePath);
      requireBlob(tree[0]?.[1]);
      await Promise.all(
        tree.map(([key, blob]) => writeBlob(destinationPath + key.slice(sourcePath.length), blob)),
      );
      await deleteTree(sourcePath);
    },
    delete: deleteTree,
    async deleteTemporaryUri(uri) {
      const blob = blobsByUri.get(uri);
      const path = listTree(CACHE_DIRECTORY).find((file) => file[1] === blob)?.[0];
      if (path !== undefined) await deleteTree(path);
    },
    clearCaches: () => deleteTree(CACHE_DIRECTORY),
  };
}
