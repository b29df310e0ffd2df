import * as fc from 'fast-check';
import { openNodeJournal } from '../../../dev/node/nodeJournal';
import {
  createMarker,
  createPoint,
  createRecordingJournal,
  deliverEvents,
  listStopRows,
} from '../../../test/support/traces';
import type { LocationEvent } from './locationTracker';
import type { RecordingContext } from './recordingContext';

const SEED = 20260504;

/** One step of a trace: a wait, a movement, and the event that reports the position. */
const stepArbitrary = fc.record({
  waitMinutes: fc.constantFrom(0, 0.5, 1, 1, 2, 2, 4, 7, 25, 130, 800),
  moveMeters: fc.constantFrom(0, 0, 0, 5, -15, 40, -70, 120, -180, 600, -600, 9000),
  accuracyMeters: fc.constantFrom(5, 5, 30, 120, 900),
  kind: fc.oneof(
    { arbitrary: fc.constant('point' as const), weight: 8 },
    { arbitrary: fc.constantFrom('visit_arrival', 'visit_departure', 'region_exit'), weight: 1 },
  ),
  /** The number of later events that overtake this one. */
  delayCount: fc.constantFrom(0, 0, 0, 0, 1, 3, 8),
  isRepeated: fc.boolean(),
  afterDelivery: fc.constantFrom('continueBatch', 'endBatch', 'endBatch', 'restart'),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createDeliveries(steps: Step[]) {
  let minute = 1;
  let northMeters = 0;
  return steps.map((step, index) => {
    minute += step.waitMinutes;
    northMeters += step.moveMeters;
    const event =
      step.kind === 'point'
        ? createPoint(minute, northMeters, step.accuracyMeters)
        : createMarker(step.kind, minute, northMeters);
    // The first copy of a point wins, so points at one time and position must be equal.
    if (event.kind === 'point') event.latitude += step.accuracyMeters * 1e-9;
    return { ...step, event, order: index + step.delayCount };
  });
}

async function listComparableStops(journal: RecordingContext) {
  const rows = await listStopRows(journal);
  await journal.db.destroy();
  return rows.map(({ id, place_id, created_at, updated_at, ...columns }) => columns);
}

async function recordInOneBatch(steps: Step[]) {
  const journal = await createRecordingJournal();
  await deliverEvents(
    journal,
    createDeliveries(steps).map(({ event }) => event),
  );
  return listComparableStops(journal);
}

async function recordIrregularly(steps: Step[]) {
  let journal = await createRecordingJournal();
  let batch: LocationEvent[] = [];
  const repeatedEvents: LocationEvent[] = [];
  const deliveries = createDeliveries(steps).sort((first, second) => first.order - second.order);
  for (const { event, isRepeated, afterDelivery } of deliveries) {
    batch.push(event, ...repeatedEvents.splice(0));
    if (isRepeated) repeatedEvents.push(event);
    if (afterDelivery === 'continueBatch') continue;
    await deliverEvents(journal, batch);
    batch = [];
    if (afterDelivery === 'restart') {
      await journal.db.destroy();
      journal = openNodeJournal(journal.rootDirectory, journal.clock);
    }
  }
  await deliverEvents(journal, batch);
  return listComparableStops(journal);
}

const traceArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' });

test('batch boundaries, duplicates, restarts and late delivery do not change the stops', async () => {
  await fc.assert(
    fc.asyncProperty(traceArbitrary, async (steps) => {
      expect(await recordIrregularly(steps)).toEqual(await recordInOneBatch(steps));
    }),
    { seed: SEED, numRuns: 50 },
  );
});

test('detected stops never overlap', async () => {
  await fc.assert(
    fc.asyncProperty(traceArbitrary, async (steps) => {
      const stops = await recordInOneBatch(steps);
      const times = stops.flatMap((stop) => [stop.arrived_at, stop.departed_at ?? Infinity]);
      expect(times).toEqual([...times].sort((first, second) => first - second));
    }),
    { seed: SEED, numRuns: 50 },
  );
});
