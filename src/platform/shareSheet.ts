import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '../core/files/shareSheet';

export function createPhoneShareSheet(): ShareSheet {
  return {
    // Android chooses the receivers by `mimeType`, and iOS by the file extension.
    shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  };
}
