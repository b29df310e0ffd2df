import { SECOND_MS } from '../time/durations';
import type { AuthenticationOutcome } from './deviceAuthenticator';

/** iOS is `inactive` in the app switcher and behind system prompts, Face ID among them. */
export type AppVisibility = 'active' | 'inactive' | 'background';

export interface LockState {
  visibility: AppVisibility;
  isLocked: boolean;
  /** Set once per return to the app, so a cancelled prompt does not open again by itself. */
  isPromptDue: boolean;
  isPromptOpen: boolean;
  lastOutcome: AuthenticationOutcome | null;
  /** Set when a prompt succeeded while the app was in the background. */
  backgroundUnlockAtMs: number | null;
}

export type LockEvent =
  | { type: 'visibility_changed'; visibility: AppVisibility; nowMs: number }
  | { type: 'prompt_opened' }
  | { type: 'prompt_closed'; outcome: AuthenticationOutcome; nowMs: number }
  | { type: 'lock_disabled' };

/**
 * Android's passcode screen can be another activity, whose result arrives just before the app
 * resumes. An older result means that the user authenticated and then left.
 */
const MAX_RESUME_DELAY_MS = 2 * SECOND_MS;

export function createLockState(visibility: AppVisibility): LockState {
  return {
    visibility,
    isLocked: true,
    isPromptDue: true,
    isPromptOpen: false,
    lastOutcome: null,
    backgroundUnlockAtMs: null,
  };
}

function toLockedState(state: LockState): LockState {
  // The prompt itself can send the app to the background, which must not cause another prompt.
  return { ...state, isLocked: true, isPromptDue: !state.isPromptOpen, lastOutcome: null };
}

function changeVisibility(state: LockState, visibility: AppVisibility, nowMs: number): LockState {
  const { backgroundUnlockAtMs } = state;
  const nextState = { ...state, visibility, backgroundUnlockAtMs: null };
  const hasUnlockExpired =
    backgroundUnlockAtMs !== null && Math.abs(nowMs - backgroundUnlockAtMs) > MAX_RESUME_DELAY_MS;
  return visibility === 'background' || hasUnlockExpired ? toLockedState(nextState) : nextState;
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'visibility_changed':
      return changeVisibility(state, event.visibility, event.nowMs);
    case 'prompt_opened':
      return { ...state, isPromptDue: false, isPromptOpen: true, lastOutcome: null };
    case 'prompt_closed': {
      const isAuthenticated = event.outcome === 'authenticated';
      return {
        ...state,
        isLocked: state.isLocked && !isAuthenticated,
        isPromptOpen: false,
        lastOutcome: event.outcome,
        backgroundUnlockAtMs:
          isAuthenticated && state.visibility === 'background' ? event.nowMs : null,
      };
    }
    case 'lock_disabled':
      return { ...state, isLocked: false, isPromptDue: false, lastOutcome: null };
  }
}
