import { createTimelineFile } from '../../support/historyFiles';
import { hideTable } from '../../support/previewJournal';
import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

const HOUR_MS = 3_600_000;
const LAST_VISIT_MS = Date.parse('2027-06-10T09:00:00Z');

interface HistoryDocument {
  name: string;
  content: string;
}

/** Three years of visits to 40 places in Porto, more often in some seasons than in others. */
function createTimeline(): HistoryDocument {
  let startMs = LAST_VISIT_MS;
  const visits = Array.from({ length: 420 }, (_, index) => {
    startMs -= Math.round(24 + index / 6 + 22 * Math.sin(index / 19)) * HOUR_MS;
    const coordinate = {
      latitude: 41.14 + (index % 8) * 0.004,
      longitude: -8.63 + (index % 5) * 0.006,
    };
    return { coordinate, startMs, endMs: startMs + HOUR_MS };
  });
  return { name: 'Timeline.json', content: createTimelineFile(visits) };
}

const TIMELINE = createTimeline();

async function chooseFiles(app: PreviewPage, documents: HistoryDocument[]) {
  await app.page.evaluate(
    (result) => window.preview.services.documentPicker.setNextResult(result),
    documents,
  );
  await app.tap('Choose files');
}

async function openPreview(app: PreviewPage, { documents = [TIMELINE], isPlusOwned = true } = {}) {
  await app.open({ journal: 'empty', isPlusOwned, path: '/import/history' });
  await chooseFiles(app, documents);
  await app.getControl('Choose other files').waitFor();
}

/** From now on, reading staged points waits until `resume-import` is dispatched, or fails. */
function interceptStagedPoints(app: PreviewPage, behaviour: 'wait' | 'fail') {
  return app.page.evaluate((selectedBehaviour) => {
    const { sqlite } = window.preview.services;
    const open = sqlite.open;
    sqlite.open = async (path) => {
      const connection = await open(path);
      return {
        ...connection,
        async execute(sql, parameters) {
          if (sql.includes('json_group_array')) {
            if (selectedBehaviour === 'fail') throw new Error('database or disk is full');
            await new Promise((resolve) => addEventListener('resume-import', resolve));
          }
          return connection.execute(sql, parameters);
        },
      };
    };
  }, behaviour);
}

async function startInterruptedImport(app: PreviewPage, behaviour: 'wait' | 'fail') {
  await app.open({ journal: 'empty', isPlusOwned: true, path: '/import/history' });
  await interceptStagedPoints(app, behaviour);
  await chooseFiles(app, [TIMELINE]);
  await app.tap('Import');
  await app.waitForText(behaviour === 'wait' ? '98%' : 'The import could not finish');
}

async function completeImport(app: PreviewPage) {
  await openPreview(app);
  await app.tap('Import');
  await app.waitForText('Import complete');
}

async function openPastImports(app: PreviewPage) {
  await completeImport(app);
  await app.tap('Done');
  await app.navigate('/import');
  await app.waitForText('Past imports');
}

export const states: ScreenState[] = [
  {
    name: 'import-sources',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/import' });
      await app.waitForText('Location history');
    },
  },
  { name: 'import-past-imports', setUp: openPastImports },
  {
    name: 'import-undo-confirmation',
    async setUp(app) {
      await openPastImports(app);
      await app.tap(/^Undo the import/);
      await app.waitForText('Undo this import?');
    },
  },
  {
    name: 'history-import-instructions',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/import/history' });
      await app.waitForText('Export from Google Maps');
    },
  },
  {
    name: 'history-import-reading',
    async setUp(app) {
      await app.open({ journal: 'empty', path: '/import/history' });
      await app.page.evaluate(() => {
        const { fileStore } = window.preview.services;
        const openReader = fileStore.openReader;
        // The second file never opens.
        fileStore.openReader = (uri) => {
          fileStore.openReader = () => new Promise(() => undefined);
          return openReader(uri);
        };
      });
      await chooseFiles(app, [TIMELINE, TIMELINE]);
      await app.waitForText('30%');
    },
  },
  { name: 'history-import-preview', setUp: (app) => openPreview(app) },
  { name: 'history-import-locked-range', setUp: (app) => openPreview(app, { isPlusOwned: false }) },
  {
    name: 'history-import-partial-file',
    setUp: (app) =>
      openPreview(app, {
        documents: [{ ...TIMELINE, content: TIMELINE.content.slice(0, 90_000) }],
      }),
  },
  {
    name: 'history-import-unsupported-file',
    setUp: (app) =>
      openPreview(app, {
        documents: [{ name: 'Timeline Edits.json', content: '{"timelineEdits": []}' }],
      }),
  },
  {
    name: 'history-import-nothing-found',
    setUp: (app) =>
      openPreview(app, {
        documents: [{ name: 'Planned route.gpx', content: '<gpx><rte/></gpx>' }],
      }),
  },
  {
    name: 'history-import-low-storage',
    async setUp(app) {
      await openPreview(app);
      await app.page.evaluate(() => window.preview.services.fileStore.setFreeBytes(150_000_000));
      await app.tap('Import');
      await app.waitForText('This phone is low on space');
    },
  },
  { name: 'history-import-importing', setUp: (app) => startInterruptedImport(app, 'wait') },
  {
    name: 'history-import-cancelled',
    async setUp(app) {
      await startInterruptedImport(app, 'wait');
      await app.tap('Cancel import');
      await app.page.evaluate(() => dispatchEvent(new Event('resume-import')));
      await app.waitForText('Import cancelled');
    },
  },
  { name: 'history-import-failed', setUp: (app) => startInterruptedImport(app, 'fail') },
  { name: 'history-import-done', setUp: completeImport },
  {
    name: 'import-error',
    async setUp(app) {
      await app.open({ journal: 'empty' });
      await hideTable(app, 'import_jobs');
      await app.navigate('/import');
      await app.waitForText('Past imports could not be opened');
    },
  },
  {
    name: 'history-import-leave-question',
    async setUp(app) {
      await startInterruptedImport(app, 'wait');
      await app.tap('Back');
      await app.waitForText('Stop importing?');
    },
  },
];
