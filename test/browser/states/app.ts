import type { ScreenState } from '../screenState';

export const states: ScreenState[] = [
  {
    name: 'app-unknown-link',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/no-such-page' });
      await app.waitForText('This link leads nowhere');
    },
  },
  {
    name: 'app-database-error',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await app.page.evaluate(() => {
        const { database, fileStore } = window.preview.services;
        return new Promise((resolve) => {
          // The operation never ends, so the page cannot write the database again.
          void database.runWhileClosed(async () => {
            await fileStore.writeText('journal/journal.db', 'not a database '.repeat(100));
            await new Promise(() => resolve(undefined));
          });
        });
      });
      await app.page.reload();
      await app.waitForText('Your journal could not be opened');
    },
  },
  {
    name: 'app-unexpected-error',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await app.page.evaluate(() => {
        const { locale } = window.preview.services;
        const settings = { ...locale.getSettings(), languageTag: 'not a language tag' };
        locale.getSettings = () => settings;
        window.preview.reopenApp();
      });
      await app.waitForText('Something went wrong');
    },
  },
];
