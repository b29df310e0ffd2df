import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { AuthenticationOutcome } from '../../core/lock/deviceAuthenticator';
import { updateSettings } from '../../core/settings/settings';
import { useDb, useServices } from '../../services/ServicesContext';
import { useSettings } from '../../services/SettingsContext';
import { SwitchRow } from '../../ui/SwitchRow';
import { AUTHENTICATION_MESSAGES } from './authenticationMessages';

function getSubtitle(outcome: AuthenticationOutcome | undefined): string {
  if (outcome === 'no_passcode') return 'Set a passcode in your phone’s settings first.';
  return (outcome && AUTHENTICATION_MESSAGES[outcome]) ?? 'Face, fingerprint or passcode';
}

/** Both directions authenticate. Turning the lock on proves that the user can unlock it again. */
export function AppLockRow(): ReactNode {
  const db = useDb();
  const { deviceAuthenticator } = useServices();
  const isEnabled = useSettings().app_lock_enabled === 1;
  const mutation = useMutation({
    mutationFn: async (shouldEnable: boolean) => {
      const outcome = await deviceAuthenticator.authenticate(
        shouldEnable ? 'Turn app lock on' : 'Turn app lock off',
      );
      if (outcome === 'authenticated')
        await updateSettings(db, { app_lock_enabled: shouldEnable ? 1 : 0 });
      return outcome;
    },
  });

  return (
    <SwitchRow
      icon={Lock}
      title="App lock"
      subtitle={getSubtitle(mutation.data)}
      isOn={mutation.isPending ? mutation.variables : isEnabled}
      isDisabled={mutation.isPending}
      onChange={mutation.mutate}
    />
  );
}
