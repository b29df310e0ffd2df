import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { reopenApp } from '../../../test/support/setAppState';
import { createPoint, deliverEvents, toEpochMs } from '../../../test/support/traces';
import { getSettings, updateSettings } from '../../core/settings/settings';

async function selectOption(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

describe('Log', () => {
  test.each([
    [{ access: 'denied' }, 'Location is off'],
    [{ access: 'whileUsing' }, 'Recording only while open'],
    [{ isPrecise: false }, 'Location is approximate'],
    [{ areServicesEnabled: false }, 'Your phone’s location is off'],
  ] as const)('the permission %j shows its banner', async (changes, title) => {
    const services = await createTestServices();
    services.permissions.setLocationPermission(changes);
    await renderApp(services);
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('a downgrade in the phone settings is noticed on the next foreground', async () => {
    const services = await createTestServices();
    await renderApp(services);
    await screen.findByText('No stops yet today.');
    services.permissions.getLocationPermission = async () => ({
      access: 'whileUsing',
      isPrecise: true,
      areServicesEnabled: true,
    });
    await reopenApp();

    await screen.findByText('Recording only while open');
    await waitFor(() => expect(services.locationTracker.getActivity()?.scope).toBe('foreground'));
  });

  test('the banner prompts for access that was never requested', async () => {
    const services = await createTestServices();
    services.permissions.setLocationPermission({ access: 'undetermined' });
    await renderApp(services);
    await pressButton('Turn on');
    await waitFor(() => expect(services.locationTracker.getActivity()?.scope).toBe('background'));
  });

  test('the banner leads to the phone settings after a denial', async () => {
    const services = await createTestServices();
    services.permissions.setLocationPermission({ access: 'denied' });
    await renderApp(services);
    await pressButton('Turn on');
    await pressButton('Open Settings');
    await waitFor(() => expect(services.permissions.getOpenedSettingsPages()).toEqual(['app']));
  });

  test('the Off banner turns recording on', async () => {
    const services = await createTestServices();
    await updateSettings(services.db, { tracking_mode: 'off' });
    await renderApp(services);
    await pressButton('Turn on');
    await waitFor(() => expect(services.locationTracker.getActivity()?.mode).toBe('lowpower'));
  });

  test('a phone that sends no further point shows its current stop once the threshold has passed', async () => {
    const services = await createTestServices();
    await renderApp(services);
    await waitFor(() => expect(services.locationTracker.getActivity()).not.toBeNull());
    await act(() => services.locationTracker.emitEvents([createPoint(0)]));
    services.clock.setNowMs(toEpochMs(6));
    await reopenApp();
    expect(await screen.findByText('Here now')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function openSettings() {
    const services = await createTestServices();
    await renderApp(services, '/settings');
    await waitFor(() => expect(services.locationTracker.getActivity()).not.toBeNull());
    return services;
  }

  test('confirming the cost sheet starts Detailed', async () => {
    const { locationTracker } = await openSettings();
    await selectOption('Detailed');
    await pressButton('Use Detailed');
    await waitFor(() => expect(locationTracker.getActivity()?.mode).toBe('detailed'));
  });

  test('Off stops the tracker', async () => {
    const { locationTracker } = await openSettings();
    await selectOption('Off');
    await waitFor(() => expect(locationTracker.getActivity()).toBeNull());
  });

  test('the stop threshold is saved', async () => {
    const { db } = await openSettings();
    await pressButton(/^Count a stop after/);
    await selectOption('10 min');
    await pressButton('One minute more');
    await pressButton('Save');
    await waitFor(async () => expect((await getSettings(db)).stop_minutes).toBe(11));
  });

  test('the stop threshold cannot exceed 60 minutes', async () => {
    await openSettings();
    await pressButton(/^Count a stop after/);
    await selectOption('60 min');
    expect(screen.getByRole('button', { name: 'One minute more' })).toBeDisabled();
  });

  test('the status says when the last location arrived', async () => {
    const services = await openSettings();
    services.clock.setNowMs(toEpochMs(4));
    await act(() => deliverEvents(services, [createPoint(0)]));
    expect(await screen.findByText('Recording. Last location 4 min ago.')).toBeOnTheScreen();
  });
});
