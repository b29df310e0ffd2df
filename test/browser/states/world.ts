import { hideTable, lengthenJournalText } from '../../support/previewJournal';
import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

async function openWorldWithPlus(app: PreviewPage) {
  await app.open({ path: '/world', isPlusOwned: true });
  await app.waitForText('first stop');
}

async function openPlaceVisits(app: PreviewPage) {
  await openWorldWithPlus(app);
  await app.tap(/^Harbour Café, .* visits/);
  await app.waitForText('First visit');
}

export const states: ScreenState[] = [
  {
    name: 'world-empty',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/world' });
      await app.waitForText('No places yet');
    },
  },
  {
    name: 'world-free',
    async setUp(app) {
      await app.open({ path: '/world' });
      await app.waitForText('Last 30 days');
    },
  },
  {
    name: 'world-no-recent-places',
    async setUp(app) {
      await app.open({ path: '/world' });
      await app.page.evaluate(() => window.preview.advanceClock(40 * 24 * 3_600_000));
      await app.waitForText('No recent places');
    },
  },
  {
    name: 'world-zoomed-in',
    async setUp(app) {
      await app.open({ path: '/world' });
      await app.tap('Group of 5 places');
    },
  },
  { name: 'world-plus', setUp: openWorldWithPlus },
  {
    name: 'world-country-filter',
    async setUp(app) {
      await openWorldWithPlus(app);
      await app.tap('Portugal');
    },
  },
  {
    name: 'world-list-expanded',
    async setUp(app) {
      await openWorldWithPlus(app);
      await app.tap('Expand the list');
    },
  },
  { name: 'world-place-visits', setUp: openPlaceVisits },
  {
    name: 'world-long-names',
    async setUp(app) {
      await openWorldWithPlus(app);
      await lengthenJournalText(app);
      await app.tap('Expand the list');
      await app.waitForText(/^Confeitaria/);
    },
  },
  {
    name: 'world-place-long-name',
    async setUp(app) {
      await openPlaceVisits(app);
      await lengthenJournalText(app);
      await app.waitForText(/^Confeitaria/);
    },
  },
  {
    name: 'world-place-deleted',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/place/unknown' });
      await app.waitForText('This place is no longer in your journal');
    },
  },
  {
    name: 'world-place-error',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await hideTable(app, 'places');
      await app.navigate('/place/unknown');
      await app.waitForText('This place could not be opened');
    },
  },
  {
    name: 'world-map-unavailable',
    async setUp(app) {
      await openWorldWithPlus(app);
      await app.page.evaluate(() => window.preview.fakeMap.setAvailable(false));
      await app.waitForText('Map unavailable');
    },
  },
  {
    name: 'world-error',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await hideTable(app, 'places');
      await app.navigate('/world');
      await app.waitForText('Your places could not be opened');
    },
  },
];
