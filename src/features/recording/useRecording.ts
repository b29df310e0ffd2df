import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from '../../core/time/durations';
import { refreshStops } from '../../core/tracking/recordPoints';
import { syncRecording } from '../../core/tracking/syncRecording';
import { useServices } from '../../services/ServicesContext';
import { useSettings } from '../../services/SettingsContext';
import { isAppInBackground, useOnForeground } from '../../services/useOnForeground';

const REFRESH_INTERVAL_MS = 20 * SECOND_MS;

/** Keeps recording in step with the settings, the permission and the clock. Mount it once. */
export function useRecording(): void {
  const services = useServices();
  const { database, clock, permissions } = services;
  const { onboarded, tracking_mode: mode, stop_minutes: stopMinutes } = useSettings();
  const configuration = `${onboarded}/${mode}/${stopMinutes}`;
  const syncedConfigurationRef = useRef(configuration);

  // Android refuses to start its foreground service from the background. After a failure the next
  // foreground retries, and the recording status reports that no location arrives.
  const syncInForeground = useEffectEvent(() => {
    if (!isAppInBackground()) syncRecording(services).catch(() => undefined);
  });

  useOnForeground(() => syncRecording(services));
  useEffect(() => permissions.subscribeToChanges(() => syncInForeground()), [permissions]);
  useEffect(() => {
    if (syncedConfigurationRef.current === configuration) return;
    syncedConfigurationRef.current = configuration;
    syncInForeground();
  }, [configuration]);

  // A still phone sends no events in Low-power mode, so only the clock can open its stop.
  // Each foreground restarts the interval, or an overdue refresh would precede the fresh fix.
  useEffect(() => {
    let timer: ReturnType<typeof setInterval> | undefined;
    function restartInterval(): void {
      clearInterval(timer);
      if (isAppInBackground()) return;
      timer = setInterval(() => {
        refreshStops({ db: database.db, clock }).catch(() => undefined);
      }, REFRESH_INTERVAL_MS);
    }
    restartInterval();
    const subscription = AppState.addEventListener('change', restartInterval);
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }, [database, clock]);
}
