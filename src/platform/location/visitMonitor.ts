import { requireNativeModule } from 'expo';
import * as v from 'valibot';
import { MAX_ACCURACY_METERS } from '../../core/detection/thresholds';
import type { LocationEvent } from '../../core/tracking/locationTracker';
import type { RecordingContext } from '../../core/tracking/recordingContext';
import { recordLocationEvents } from '../../core/tracking/recordPoints';
import { createSerialQueue } from '../../core/async/serialQueue';

const PAGE_RECORD_COUNT = 200;

/** Declared in modules/visit-monitor. */
export interface VisitMonitorModule {
  startMonitoring(): Promise<void>;
  stopMonitoring(): Promise<void>;
  /** Returns the oldest records that are not acknowledged. */
  readEvents(maxCount: number): Promise<{ id: string; json: string }[]>;
  acknowledgeEvents(ids: string[]): Promise<void>;
  clearEvents(): Promise<void>;
  addListener(eventName: 'onEventsAvailable', listener: () => void): { remove(): void };
}

const SHARED_FIELDS = {
  latitude: v.number(),
  longitude: v.number(),
  timeZone: v.string(),
  utcOffsetMinutes: v.number(),
};

const RecordSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('kind', [
    v.object({
      ...SHARED_FIELDS,
      kind: v.literal('location'),
      timestampMs: v.number(),
      accuracyMeters: v.number(),
    }),
    v.object({ ...SHARED_FIELDS, kind: v.literal('exit'), timestampMs: v.number() }),
    v.object({
      ...SHARED_FIELDS,
      kind: v.literal('visit'),
      arrivalMs: v.optional(v.number()),
      departureMs: v.optional(v.number()),
      accuracyMeters: v.number(),
    }),
  ]),
);

/** A malformed record yields no event, so that it cannot block the queue. */
function toLocationEvents(json: string): LocationEvent[] {
  const result = v.safeParse(RecordSchema, json);
  if (!result.success) return [];
  const record = result.output;
  const { latitude, longitude, timeZone, utcOffsetMinutes } = record;
  const shared = { latitude, longitude, zone: { timeZone, utcOffsetMinutes } };

  if (record.kind === 'exit') {
    return [{ ...shared, kind: 'region_exit', recordedAtMs: record.timestampMs }];
  }
  const { accuracyMeters } = record;
  if (record.kind === 'location') {
    return [{ ...shared, kind: 'point', recordedAtMs: record.timestampMs, accuracyMeters }];
  }

  if (accuracyMeters < 0 || accuracyMeters > MAX_ACCURACY_METERS) return [];
  const events: LocationEvent[] = [];
  if (record.arrivalMs !== undefined) {
    events.push({ ...shared, kind: 'visit_arrival', recordedAtMs: record.arrivalMs });
  }
  if (record.departureMs !== undefined) {
    events.push({ ...shared, kind: 'visit_departure', recordedAtMs: record.departureMs });
  }
  return events;
}

export interface VisitMonitor {
  start(): Promise<void>;
  /** Also deletes the queue. */
  stop(): Promise<void>;
  recordQueuedEvents(): Promise<void>;
}

/** iOS only. The module queues events in files, because a background launch may run no JavaScript. */
export function createVisitMonitor(context: RecordingContext): VisitMonitor {
  const module = requireNativeModule<VisitMonitorModule>('VisitMonitor');
  const enqueue = createSerialQueue();

  async function drainQueue(): Promise<void> {
    const records = await module.readEvents(PAGE_RECORD_COUNT);
    if (records.length === 0) return;
    await recordLocationEvents(
      context,
      records.flatMap(({ json }) => toLocationEvents(json)),
    );
    // Acknowledging after the commit can repeat an event, which is harmless, but never loses one.
    await module.acknowledgeEvents(records.map(({ id }) => id));
    if (records.length === PAGE_RECORD_COUNT) await drainQueue();
  }

  // After a failure the records stay queued, and the next event or foreground retries them.
  module.addListener('onEventsAvailable', () => void enqueue(drainQueue).catch(() => undefined));

  return {
    start: () => module.startMonitoring(),
    stop: () =>
      enqueue(async () => {
        await module.stopMonitoring();
        await module.clearEvents();
      }),
    recordQueuedEvents: () => enqueue(drainQueue),
  };
}
