import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AuthenticationOutcome, DeviceAuthenticator } from '../core/lock/deviceAuthenticator';

const MAX_BLUR_INTENSITY = 1;

async function requestAuthentication(promptMessage: string): Promise<AuthenticationOutcome> {
  const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
  if (result.success) return 'authenticated';

  switch (result.error) {
    case 'user_cancel':
    case 'system_cancel':
    case 'app_cancel':
      return 'cancelled';
    case 'lockout':
      return 'locked_out';
    case 'passcode_not_set':
    case 'not_enrolled':
      // `no_passcode` lets the user turn the lock off, and `not_enrolled` can also refer to biometrics alone.
      return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'no_passcode' : 'failed';
    default:
      return 'failed';
  }
}

export function createExpoDeviceAuthenticator(): DeviceAuthenticator {
  return {
    // Android rejects when the activity is gone.
    authenticate: (promptMessage) => requestAuthentication(promptMessage).catch(() => 'failed'),

    setAppSwitcherProtection(isEnabled) {
      if (Platform.OS === 'ios') {
        return isEnabled
          ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : disableAppSwitcherProtectionAsync();
      }
      // Android has only FLAG_SECURE, which blanks the app in Recents.
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    },
  };
}
