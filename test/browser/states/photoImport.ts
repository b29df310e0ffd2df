import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

const IMPORT_BUTTON = /^Import \d+ photos$/;

/** `prepareFakes` runs in the page. */
async function openRange(app: PreviewPage, prepareFakes: () => void = () => undefined) {
  await app.open({ journal: 'empty', path: '/import/photos' });
  await app.waitForText('Turn photos into stops');
  await app.page.evaluate(prepareFakes);
}

async function scanPhotos(app: PreviewPage, prepareFakes?: () => void) {
  await openRange(app, prepareFakes);
  await app.tap('Find photos');
}

async function startImport(app: PreviewPage, prepareFakes?: () => void) {
  await scanPhotos(app, prepareFakes);
  await app.tap(IMPORT_BUTTON);
}

/** Holds the 13th photo until the page gets a `resume-copy` event. Each photo takes two JPEGs. */
function pauseCopying() {
  const { imageProcessor } = window.preview.services;
  const { createJpeg } = imageProcessor;
  let callCount = 0;
  imageProcessor.createJpeg = async (uri, options) => {
    if (++callCount === 25)
      await new Promise((resolve) => addEventListener('resume-copy', resolve));
    return createJpeg(uri, options);
  };
}

function pauseSecondPage() {
  const { photoLibrary } = window.preview.services;
  const { listPhotos } = photoLibrary;
  photoLibrary.listPhotos = async (query) =>
    query.cursor === null
      ? { ...(await listPhotos(query)), totalCount: 56, nextCursor: 'next' }
      : new Promise(() => undefined);
}

function createState(
  name: string,
  reachState: (app: PreviewPage) => Promise<void>,
  expectedText: string | RegExp,
): ScreenState {
  return {
    name: `import-photos-${name}`,
    async setUp(app) {
      await reachState(app);
      await app.waitForText(expectedText);
    },
  };
}

export const states: ScreenState[] = [
  createState('range', openRange, 'Find photos'),
  createState(
    'locked-range',
    async (app) => {
      await openRange(app);
      await app.tap('Past year, needs Plus');
    },
    'Older photos need Plus',
  ),
  createState(
    'access-denied',
    (app) => scanPhotos(app, () => window.preview.services.photoLibrary.setAccess('denied')),
    'Photo access is off',
  ),
  createState(
    'limited-access',
    (app) => scanPhotos(app, () => window.preview.services.photoLibrary.setAccess('limited', 8)),
    'Selected photos only',
  ),
  createState(
    'locations-withheld',
    (app) => scanPhotos(app, () => window.preview.services.photoLibrary.setLocationsWithheld(true)),
    'No photo locations',
  ),
  createState('scanning', (app) => scanPhotos(app, pauseSecondPage), /^4\d%$/),
  createState(
    'scan-error',
    (app) =>
      scanPhotos(app, () => {
        window.preview.services.photoLibrary.listPhotos = () => Promise.reject(new Error('EIO'));
      }),
    'Your photos could not be read',
  ),
  createState('preview', scanPhotos, IMPORT_BUTTON),
  createState(
    'nothing-found',
    (app) => scanPhotos(app, () => window.preview.services.photoLibrary.setPhotos([])),
    'No photos for these dates',
  ),
  createState(
    'low-storage',
    (app) => startImport(app, () => window.preview.services.fileStore.setFreeBytes(150_000_000)),
    'This phone is low on space',
  ),
  createState('importing', (app) => startImport(app, pauseCopying), /^Importing 13 of/),
  createState(
    'cancelled',
    async (app) => {
      await startImport(app, pauseCopying);
      await app.waitForText(/^Importing 13 of/);
      await app.tap('Cancel import');
      await app.page.evaluate(() => dispatchEvent(new Event('resume-copy')));
    },
    'Import cancelled',
  ),
  createState(
    'failed',
    async (app) => {
      await startImport(app, () => window.preview.services.fileStore.setFreeBytes(1_000_000));
      await app.tap('Import anyway');
    },
    'The import could not finish',
  ),
  createState(
    'not-copied',
    (app) =>
      startImport(app, () => {
        let callCount = 0;
        window.preview.services.imageProcessor.setFailureCondition(() => ++callCount <= 2);
      }),
    '2 photos could not be copied',
  ),
  createState('done', startImport, 'Import complete'),
];
