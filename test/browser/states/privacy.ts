import type { AuthenticationOutcome } from '../../../src/core/lock/deviceAuthenticator';
import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

async function lockApp(app: PreviewPage, promptOutcome: AuthenticationOutcome) {
  await app.open({ journal: 'empty', path: '/settings' });
  await app.tap('App lock');
  await app.page.waitForFunction(() =>
    window.preview.services.deviceAuthenticator.isAppSwitcherProtected(),
  );
  await app.page.evaluate((outcome) => {
    window.preview.services.deviceAuthenticator.setOutcome(outcome);
    window.preview.reopenApp();
  }, promptOutcome);
  await app.waitForText('Your journal is locked');
}

export const states: ScreenState[] = [
  {
    name: 'settings-what-leaves-this-phone',
    async setUp(app) {
      await app.open({ path: '/privacy' });
      await app.waitForText('Lookups sent so far');
    },
  },
  {
    name: 'settings-name-lookups-off',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/privacy' });
      await app.tap('Look up place names');
      await app.waitForText('New places show their coordinates');
      await app.page.getByText('Lookups sent so far').evaluate((row) => row.scrollIntoView());
    },
  },
  {
    name: 'settings-licences',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/licences' });
      await app.waitForText('Natural Earth');
    },
  },
  {
    name: 'settings-library-licence',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/licences' });
      await app.page
        .getByText('Libraries', { exact: true })
        .evaluate((title) => title.scrollIntoView());
      await app.tap(/^@babel\/runtime/);
      await app.waitForText('Permission is hereby granted');
    },
  },
  { name: 'app-locked', setUp: (app) => lockApp(app, 'cancelled') },
  { name: 'app-locked-no-passcode', setUp: (app) => lockApp(app, 'no_passcode') },
];
