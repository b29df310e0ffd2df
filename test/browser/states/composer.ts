import type { Draft } from '../../../src/core/entries/draft';
import {
  hideTable,
  lengthenJournalText,
  LONG_ENTRY_TEXT,
  LONG_PLACE_NAME,
} from '../../support/previewJournal';
import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

const NOTE = 'Window seat. Cardamom buns straight from the oven, and rain on the tram lines.';

async function openComposer(app: PreviewPage, { isPlusOwned = true } = {}) {
  await app.open({ isPlusOwned, path: '/composer' });
  await app.getControl(/^Place: /).waitFor();
}

async function writeNote(app: PreviewPage) {
  await openComposer(app, { isPlusOwned: false });
  await app.page.getByLabel('Entry text').fill(NOTE);
  await app.page.getByLabel('Tags', { exact: true }).fill('lunch, summer,');
}

async function startRecording(app: PreviewPage) {
  await openComposer(app);
  await app.tap('Voice');
  await app.getControl('Stop recording').waitFor();
  await app.page.evaluate(() => {
    const { clock } = window.preview.services;
    // Chromium drops a colour scheme change while the panel renders, so the clock stands still.
    const nowMs = clock.getNowMs() + 42_000;
    clock.getNowMs = () => nowMs;
  });
  await app.waitForText(/^0:[45]\d$/);
}

/** Opens the draft of a recording that a kill ended. With null, the recorder left no audio. */
async function openKilledRecording(app: PreviewPage, recordedSeconds: number | null) {
  await app.open({ isPlusOwned: true });
  await app.page.evaluate(async (durationSeconds) => {
    const { db, services } = window.preview;
    const draft: Draft = {
      id: 'draft1',
      editedEntryIds: [],
      stopId: null,
      momentMs: services.clock.getNowMs(),
      timeZone: services.clock.getTimeZone(),
      text: 'The bells at noon',
      tags: [],
      tagInput: '',
      attachments: [],
      unfinishedCapture: { type: 'voice', fileName: 'recording1.aac' },
    };
    await db
      .insertInto('entry_drafts')
      .values({ id: draft.id, content: JSON.stringify(draft), updated_at: draft.momentMs })
      .execute();
    if (durationSeconds !== null) {
      await services.audioRecorder.abandonRecording('recording1.aac', durationSeconds);
    }
  }, recordedSeconds);
  await app.tap('Continue');
}

async function openEditor(app: PreviewPage) {
  await app.open();
  const entry = await app.page.evaluate(() =>
    window.preview.db
      .selectFrom('entries')
      .select('id')
      .where('type', '=', 'text')
      .orderBy('at', 'desc')
      .executeTakeFirstOrThrow(),
  );
  await app.navigate(`/composer?entryId=${entry.id}`);
  await app.waitForText('Edit entry');
}

async function addFile(app: PreviewPage, sizeBytes?: number) {
  await openComposer(app);
  await app.page.evaluate(
    (reportedBytes) =>
      window.preview.services.documentPicker.setNextResult([
        {
          name: 'Ferry tickets.pdf',
          mimeType: 'application/pdf',
          content: '%'.repeat(184_000),
          sizeBytes: reportedBytes,
        },
      ]),
    sizeBytes,
  );
  await app.tap('File');
}

