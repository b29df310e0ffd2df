import { screen, waitFor } from '@testing-library/react-native';
import { listAllEntries, saveEntry } from '../../../test/support/composer';
import { buildDraft } from '../../../test/support/drafts';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { TEST_NOW_MS } from '../../../test/support/testJournal';
import type { UnfinishedCapture } from '../../core/entries/draft';
import { listDrafts, storeDraft } from '../../core/entries/draftStore';
import { MAX_VOICE_SECONDS } from '../../core/entries/entryLimits';

const VOICE_CAPTURE = { type: 'voice', fileName: 'recording1.aac' } as const;
const PHOTO_CAPTURE = { type: 'photo', startedAtMs: TEST_NOW_MS } as const;

let services: Awaited<ReturnType<typeof createTestServices>>;
beforeEach(async () => {
  services = await createTestServices({ isPlusOwned: true });
});

async function listStoredCaptures() {
  return (await listDrafts(services.db)).map((draft) => draft.unfinishedCapture);
}

async function restartAfterKill(unfinishedCapture: UnfinishedCapture, text = '') {
  await storeDraft(services.db, buildDraft({ text, unfinishedCapture }), TEST_NOW_MS);
  await renderApp(services);
}

describe('during a capture', () => {
  test('the stored draft names the recording', async () => {
    const startRecording = jest.spyOn(services.audioRecorder, 'startRecording');
    await renderApp(services, '/composer');

    await pressButton('Voice');
    await screen.findByLabelText('Stop recording');

    const { fileName } = await startRecording.mock.results[0]!.value;
    await waitFor(async () =>
      expect(await listStoredCaptures()).toEqual([{ type: 'voice', fileName }]),
    );
  });

  test('the stored draft names the camera capture', async () => {
    jest.spyOn(services.mediaPicker, 'pickPhotos').mockReturnValue(new Promise(() => {}));
    await renderApp(services, '/composer');

    await pressButton('Photo');
    await pressButton('Take a photo');

    await waitFor(async () => expect(await listStoredCaptures()).toEqual([PHOTO_CAPTURE]));
  });

  test('a camera that fails leaves no draft', async () => {
    services.mediaPicker.setNextResult(new Error('Activity error'));
    await renderApp(services, '/composer');

    await pressButton('Photo');
    await pressButton('Take a photo');
    await screen.findByText('That could not be opened');

    await waitFor(async () => expect(await listDrafts(services.db)).toEqual([]));
  });
});

describe('after a kill', () => {
  test('Log offers the unfinished voice note', async () => {
    await restartAfterKill(VOICE_CAPTURE);

    expect(await screen.findByText('A voice note that was not saved')).toBeOnTheScreen();
  });

  test('the recording is saved with its caption', async () => {
    await services.audioRecorder.abandonRecording('recording1.aac', 42);
    await restartAfterKill(VOICE_CAPTURE, 'Church bells');

    await pressButton('Continue');
    await screen.findByLabelText('Remove voice note');
    await saveEntry();

    expect(await listAllEntries(services.db)).toMatchObject([
      { type: 'voice', text: 'Church bells', durationSeconds: 42 },
    ]);
  });

  test('a recording slightly past the limit is recovered', async () => {
    await services.audioRecorder.abandonRecording('recording1.aac', MAX_VOICE_SECONDS + 2);
    await restartAfterKill(VOICE_CAPTURE);

    await pressButton('Continue');

    expect(await screen.findByLabelText('Remove voice note')).toBeOnTheScreen();
  });

  test('the photo replaces the capture in the stored draft', async () => {
    await restartAfterKill(PHOTO_CAPTURE);

    await pressButton('Continue');

    await waitFor(async () =>
      expect(await listDrafts(services.db)).toMatchObject([
        { unfinishedCapture: null, attachments: [{ type: 'photo' }] },
      ]),
    );
  });

  test('a photo whose copy fails stays recoverable', async () => {
    jest.spyOn(services.fileStore, 'copyFromUri').mockRejectedValue(new Error('ENOSPC'));
    await restartAfterKill(PHOTO_CAPTURE);

    await pressButton('Continue');
    await screen.findByText('That could not be added');

    expect(await listStoredCaptures()).toEqual([PHOTO_CAPTURE]);
  });

  test('a recording that cannot be read stays recoverable', async () => {
    jest.spyOn(services.audioRecorder, 'findRecording').mockRejectedValue(new Error('EIO'));
    await restartAfterKill(VOICE_CAPTURE);

    await pressButton('Continue');
    await screen.findByText('That could not be opened');

    expect(await listStoredCaptures()).toEqual([VOICE_CAPTURE]);
  });

  test('a capture that left no file is explained', async () => {
    await restartAfterKill(VOICE_CAPTURE);

    await pressButton('Continue');

    expect(await screen.findByText(/^No photo or recording was found/)).toBeOnTheScreen();
  });
});
