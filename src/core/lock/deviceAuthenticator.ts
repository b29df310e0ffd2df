/**
 * - `locked_out`: too many failed attempts; the system refuses more for a while.
 * - `no_passcode`: the phone has no screen lock, so there is nothing to authenticate with.
 */
export type AuthenticationOutcome =
  'authenticated' | 'cancelled' | 'failed' | 'locked_out' | 'no_passcode';

export interface DeviceAuthenticator {
  /** Prompts for biometrics, with the phone's passcode as the fallback. Does not reject. */
  authenticate(promptMessage: string): Promise<AuthenticationOutcome>;
  /** Hides the app's content in the app switcher. On Android it also blocks screenshots. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
