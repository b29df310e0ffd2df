import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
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
  const isPlusOwnedRef = useRef(isPlusOwned);
  const pendingActionRef = useRef<(() => void) | null>(null);

  useEffect(() => {
    isPlusOwnedRef.current = isPlusOwned;
  }, [isPlusOwned]);

  useFocusEffect(
    useCallback(() => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      if (action === null || !isPlusOwnedRef.current) return;
      const timer = setTimeout(action, RESUME_DELAY_MS);
      return () => clearTimeout(timer);
    }, []),
  );

  return {
    isPlusOwned,
    requirePlus(action) {
      if (isPlusOwned) return action();
      pendingActionRef.current = action;
      router.navigate({ pathname: '/purchase', params: { closeWhenOwned: 'true' } });
    },
  };
}
