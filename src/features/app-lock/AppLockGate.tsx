import type { ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { Overlay } from '../../ui/Overlay';
import { AreSheetsHiddenContext } from '../../ui/Sheet';
import { IsAppLockedContext } from './LockableContent';
import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';

/** Wraps the root navigator, whose `screenLayout` must be `LockableContent`. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { isLocked, isCovered, lastOutcome, requestUnlock } = useAppLock();

  return (
    <IsAppLockedContext value={isLocked}>
      <AreSheetsHiddenContext value={isLocked}>{children}</AreSheetsHiddenContext>
      {isCovered && (
        // The key mounts the overlay again on locking, above any sheet that opened meanwhile.
        <Overlay
          key={String(isLocked)}
          label="App lock"
          onRequestClose={() => BackHandler.exitApp()}
        >
          <LockScreen isLocked={isLocked} lastOutcome={lastOutcome} onUnlock={requestUnlock} />
        </Overlay>
      )}
    </IsAppLockedContext>
  );
}
