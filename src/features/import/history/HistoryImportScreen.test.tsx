import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { COORDINATE_A, COORDINATE_B } from '../../../../test/support/factories';
import { createTimelineFile } from '../../../../test/support/historyFiles';
import { dumpJournal } from '../../../../test/support/historyImport';
import { pressButton } from '../../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../../test/support/renderApp';
import { TEST_NOW_MS } from '../../../../test/support/testJournal';
import { DATABASE_PATH } from '../../../core/files/paths';
import { STAGING_DIRECTORY } from '../../../core/import/stagingDirectory';
import { DAY_MS, HOUR_MS } from '../../../core/time/durations';

type TestServices = Awaited<ReturnType<typeof createTestServices>>;

function createVisit(daysAgo: number, coordinate = COORDINATE_A) {
  const startMs = TEST_NOW_MS - daysAgo * DAY_MS;
  return { coordinate, startMs, endMs: startMs + HOUR_MS };
}

/** One stop within the free 30 days and one before them. */
const TIMELINE = createTimelineFile([createVisit(3), createVisit(100, COORDINATE_B)]);

async function chooseFile(services: TestServices, content = TIMELINE) {
  services.documentPicker.setNextResult([{ name: 'Timeline.json', content }]);
  await renderApp(services, '/import/history');
  await pressButton('Choose files');
}

async function listStops({ db }: TestServices) {
  return (await dumpJournal(db)).stops;
}

test('the preview shows the range, the counts and the lookups before anything is added', async () => {
  const services = await createTestServices({ isPlusOwned: true });

  await chooseFile(services);

  expect(await screen.findByText('2 stops')).toBeOnTheScreen();
  expect(screen.getByText('24 Jan 2026 – 1 May 2026')).toBeOnTheScreen();
  expect(screen.getByText('4 route points')).toBeOnTheScreen();
  expect(screen.getByText(/^2 places will be looked up in random order/)).toBeOnTheScreen();
  expect(await listStops(services)).toEqual([]);
});

test('an import reports what it added', async () => {
  const services = await createTestServices({ isPlusOwned: true });
  await chooseFile(services);

  await pressButton('Import');

  expect(
    await screen.findByText('Added 2 stops and 4 route points to your journal.'),
  ).toBeOnTheScreen();
  expect(await listStops(services)).toHaveLength(2);
});

test('the result leads to the last imported day', async () => {
  await chooseFile(await createTestServices({ isPlusOwned: true }));
  await pressButton('Import');

  await pressButton('See it in your journal');

  expect(await screen.findByText(/Friday.*1 May|^1 May/)).toBeOnTheScreen();
});

test('the lookup switch defers every lookup', async () => {
  const services = await createTestServices({ isPlusOwned: true });
  await chooseFile(services);
  await screen.findByText('2 stops');

  await fireEvent.press(screen.getByLabelText('Look up only when opened'));
  await pressButton('Import');

  await screen.findByText('Import complete');
  const { places } = await dumpJournal(services.db);
  expect(places).toMatchObject([{ is_lookup_deferred: 1 }, { is_lookup_deferred: 1 }]);
});

test('without Plus only the past 30 days are imported', async () => {
  const services = await createTestServices();
  await chooseFile(services);

  await pressButton('Import the past 30 days');

  await screen.findByText('Import complete');
  expect(await listStops(services)).toMatchObject([{ day: '2026-05-01' }]);
});

test('buying Plus from the preview unlocks the whole range', async () => {
  const services = await createTestServices();
  await chooseFile(services);

  await pressButton('Unlock with Plus');
  await pressButton(/^Buy Plus ·/);
  await pressButton('Import');

  await screen.findByText('Import complete');
  expect(await listStops(services)).toHaveLength(2);
});

test('low storage warns before the import', async () => {
  const services = await createTestServices({ isPlusOwned: true });
  services.fileStore.setFreeBytes(150_000_000);
  await chooseFile(services);

  await pressButton('Import');

  expect(await screen.findByText('This phone is low on space')).toBeOnTheScreen();
  expect(await listStops(services)).toEqual([]);
});

test.each([
  ['{"timelineEdits": []}', /^This Takeout file does not hold your history/],
  ['lat,lon', 'This is not a Google Timeline or GPX file.'],
  ['<gpx/>', 'It has no location with a date and time.'],
])('%s shows why it cannot be imported', async (content, expectedText) => {
  await chooseFile(await createTestServices(), content);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

test('a file that ends early is previewed with a warning', async () => {
  await chooseFile(await createTestServices({ isPlusOwned: true }), TIMELINE.slice(0, -20));

  expect(await screen.findByText('1 file could not be read in full')).toBeOnTheScreen();
  expect(screen.getByText('1 stop')).toBeOnTheScreen();
});

test('cancelling while reading returns to the instructions', async () => {
  const services = await createTestServices();
  jest.spyOn(services.fileStore, 'openReader').mockReturnValue(new Promise(() => undefined));
  await chooseFile(services);

  await pressButton('Cancel');

  expect(await screen.findByText('Export from Google Maps')).toBeOnTheScreen();
});

test('going back while reading asks first', async () => {
  const services = await createTestServices();
  jest.spyOn(services.fileStore, 'openReader').mockReturnValue(new Promise(() => undefined));
  await chooseFile(services);
  await screen.findByText('Reading your files');

  await pressButton('Back');

  expect(await screen.findByText('Stop importing?')).toBeOnTheScreen();
});

test('a storage failure while reading is explained', async () => {
  const services = await createTestServices();
  jest.spyOn(services.sqlite, 'open').mockRejectedValue(new Error('database or disk is full'));

  await chooseFile(services);

  expect(await screen.findByText('The files could not be read')).toBeOnTheScreen();
});

test('trying again completes a failed import as one job', async () => {
  const services = await createTestServices({ isPlusOwned: true });
  const connection = await services.sqlite.open(DATABASE_PATH);
  await connection.execute(
    `create trigger fail before insert on points begin select raise(abort, 'full'); end`,
  );
  await chooseFile(services);
  await pressButton('Import');
  await screen.findByText('The import could not finish');
  await connection.execute('drop trigger fail');

  await pressButton('Try again');

  expect(
    await screen.findByText('Added 2 stops and 4 route points to your journal.'),
  ).toBeOnTheScreen();
});

test('leaving the preview deletes the staged history', async () => {
  const services = await createTestServices({ isPlusOwned: true });
  await chooseFile(services);
  await screen.findByText('2 stops');

  await pressButton('Back');

  await waitFor(async () =>
    expect(await services.fileStore.listDirectory(STAGING_DIRECTORY)).toEqual([]),
  );
});
