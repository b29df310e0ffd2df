import { constants, existsSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { CACHE_DIRECTORY } from '../../src/core/files/paths';
import type { FakeFileStore } from '../fakes/fakeDependencies';

async function getTreeSizeBytes(absolutePath: string): Promise<number> {
  if (!existsSync(absolutePath)) return 0;
  const stats = await fs.stat(absolutePath);
  if (!stats.isDirectory()) return stats.size;
  let sizeBytes = 0;
  for (const name of await fs.readdir(absolutePath)) {
    sizeBytes += await getTreeSizeBytes(join(absolutePath, name));
  }
  return sizeBytes;
}

/** `fs.rm` starts on every child at once, which blocks the thread for a large media directory. */
async function deleteTree(absolutePath: string): Promise<void> {
  if (statSync(absolutePath, { throwIfNoEntry: false })?.isDirectory()) {
    const names = await fs.readdir(absolutePath).catch(() => []);
    for (const name of names) await deleteTree(join(absolutePath, name));
  }
  await fs.rm(absolutePath, { recursive: true, force: true });
}

export function createNodeFileStore(rootDirectory: string): FakeFileStore {
  let freeBytes = 64_000_000_000;
  const resolvePath = (path: string): string => join(rootDirectory, path);

  async function prepareDestination(path: string): Promise<string> {
    await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    exists: async (path) => existsSync(resolvePath(path)),
    getSizeBytes: (path) => getTreeSizeBytes(resolvePath(path)),
    getFreeBytes: async () => freeBytes,
    setFreeBytes(nextFreeBytes) {
      freeBytes = nextFreeBytes;
    },
    listDirectory: async (path) =>
      existsSync(resolvePath(path)) ? fs.readdir(resolvePath(path)) : [],
    async createDirectory(path) {
      await fs.mkdir(resolvePath(path), { recursive: true });
    },
    readText: (path) => fs.readFile(resolvePath(path), 'utf8'),
    readBytes: (uri) => fs.readFile(fileURLToPath(uri)),
    writeText: async (path, text) => fs.writeFile(await prepareDestination(path), text),
    writeBytes: async (path, bytes) => fs.writeFile(await prepareDestination(path), bytes),
    async openReader(uri) {
      const handle = await fs.open(fileURLToPath(uri));
      return {
        sizeBytes: (await handle.stat()).size,
        async read(maxBytes) {
          const { buffer, bytesRead } = await handle.read(new Uint8Array(maxBytes));
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openWriter(path) {
      const handle = await fs.open(await prepareDestination(path), 'w');
      return { write: (text) => handle.appendFile(text), close: () => handle.close() };
    },
    async copyFromUri(sourceUri, destinationPath) {
      const destination = await prepareDestination(destinationPath);
      await fs.copyFile(fileURLToPath(sourceUri), destination, constants.COPYFILE_EXCL);
    },
    async move(sourcePath, destinationPath) {
      const destination = await prepareDestination(destinationPath);
      if (existsSync(destination)) throw new Error(`destinationPath ${destinationPath} exists.`);
      await fs.rename(resolvePath(sourcePath), destination);
    },
    delete: (path) => deleteTree(resolvePath(path)),
    deleteTemporaryUri: (uri) => fs.rm(fileURLToPath(uri), { force: true }),
    clearCaches: () => deleteTree(resolvePath(CACHE_DIRECTORY)),
  };
}
