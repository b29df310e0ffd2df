import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { getSettings, updateSettings } from '../../core/settings/settings';

test('the screen shows how many lookups were sent', async () => {
  const services = await createTestServices();
  await updateSettings(services.db, { name_lookup_count: 1204 });

  await renderApp(services, '/privacy');

  expect(await screen.findByText('1,204')).toBeOnTheScreen();
});

test('the switch turns name lookups off', async () => {
  const services = await createTestServices();
  await renderApp(services, '/privacy');

  await fireEvent.press(await screen.findByLabelText('Look up place names'));

  await screen.findByText(/New places show their coordinates/);
  expect((await getSettings(services.db)).name_lookups_enabled).toBe(0);
});

test('Google’s diagnostics are disclosed on Android only', async () => {
  await renderApp(await createTestServices(), '/privacy');
  await screen.findByText('Maps');

  expect(screen.queryAllByText(/its own diagnostics/)).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});
