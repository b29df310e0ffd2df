import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { COORDINATE_A, insertStopRow } from '../../../test/support/factories';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import {
  insertStopBetween,
  listAllStops,
  listStopIntervals,
} from '../../../test/support/stopEditing';
import { chooseTime } from '../../../test/support/stopScreens';
import { TEST_DAY, TEST_NOW_MS } from '../../../test/support/testJournal';
import type { LocationPoint } from '../../core/detection/observation';

test('opens a stop at the current fix and shows it', async () => {
  const services = await createTestServices();
  services.locationTracker.setPosition(COORDINATE_A);

  await renderApp(services, '/add-stop');

  await screen.findByText('Still here');
  expect(await listAllStops(services.db)).toMatchObject([
    { source: 'manual', coordinate: COORDINATE_A },
  ]);
});

test('selects the open stop when the fix is inside it', async () => {
  const services = await createTestServices();
  await insertStopBetween(services.db, '12:00', null, { source: 'manual' });
  services.locationTracker.setPosition(COORDINATE_A);

  await renderApp(services, '/add-stop');

  await screen.findByText('You are already at this stop.');
  expect(await listStopIntervals(services.db)).toEqual(['12:00-open']);
});

test('adds a stop at a picked position when location is denied', async () => {
  const services = await createTestServices();
  services.permissions.setLocationPermission({ access: 'denied' });
  await renderApp(services, '/add-stop');

  await pressButton('Type coordinates');
  await fireEvent.changeText(await screen.findByLabelText(/^Latitude/), '41.16, -8.62');
  await pressButton('Move the pin');
  await pressButton('I’m here now');

  await screen.findByText('Still here');
  expect(await listAllStops(services.db)).toMatchObject([
    { coordinate: { latitude: 41.16, longitude: -8.62 } },
  ]);
});

test('cannot add a stop before a position is picked', async () => {
  await renderApp(await createTestServices(), '/add-stop');

  expect(await screen.findByRole('button', { name: 'I’m here now' })).toBeDisabled();
});

test('ignores a fix that arrives after the user chose the map', async () => {
  const services = await createTestServices();
  const fix = Promise.withResolvers<LocationPoint>();
  jest.spyOn(services.locationTracker, 'getCurrentPoint').mockReturnValue(fix.promise);
  await renderApp(services, '/add-stop');

  await pressButton('Pick on the map');
  await act(() => fix.resolve({ ...COORDINATE_A, recordedAtMs: TEST_NOW_MS, accuracyMeters: 10 }));

  await screen.findByRole('button', { name: 'I’m here now' });
  expect(await listAllStops(services.db)).toEqual([]);
});

test('adds a past stop with the chosen times and name', async () => {
  const services = await createTestServices();
  await insertStopRow(services.db);
  await renderApp(services, '/add-stop?day=2026-05-02');
  await pressButton('Type coordinates');
  await fireEvent.changeText(await screen.findByLabelText(/^Latitude/), '41.16, -8.62');
  await pressButton('Move the pin');

  await pressButton('Choose times');
  await chooseTime('Arrived', '15:00');
  await fireEvent.changeText(screen.getByLabelText('Name (optional)'), 'Picnic');
  await pressButton('Save stop');

  await screen.findByRole('button', { name: 'Picnic, rename' });
  expect((await listAllStops(services.db))[0]).toMatchObject({ day: '2026-05-02' });
  expect((await listStopIntervals(services.db))[0]).toBe('15:00-16:00');
});

describe('closing with a typed name', () => {
  async function closeWithTypedName() {
    const services = await createTestServices();
    await insertStopRow(services.db);
    await renderApp(services, '/');
    await act(() => router.navigate(`/add-stop?day=${TEST_DAY}`));
    await pressButton('Choose times');
    await fireEvent.changeText(await screen.findByLabelText('Name (optional)'), 'Picnic');
    await pressButton('Close');
    await waitFor(() => expect(screen.queryByText('When were you here?')).toBeNull());
    await pressButton('Close');
  }

  test('keeps the name after Keep editing', async () => {
    await closeWithTypedName();

    await pressButton('Keep editing');
    await pressButton('Choose times');

    expect(await screen.findByLabelText('Name (optional)')).toHaveDisplayValue('Picnic');
  });

  test('closes the screen after Discard', async () => {
    await closeWithTypedName();

    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByText('Add a past stop')).toBeNull());
  });
});

test('refuses a past stop that overlaps another', async () => {
  const services = await createTestServices();
  await insertStopBetween(services.db, '09:00', '10:00');
  await renderApp(services, `/add-stop?day=${TEST_DAY}`);

  await pressButton('Choose times');
  await chooseTime('Arrived', '09:30');
  await pressButton('Save stop');

  expect(await screen.findByText(/overlap your stop at Harbour Café/)).toBeOnTheScreen();
});

test.each(['2026-02-31', '2999-01-01'])('treats the day %s as today', async (day) => {
  await renderApp(await createTestServices(), `/add-stop?day=${day}`);

  expect(await screen.findByText(/^Monday,? 4 May\. Drag the map/)).toBeVisible();
});
