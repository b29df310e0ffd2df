import type { LocationPoint, MarkerKind } from '../../src/core/detection/observation';
import { offsetCoordinate } from '../../src/core/geo/coordinate';
import { MINUTE_MS } from '../../src/core/time/durations';
import type { LocationEvent } from '../../src/core/tracking/locationTracker';
import type { RecordingContext } from '../../src/core/tracking/recordingContext';
import { recordCoverage, recordLocationEvents } from '../../src/core/tracking/recordPoints';
import type { FakeClock } from '../../dev/fakes/fakeClock';
import { COORDINATE_A } from './factories';
import { createTestJournal, TEST_NOW_MS } from './testJournal';

/** Traces run north from `COORDINATE_A`, and count minutes from `TEST_NOW_MS`. */
export const toEpochMs = (minute: number) => TEST_NOW_MS + Math.round(minute * MINUTE_MS);
export const toMinute = (epochMs: number) => Math.round((epochMs - TEST_NOW_MS) / MINUTE_MS);
export const toPosition = (northMeters: number) => offsetCoordinate(COORDINATE_A, { northMeters });

export type PointEvent = LocationPoint & { kind: 'point' };

export function createPoint(minute: number, northMeters = 0, accuracyMeters = 10): PointEvent {
  return {
    kind: 'point',
    recordedAtMs: toEpochMs(minute),
    ...toPosition(northMeters),
    accuracyMeters,
  };
}

export function createMarker(kind: MarkerKind, minute: number, northMeters = 0): LocationEvent {
  return { kind, recordedAtMs: toEpochMs(minute), ...toPosition(northMeters) };
}

/** Points at one position, from `fromMinute` up to and including `toMinute`. */
export function createStay(fromMinute: number, toMinute: number, northMeters = 0, stepMinutes = 1) {
  const length = Math.floor((toMinute - fromMinute) / stepMinutes) + 1;
  return Array.from({ length }, (_, index) =>
    createPoint(fromMinute + index * stepMinutes, northMeters),
  );
}

/** Each stop as `[arrival minute, departure minute or null]`. */
export function toMinuteRanges(stops: { arrivedAtMs: number; departedAtMs: number | null }[]) {
  return stops.map(({ arrivedAtMs, departedAtMs }) => [
    toMinute(arrivedAtMs),
    departedAtMs === null ? null : toMinute(departedAtMs),
  ]);
}

export async function createRecordingJournal(
  coverage: 'background' | 'foreground' | 'off' = 'background',
  options?: Parameters<typeof createTestJournal>[0],
) {
  const journal = createTestJournal(options);
  await recordCoverage(journal, coverage);
  return journal;
}

/** Records `events` as one batch, after advancing the clock to the latest of them. */
export function deliverEvents(
  journal: RecordingContext & { clock: FakeClock },
  events: LocationEvent[],
) {
  const { clock } = journal;
  clock.setNowMs(Math.max(clock.getNowMs(), ...events.map((event) => event.recordedAtMs)));
  return recordLocationEvents(journal, events);
}

export function listStopRows({ db }: RecordingContext) {
  return db
    .selectFrom('stops')
    .selectAll()
    .orderBy('arrived_at')
    .orderBy('departed_at', (order) => order.asc().nullsLast())
    .execute();
}

export async function listStopRanges(journal: RecordingContext) {
  const rows = await listStopRows(journal);
  return toMinuteRanges(
    rows.map((row) => ({ arrivedAtMs: row.arrived_at, departedAtMs: row.departed_at })),
  );
}
