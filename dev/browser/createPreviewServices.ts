import { createLiveDatabase } from '../../src/core/storage/liveDatabase';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFakeClock } from '../fakes/fakeClock';
import { openBrowserFileStore } from './browserFileStore';
import { createBrowserSqliteEngine, type BrowserSqliteEngine } from './browserSqliteEngine';
import { chooseBrowserFiles } from './chooseBrowserFiles';
import { loadPreviewState, savePreviewState } from './previewState';

export type PreviewServices = FakeServices & { sqlite: BrowserSqliteEngine };

export async function createPreviewServices(): Promise<PreviewServices> {
  const { clockOffsetMs, timeZone, permission, isOnline } = loadPreviewState();
  const clock = createFakeClock({ nowMs: Date.now() + clockOffsetMs, timeZone, isRunning: true });
  const fileStore = await openBrowserFileStore();
  const sqlite = await createBrowserSqliteEngine(fileStore);
  const database = createLiveDatabase({ sqlite, fileStore });
  const services = createFakeServices({ database, sqlite, fileStore, clock });
  const { permissions, placeNamer, documentPicker } = services;

  permissions.setLocationPermission(permission);
  permissions.subscribeToChanges(async () => {
    savePreviewState({ permission: await permissions.getLocationPermission() });
  });
  placeNamer.setMode(isOnline ? 'online' : 'offline');
  documentPicker.setFileChooser(async ({ allowsMultiple }) =>
    (await chooseBrowserFiles({ multiple: allowsMultiple })).map((file) => ({
      uri: fileStore.registerBlob(file),
      name: file.name,
      mimeType: file.type || null,
      sizeBytes: file.size,
    })),
  );

  return {
    ...services,
    sqlite,
    shareSheet: {
      ...services.shareSheet,
      async shareFile(file) {
        await services.shareSheet.shareFile(file);
        Object.assign(document.createElement('a'), { href: file.uri, download: '' }).click();
      },
    },
  };
}
