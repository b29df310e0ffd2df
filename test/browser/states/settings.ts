import type { ScreenState } from '../screenState';

export const states: ScreenState[] = [
  {
    name: 'settings-main',
    async setUp(app) {
      await app.open({ path: '/settings' });
      await app.waitForText('Licences');
    },
  },
  {
    name: 'settings-end',
    async setUp(app) {
      await app.open({ path: '/settings' });
      await app.getControl(/^Delete all data/).scrollIntoViewIfNeeded();
    },
  },
];
