export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
  isEncrypted: boolean;
}

export interface CreateArchiveOptions {
  /** The children of each directory become top-level entries. */
  sourceDirectories: string[];
  /** Must not exist. The caller deletes it after a failure. */
  archivePath: string;
  /** Encrypts every file with AES-256. */
  password: string | null;
  isCompressed: boolean;
  signal?: AbortSignal;
  onProgress?: (writtenBytes: number) => void;
}

export interface ExtractArchiveOptions {
  archiveUri: string;
  destinationDirectory: string;
  password: string | null;
  /** Files and directories to extract. */
  entryPaths: string[];
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Zip files, streamed from file to file. Paths are `FileStore` paths. */
export interface Archiver {
  createArchive(options: CreateArchiveOptions): Promise<void>;
  /** Lists files but not directories. Rejects when `archiveUri` is not a zip file. */
  listEntries(archiveUri: string): Promise<ArchiveEntry[]>;
  /** Rejects when a checksum differs. On iOS, damaged encrypted data is also `wrong_password`. */
  extractArchive(options: ExtractArchiveOptions): Promise<'extracted' | 'wrong_password'>;
}
