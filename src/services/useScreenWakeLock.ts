import { useEffect } from 'react';
import { useServices } from './ServicesContext';

/** Prevents auto-lock, which would suspend a long job, while `isActive` is true. */
export function useScreenWakeLock(isActive: boolean): void {
  const { screenWakeLock } = useServices();
  useEffect(() => (isActive ? screenWakeLock.acquire() : undefined), [isActive, screenWakeLock]);
}
