import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { COORDINATE_A } from '../support/factories';
import { createTestServices, renderApp } from '../support/renderApp';
import { reopenApp } from '../support/setAppState';
import { listAllStops } from '../support/stopEditing';

test('acceptance 12: a manual stop saved in airplane mode is named after reconnecting and reopening', async () => {
  const services = await createTestServices();
  services.placeNamer.setMode('offline');
  services.locationTracker.setPosition(COORDINATE_A);
  await renderApp(services);

  await fireEvent.press(await screen.findByRole('button', { name: 'Add stop here' }));

  expect(await screen.findByRole('button', { name: '41.1496, -8.6110, rename' })).toBeVisible();
  await waitFor(() => expect(services.placeNamer.requests).toHaveLength(1));
  expect(await listAllStops(services.db)).toMatchObject([
    { source: 'manual', coordinate: COORDINATE_A, nameState: 'pending' },
  ]);

  services.placeNamer.setMode('online');
  await reopenApp();

  expect(await screen.findByRole('button', { name: 'Harbour Café, rename' })).toBeVisible();
});
