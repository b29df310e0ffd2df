import type {
  AuthenticationOutcome,
  DeviceAuthenticator,
} from '../../src/core/lock/deviceAuthenticator';

export interface FakeDeviceAuthenticator extends DeviceAuthenticator {
  /** The outcome of later prompts. The default is 'authenticated'. */
  setOutcome(outcome: AuthenticationOutcome): void;
  /** Keeps prompts open until the returned function is called. */
  pausePrompts(): () => void;
  getPromptCount(): number;
  isAppSwitcherProtected(): boolean;
}

export function createFakeDeviceAuthenticator(): FakeDeviceAuthenticator {
  let outcome: AuthenticationOutcome = 'authenticated';
  let promptCount = 0;
  let isProtected = false;
  let pause = Promise.resolve();

  return {
    async authenticate() {
      promptCount += 1;
      await pause;
      return outcome;
    },
    async setAppSwitcherProtection(isEnabled) {
      isProtected = isEnabled;
    },
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    pausePrompts() {
      const { promise, resolve } = Promise.withResolvers<undefined>();
      pause = promise;
      return () => resolve(undefined);
    },
    getPromptCount: () => promptCount,
    isAppSwitcherProtected: () => isProtected,
  };
}
