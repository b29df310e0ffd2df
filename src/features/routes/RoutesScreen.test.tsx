import { act, fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import { fakeMap } from '../../../dev/fakes/FakeMapView';
import {
  COORDINATE_A,
  COORDINATE_B,
  insertEntryRow,
  insertPointRow,
  insertStopRow,
} from '../../../test/support/factories';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { TEST_NOW_MS } from '../../../test/support/testJournal';
import type { Coordinate } from '../../core/geo/coordinate';
import { HOUR_MS } from '../../core/time/durations';

let services: Awaited<ReturnType<typeof createTestServices>>;
beforeEach(async () => {
  fakeMap.setAvailable(true);
  services = await createTestServices();
});

/** A stop of one hour. It is 13:00 at `TEST_NOW_MS`. */
function insertStop(
  name: string,
  hoursAgo: number,
  { latitude, longitude }: Coordinate = COORDINATE_A,
) {
  const arrivedAtMs = TEST_NOW_MS - hoursAgo * HOUR_MS;
  return insertStopRow(services.db, {
    arrivedAtMs,
    lat: latitude,
    lon: longitude,
    place: { name },
  });
}

async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

function getRowSelector(number: number) {
  return screen.getByRole('radio', { name: `Show stop ${number} on the map` });
}

test('a day without stops or points says so', async () => {
  await renderApp(services, '/routes');

  expect(await screen.findByText('Nothing recorded this day.')).toBeOnTheScreen();
});

test('a day with stops but no points shows its pins', async () => {
  await insertStop('Bakery', 5);

  await renderApp(services, '/routes');

  expect(await screen.findByRole('button', { name: 'Stop 1, Bakery' })).toBeOnTheScreen();
});

test('a day with one point shows that position', async () => {
  await insertPointRow(services.db);

  await renderApp(services, '/routes');

  expect(await screen.findByLabelText('Last recorded position')).toBeOnTheScreen();
});

test('the totals give the distance between the stops', async () => {
  await insertStop('Bakery', 5);
  await insertStop('Market', 3, COORDINATE_B);

  await renderApp(services, '/routes');

  expect(await screen.findByLabelText('2 km travelled')).toBeOnTheScreen();
});

test('a stop that began the day before shows only its departure', async () => {
  await insertStopRow(services.db, {
    arrivedAtMs: TEST_NOW_MS - 18 * HOUR_MS,
    departedAtMs: TEST_NOW_MS - 4 * HOUR_MS,
  });

  await renderApp(services, '/routes');

  expect(await screen.findByText('Until 09:00')).toBeOnTheScreen();
});

test('the left arrow opens the day before', async () => {
  await insertStop('Bakery', 24);
  await renderApp(services, '/routes');

  await press('Previous day');

  expect(await screen.findByText('Bakery')).toBeOnTheScreen();
});

test('the right arrow returns to today', async () => {
  await insertStop('Bakery', 2);
  await renderApp(services, '/routes?day=2026-05-03');

  await press('Next day');

  expect(await screen.findByText('Bakery')).toBeOnTheScreen();
});

test('the right arrow is disabled today', async () => {
  await renderApp(services, '/routes');

  expect(await screen.findByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('the calendar opens the chosen day', async () => {
  await insertStop('Bakery', 48);
  await renderApp(services, '/routes');

  await press('Today, choose a day');
  await press(/^Saturday,? 2 May/, 'radio');

  expect(await screen.findByText('Bakery')).toBeOnTheScreen();
});

test('a link with an invalid day opens today', async () => {
  await renderApp(services, '/routes?day=2026-02-31');

  expect(await screen.findByRole('button', { name: 'Today, choose a day' })).toBeOnTheScreen();
});

test('pressing a pin highlights its row', async () => {
  await insertStop('Bakery', 5);
  await insertStop('Market', 3, COORDINATE_B);
  await renderApp(services, '/routes');

  await press('Stop 2, Market');

  expect(getRowSelector(2)).toBeChecked();
});

test('selecting a row moves the map to its pin', async () => {
  await insertStop('Bakery', 5);
  await insertStop('Market', 3, COORDINATE_B);
  await renderApp(services, '/routes');

  await press('Show stop 2 on the map', 'radio');

  expect(screen.getAllByRole('button', { name: /^Stop \d/ })).toEqual([
    screen.getByRole('button', { name: 'Stop 2, Market' }),
  ]);
});

test('"Show the whole day" brings every pin back', async () => {
  await insertStop('Bakery', 5);
  await insertStop('Market', 3, COORDINATE_B);
  await renderApp(services, '/routes');
  await press('Show stop 2 on the map', 'radio');

  await press('Show the whole day');

  expect(screen.getAllByRole('button', { name: /^Stop \d/ })).toHaveLength(2);
});

test('a pin of two stops at one coordinate reaches the second stop', async () => {
  await insertStop('Bakery', 5);
  await insertStop('Flat above', 3);
  await renderApp(services, '/routes');

  await press('Stop 1, Bakery. Stop 2, Flat above');
  await press('Stop 1, Bakery. Stop 2, Flat above');

  expect(getRowSelector(2)).toBeChecked();
});

test('a row opens Stop detail', async () => {
  const stop = await insertStop('Bakery', 2);
  await insertEntryRow(services.db, { stop_id: stop.id, text: 'Still warm.' });
  await renderApp(services, '/routes');

  await press('Bakery, 11:00 – 12:00, 1 entry');

  expect(await screen.findByText('Still warm.')).toBeOnTheScreen();
});

test('the handle expands the list', async () => {
  await insertStop('Bakery', 2);
  await renderApp(services, '/routes');

  await press('Expand the list');

  expect(screen.getByRole('button', { name: 'Collapse the list' })).toBeExpanded();
});

test('a stop recorded while the screen is open appears on the map', async () => {
  await insertStop('Bakery', 5);
  await renderApp(services, '/routes');
  await screen.findByText('Bakery');

  await act(() => insertStop('Market', 3, COORDINATE_B));

  expect(await screen.findByRole('button', { name: 'Stop 2, Market' })).toBeOnTheScreen();
});

test('without a map the stops are still listed', async () => {
  fakeMap.setAvailable(false);
  await insertStop('Bakery', 2);

  await renderApp(services, '/routes');

  expect(await screen.findByText('Map unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Bakery')).toBeOnTheScreen();
});

test('a day that failed to load can be retried', async () => {
  await sql`alter table points rename to hidden_points`.execute(services.db);
  await renderApp(services, '/routes');
  await screen.findByText('This day could not be opened');
  await sql`alter table hidden_points rename to points`.execute(services.db);

  await press('Try again');

  expect(await screen.findByText('Nothing recorded this day.')).toBeOnTheScreen();
});

test('stops on both sides of the antimeridian are both in view', async () => {
  await insertStop('Taveuni', 5, { latitude: -16.8, longitude: 179.9 });
  await insertStop('Qamea', 3, { latitude: -16.8, longitude: -179.9 });

  await renderApp(services, '/routes');

  expect(await screen.findAllByRole('button', { name: /^Stop \d/ })).toHaveLength(2);
});
