import type { ShareSheet } from '../../src/core/files/shareSheet';

type SharedFile = Parameters<ShareSheet['shareFile']>[0];

export interface FakeShareSheet extends ShareSheet {
  /** Every file that was offered, oldest first. */
  sharedFiles: SharedFile[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
