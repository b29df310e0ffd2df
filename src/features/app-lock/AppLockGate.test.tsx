import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { insertStopRow } from '../../../test/support/factories';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { reopenApp, setAppState } from '../../../test/support/setAppState';
import type { AuthenticationOutcome } from '../../core/lock/deviceAuthenticator';
import { getSettings, updateSettings } from '../../core/settings/settings';

const LOCKED_TEXT = 'Your journal is locked';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function createLockedServices(outcome: AuthenticationOutcome) {
  const services = await createTestServices();
  await updateSettings(services.db, { app_lock_enabled: 1 });
  services.deviceAuthenticator.setOutcome(outcome);
  return services;
}

async function toggleAppLock() {
  await fireEvent.press(await screen.findByLabelText('App lock'));
}

beforeEach(() => Object.assign(AppState, { currentState: 'active' }));

test('the lock is off by default', async () => {
  const services = await createTestServices();
  await renderApp(services, '/privacy');
  await screen.findByText('Name lookups');

  await reopenApp();

  expect(screen.getByText('Name lookups')).toBeVisible();
  expect(services.deviceAuthenticator.getPromptCount()).toBe(0);
});

test('a link that starts the app opens only after unlocking', async () => {
  const services = await createLockedServices('cancelled');
  const stop = await insertStopRow(services.db);
  await renderApp(services, `/stop/${stop.id}`);
  await screen.findByText(LOCKED_TEXT);
  await expect(
    screen.findByText('Harbour Café', INCLUDE_HIDDEN, { timeout: 500 }),
  ).rejects.toThrow();
  services.deviceAuthenticator.setOutcome('authenticated');

  await fireEvent.press(screen.getByLabelText('Unlock'));

  expect(await screen.findByText('Harbour Café')).toBeVisible();
});

test('a link that arrives while the app is locked renders nothing', async () => {
  await renderApp(await createLockedServices('cancelled'));
  await screen.findByText(LOCKED_TEXT);

  await act(() => router.navigate('/privacy'));

  expect(screen.queryByText('Name lookups', INCLUDE_HIDDEN)).toBeNull();
});

test('the background hides the open screen at once', async () => {
  await renderApp(await createLockedServices('authenticated'), '/privacy');
  await screen.findByText('Name lookups');

  await setAppState('background');

  expect(screen.getByText('Name lookups', INCLUDE_HIDDEN)).not.toBeVisible();
});

test('the background hides an open sheet at once', async () => {
  await renderApp(await createLockedServices('authenticated'));
  await fireEvent.press(await screen.findByLabelText('Choose a day'));
  await screen.findByLabelText('Previous month');

  await setAppState('background');

  expect(screen.queryByLabelText('Previous month')).toBeNull();
});

test('the app switcher shows a cover, and leaving it needs no prompt', async () => {
  const services = await createLockedServices('authenticated');
  await renderApp(services, '/privacy');
  await screen.findByText('Name lookups');

  await setAppState('inactive');
  expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();
  await setAppState('active');

  expect(screen.getByText('Name lookups')).toBeVisible();
  expect(services.deviceAuthenticator.getPromptCount()).toBe(1);
});

test('a prompt that backgrounds the app and is cancelled does not open again', async () => {
  const services = await createLockedServices('cancelled');
  const closePrompt = services.deviceAuthenticator.pausePrompts();
  await renderApp(services);
  await screen.findByText(LOCKED_TEXT);

  await setAppState('background');
  await act(closePrompt);
  await setAppState('active');

  expect(services.deviceAuthenticator.getPromptCount()).toBe(1);
});

test('the composer stays mounted with its text while a picker locks the app', async () => {
  await renderApp(await createLockedServices('authenticated'), '/composer');
  const input = await screen.findByLabelText('Entry text');
  await fireEvent.changeText(input, 'Half a thought');

  await reopenApp();

  expect(await screen.findByDisplayValue('Half a thought')).toBe(input);
});

test('recording starts while the app is locked', async () => {
  const services = await createLockedServices('cancelled');
  await renderApp(services);
  await screen.findByText(LOCKED_TEXT);

  await waitFor(() => expect(services.locationTracker.getActivity()).not.toBeNull());
});

test('a phone whose passcode was removed can turn the lock off', async () => {
  await renderApp(await createLockedServices('no_passcode'), '/privacy');

  await fireEvent.press(await screen.findByLabelText('Turn app lock off'));

  expect(await screen.findByText('Name lookups')).toBeVisible();
});

describe('the Settings switch', () => {
  test('turns on the app switcher protection without locking', async () => {
    const services = await createTestServices();
    await renderApp(services, '/settings');

    await toggleAppLock();

    await waitFor(() => expect(services.deviceAuthenticator.isAppSwitcherProtected()).toBe(true));
    expect(services.deviceAuthenticator.getPromptCount()).toBe(1);
  });

  test('stays off on a phone without a passcode', async () => {
    const services = await createTestServices();
    services.deviceAuthenticator.setOutcome('no_passcode');
    await renderApp(services, '/settings');

    await toggleAppLock();

    await screen.findByText('Set a passcode in your phone’s settings first.');
    expect((await getSettings(services.db)).app_lock_enabled).toBe(0);
  });

  test('stays on when authentication fails', async () => {
    const services = await createLockedServices('authenticated');
    await renderApp(services, '/settings');
    await screen.findByText('What leaves this phone');
    services.deviceAuthenticator.setOutcome('failed');

    await toggleAppLock();

    await screen.findByText(/could not confirm/);
    expect((await getSettings(services.db)).app_lock_enabled).toBe(1);
  });
});
