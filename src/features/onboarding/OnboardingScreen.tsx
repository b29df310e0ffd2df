import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { updateSettings } from '../../core/settings/settings';
import { hasLocationAccess, requestAlwaysAccess } from '../../core/tracking/permissions';
import { useServices } from '../../services/ServicesContext';
import { useSettings } from '../../services/SettingsContext';
import { Button } from '../../ui/Button';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { useRecordingStatus } from '../recording/useRecordingStatus';
import { OnboardingLayout } from './OnboardingLayout';
import { ONBOARDING_PAGES, ONBOARDING_STEPS, type OnboardingStep } from './onboardingPages';

function useOnboardingStep(): OnboardingStep {
  const step = ONBOARDING_STEPS[useSettings().onboarding_step] ?? 'introduction';
  const permission = useRecordingStatus()?.permission;
  // The user can return from the phone's settings with access granted.
  const isGranted = permission !== undefined && hasLocationAccess(permission);
  return step === 'locationDenied' && isGranted ? 'notifications' : step;
}

export function OnboardingScreen(): ReactNode {
  const { database, permissions, notifier } = useServices();
  const step = useOnboardingStep();
  const { previousStep } = ONBOARDING_PAGES[step];

  const { mutate: goToStep } = useMutation({
    mutationFn: (nextStep: OnboardingStep) =>
      updateSettings(database.db, { onboarding_step: ONBOARDING_STEPS.indexOf(nextStep) }),
  });
  const requestLocation = useMutation({
    mutationFn: () => requestAlwaysAccess(permissions),
    onSuccess: (permission) =>
      goToStep(hasLocationAccess(permission) ? 'notifications' : 'locationDenied'),
  });
  const openSettings = useMutation({ mutationFn: () => permissions.openAppSettings() });
  const { mutate: finishOnboarding } = useMutation({
    mutationFn: () => updateSettings(database.db, { onboarded: 1 }),
  });
  const requestNotifications = useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSettled: () => finishOnboarding(),
  });

  const goBack = (): void => goToStep(previousStep ?? step);
  useAndroidBack(previousStep !== null, goBack);

  const buttons: Record<OnboardingStep, ReactNode> = {
    introduction: <Button label="Continue" onPress={() => goToStep('privacy')} />,
    privacy: <Button label="Continue" onPress={() => goToStep('location')} />,
    location: (
      <>
        <Button
          label="Allow location"
          isBusy={requestLocation.isPending}
          onPress={requestLocation.mutate}
        />
        <Button label="Not now" variant="quiet" onPress={() => goToStep('notifications')} />
      </>
    ),
    locationDenied: (
      <>
        <Button label="Continue" onPress={() => goToStep('notifications')} />
        <Button label="Open Settings" variant="text" onPress={openSettings.mutate} />
      </>
    ),
    notifications: (
      <>
        <Button
          label="Allow notifications"
          isBusy={requestNotifications.isPending}
          onPress={requestNotifications.mutate}
        />
        <Button label="Not now" variant="quiet" onPress={finishOnboarding} />
      </>
    ),
  };

  return (
    <OnboardingLayout step={step} onBack={previousStep === null ? null : goBack}>
      {buttons[step]}
    </OnboardingLayout>
  );
}
