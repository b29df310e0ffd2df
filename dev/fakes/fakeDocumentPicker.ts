import type { DocumentPicker, PickedDocument } from '../../src/core/files/documentPicker';
import { findFileExtension } from '../../src/core/media/storeMedia';
import type { FakeDependencies } from './fakeDependencies';
import { writeTemporaryFile } from './temporaryFile';

/** The picker returns a temporary copy of `content` or of the file at `uri`. */
export type FakeDocument = {
  name: string;
  mimeType?: string;
  /** Reported instead of the real size. */
  sizeBytes?: number;
} & ({ content: string | Uint8Array } | { uri: string });

type FileChooser = DocumentPicker['pickDocuments'];

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the result of the next call: documents, an empty array to cancel, or an error to throw. */
  setNextResult(result: FakeDocument[] | Error): void;
  /** Answers the calls for which no result is set. The default chooser cancels. */
  setFileChooser(chooseFiles: FileChooser): void;
}

export function createFakeDocumentPicker({
  fileStore,
}: Pick<FakeDependencies, 'fileStore'>): FakeDocumentPicker {
  let nextResult: FakeDocument[] | Error | null = null;
  let chooseFiles: FileChooser = async () => [];

  async function copyDocument(document: FakeDocument): Promise<PickedDocument> {
    const content = 'uri' in document ? await fileStore.readBytes(document.uri) : document.content;
    const extension = findFileExtension(document.name) ?? 'bin';
    const uri = await writeTemporaryFile(fileStore, extension, content);
    return {
      uri,
      name: document.name,
      mimeType: document.mimeType ?? null,
      sizeBytes: document.sizeBytes ?? (await fileStore.readBytes(uri)).length,
    };
  }

  return {
    async pickDocuments(options) {
      const result = nextResult;
      nextResult = null;
      if (result === null) return chooseFiles(options);
      if (!Array.isArray(result)) throw result;
      return Promise.all(result.slice(0, options.allowsMultiple ? undefined : 1).map(copyDocument));
    },
    setNextResult(result) {
      nextResult = result;
    },
    setFileChooser(nextChooser) {
      chooseFiles = nextChooser;
    },
  };
}
