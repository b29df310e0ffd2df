import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices, renderApp } from '../support/renderApp';

test('acceptance 2: Log, World and Search of a fresh install show their empty states', async () => {
  const services = await createTestServices();
  await renderApp(services);

  expect(await screen.findByText('No stops yet today.')).toBeOnTheScreen();
  await userEvent.press(screen.getByLabelText('World'));
  expect(await screen.findByText('No places yet')).toBeOnTheScreen();
  await userEvent.press(screen.getByLabelText('Search'));
  expect(await screen.findByText('Nothing to search yet')).toBeOnTheScreen();
  for (const table of ['points', 'places', 'stops', 'entries'] as const) {
    expect(await services.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});
