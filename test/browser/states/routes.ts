import { hideTable, lengthenJournalText } from '../../support/previewJournal';
import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

async function openRoutes(app: PreviewPage) {
  await app.open({ path: '/routes' });
  await app.waitForText('travelled');
}

export const states: ScreenState[] = [
  { name: 'routes-day', setUp: openRoutes },
  {
    name: 'routes-selected-stop',
    async setUp(app) {
      await openRoutes(app);
      await app.tap(/^Stop 2,/);
    },
  },
  {
    name: 'routes-list-expanded',
    async setUp(app) {
      await openRoutes(app);
      await app.tap('Expand the list');
    },
  },
  {
    name: 'routes-round-trip',
    async setUp(app) {
      await openRoutes(app);
      await app.tap('Previous day');
      await app.waitForText('Bolhão Food Market');
    },
  },
  {
    name: 'routes-stops-without-points',
    async setUp(app) {
      await openRoutes(app);
      await app.page.evaluate(() =>
        window.preview.db
          .deleteFrom('points')
          .execute()
          .then(() => undefined),
      );
    },
  },
  {
    name: 'routes-calendar',
    async setUp(app) {
      await openRoutes(app);
      await app.tap('Today, choose a day');
      await app.waitForText('June 2027');
    },
  },
  {
    name: 'routes-nothing-recorded',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/routes' });
      await app.waitForText('Nothing recorded this day.');
    },
  },
  {
    name: 'routes-map-unavailable',
    async setUp(app) {
      await openRoutes(app);
      await app.page.evaluate(() => window.preview.fakeMap.setAvailable(false));
      await app.waitForText('Map unavailable');
    },
  },
  {
    name: 'routes-long-names',
    async setUp(app) {
      await openRoutes(app);
      await lengthenJournalText(app);
      await app.waitForText(/^Confeitaria/);
    },
  },
  {
    name: 'routes-error',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await hideTable(app, 'points');
      await app.navigate('/routes');
      await app.waitForText('This day could not be opened');
    },
  },
];
