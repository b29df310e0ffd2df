export interface ShareSheet {
  /** Resolves when the sheet closes. The OS does not report whether the user saved or cancelled. */
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
}
