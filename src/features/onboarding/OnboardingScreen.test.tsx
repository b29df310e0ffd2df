import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { updateSettings } from '../../core/settings/settings';
import { ONBOARDING_STEPS, type OnboardingStep } from './onboardingPages';

/** Starts the app as after a process death at `step`. */
async function openStep(step: OnboardingStep) {
  const services = await createTestServices({ isOnboarded: false });
  await updateSettings(services.db, { onboarding_step: ONBOARDING_STEPS.indexOf(step) });
  await renderApp(services);
  return services;
}

test('a fresh install starts at the introduction', async () => {
  await renderApp(await createTestServices({ isOnboarded: false }));
  expect(await screen.findByText('A journal that keeps itself.')).toBeOnTheScreen();
});

test('allowing location starts Low-power recording when Onboarding ends', async () => {
  const { locationTracker } = await openStep('location');
  await pressButton('Allow location');
  await screen.findByText('A nudge, once in a while.');
  await pressButton('Not now');

  await waitFor(() =>
    expect(locationTracker.getActivity()).toEqual({ scope: 'background', mode: 'lowpower' }),
  );
});

test('Allow notifications requests the permission', async () => {
  const { notifier } = await openStep('notifications');
  await pressButton('Allow notifications');
  await waitFor(() => expect(notifier.getPermissionRequestCount()).toBe(1));
});

test('denying location explains manual stops', async () => {
  const { permissions } = await openStep('location');
  permissions.setPromptAnswer('denied');
  await pressButton('Allow location');
  expect(await screen.findByText('Only stops that you add are kept.')).toBeOnTheScreen();
});

test('the denied page leads on to Log', async () => {
  await openStep('locationDenied');
  await pressButton('Continue');
  await pressButton('Not now');
  expect(await screen.findByText('No stops yet today.')).toBeOnTheScreen();
});

test('access granted in the phone settings leaves the denied page', async () => {
  const { permissions } = await openStep('locationDenied');
  await screen.findByText('You can keep it by hand.');
  await act(() => permissions.setLocationPermission({ access: 'always' }));
  expect(await screen.findByText('A nudge, once in a while.')).toBeOnTheScreen();
});

test('Back returns to the previous page', async () => {
  await openStep('privacy');
  await pressButton('Back');
  expect(await screen.findByText('A journal that keeps itself.')).toBeOnTheScreen();
});
