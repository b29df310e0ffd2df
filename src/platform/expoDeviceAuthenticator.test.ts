import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationResult,
} from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createExpoDeviceAuthenticator } from './expoDeviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const IS_IOS = Platform.OS === 'ios';
const authenticator = createExpoDeviceAuthenticator();

/** The native results are wider than the library's type: iOS adds nulls and free-form errors. */
function setNativeResult(error: string | null) {
  const result = {
    success: error === null,
    ...(IS_IOS && { error: null, warning: null }),
    ...(error !== null && { error }),
  };
  jest.mocked(authenticateAsync).mockResolvedValue(result as LocalAuthenticationResult);
}

beforeEach(() => jest.resetAllMocks());

test.each([
  [null, 'authenticated'],
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['lockout', 'locked_out'],
  ['authentication_failed', 'failed'],
  ['not_available', 'failed'],
  ['timeout', 'failed'],
  ['unknown: -1004, User interaction required.', 'failed'],
])('the error %s gives %s', async (error, expectedOutcome) => {
  setNativeResult(error);

  expect(await authenticator.authenticate('Unlock')).toBe(expectedOutcome);
});

test('a phone without a screen lock gives no_passcode', async () => {
  setNativeResult(IS_IOS ? 'passcode_not_set' : 'not_enrolled');
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await authenticator.authenticate('Unlock')).toBe('no_passcode');
});

test('missing biometrics on a phone with a passcode do not give no_passcode', async () => {
  setNativeResult('not_enrolled');
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);

  expect(await authenticator.authenticate('Unlock')).toBe('failed');
});

test('a rejected prompt gives failed', async () => {
  jest
    .mocked(authenticateAsync)
    .mockRejectedValue(new Error('The current activity is no longer available'));

  expect(await authenticator.authenticate('Unlock')).toBe('failed');
});

test('the prompt keeps the passcode fallback', async () => {
  setNativeResult(null);

  await authenticator.authenticate('Unlock');

  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.not.objectContaining({ disableDeviceFallback: true }),
  );
});

test.each([
  [true, IS_IOS ? 'enableAppSwitcherProtectionAsync' : 'preventScreenCaptureAsync'],
  [false, IS_IOS ? 'disableAppSwitcherProtectionAsync' : 'allowScreenCaptureAsync'],
] as const)('setAppSwitcherProtection(%s) calls %s', async (isEnabled, functionName) => {
  await authenticator.setAppSwitcherProtection(isEnabled);

  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});
