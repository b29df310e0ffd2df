import type { TrackingMode } from '../database/tables/settings';
import type { LocationPoint, MarkerObservation, PointObservation } from '../detection/observation';

export type ActiveTrackingMode = Exclude<TrackingMode, 'off'>;

export interface EventZone {
  timeZone: string;
  utcOffsetMinutes: number;
}

export type LocationEvent = (PointObservation | MarkerObservation) & {
  /** The zone in which a queued event happened. The default is the clock's current zone. */
  zone?: EventZone;
};

/** Controls the phone's location sources, which pass their events to `recordLocationEvents`. */
export interface LocationTracker {
  /** Records also while the app is closed. Idempotent, and replaces any other mode. */
  startBackgroundUpdates(mode: ActiveTrackingMode): Promise<void>;
  /** Records only while the app is open. Idempotent, and replaces any other mode. */
  startForegroundUpdates(mode: ActiveTrackingMode): Promise<void>;
  /** Stops every source, and discards the events and coordinates held outside the journal. */
  stopUpdates(): Promise<void>;
  /** Records the events that were queued while no JavaScript ran. */
  recordQueuedEvents(): Promise<void>;
  /** Resolves to null without permission, or when no fix arrives within `timeoutMs`. */
  getCurrentPoint(timeoutMs: number): Promise<LocationPoint | null>;
}
