import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listAllEntries, saveEntry } from '../../../test/support/composer';
import { listMediaFiles } from '../../../test/support/drafts';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { listDrafts } from '../../core/entries/draftStore';
import { MINUTE_MS } from '../../core/time/durations';

let services: Awaited<ReturnType<typeof createTestServices>>;
beforeEach(async () => {
  services = await createTestServices({ isPlusOwned: true });
  await renderApp(services, '/composer');
});

async function addDogPhoto() {
  services.mediaPicker.setNextResult({ artworks: ['dog'] });
  await pressButton('Photo');
  await pressButton('Take a photo');
}

async function recordFor(durationMs: number) {
  await pressButton('Voice');
  await screen.findByLabelText('Stop recording');
  services.clock.advanceBy(durationMs);
}

describe('photos', () => {
  test('several are saved with one caption', async () => {
    services.mediaPicker.setNextResult({ artworks: ['dog', 'flowers'] });
    await pressButton('Photo');
    await pressButton('Choose from library');
    await screen.findByLabelText('Remove photo 2');

    await fireEvent.changeText(screen.getByLabelText('Caption'), 'Milo');
    await saveEntry();

    expect(await listAllEntries(services.db)).toMatchObject([
      { type: 'photo', text: 'Milo' },
      { type: 'photo', text: null },
    ]);
  });

  test('are labelled after saving', async () => {
    await addDogPhoto();
    await screen.findByLabelText('Remove photo 1');

    await saveEntry();

    await waitFor(async () =>
      expect(await services.db.selectFrom('photo_labels').select('label').execute()).toContainEqual(
        { label: 'dog' },
      ),
    );
  });

  test('stay saved when labelling fails', async () => {
    services.photoLabeler.setIsFailing(true);
    await addDogPhoto();
    await screen.findByLabelText('Remove photo 1');

    await saveEntry();

    await waitFor(async () =>
      expect(await services.db.selectFrom('entries').select('label_state').execute()).toEqual([
        { label_state: 'failed' },
      ]),
    );
  });

  test('are deleted with a discarded draft', async () => {
    await addDogPhoto();
    await screen.findByLabelText('Remove photo 1');

    await pressButton('Cancel');
    await pressButton('Discard');

    await waitFor(async () => expect(await listMediaFiles(services)).toEqual([]));
  });

  test('the draft is stored before the camera opens', async () => {
    let storedTexts: string[] | null = null;
    jest.spyOn(services.mediaPicker, 'pickPhotos').mockImplementation(async () => {
      storedTexts = (await listDrafts(services.db)).map((draft) => draft.text);
      return { status: 'cancelled' };
    });
    await pressButton('Photo');

    await fireEvent.changeText(
      screen.getByLabelText('Entry text', { includeHiddenElements: true }),
      'Milo',
    );
    await pressButton('Take a photo');

    await waitFor(() => expect(storedTexts).toEqual(['Milo']));
  });

  test('a failed copy can be tried again', async () => {
    jest.spyOn(services.fileStore, 'copyFromUri').mockRejectedValueOnce(new Error('ENOSPC'));
    await addDogPhoto();
    await screen.findByText('That could not be added');

    await pressButton('Try again');

    expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
  });

  test.each([
    ['permission_denied', 'Camera access is off'],
    ['camera_unavailable', 'The camera is not available'],
    [new Error('Activity error'), 'That could not be opened'],
  ] as const)('the picker result %s is explained', async (result, message) => {
    services.mediaPicker.setNextResult(result);

    await pressButton('Photo');
    await pressButton('Take a photo');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('stay when the replacement is cancelled in the picker', async () => {
    await addDogPhoto();
    await screen.findByLabelText('Remove photo 1');

    await pressButton('File');
    await pressButton('Replace');
    await saveEntry();

    expect(await listAllEntries(services.db)).toMatchObject([{ type: 'photo' }]);
  });
});

describe('voice', () => {
  test('the timer follows the recording', async () => {
    await recordFor(3000);

    expect(await screen.findByText('0:03')).toBeOnTheScreen();
  });

  test('a recording can be played before it is saved', async () => {
    await recordFor(3000);
    await pressButton('Stop recording');

    await pressButton('Play voice note');

    expect(services.audioPlayer.getState().status).toBe('playing');
  });

  test('an interrupted recording is kept in the stored draft', async () => {
    await recordFor(7000);

    await act(() => services.audioRecorder.interrupt());

    expect(await screen.findByText('Recording was interrupted')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await listDrafts(services.db)).toMatchObject([
        { attachments: [{ type: 'voice', durationSeconds: 7 }] },
      ]),
    );
  });

  test('a recording stops at 30 minutes', async () => {
    await recordFor(31 * MINUTE_MS);

    expect(await screen.findByText('Recording stopped at 30 minutes')).toBeOnTheScreen();
  });

  test('discarding the entry turns the microphone off', async () => {
    await recordFor(3000);

    await pressButton('Cancel');
    await pressButton('Discard');

    await waitFor(() => expect(services.audioRecorder.isRecording()).toBe(false));
  });

  test('a denied microphone is explained', async () => {
    services.audioRecorder.setPermissionGranted(false);

    await pressButton('Voice');

    expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
  });
});

describe('video', () => {
  test('is saved with its duration and a thumbnail', async () => {
    services.mediaPicker.setNextResult({ artworks: ['sunset'], durationSeconds: 24 });
    await pressButton('Video');
    await pressButton('Record a video');
    await screen.findByLabelText('Remove video');

    await saveEntry();

    expect(await listAllEntries(services.db)).toMatchObject([
      { type: 'video', durationSeconds: 24, thumbnailPath: expect.any(String) },
    ]);
  });

  test('can be played before it is saved', async () => {
    await pressButton('Video');
    await pressButton('Record a video');

    await pressButton('Play video');

    expect(await screen.findByLabelText('Pause video')).toBeOnTheScreen();
  });

  test('over 5 minutes is refused', async () => {
    services.mediaPicker.setNextResult({ artworks: ['sunset'], durationSeconds: 301 });

    await pressButton('Video');
    await pressButton('Choose from library');

    expect(await screen.findByText(/A video can be up to 5 minutes long/)).toBeOnTheScreen();
  });

  test('low storage is reported before the camera is offered', async () => {
    services.fileStore.setFreeBytes(199_000_000);

    await pressButton('Video');

    expect(await screen.findByText('Your phone is almost full')).toBeOnTheScreen();
    expect(screen.queryByText('Record a video')).toBeNull();
  });
});

describe('files', () => {
  test('a file is saved under its name', async () => {
    services.documentPicker.setNextResult([{ name: 'Tickets.pdf', content: '%PDF' }]);
    await pressButton('File');
    await screen.findByLabelText('Remove file');

    await saveEntry();

    expect(await listAllEntries(services.db)).toMatchObject([
      { type: 'file', fileName: 'Tickets.pdf', sizeBytes: 4 },
    ]);
  });

  test('a file over 100 MB is refused', async () => {
    services.documentPicker.setNextResult([
      { name: 'Film.zip', content: '', sizeBytes: 100_000_001 },
    ]);

    await pressButton('File');

    expect(await screen.findByText(/A file can be up to 100 MB/)).toBeOnTheScreen();
  });
});
