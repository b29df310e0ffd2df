import { screen, userEvent } from '@testing-library/react-native';
import { COORDINATE_B, insertEntryRow, insertStopRow } from '../../../test/support/factories';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { reopenApp } from '../../../test/support/setAppState';
import { TEST_NOW_MS } from '../../../test/support/testJournal';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { addStopHere } from '../../core/tracking/manualStop';

test('the top card shows the current stop with its arrival and duration', async () => {
  const services = await createTestServices();
  await addStopHere(services, COORDINATE_B);
  services.clock.advanceBy(42 * MINUTE_MS);

  await renderApp(services);

  expect(await screen.findByText('Since 13:00 · 42 min · your first visit')).toBeOnTheScreen();
});

test('the top card shows "Moving" after the last stop has ended', async () => {
  const services = await createTestServices();
  await insertStopRow(services.db);

  await renderApp(services);

  expect(await screen.findByText('Moving')).toBeOnTheScreen();
});

test('the timeline shows the distance and time between two stops', async () => {
  const services = await createTestServices();
  await insertStopRow(services.db, { arrivedAtMs: TEST_NOW_MS - 3.5 * HOUR_MS });
  await insertStopRow(services.db, { lat: COORDINATE_B.latitude, lon: COORDINATE_B.longitude });

  await renderApp(services);

  expect(await screen.findByText('2 km · 30 min')).toBeOnTheScreen();
});

test('a stop from the day before is shown as continuing', async () => {
  const services = await createTestServices();
  await insertStopRow(services.db, {
    arrivedAtMs: TEST_NOW_MS - DAY_MS,
    departedAtMs: TEST_NOW_MS - 5 * HOUR_MS,
  });

  await renderApp(services);

  expect(await screen.findByText('Continuing · until 08:00')).toBeOnTheScreen();
});

test('an entry without a stop is shown between the stops by its time', async () => {
  const services = await createTestServices();
  const { db } = services;
  await insertStopRow(db, { arrivedAtMs: TEST_NOW_MS - 6 * HOUR_MS, place: { name: 'Row 1' } });
  await insertStopRow(db, { place: { name: 'Row 3' } });
  await insertEntryRow(db, { at: TEST_NOW_MS - 4 * HOUR_MS, text: 'Row 2' });

  await renderApp(services);

  await screen.findByText('Row 2');
  expect(screen.getAllByText(/^Row \d$/).map((row) => row.children[0])).toEqual([
    'Row 1',
    'Row 2',
    'Row 3',
  ]);
});

test('Log moves to the new day after midnight', async () => {
  const services = await createTestServices();
  await insertStopRow(services.db);
  await renderApp(services);
  await screen.findByText('Moving');

  services.clock.advanceBy(12 * HOUR_MS);
  await reopenApp();

  expect(await screen.findByText('No stops yet today.')).toBeOnTheScreen();
});

test('the calendar opens an earlier day', async () => {
  const services = await createTestServices();
  await insertStopRow(services.db, { arrivedAtMs: TEST_NOW_MS - 2 * DAY_MS });
  await renderApp(services);

  await userEvent.press(await screen.findByRole('button', { name: 'Choose a day' }));
  await userEvent.press(await screen.findByRole('radio', { name: /2 May, recorded/ }));

  expect(await screen.findByText('Harbour Café')).toBeOnTheScreen();
});

test('the month grid announces the month that is shown', async () => {
  await renderApp(await createTestServices());

  await userEvent.press(await screen.findByRole('button', { name: 'Choose a day' }));
  await userEvent.press(await screen.findByRole('button', { name: /choose a month and year/ }));

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('May');
});

test('the map of an earlier day opens that day in Routes', async () => {
  const services = await createTestServices();
  await insertStopRow(services.db, { arrivedAtMs: TEST_NOW_MS - 2 * DAY_MS });
  await renderApp(services, '/?day=2026-05-02');

  await userEvent.press(
    await screen.findByRole('button', { name: '1 stop. See this day on the map' }),
  );

  expect(await screen.findByLabelText('Stop 1, Harbour Café')).toBeOnTheScreen();
});

test('an earlier day without a position has no map', async () => {
  const services = await createTestServices();
  await insertEntryRow(services.db, { at: TEST_NOW_MS - 2 * DAY_MS, text: 'Stayed in bed' });

  await renderApp(services, '/?day=2026-05-02');

  await screen.findByText('Stayed in bed');
  expect(screen.queryByRole('button', { name: /on the map/ })).toBeNull();
});

test('On this day opens the same date of an earlier year', async () => {
  const services = await createTestServices();
  await insertStopRow(services.db, { arrivedAtMs: TEST_NOW_MS - 365 * DAY_MS });
  await renderApp(services);

  await userEvent.press(await screen.findByText('1 year ago · Porto'));

  expect(await screen.findByRole('heading', { name: '4 May 2025' })).toBeOnTheScreen();
});

test('a link with an invalid day opens today', async () => {
  await renderApp(await createTestServices(), '/?day=2026-02-31');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
