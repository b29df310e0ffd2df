import {
  ERR_INVALID_PASSWORD,
  ZipReader,
  ZipWriter,
  type FileEntry,
  type Reader,
} from '@zip.js/zip.js';
import type { Archiver } from '../../src/core/backup/archiver';
import type { FileStore } from '../../src/core/files/fileStore';

const AES_256_STRENGTH = 3;
const CODEC_OPTIONS = { useWebWorkers: false };

/** How the archiver reads and writes bytes. */
export interface ZipStorage extends Pick<FileStore, 'getUri' | 'listDirectory'> {
  isDirectory(path: string): Promise<boolean>;
  openSource(uri: string): Promise<Reader<unknown>>;
  openDestination(path: string): Promise<WritableStream<Uint8Array>>;
}

async function* walkFiles(storage: ZipStorage, directory: string): AsyncGenerator<string> {
  for (const name of await storage.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (await storage.isDirectory(path)) yield* walkFiles(storage, path);
    else yield path;
  }
}

async function readFileEntries(storage: ZipStorage, archiveUri: string): Promise<FileEntry[]> {
  const reader = new ZipReader(await storage.openSource(archiveUri), CODEC_OPTIONS);
  return (await reader.getEntries()).filter((entry) => !entry.directory);
}

/** Reads and writes real zip files with zip.js. */
export function createZipArchiver(storage: ZipStorage): Archiver {
  return {
    async createArchive(options) {
      const { sourceDirectories, archivePath, password, signal } = options;
      const writer = new ZipWriter(await storage.openDestination(archivePath), {
        ...CODEC_OPTIONS,
        level: options.isCompressed ? 6 : 0,
        ...(password !== null && { password, encryptionStrength: AES_256_STRENGTH }),
      });
      let writtenBytes = 0;
      try {
        for (const directory of sourceDirectories) {
          for await (const path of walkFiles(storage, directory)) {
            if (signal?.aborted) throw new Error('createArchive was cancelled.');
            const source = await storage.openSource(storage.getUri(path));
            const entry = await writer.add(path.slice(directory.length + 1), source);
            writtenBytes += entry.compressedSize;
            options.onProgress?.(writtenBytes);
          }
        }
      } finally {
        await writer.close();
      }
    },

    async listEntries(archiveUri) {
      return (await readFileEntries(storage, archiveUri)).map((entry) => ({
        path: entry.filename,
        sizeBytes: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
      }));
    },

    async extractArchive(options) {
      const { archiveUri, destinationDirectory, password, entryPaths, signal } = options;
      const entries = (await readFileEntries(storage, archiveUri)).filter(({ filename }) =>
        entryPaths.some((path) => filename === path || filename.startsWith(`${path}/`)),
      );
      if (entries.length === 0) throw new Error('entryPaths matches no entry.');
      try {
        for (const [index, entry] of entries.entries()) {
          if (signal?.aborted) throw new Error('extractArchive was cancelled.');
          if (entry.filename.split('/').includes('..')) throw new Error('An entry path is unsafe.');
          const path = `${destinationDirectory}/${entry.filename}`;
          await entry.getData(await storage.openDestination(path), {
            password: password ?? undefined,
            checkSignature: true,
          });
          options.onProgress?.((index + 1) / entries.length);
        }
        return 'extracted';
      } catch (error) {
        if ((error as Error).message === ERR_INVALID_PASSWORD) return 'wrong_password';
        throw error;
      }
    },
  };
}
