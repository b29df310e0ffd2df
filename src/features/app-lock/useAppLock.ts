import { useEffect, useEffectEvent, useReducer } from 'react';
import { AppState, Keyboard } from 'react-native';
import type { AuthenticationOutcome } from '../../core/lock/deviceAuthenticator';
import { createLockState, reduceLockState, type AppVisibility } from '../../core/lock/lockState';
import { useServices } from '../../services/ServicesContext';
import { useSettings } from '../../services/SettingsContext';

interface AppLock {
  isLocked: boolean;
  /** Also true in the app switcher, where no authentication is due yet. */
  isCovered: boolean;
  lastOutcome: AuthenticationOutcome | null;
  requestUnlock: () => void;
}

function toVisibility(status: string | null | undefined): AppVisibility {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export function useAppLock(): AppLock {
  const { clock, deviceAuthenticator } = useServices();
  const isEnabled = useSettings().app_lock_enabled === 1;
  const [state, dispatch] = useReducer(
    reduceLockState,
    toVisibility(AppState.currentState),
    createLockState,
  );
  // Turning the lock on must not lock out the user who has just authenticated to do so.
  if (!isEnabled && state.isLocked) dispatch({ type: 'lock_disabled' });

  async function requestUnlock(): Promise<void> {
    if (state.isPromptOpen) return;
    dispatch({ type: 'prompt_opened' });
    const outcome = await deviceAuthenticator.authenticate('Unlock your journal');
    dispatch({ type: 'prompt_closed', outcome, nowMs: clock.getNowMs() });
  }

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      dispatch({
        type: 'visibility_changed',
        visibility: toVisibility(status),
        nowMs: clock.getNowMs(),
      }),
    );
    return () => subscription.remove();
  }, [clock]);

  const isLocked = isEnabled && state.isLocked;
  const shouldPrompt = isLocked && state.isPromptDue && state.visibility === 'active';
  const onPromptDue = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (shouldPrompt) void onPromptDue();
  }, [shouldPrompt]);

  useEffect(() => {
    // The keyboard is above every overlay, and its suggestions quote the text being written.
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  useEffect(() => {
    if (!isEnabled) return;
    // Android rejects both calls when it has no activity, and so no window to protect.
    deviceAuthenticator.setAppSwitcherProtection(true).catch(() => undefined);
    return () => void deviceAuthenticator.setAppSwitcherProtection(false).catch(() => undefined);
  }, [deviceAuthenticator, isEnabled]);

  return {
    isLocked,
    isCovered: isLocked || (isEnabled && state.visibility !== 'active'),
    lastOutcome: state.lastOutcome,
    requestUnlock: () => void requestUnlock(),
  };
}
