import {
  hideTable,
  lengthenJournalText,
  lengthenTagsAndFileNames,
  LONG_PLACE_NAME,
} from '../../support/previewJournal';
import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

/** Records a walk away from the café, a point a minute. */
async function walkAway(app: PreviewPage, minuteCount: number) {
  await app.page.evaluate(async (count) => {
    const { clock, locationTracker } = window.preview.services;
    for (let minute = 1; minute <= count; minute++) {
      clock.advanceBy(60_000);
      const position = {
        latitude: 41.1407 + minute * 0.0005,
        longitude: -8.6118 + minute * 0.0006,
      };
      locationTracker.setPosition(position);
      await locationTracker.emitEvents([
        { kind: 'point', ...position, accuracyMeters: 10, recordedAtMs: clock.getNowMs() },
      ]);
    }
  }, minuteCount);
  await app.waitForText('Moving');
}

async function scrollToEnd(app: PreviewPage) {
  await app.waitForText('Here now');
  await app.page.mouse.move(160, 400);
  for (let step = 0; step < 3; step++) {
    await app.page.mouse.wheel(0, 3000);
    await app.page.waitForTimeout(200);
  }
}

export const states: ScreenState[] = [
  {
    name: 'log-empty',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await app.waitForText('No stops yet today.');
    },
  },
  {
    name: 'log-at-stop',
    async setUp(app) {
      await app.open();
      await app.waitForText('Here now');
    },
  },
  {
    name: 'log-moving',
    async setUp(app) {
      await app.open();
      await walkAway(app, 8);
    },
  },
  {
    name: 'log-full-day',
    async setUp(app) {
      await app.open({ path: '/?day=2027-06-11' });
      await app.waitForText('Best sardines yet');
    },
  },
  {
    name: 'log-continuing-stop',
    async setUp(app) {
      await app.open();
      await app.page.evaluate(() => window.preview.advanceClock(10 * 3_600_000));
      await app.waitForText('Continuing · still here');
    },
  },
  {
    name: 'log-coordinates',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await app.page.evaluate(async () => {
        window.preview.setOnline(false);
        await window.preview.playScriptedDay();
      });
      await app.waitForText(/^41\.14/);
    },
  },
  {
    name: 'log-entry-without-stop',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await app.tap('Add entry');
      await app.page.getByLabel('Entry text').fill('On the train north. Vineyards on both sides.');
      await app.tap('Save');
      await app.getControl('Add an earlier stop').waitFor();
    },
  },
  {
    name: 'log-past-day',
    async setUp(app) {
      await app.open({ path: '/?day=2026-06-12' });
      await app.waitForText('Pine forest trail');
    },
  },
  {
    name: 'log-past-day-empty',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/?day=2027-06-02' });
      await app.waitForText('Nothing recorded this day.');
    },
  },
  {
    name: 'log-on-this-day',
    async setUp(app) {
      await app.open();
      await scrollToEnd(app);
      await app.waitForText('1 year ago');
    },
  },
  {
    name: 'log-calendar',
    async setUp(app) {
      await app.open();
      await app.tap('Choose a day');
      await app.getControl(/11 June, recorded/).waitFor();
    },
  },
  {
    name: 'log-long-content',
    async setUp(app) {
      await app.open();
      await lengthenJournalText(app);
      await lengthenTagsAndFileNames(app);
      await app.waitForText(LONG_PLACE_NAME);
    },
  },
  {
    name: 'log-long-date',
    async setUp(app) {
      await app.open({ path: '/?day=2026-09-23' });
      await app.waitForText('Wednesday');
    },
  },
  {
    name: 'log-calendar-months',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await app.tap('Choose a day');
      await app.tap(/choose a month and year/);
      await app.getControl('Previous year').waitFor();
    },
  },
  {
    name: 'log-error',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await hideTable(app, 'stops');
      await app.tap('Previous day');
      await app.waitForText('This day could not be opened');
    },
  },
];
