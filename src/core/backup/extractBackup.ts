import type { FileStore } from '../files/fileStore';
import { getMissingBytes } from '../files/freeSpace';
import { MEDIA_DIRECTORY_NAME } from '../files/paths';
import { forEachInBatches, type TimeSlicer } from '../storage/job';
import type { Archiver } from './archiver';
import { InvalidBackupError } from './InvalidBackupError';
import { readJsonFile } from './loadTables';
import { MANIFEST_PATH, parseManifest, TABLES_DIRECTORY_NAME, type Manifest } from './manifest';

/** An absolute path, a backslash or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^\/|\\|(^|\/)\.\.(\/|$)/;

interface ExtractOptions {
  fileStore: FileStore;
  archiver: Archiver;
  archiveUri: string;
  password: string | null;
  destinationDirectory: string;
  signal?: AbortSignal;
  yieldIfDue: TimeSlicer;
  onProgress: (fraction: number) => void;
}

export interface ExtractedBackup {
  status: 'extracted';
  manifest: Manifest;
  /** Holds the manifest, the tables and the media. It is within `destinationDirectory`. */
  directory: string;
}

export type ExtractionRefusal =
  | { status: 'insufficient_storage'; missingBytes: number }
  | { status: 'password_required' | 'wrong_password' | 'newer_version' };

interface ArchiveSummary {
  /** Empty, or the wrapping directory and a slash, which a desktop adds when it zips a directory. */
  pathPrefix: string;
  isEncrypted: boolean;
  requiredBytes: number;
}

async function inspectArchive(options: ExtractOptions): Promise<ArchiveSummary> {
  const entries = await options.archiver.listEntries(options.archiveUri).catch(() => {
    throw new InvalidBackupError('The file is not a zip archive.');
  });
  const [manifestEntry, ...otherManifestEntries] = entries.filter(
    ({ path }) => path === MANIFEST_PATH || path.endsWith(`/${MANIFEST_PATH}`),
  );
  if (manifestEntry === undefined || otherManifestEntries.length > 0) {
    throw new InvalidBackupError(`The archive must hold exactly one ${MANIFEST_PATH}.`);
  }
  const pathPrefix = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const tablesPath = pathPrefix + TABLES_DIRECTORY_NAME;

  let requiredBytes = 0;
  await forEachInBatches(entries, options.yieldIfDue, ({ path, sizeBytes }) => {
    if (UNSAFE_PATH_PATTERN.test(path)) throw new InvalidBackupError('An entry path is unsafe.');
    // The rows exist twice until the chunk files are deleted.
    requiredBytes += path.startsWith(tablesPath) ? 2 * sizeBytes : sizeBytes;
  });
  return { pathPrefix, isEncrypted: manifestEntry.isEncrypted, requiredBytes };
}

async function extractEntries(
  { fileStore, archiver, archiveUri, destinationDirectory, password, signal }: ExtractOptions,
  entryPaths: string[],
  onProgress?: (fraction: number) => void,
): ReturnType<Archiver['extractArchive']> {
  try {
    const options = { archiveUri, destinationDirectory, password, entryPaths, signal, onProgress };
    return await archiver.extractArchive(options);
  } catch (error) {
    // The library reports a full disk and damaged data with the same code.
    if ((await getMissingBytes(fileStore, 0)) > 0) throw error;
    throw new InvalidBackupError('The archive could not be extracted.');
  }
}

/** Checks the paths, size, password and version first. Rejects with `InvalidBackupError`. */
export async function extractBackup(
  options: ExtractOptions,
): Promise<ExtractedBackup | ExtractionRefusal> {
  const { fileStore, destinationDirectory } = options;
  const { pathPrefix, isEncrypted, requiredBytes } = await inspectArchive(options);
  if (isEncrypted && !options.password) return { status: 'password_required' };
  const missingBytes = await getMissingBytes(fileStore, requiredBytes);
  if (missingBytes > 0) return { status: 'insufficient_storage', missingBytes };

  const entryOptions = { ...options, password: isEncrypted ? options.password : null };
  if ((await extractEntries(entryOptions, [pathPrefix + MANIFEST_PATH])) === 'wrong_password') {
    return { status: 'wrong_password' };
  }
  const directory = `${destinationDirectory}/${pathPrefix}`.slice(0, -1);
  const manifest = parseManifest(await readJsonFile(fileStore, `${directory}/${MANIFEST_PATH}`));
  if (manifest === 'newer_version') return { status: 'newer_version' };

  // The manifest is listed again because the library rejects a selection that matches nothing.
  const entryPaths = [MANIFEST_PATH, TABLES_DIRECTORY_NAME, MEDIA_DIRECTORY_NAME].map(
    (path) => pathPrefix + path,
  );
  // The password opened the manifest, so this is damage.
  if ((await extractEntries(entryOptions, entryPaths, options.onProgress)) === 'wrong_password') {
    throw new InvalidBackupError('An entry cannot be decrypted.');
  }
  return { status: 'extracted', manifest, directory };
}
