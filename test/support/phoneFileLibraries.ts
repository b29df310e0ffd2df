import fs from 'node:fs';
import { basename, dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { createTemporaryDirectory } from '../../dev/node/temporaryDirectories';

/*
 * Stand-ins for the file libraries, over a real directory. Each difference between the platforms
 * is taken from the library's native source.
 */

const isIos = Platform.OS === 'ios';

export const dirs = { DocumentDir: '', CacheDir: '' };

/** Creates an empty app container, whose path has a character that a URI must encode. */
export function createAppContainer() {
  const container = `${createTemporaryDirectory()}/My App`;
  dirs.DocumentDir = `${container}/${isIos ? 'Documents' : 'files'}`;
  dirs.CacheDir = `${container}/${isIos ? 'Library/Caches' : 'cache'}`;
  for (const directory of Object.values(dirs)) fs.mkdirSync(directory, { recursive: true });
  return container;
}

function assertIosDestinationIsFree(destination: string) {
  if (isIos && fs.existsSync(destination)) throw new Error('An item with the same name exists.');
}

export const blobUtil = {
  fs: {
    dirs,
    exists: async (path: string) => fs.existsSync(path),
    ls: async (path: string) => fs.readdirSync(path),
    unlink: jest.fn(async (path: string) => fs.rmSync(path, { recursive: true, force: isIos })),
    cp: jest.fn(async (source: string, destination: string) => {
      assertIosDestinationIsFree(destination);
      fs.copyFileSync(source, destination);
    }),
    async mv(source: string, destination: string) {
      assertIosDestinationIsFree(destination);
      fs.renameSync(source, destination);
    },
  },
  ios: {
    // On Android the promise never settles.
    excludeFromBackupKey: jest.fn(() => (isIos ? Promise.resolve([null]) : new Promise(() => {}))),
  },
};

class Directory {
  constructor(private readonly uri: string) {}

  create({ intermediates = false, idempotent = false }) {
    const path = fileURLToPath(this.uri);
    if (!idempotent && fs.existsSync(path)) throw new Error('The directory already exists.');
    fs.mkdirSync(path, { recursive: intermediates });
  }
}

class File {
  private readonly path: string;

  constructor(readonly uri: string) {
    this.path = fileURLToPath(uri);
  }

  create({ intermediates = false, overwrite = false }) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  get name() {
    return basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get size() {
    return fs.statSync(this.path).size;
  }

  get lastModified() {
    return fs.statSync(this.path).mtimeMs;
  }

  text = async () => fs.readFileSync(this.path, 'utf8');
  write = async (content: string | Uint8Array) => fs.writeFileSync(this.path, content);

  /** Like the iOS handle, it does not create the file. */
  open(mode: 'r' | 'w') {
    const descriptor = fs.openSync(this.path, mode === 'r' ? 'r' : 'r+');
    return {
      size: fs.fstatSync(descriptor).size,
      offset: 0,
      async readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const byteCount = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += byteCount;
        return bytes.subarray(0, byteCount);
      },
      writeBytes: async (bytes: Uint8Array) => void fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const expoFileSystem = {
  Directory,
  File,
  FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
  Paths: { availableDiskSpace: 12_000_000_000 },
};

function getTreeSizeBytes(path: string): number {
  const stats = fs.statSync(path);
  if (!stats.isDirectory()) return stats.size;
  return fs.readdirSync(path).reduce((sum, name) => sum + getTreeSizeBytes(`${path}/${name}`), 0);
}

export const expoLegacyFileSystem = {
  async getInfoAsync(uri: string) {
    const path = fileURLToPath(uri);
    return fs.existsSync(path) ? { exists: true, size: getTreeSizeBytes(path) } : { exists: false };
  },
};
