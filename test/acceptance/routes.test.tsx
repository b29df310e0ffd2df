import { screen, within } from '@testing-library/react-native';
import { offsetCoordinate } from '../../src/core/geo/coordinate';
import { HOUR_MS, MINUTE_MS } from '../../src/core/time/durations';
import { COORDINATE_A, insertPointRow, insertStopRow } from '../support/factories';
import { createTestServices, renderApp } from '../support/renderApp';

const FIRST_ARRIVAL_MS = Date.parse('2026-05-02T09:00:00+01:00');
const PLACE_NAMES = ['Bakery', 'Market', 'Library'];

test('acceptance 6: a day with 3 stops shows a polyline, pins 1 to 3 and three rows', async () => {
  const services = await createTestServices();
  for (const [index, name] of PLACE_NAMES.entries()) {
    const arrivedAtMs = FIRST_ARRIVAL_MS + index * HOUR_MS;
    const departedAtMs = arrivedAtMs + 50 * MINUTE_MS;
    const stop = offsetCoordinate(COORDINATE_A, { northMeters: index * 600 });
    const corner = offsetCoordinate(stop, { northMeters: -300, eastMeters: 200 });
    await insertPointRow(services.db, {
      recorded_at: arrivedAtMs - 5 * MINUTE_MS,
      lat: corner.latitude,
      lon: corner.longitude,
    });
    await insertStopRow(services.db, {
      arrivedAtMs,
      departedAtMs,
      lat: stop.latitude,
      lon: stop.longitude,
      place: { name },
    });
  }

  await renderApp(services, '/routes?day=2026-05-02');

  const map = within(await screen.findByLabelText('Map of the day’s route'));
  expect(map.getByTestId('map-route').props.d).toMatch(/^(M[^ML]+(L[^ML]+)+){3}$/);
  expect(map.getAllByText(/^\d$/).map((pin) => pin.props.children)).toEqual(['1', '2', '3']);
  expect(
    screen.getAllByRole('button', { name: /\d:\d\d –/ }).map((row) => row.props.accessibilityLabel),
  ).toEqual(['Bakery, 09:00 – 09:50', 'Market, 10:00 – 10:50', 'Library, 11:00 – 11:50']);
});
