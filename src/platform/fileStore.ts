import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { FileStore } from '../core/files/fileStore';
import { CACHE_DIRECTORY } from '../core/files/paths';
import {
  fromFileUri,
  getIosTemporaryDirectory,
  getParentPath,
  isFileUri,
  toAbsolutePath,
  toFileUri,
} from './storagePaths';

/*
 * react-native-blob-util copies, renames, lists and deletes off the JS thread. expo-file-system
 * does what it cannot do safely: byte streams, free space and idempotent directory creation.
 */
const { fs } = ReactNativeBlobUtil;

function getUri(path: string): string {
  return toFileUri(toAbsolutePath(path));
}

function createDirectory(path: string): void {
  new Directory(getUri(path)).create({ intermediates: true, idempotent: true });
}

function createEmptyFile(path: string): File {
  const file = new File(getUri(path));
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** On Android `cp` and `mv` overwrite the destination, and on iOS they fail. */
async function prepareDestination(path: string): Promise<string> {
  const absolutePath = toAbsolutePath(path);
  if (await fs.exists(absolutePath)) throw new Error('destinationPath already exists.');
  createDirectory(getParentPath(path));
  return absolutePath;
}

/** On Android `unlink` rejects a missing path. */
async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) await fs.unlink(absolutePath);
}

async function listIfPresent(absolutePath: string): Promise<string[]> {
  return (await fs.exists(absolutePath)) ? fs.ls(absolutePath) : [];
}

/** The directories in which libraries leave copies of the user's files. */
function listTemporaryDirectories(): string[] {
  const { CacheDir } = fs.dirs;
  return Platform.OS === 'ios' ? [CacheDir, getIosTemporaryDirectory()] : [CacheDir];
}

export function createPhoneFileStore(): FileStore {
  return {
    getUri,
    exists: (path) => fs.exists(toAbsolutePath(path)),
    async getSizeBytes(path) {
      // Unlike `Directory.size`, this walks a large directory off the JS thread.
      const info = await getInfoAsync(getUri(path));
      return info.exists ? info.size : 0;
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
    listDirectory: (path) => listIfPresent(toAbsolutePath(path)),
    createDirectory: async (path) => createDirectory(path),
    readText: async (path) => new File(getUri(path)).text(),
    writeText: async (path, text) => createEmptyFile(path).write(text),
    async openReader(uri) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      return {
        sizeBytes: handle.size ?? 0,
        read: (maxBytes) => handle.readBytes(maxBytes),
        close: async () => handle.close(),
      };
    },
    async openWriter(path) {
      const handle = createEmptyFile(path).open(FileMode.WriteOnly);
      const encoder = new TextEncoder();
      return {
        write: (text) => handle.writeBytes(encoder.encode(text)),
        close: async () => handle.close(),
      };
    },
    async copyFromUri(sourceUri, destinationPath) {
      // On Android `cp` also reads a content URI.
      const source = isFileUri(sourceUri) ? fromFileUri(sourceUri) : sourceUri;
      await fs.cp(source, await prepareDestination(destinationPath));
    },
    async move(sourcePath, destinationPath) {
      await fs.mv(toAbsolutePath(sourcePath), await prepareDestination(destinationPath));
    },
    delete: (path) => deleteIfPresent(toAbsolutePath(path)),
    async deleteTemporaryUri(uri) {
      // A content URI is the user's own document, not a copy.
      if (isFileUri(uri)) await deleteIfPresent(fromFileUri(uri));
    },
    async clearCaches() {
      await deleteIfPresent(toAbsolutePath(CACHE_DIRECTORY));
      for (const directory of listTemporaryDirectories()) {
        const names = await listIfPresent(directory);
        // The OS keeps files of its own here, and does not let the app delete all of them.
        await Promise.allSettled(names.map((name) => fs.unlink(`${directory}/${name}`)));
      }
    },
  };
}
