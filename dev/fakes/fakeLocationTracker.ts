import type { Coordinate } from '../../src/core/geo/coordinate';
import type {
  ActiveTrackingMode,
  LocationEvent,
  LocationTracker,
} from '../../src/core/tracking/locationTracker';
import { recordLocationEvents } from '../../src/core/tracking/recordPoints';
import type { FakeDependencies } from './fakeDependencies';

const ACCURACY_METERS = 15;

interface TrackerActivity {
  scope: 'background' | 'foreground';
  mode: ActiveTrackingMode;
}

export interface FakeLocationTracker extends LocationTracker {
  /** Null while stopped. */
  getActivity(): TrackerActivity | null;
  /** Sets the answer of `getCurrentPoint`. Null, the default, means that there is no fix. */
  setPosition(position: Coordinate | null): void;
  /** Passes events to the real recording code. A stopped tracker drops them, as a phone would. */
  emitEvents(events: LocationEvent[]): Promise<void>;
}

export function createFakeLocationTracker({
  database,
  clock,
}: Pick<FakeDependencies, 'database' | 'clock'>): FakeLocationTracker {
  let activity: TrackerActivity | null = null;
  let position: Coordinate | null = null;

  return {
    getActivity: () => activity,
    setPosition(nextPosition) {
      position = nextPosition;
    },
    async emitEvents(events) {
      if (activity !== null) await recordLocationEvents({ db: database.db, clock }, events);
    },
    async startBackgroundUpdates(mode) {
      activity = { scope: 'background', mode };
    },
    async startForegroundUpdates(mode) {
      activity = { scope: 'foreground', mode };
    },
    async stopUpdates() {
      activity = null;
    },
    recordQueuedEvents: () => Promise.resolve(),
    async getCurrentPoint() {
      if (position === null) return null;
      const { latitude, longitude } = position;
      return {
        latitude,
        longitude,
        accuracyMeters: ACCURACY_METERS,
        recordedAtMs: clock.getNowMs(),
      };
    },
  };
}
