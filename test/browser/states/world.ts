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
