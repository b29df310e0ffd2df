import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../core/files/documentPicker';

export function createExpoDocumentPicker(): DocumentPicker {
  return {
    async pickDocuments({ allowsMultiple }) {
      // The cache copy runs on the UI thread, which a file of several gigabytes would block.
      // Without it, Android returns a content URI and iOS the temporary copy that the OS made.
      const result = await getDocumentAsync({
        multiple: allowsMultiple,
        copyToCacheDirectory: false,
      });
      if (result.canceled) return [];
      return result.assets.map(({ uri, name, mimeType, size }) => ({
        uri,
        name,
        mimeType: mimeType ?? null,
        sizeBytes: size ?? 0,
      }));
    },
  };
}
