import type { AuthenticationOutcome } from './deviceAuthenticator';
import { createLockState, reduceLockState, type AppVisibility, type LockEvent } from './lockState';

const OPEN_PROMPT: LockEvent = { type: 'prompt_opened' };

function closePrompt(outcome: AuthenticationOutcome): LockEvent {
  return { type: 'prompt_closed', outcome, nowMs: 0 };
}

function changeVisibility(visibility: AppVisibility, nowMs = 0): LockEvent {
  return { type: 'visibility_changed', visibility, nowMs };
}

function reduceEvents(...events: LockEvent[]) {
  return events.reduce(reduceLockState, createLockState('active'));
}

const UNLOCK = [OPEN_PROMPT, closePrompt('authenticated')];

test('the app starts locked with a prompt due', () => {
  expect(reduceEvents()).toMatchObject({ isLocked: true, isPromptDue: true });
});

test.each(['cancelled', 'failed', 'locked_out', 'no_passcode'] as const)(
  'the outcome %s keeps the lock without another prompt',
  (outcome) => {
    expect(reduceEvents(OPEN_PROMPT, closePrompt(outcome))).toMatchObject({
      isLocked: true,
      isPromptDue: false,
    });
  },
);

test('the background locks the app', () => {
  expect(reduceEvents(...UNLOCK, changeVisibility('background'))).toMatchObject({
    isLocked: true,
    isPromptDue: true,
  });
});

test('an iOS system prompt does not lock the app', () => {
  expect(
    reduceEvents(...UNLOCK, changeVisibility('inactive'), changeVisibility('active')).isLocked,
  ).toBe(false);
});

describe('an Android passcode screen that sends the app to the background', () => {
  const START = [OPEN_PROMPT, changeVisibility('background')];

  test('unlocks when its result arrives just before the app resumes', () => {
    expect(
      reduceEvents(...START, closePrompt('authenticated'), changeVisibility('active', 100))
        .isLocked,
    ).toBe(false);
  });

  test('unlocks when its result arrives after the app resumes', () => {
    expect(
      reduceEvents(...START, changeVisibility('active'), closePrompt('authenticated')).isLocked,
    ).toBe(false);
  });

  test('does not open again after it is cancelled', () => {
    expect(
      reduceEvents(...START, closePrompt('cancelled'), changeVisibility('active')).isPromptDue,
    ).toBe(false);
  });

  test('does not unlock a return that comes later', () => {
    expect(
      reduceEvents(...START, closePrompt('authenticated'), changeVisibility('active', 2001))
        .isLocked,
    ).toBe(true);
  });
});
