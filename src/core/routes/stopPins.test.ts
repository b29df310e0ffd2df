import { COORDINATE_A, COORDINATE_B, insertStopRow } from '../../../test/support/factories';
import { createTestJournal, TEST_DAY, TEST_NOW_MS } from '../../../test/support/testJournal';
import { listStopsByDay } from '../stops/stopQueries';
import { HOUR_MS } from '../time/durations';
import { getNextPinStop, groupStopsIntoPins } from './stopPins';

async function createRoundTrip() {
  const { db } = createTestJournal();
  for (const [index, coordinate] of [COORDINATE_A, COORDINATE_B, COORDINATE_A].entries()) {
    const arrivedAtMs = TEST_NOW_MS - (8 - 2 * index) * HOUR_MS;
    await insertStopRow(db, { arrivedAtMs, lat: coordinate.latitude, lon: coordinate.longitude });
  }
  return listStopsByDay(db, TEST_DAY);
}

test('stops at one coordinate share a pin and keep their numbers', async () => {
  const pins = groupStopsIntoPins(await createRoundTrip());

  expect(pins.map(({ visits }) => visits.map(({ number }) => number))).toEqual([[1, 3], [2]]);
});

test('repeated presses on a shared pin select each of its stops in turn', async () => {
  const stops = await createRoundTrip();
  const pin = groupStopsIntoPins(stops)[0]!;

  const selections = [null, stops[0]!.id, stops[2]!.id].map((id) => getNextPinStop(pin, id));

  expect(selections).toEqual([stops[0], stops[2], stops[0]]);
});
