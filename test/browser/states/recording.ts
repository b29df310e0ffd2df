import type { LocationPermission } from '../../../src/core/tracking/permissions';
import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

function setPermission(app: PreviewPage, changes: Partial<LocationPermission>) {
  return app.page.evaluate(
    (permission) => window.preview.services.permissions.setLocationPermission(permission),
    changes,
  );
}

function createBannerState(
  name: string,
  changes: Partial<LocationPermission>,
  title: string,
): ScreenState {
  return {
    name: `log-banner-${name}`,
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await setPermission(app, changes);
      await app.waitForText(title);
    },
  };
}

async function turnRecordingOff(app: PreviewPage) {
  await app.open({ journal: 'empty', path: '/settings' });
  await app.tap('Off');
  await app.waitForText('Not recording.');
}

export const states: ScreenState[] = [
  createBannerState('denied', { access: 'denied' }, 'Location is off'),
  createBannerState('while-using', { access: 'whileUsing' }, 'Recording only while open'),
  createBannerState('approximate', { isPrecise: false }, 'Location is approximate'),
  createBannerState('services-off', { areServicesEnabled: false }, 'Your phone’s location is off'),
  {
    name: 'log-banner-off',
    async setUp(app) {
      await turnRecordingOff(app);
      await app.navigate('/');
      await app.waitForText('Recording is off');
    },
  },
  {
    name: 'log-banner-help',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await setPermission(app, { access: 'whileUsing' });
      await app.tap('Change');
      await app.waitForText('Record while the app is closed');
    },
  },
  { name: 'settings-recording-off', setUp: turnRecordingOff },
  {
    name: 'settings-recording-impaired',
    async setUp(app) {
      await app.open({ path: '/settings' });
      await setPermission(app, { access: 'whileUsing' });
      await app.waitForText('Recording only while open');
    },
  },
  {
    name: 'settings-detailed-cost',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/settings' });
      await app.tap('Detailed');
      await app.waitForText('Detailed uses more battery');
    },
  },
  {
    name: 'settings-stop-threshold',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/settings' });
      await app.tap(/^Count a stop after/);
      await app.waitForText('5 minutes');
    },
  },
];
