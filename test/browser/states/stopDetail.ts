import {
  hideTable,
  lengthenJournalText,
  lengthenTagsAndFileNames,
  LONG_PLACE_NAME,
} from '../../support/previewJournal';
import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

const MARKET = 'Bolhão Food Market';
const GARDENS = 'Crystal Palace Gardens';

async function openStop(app: PreviewPage, placeName: string) {
  await app.open({ isPlusOwned: true });
  await app.openStop(placeName);
  await app.waitForText('Arrived');
}

async function chooseAction(app: PreviewPage, placeName: string, action: string | RegExp) {
  await openStop(app, placeName);
  await app.tap('Edit stop');
  await app.tap(action);
}

/** Opens Stop detail at the first entry of this type. */
async function openFirstEntry(app: PreviewPage, type: 'video' | 'file') {
  const entry = await app.page.evaluate(
    (entryType) =>
      window.preview.db
        .selectFrom('entries')
        .select(['id', 'stop_id'])
        .where('type', '=', entryType)
        .executeTakeFirstOrThrow(),
    type,
  );
  await app.navigate(`/stop/${entry.stop_id}?entryId=${entry.id}`);
  await app.page.getByTestId('highlighted-entry').waitFor();
}

/** Brings two places of the sample journal within walking distance of the market. */
function movePlacesNearMarket(app: PreviewPage) {
  return app.page.evaluate(async () => {
    const places = window.preview.db.updateTable('places');
    await places.set({ lat: 41.1497, lon: -8.6074 }).where('name', '=', 'Harbour Café').execute();
    await places
      .set({ lat: 41.1485, lon: -8.6085 })
      .where('name', '=', 'Photography Museum')
      .execute();
  });
}

export const states: ScreenState[] = [
  { name: 'stop-detail-entries', setUp: (app) => openStop(app, MARKET) },
  {
    name: 'stop-detail-scrolled-to-entry',
    async setUp(app) {
      await app.open({ isPlusOwned: true });
      await openFirstEntry(app, 'video');
    },
  },
  { name: 'stop-detail-no-entries', setUp: (app) => openStop(app, 'Senate Square') },
  { name: 'stop-detail-open', setUp: (app) => openStop(app, 'Harbour Café') },
  {
    name: 'stop-detail-unnamed',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await app.page.evaluate(() => {
        window.preview.setOnline(false);
        window.preview.services.locationTracker.setPosition({
          latitude: 41.1496,
          longitude: -8.611,
        });
      });
      await app.navigate('/add-stop');
      await app.waitForText('Portugal · No name yet');
    },
  },
  {
    name: 'stop-detail-menu',
    async setUp(app) {
      await openStop(app, GARDENS);
      await app.tap('Edit stop');
    },
  },
  {
    name: 'stop-detail-rename',
    async setUp(app) {
      await openStop(app, MARKET);
      await movePlacesNearMarket(app);
      await app.tap(`${MARKET}, rename`);
      await app.waitForText('Or was it a place nearby?');
    },
  },
  { name: 'stop-detail-edit-times', setUp: (app) => chooseAction(app, GARDENS, 'Edit times') },
  {
    name: 'stop-detail-times-overlap',
    async setUp(app) {
      await chooseAction(app, GARDENS, 'Edit times');
      await app.tap(/^Left: /);
      await app.tap('One hour later');
      await app.tap('Done');
      await app.tap('Save times');
      await app.waitForText('These times overlap');
    },
  },
  {
    name: 'stop-detail-merge',
    async setUp(app) {
      await chooseAction(app, GARDENS, 'Merge with another stop');
      await app.tap(/^The stop after/i);
    },
  },
  { name: 'stop-detail-split', setUp: (app) => chooseAction(app, MARKET, 'Split in two') },
  {
    name: 'stop-detail-move-pin',
    async setUp(app) {
      await chooseAction(app, GARDENS, 'Move the pin');
      await app.waitForText('Save position');
    },
  },
  { name: 'stop-detail-remove', setUp: (app) => chooseAction(app, GARDENS, /^I didn’t stop here/) },
  { name: 'stop-detail-delete', setUp: (app) => chooseAction(app, GARDENS, /^Delete stop/) },
  {
    name: 'stop-detail-missing-media',
    async setUp(app) {
      await app.open({ isPlusOwned: true });
      await app.page.evaluate(() =>
        window.preview.db
          .updateTable('entries')
          .set({ media_path: 'media/missing.bin', thumbnail_path: 'media/missing.jpg' })
          .where('type', '!=', 'text')
          .execute(),
      );
      await app.openStop('Harbour Café');
      await app.waitForText('Photo missing');
    },
  },
  {
    name: 'stop-detail-not-found',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/stop/unknown' });
      await app.waitForText('This stop is no longer here');
    },
  },
  {
    name: 'stop-detail-long-content',
    async setUp(app) {
      await openStop(app, 'Harbour Café');
      await lengthenJournalText(app);
      await lengthenTagsAndFileNames(app);
      await app.getControl(`${LONG_PLACE_NAME}, rename`).waitFor();
    },
  },
  {
    name: 'stop-detail-long-file-name',
    async setUp(app) {
      await app.open();
      await lengthenJournalText(app);
      await lengthenTagsAndFileNames(app);
      await openFirstEntry(app, 'file');
    },
  },
  {
    name: 'stop-detail-error',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await hideTable(app, 'stops');
      await app.navigate('/stop/unknown');
      await app.waitForText('This stop could not be opened');
    },
  },
];
