import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listMediaFiles } from '../../../test/support/drafts';
import { insertEntryRow, insertStopRow } from '../../../test/support/factories';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { toStorePath } from '../../core/files/paths';

let services: Awaited<ReturnType<typeof createTestServices>>;
beforeEach(async () => {
  services = await createTestServices();
  await insertStopRow(services.db, { id: 'stop' });
});

type EntryOverrides = Parameters<typeof insertEntryRow>[1];

/** Returns the URI of the file. */
async function insertEntryWithFile(overrides: EntryOverrides) {
  const entry = await insertEntryRow(services.db, { stop_id: 'stop', ...overrides });
  await services.fileStore.writeText(toStorePath(entry.media_path!), '40');
  return services.fileStore.getUri(toStorePath(entry.media_path!));
}

const openStop = () => renderApp(services, '/stop/stop');

test('starting a second voice note stops the first', async () => {
  await insertEntryWithFile({ type: 'voice', duration_s: 40 });
  const firstUri = await insertEntryWithFile({ type: 'voice', duration_s: 40 });
  await openStop();
  await pressButton('Play voice note');
  expect(services.audioPlayer.getState().uri).toBe(firstUri);

  await pressButton('Play voice note');

  expect(screen.getAllByLabelText('Pause voice note')).toHaveLength(1);
  expect(services.audioPlayer.getState().uri).not.toBe(firstUri);
});

test('a tap on the waveform seeks to that position', async () => {
  await insertEntryWithFile({ type: 'voice', duration_s: 40 });
  await openStop();
  const track = await screen.findByRole('adjustable');
  await fireEvent(track, 'layout', { nativeEvent: { layout: { width: 200 } } });

  await fireEvent(track, 'responderRelease', { nativeEvent: { locationX: 150 } });

  expect(screen.getByText('0:30')).toBeOnTheScreen();
});

test('a screen reader seeks in steps of five seconds', async () => {
  await insertEntryWithFile({ type: 'voice', duration_s: 40 });
  await openStop();

  await fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(services.audioPlayer.getState().positionSeconds).toBe(5);
});

test('a file opens through the share sheet', async () => {
  const uri = await insertEntryWithFile({
    type: 'file',
    file_name: 'Tickets.pdf',
    mime: 'application/pdf',
  });
  const shareFile = jest.spyOn(services.shareSheet, 'shareFile');
  await openStop();

  await pressButton('Open Tickets.pdf');

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith({ uri, mimeType: 'application/pdf' }));
});

test.each([
  ['voice', 'Recording missing'],
  ['video', 'Video missing'],
  ['file', 'File missing'],
] as const)('a %s entry without its file shows a placeholder', async (type, placeholder) => {
  await insertEntryRow(services.db, { stop_id: 'stop', type });

  await openStop();

  expect(await screen.findByText(placeholder)).toBeOnTheScreen();
});

test('a photo that fails to load shows a placeholder', async () => {
  await insertEntryRow(services.db, { stop_id: 'stop', type: 'photo' });
  await openStop();

  await fireEvent(await screen.findByTestId('thumbnail-image'), 'error', {
    nativeEvent: { error: 'Not found' },
  });

  expect(screen.getByText('Photo missing')).toBeOnTheScreen();
});

test('the menu deletes an entry and its file', async () => {
  await insertEntryWithFile({ type: 'file', file_name: 'Tickets.pdf' });
  await openStop();

  await pressButton(/^Options for the entry/);
  await pressButton('Delete entry');
  await pressButton('Delete');

  await waitFor(async () => expect(await listMediaFiles(services)).toEqual([]));
  await waitFor(() => expect(screen.queryByText('Tickets.pdf')).toBeNull());
});

test('a tap on the text opens it in the composer', async () => {
  await insertEntryRow(services.db, { stop_id: 'stop', text: 'Window seat.' });
  await openStop();

  await pressButton('Window seat.');

  expect(await screen.findByDisplayValue('Window seat.')).toBeOnTheScreen();
});
