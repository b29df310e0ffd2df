import { shareAsync } from 'expo-sharing';
import { createPhoneShareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/journal.gpx', mimeType: 'application/gpx+xml' };

test('the file is shared with its type', async () => {
  await createPhoneShareSheet().shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: FILE.mimeType });
});

test('a refused share rejects', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is in progress'));

  await expect(createPhoneShareSheet().shareFile(FILE)).rejects.toThrow('in progress');
});
