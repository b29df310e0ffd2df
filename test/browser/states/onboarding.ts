import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

async function openPrivacy(app: PreviewPage) {
  await app.open({ journal: 'fresh' });
  await app.tap('Continue');
  await app.waitForText('Yours alone.');
}

async function openLocationRequest(app: PreviewPage) {
  await openPrivacy(app);
  await app.tap('Continue');
  await app.waitForText('Let it notice where you stop.');
}

export const states: ScreenState[] = [
  {
    name: 'onboarding-introduction',
    async setUp(app) {
      await app.open({ journal: 'fresh' });
      await app.waitForText('A journal that keeps itself.');
    },
  },
  { name: 'onboarding-privacy', setUp: openPrivacy },
  { name: 'onboarding-location-request', setUp: openLocationRequest },
  {
    name: 'onboarding-notification-request',
    async setUp(app) {
      await openLocationRequest(app);
      await app.tap('Allow location');
      await app.waitForText('A nudge, once in a while.');
    },
  },
  {
    name: 'onboarding-location-denied',
    async setUp(app) {
      await openLocationRequest(app);
      await app.page.evaluate(() => window.preview.services.permissions.setPromptAnswer('denied'));
      await app.tap('Allow location');
      await app.waitForText('Location is off');
    },
  },
];
