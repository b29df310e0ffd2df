export interface PickedDocument {
  /** Readable by `FileStore`. Pass it to `deleteTemporaryUri` after use. */
  uri: string;
  /** For display only: never build a path from it. */
  name: string;
  mimeType: string | null;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves to an empty array when the user cancels. */
  pickDocuments(options: { allowsMultiple: boolean }): Promise<PickedDocument[]>;
}
