import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { createExpoDocumentPicker } from './expoDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const uri = Platform.select({
  ios: 'file:///private/var/mobile/tmp/app-Inbox/Ferry%20tickets.pdf',
  default: 'content://com.android.providers.downloads.documents/document/msf%3A42',
});
const ASSET = { uri, name: 'Ferry tickets.pdf', lastModified: 1_700_000_000_000 };
const pickDocuments = () => createExpoDocumentPicker().pickDocuments({ allowsMultiple: true });

test('returns the chosen document', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ ...ASSET, mimeType: 'application/pdf', size: 5_000_000_000 }],
  });

  expect(await pickDocuments()).toEqual([
    { uri, name: 'Ferry tickets.pdf', mimeType: 'application/pdf', sizeBytes: 5_000_000_000 },
  ]);
});

test('accepts a document without a size or a type', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await pickDocuments()).toMatchObject([{ mimeType: null, sizeBytes: 0 }]);
});

test('returns no documents when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocuments()).toEqual([]);
});

test('does not ask for a cache copy', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await pickDocuments();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    multiple: true,
    copyToCacheDirectory: false,
  });
});

test('rejects when another pick is in progress', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockRejectedValue(new Error('Different document picking in progress.'));

  await expect(pickDocuments()).rejects.toThrow('in progress');
});
