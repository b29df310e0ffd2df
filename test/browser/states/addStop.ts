import { hideTable } from '../../support/previewJournal';
import type { ScreenState } from '../screenState';

const PAST_STOP_PATH = '/add-stop?day=2027-05-23';

export const states: ScreenState[] = [
  {
    name: 'add-stop-waiting',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await app.page.evaluate(() => {
        window.preview.services.locationTracker.getCurrentPoint = () => new Promise(() => {});
      });
      await app.navigate('/add-stop');
      await app.waitForText('Finding where you are');
    },
  },
  {
    name: 'add-stop-pick-on-map',
    async setUp(app) {
      await app.open();
      await app.page.evaluate(() => window.preview.services.locationTracker.setPosition(null));
      await app.navigate('/add-stop');
      await app.waitForText('Your location isn’t available');
    },
  },
  {
    name: 'add-stop-first-stop',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await app.page.evaluate(() => window.preview.services.locationTracker.setPosition(null));
      await app.navigate('/add-stop');
      await app.waitForText('Zoom in to place the pin');
    },
  },
  {
    name: 'add-stop-past-position',
    async setUp(app) {
      await app.open({ path: PAST_STOP_PATH });
      await app.waitForText('Choose times');
    },
  },
  {
    name: 'add-stop-past-times',
    async setUp(app) {
      await app.open({ path: PAST_STOP_PATH });
      await app.tap('Choose times');
      await app.waitForText('When were you here?');
    },
  },
  {
    name: 'add-stop-discard',
    async setUp(app) {
      await app.open({ path: PAST_STOP_PATH });
      await app.tap('Choose times');
      const nameField = app.page.getByLabel('Name (optional)');
      await nameField.fill('Picnic by the lake');
      await app.tap('Close');
      await nameField.waitFor({ state: 'detached' });
      await app.tap('Close');
      await app.waitForText('Discard the name?');
    },
  },
  {
    name: 'add-stop-error',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await hideTable(app, 'stops');
      await app.navigate(PAST_STOP_PATH);
      await app.waitForText('The map could not be opened');
    },
  },
];
