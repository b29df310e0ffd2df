import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createId } from '../core/database/createId';
import type { ScreenWakeLock } from '../services/screenWakeLock';

export function createPhoneScreenWakeLock(): ScreenWakeLock {
  return {
    acquire() {
      const tag = createId();
      // Android rejects both calls while there is no activity, and the screen is then off anyway.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void deactivateKeepAwake(tag).catch(() => undefined);
    },
  };
}
