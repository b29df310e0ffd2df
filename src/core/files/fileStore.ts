export interface FileReader {
  sizeBytes: number;
  /** Returns the next bytes, at most `maxBytes`, or an empty array at the end of the file. */
  read(maxBytes: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** Appends `text` as UTF-8. Await each call before the next. */
  write(text: string): Promise<void>;
  close(): Promise<void>;
}

/**
 * App storage. A `path` starts with `JOURNAL_DIRECTORY` or `CACHE_DIRECTORY`; a `uri` comes from
 * `getUri` or from a picker. Operations that write create the parent directory.
 */
export interface FileStore {
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** Size of a file, the recursive size of a directory, or 0 when `path` does not exist. */
  getSizeBytes(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** Names of the direct children, or an empty array when `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  createDirectory(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  openReader(uri: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  /** `destinationPath` must not exist. */
  copyFromUri(sourceUri: string, destinationPath: string): Promise<void>;
  /** Renames a file or a directory. `destinationPath` must not exist. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  delete(path: string): Promise<void>;
  /** Deletes a temporary file of a picker or recorder. A missing file is not an error. */
  deleteTemporaryUri(uri: string): Promise<void>;
  /** Deletes `CACHE_DIRECTORY` and the temporary files of pickers, recorders and image caches. */
  clearCaches(): Promise<void>;
}
