import {
  BEST_SPEED,
  EncryptionMethods,
  ErrorCodes,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from 'react-native-zip-archive';
import type { Archiver } from '../core/backup/archiver';
import type { FileStore } from '../core/files/fileStore';
import { fromFileUri, getParentPath, toAbsolutePath } from './storagePaths';

const PROGRESS_INTERVAL_MS = 500;

export function createPhoneArchiver(
  fileStore: Pick<FileStore, 'createDirectory' | 'getSizeBytes'>,
): Archiver {
  return {
    async createArchive({ sourceDirectories, archivePath, password, ...options }) {
      await fileStore.createDirectory(getParentPath(archivePath));
      const sources = sourceDirectories.map(toAbsolutePath);
      const target = toAbsolutePath(archivePath);
      const zipOptions = {
        compressionLevel: options.isCompressed ? BEST_SPEED : NO_COMPRESSION,
        signal: options.signal,
      };
      // Android's progress events count all media as one step, so the output size is polled.
      const timer = setInterval(() => {
        fileStore.getSizeBytes(archivePath).then(options.onProgress, () => undefined);
      }, PROGRESS_INTERVAL_MS);
      try {
        if (password === null) {
          await zip(sources, target, zipOptions);
        } else {
          const encryptionMethod = EncryptionMethods.AES_256;
          await zipWithPassword(sources, target, password, { ...zipOptions, encryptionMethod });
        }
      } finally {
        clearInterval(timer);
      }
    },

    async listEntries(archiveUri) {
      const entries = await listContents(fromFileUri(archiveUri));
      return entries
        .filter((entry) => !entry.isDirectory)
        .map(({ path, size, isEncrypted }) => ({ path, sizeBytes: size, isEncrypted }));
    },

    async extractArchive({ archiveUri, destinationDirectory, password, ...options }) {
      const source = fromFileUri(archiveUri);
      const target = toAbsolutePath(destinationDirectory);
      const unzipOptions = { entries: options.entryPaths, signal: options.signal };
      const subscription = subscribe(({ progress }) => options.onProgress?.(progress));
      try {
        if (password === null) await unzip(source, target, unzipOptions);
        else await unzipWithPassword(source, target, password, unzipOptions);
        return 'extracted';
      } catch (error) {
        const { code } = error as { code?: string };
        if (code === ErrorCodes.WRONG_PASSWORD) return 'wrong_password';
        throw error;
      } finally {
        subscription.remove();
      }
    },
  };
}
