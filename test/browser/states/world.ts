import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

async function openWorldWithPlus(app: PreviewPage) {
  await app.open({ path: '/world', isPlusOwned: true });
  await app.waitForText('first stop');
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
  {
    name: 'world-place-visits',
    async setUp(app) {
      await openWorldWithPlus(app);
      await app.tap(/^Harbour Café, .* visits/);
      await app.waitForText('First visit');
    },
  },
];
