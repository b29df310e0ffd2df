import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSettings } from '../../services/SettingsContext';

interface PlusGate {
  isPlusOwned: boolean;
  /** Runs `action` at once with Plus. Otherwise opens the Purchase sheet, and runs it if bought. */
  requirePlus: (action: () => void) => void;
}

/** The action can open a system picker, which UIKit drops while the sheet's route is dismissed. */
const RESUME_DELAY_MS = 150;

export function usePlusGate(): PlusGate {
  const isPlusOwned = useSettings().plus_owned === 1;
  const isFocused = useIsFocused();
  const wasFocusedRef = useRef(isFocused);
  const pendingActionRef = useRef<(() => void) | null>(null);

  const takeAllowedAction = useEffectEvent(() => {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    return isPlusOwned ? action : null;
  });

  // `useFocusEffect` also runs some time after mounting, which would drop an action set by then.
  useEffect(() => {
    const hasRegainedFocus = isFocused && !wasFocusedRef.current;
    wasFocusedRef.current = isFocused;
    const action = hasRegainedFocus ? takeAllowedAction() : null;
    if (action === null) return;
    const timer = setTimeout(action, RESUME_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);

  return {
    isPlusOwned,
    requirePlus(action) {
      if (isPlusOwned) return action();
      pendingActionRef.current = action;
      router.navigate({ pathname: '/purchase', params: { closeWhenOwned: 'true' } });
    },
  };
}
