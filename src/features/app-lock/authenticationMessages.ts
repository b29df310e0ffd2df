import type { AuthenticationOutcome } from '../../core/lock/deviceAuthenticator';

/** `no_passcode` is absent because its advice depends on whether the lock is on. */
export const AUTHENTICATION_MESSAGES: Partial<Record<AuthenticationOutcome, string>> = {
  failed: 'The phone could not confirm that it is you. Try again.',
  locked_out: 'Too many attempts. Wait a moment, then use your phone’s passcode.',
};
