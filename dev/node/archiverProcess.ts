import { Reader } from '@zip.js/zip.js';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createZipArchiver } from '../fakes/zipArchiver';
import type { ArchiverMessage, ArchiverRequest } from './nodeArchiver';
import { createNodeFileStore } from './nodeFileStore';

/*
 * The child process of `createNodeArchiver`. Its argument is the root directory of the file store.
 * It has nothing else to do, so it uses the synchronous file functions, which are faster.
 */

class FileReader extends Reader<string> {
  constructor(
    private readonly path: string,
    sizeBytes: number,
  ) {
    super(path);
    this.size = sizeBytes;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    // zip.js does not tell a reader when it has finished, so no handle stays open.
    const descriptor = fs.openSync(this.path, 'r');
    try {
      const bytes = new Uint8Array(length);
      return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, offset));
    } finally {
      fs.closeSync(descriptor);
    }
  }
}

const rootDirectory = process.argv[2] ?? '';
const { getUri, listDirectory } = createNodeFileStore(rootDirectory);
const archiver = createZipArchiver({
  getUri,
  listDirectory,
  isDirectory: async (path) => fs.statSync(join(rootDirectory, path)).isDirectory(),
  async openSource(uri) {
    const path = fileURLToPath(uri);
    return new FileReader(path, fs.statSync(path).size);
  },
  async openDestination(path) {
    const absolutePath = join(rootDirectory, path);
    fs.mkdirSync(dirname(absolutePath), { recursive: true });
    const descriptor = fs.openSync(absolutePath, 'w');
    return new WritableStream({
      write: (chunk) => fs.writeFileSync(descriptor, chunk),
      close: () => fs.closeSync(descriptor),
      abort: () => fs.closeSync(descriptor),
    });
  },
});

let controller = new AbortController();

function sendMessage(message: ArchiverMessage): void {
  process.send?.(message);
}

function runRequest(request: ArchiverRequest): Promise<unknown> {
  controller = new AbortController();
  const callbacks = {
    signal: controller.signal,
    onProgress: (value: number) => sendMessage({ kind: 'progress', value }),
  };
  switch (request.method) {
    case 'createArchive':
      return archiver.createArchive({ ...request.options, ...callbacks });
    case 'extractArchive':
      return archiver.extractArchive({ ...request.options, ...callbacks });
    case 'listEntries':
      return archiver.listEntries(request.archiveUri);
  }
}

process.on('disconnect', () => process.exit());
process.on('message', (request: ArchiverRequest | 'cancel') => {
  if (request === 'cancel') return controller.abort();
  runRequest(request).then(
    (result) => sendMessage({ kind: 'result', result }),
    (error: unknown) => sendMessage({ kind: 'error', message: String(error) }),
  );
});