export const states: ScreenState[] = [
  { name: 'composer-text', setUp: writeNote },
  { name: 'composer-locked-types', setUp: (app) => openComposer(app, { isPlusOwned: false }) },
  {
    name: 'composer-photo',
    async setUp(app) {
      await openComposer(app);
      await app.tap('Photo');
      await app.tap('Choose from library');
      await app.getControl('Remove photo 3').waitFor();
      await app.page
        .getByLabel('Caption')
        .fill('Milo met the sea wind for the first time and had opinions.');
    },
  },
  { name: 'composer-voice-recording', setUp: startRecording },
  {
    name: 'composer-voice-recorded',
    async setUp(app) {
      await startRecording(app);
      await app.tap('Stop recording');
      await app.page
        .getByRole('slider')
        .last()
        .click({ position: { x: 60, y: 20 } });
    },
  },
  {
    name: 'composer-voice-interrupted',
    async setUp(app) {
      await startRecording(app);
      await app.page.evaluate(() => window.preview.services.audioRecorder.interrupt());
      await app.getControl('Remove voice note').waitFor();
    },
  },
  {
    name: 'composer-voice-recovered',
    async setUp(app) {
      await openKilledRecording(app, 42);
      await app.getControl('Remove voice note').waitFor();
    },
  },
  {
    name: 'composer-capture-lost',
    async setUp(app) {
      await openKilledRecording(app, null);
      await app.waitForText(/^No photo or recording was found/);
    },
  },
  {
    name: 'composer-video',
    async setUp(app) {
      await openComposer(app);
      await app.page.evaluate(() =>
        window.preview.services.mediaPicker.setNextResult({ artworks: ['sunset'] }),
      );
      await app.tap('Video');
      await app.tap('Record a video');
      await app.getControl('Remove video').waitFor();
    },
  },
  {
    name: 'composer-file',
    async setUp(app) {
      await addFile(app);
      await app.getControl('Remove file').waitFor();
    },
  },
  {
    name: 'composer-limit-exceeded',
    async setUp(app) {
      await openComposer(app);
      await app.page.getByLabel('Entry text').fill(`${NOTE} `.repeat(128));
      await app.waitForText(/Shorten it to save/);
    },
  },
  {
    name: 'composer-file-too-large',
    async setUp(app) {
      await addFile(app, 240_000_000);
      await app.waitForText('That file is too large');
    },
  },
  {
    name: 'composer-permission-denied',
    async setUp(app) {
      await openComposer(app);
      await app.page.evaluate(() =>
        window.preview.services.audioRecorder.setPermissionGranted(false),
      );
      await app.tap('Voice');
      await app.waitForText('Microphone access is off');
    },
  },
  {
    name: 'composer-low-storage',
    async setUp(app) {
      await openComposer(app);
      await app.page.evaluate(() => window.preview.services.fileStore.setFreeBytes(120_000_000));
      await app.tap('Video');
      await app.waitForText('Your phone is almost full');
    },
  },
  {
    name: 'composer-time-override',
    async setUp(app) {
      await writeNote(app);
      await app.tap(/^Time: /);
      await app.waitForText('When was this?');
    },
  },
  {
    name: 'composer-choose-stop',
    async setUp(app) {
      await writeNote(app);
      await app.tap(/^Place: /);
      await app.waitForText('Where was this?');
    },
  },
  { name: 'composer-editing', setUp: openEditor },
  {
    name: 'composer-discard-confirmation',
    async setUp(app) {
      await writeNote(app);
      await app.tap('Cancel');
      await app.waitForText('Discard this entry?');
    },
  },
  {
    name: 'composer-delete-confirmation',
    async setUp(app) {
      await openEditor(app);
      await app.tap('Delete entry');
      await app.waitForText('Delete this entry?');
    },
  },
  {
    name: 'composer-unfinished-draft',
    async setUp(app) {
      await writeNote(app);
      await app.page.evaluate(() => window.preview.router.push('/composer'));
      await app.waitForText('Unfinished entry');
    },
  },
  {
    name: 'composer-long-content',
    async setUp(app) {
      await openComposer(app);
      await lengthenJournalText(app);
      await app.page.getByLabel('Entry text').fill(LONG_ENTRY_TEXT.slice(0, 250));
      await app.page.getByLabel('Tags', { exact: true }).fill(`lunch, ${'w'.repeat(30)},`);
      await app.getControl(`Place: ${LONG_PLACE_NAME}`).waitFor();
    },
  },
  {
    name: 'composer-save-failed',
    async setUp(app) {
      await writeNote(app);
      await hideTable(app, 'entry_tags');
      await app.tap('Save');
      await app.waitForText('This entry could not be saved');
    },
  },
  {
    name: 'composer-error',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await hideTable(app, 'entries');
      await app.navigate('/composer?entryId=unknown');
      await app.waitForText('This entry could not be opened');
    },
  },
];
