import * as fc from 'fast-check';
import { insertEntryRow } from '../../../test/support/factories';
import {
  createPoint,
  createRecordingJournal,
  deliverEvents,
  listStopRows,
  toEpochMs,
  toPosition,
} from '../../../test/support/traces';
import { deleteStop, removeFalseStop } from '../stops/deleteStop';
import { moveStop } from '../stops/moveStop';
import { renameStop } from '../stops/renameStop';
import { splitStop } from '../stops/splitStop';
import { addStopHere, endOpenStop } from './manualStop';
import { recordCoverage, refreshStops } from './recordPoints';

const SEED = 20260504;

type Journal = Awaited<ReturnType<typeof createRecordingJournal>>;

interface ActionContext {
  journal: Journal;
  minute: number;
  northMeters: number;
  /** A request to edit the last stop. Without a stop it is refused. */
  request: { stopId: string; nowMs: number };
}

const ACTIONS = {
  latePoint: ({ journal, minute, northMeters }) =>
    deliverEvents(journal, [createPoint(minute - 9, northMeters)]),
  refresh: ({ journal }) => refreshStops(journal),
  turnOff: ({ journal }) => recordCoverage(journal, 'off'),
  turnOn: ({ journal }) => recordCoverage(journal, 'background'),
  addStop: ({ journal, northMeters }) => addStopHere(journal, toPosition(northMeters)),
  endStop: ({ journal }) => endOpenStop(journal),
  rename: ({ journal, request }) =>
    renameStop(journal.db, { ...request, name: 'Work', scope: 'this_visit' }),
  move: ({ journal, request }) =>
    moveStop(journal.db, { ...request, coordinate: toPosition(-400) }),
  split: ({ journal, request, minute }) =>
    splitStop(journal.db, { ...request, splitAtMs: toEpochMs(minute - 3) }),
  delete: ({ journal, request }) => deleteStop(journal.db, request),
  removeFalse: ({ journal, request }) => removeFalseStop(journal.db, request),
  write: ({ journal, request }) =>
    insertEntryRow(journal.db, { at: request.nowMs, stop_id: request.stopId || null }),
} satisfies Record<string, (context: ActionContext) => Promise<unknown>>;

const stepArbitrary = fc.record({
  waitMinutes: fc.constantFrom(0, 0.5, 2, 2, 7, 25, 800),
  moveMeters: fc.constantFrom(0, 0, 0, 0, 40, 120, -180, 600, -600, 9000),
  action: fc.option(fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])), {
    freq: 2,
  }),
});

test("the user's actions between points never make stops overlap or detection fail", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
      const journal = await createRecordingJournal();
      let minute = 0;
      let northMeters = 0;
      let stopId = '';
      for (const { waitMinutes, moveMeters, action } of steps) {
        minute += waitMinutes;
        northMeters += moveMeters;
        const nowMs = toEpochMs(minute);
        journal.clock.setNowMs(nowMs);
        if (action === null) await deliverEvents(journal, [createPoint(minute, northMeters)]);
        else await ACTIONS[action]({ journal, minute, northMeters, request: { stopId, nowMs } });

        const stops = await listStopRows(journal);
        stopId = stops.at(-1)?.id ?? '';
        const times = stops.flatMap((stop) => [stop.arrived_at, stop.departed_at ?? Infinity]);
        expect(times).toEqual([...times].sort((first, second) => first - second));
      }
      await journal.db.destroy();
    }),
    { seed: SEED, numRuns: 60 },
  );
});
