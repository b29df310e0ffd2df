import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { updateSettings } from '../../core/settings/settings';
import { ONBOARDING_STEPS, type OnboardingStep } from './onboardingPages';

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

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

test('allowing location and notifications starts Low-power recording', async () => {
  const { locationTracker, notifier } = await openStep('location');
  await pressButton('Allow location');
  await pressButton('Allow notifications');

  await waitFor(() =>
    expect(locationTracker.getActivity()).toEqual({ scope: 'background', mode: 'lowpower' }),
  );
  expect(notifier.getPermissionRequestCount()).toBe(1);
});

test('denying location explains manual stops and still leads to Log', async () => {
  const { permissions } = await openStep('location');
  permissions.setPromptAnswer('denied');
  await pressButton('Allow location');
  await screen.findByText('Only stops that you add are kept.');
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
