import {
  hideTable,
  lengthenJournalText,
  LONG_ENTRY_TEXT,
  LONG_PLACE_NAME,
} from '../../support/previewJournal';
import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

const CAPTION = 'Milo met the sea wind for the first time and had opinions.';

/** Saves an entry through the composer and opens its first photo or its video. */
async function openSavedMedia(app: PreviewPage, type: 'Photo' | 'Video', caption = CAPTION) {
  await app.open({ isPlusOwned: true, path: '/composer' });
  await app.tap(type);
  await app.tap('Choose from library');
  await app.getControl(type === 'Photo' ? 'Remove photo 3' : 'Remove video').waitFor();
  await app.page.getByLabel('Caption').fill(caption);
  await app.tap('Save');
  await app.page.getByLabel('Caption').waitFor({ state: 'detached' });
  const entry = await app.page.evaluate(() =>
    window.preview.db
      .selectFrom('entries')
      .select('id')
      .where('text', 'is not', null)
      .orderBy('at', 'desc')
      .executeTakeFirstOrThrow(),
  );
  await app.navigate(`/viewer?entryId=${entry.id}`);
  await app.getControl(`Delete ${type.toLowerCase()}`).waitFor();
}

export const states: ScreenState[] = [
  { name: 'media-viewer-photo', setUp: (app) => openSavedMedia(app, 'Photo') },
  {
    name: 'media-viewer-next-photo',
    async setUp(app) {
      await openSavedMedia(app, 'Photo');
      await app.tap('Next');
    },
  },
  {
    name: 'media-viewer-photo-zoomed',
    async setUp(app) {
      await openSavedMedia(app, 'Photo');
      await app.page.mouse.dblclick(160, 360, { delay: 30 });
      await app.getControl('Delete photo').waitFor({ state: 'detached' });
    },
  },
  { name: 'media-viewer-video', setUp: (app) => openSavedMedia(app, 'Video') },
  {
    name: 'media-viewer-long-content',
    async setUp(app) {
      await openSavedMedia(app, 'Photo', LONG_ENTRY_TEXT);
      await lengthenJournalText(app);
      await app.page.getByRole('heading', { name: LONG_PLACE_NAME }).waitFor();
    },
  },
  {
    name: 'media-viewer-missing-file',
    async setUp(app) {
      await openSavedMedia(app, 'Photo');
      await app.page.evaluate(() =>
        window.preview.db
          .updateTable('entries')
          .set({ media_path: 'media/missing.jpg' })
          .where('type', '=', 'photo')
          .execute(),
      );
      await app.waitForText('This photo could not be shown');
    },
  },
  {
    name: 'media-viewer-error',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await hideTable(app, 'entries');
      await app.navigate('/viewer?entryId=unknown');
      await app.waitForText('This photo or video could not be opened');
    },
  },
];
