import * as fc from 'fast-check';
import {
  createPoint,
  createRecordingJournal,
  deliverEvents,
  listStopRanges,
  listStopRows,
} from '../../../test/support/traces';
import { deleteStop } from '../stops/deleteStop';

const SEED = 20260504;

const stepArbitrary = fc.record({
  waitMinutes: fc.constantFrom(0.5, 2, 2, 7, 25, 130),
  moveMeters: fc.constantFrom(0, 0, 0, 40, 120, -180, 600, -600, 9000),
});

test('a deletion and a point dated before it change the times of no other stop', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 8, maxLength: 30, size: 'max' }),
      fc.nat(),
      async (steps, stopNumber) => {
        let minute = 0;
        let northMeters = 0;
        const points = steps.map(({ waitMinutes, moveMeters }) => {
          minute += waitMinutes;
          northMeters += moveMeters;
          return createPoint(minute, northMeters);
        });
        const journal = await createRecordingJournal();
        await deliverEvents(journal, points);
        const stops = await listStopRows(journal);
        fc.pre(stops.length > 0);
        const stopIndex = stopNumber % stops.length;
        const expectedRanges = (await listStopRanges(journal)).filter(
          (_, index) => index !== stopIndex,
        );

        await deleteStop(journal.db, {
          stopId: stops[stopIndex]!.id,
          nowMs: journal.clock.getNowMs(),
        });
        await deliverEvents(journal, [createPoint(0.25)]);

        expect(await listStopRanges(journal)).toEqual(expectedRanges);
        await journal.db.destroy();
      },
    ),
    { seed: SEED, numRuns: 50 },
  );
});
