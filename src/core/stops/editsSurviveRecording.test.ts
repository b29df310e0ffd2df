import { replayPoints } from '../../../dev/scenarios/replayPoints';
import { COORDINATE_A, COORDINATE_B } from '../../../test/support/factories';
import { listAllStops, toTestMs } from '../../../test/support/stopEditing';
import { createTestJournal, TEST_TIME_ZONE } from '../../../test/support/testJournal';
import type { Db } from '../database/database';
import type { LocationPoint } from '../detection/observation';
import { offsetCoordinate, type Coordinate } from '../geo/coordinate';
import { MINUTE_MS } from '../time/durations';
import { recordPoints } from '../tracking/recordPoints';
import { addPastStop } from './addPastStop';
import { assignStopToPlace } from './assignStopToPlace';
import { deleteStop, removeFalseStop } from './deleteStop';
import { editStopTimes } from './editStopTimes';
import { mergeStops } from './mergeStops';
import { moveStop } from './moveStop';
import { renameStop } from './renameStop';
import { splitStop } from './splitStop';
import type { Stop } from './stop';
import type { StopEditRequest, StopEditResult } from './stopEdit';

type Edit = (
  db: Db,
  request: StopEditRequest,
  stop: Stop,
  previous: Stop,
) => Promise<StopEditResult>;

const COORDINATE_C = offsetCoordinate(COORDINATE_B, { eastMeters: 2000 });
const COORDINATE_D = offsetCoordinate(COORDINATE_C, { eastMeters: 2000 });
const nowMs = toTestMs('12:00');

/** One point every two minutes, both times included. */
function createStay(coordinate: Coordinate, startTime: string, endTime: string): LocationPoint[] {
  const points: LocationPoint[] = [];
  for (let atMs = toTestMs(startTime); atMs <= toTestMs(endTime); atMs += 2 * MINUTE_MS) {
    points.push({ ...coordinate, recordedAtMs: atMs, accuracyMeters: 10 });
  }
  return points;
}

/** The points of a steady 20-minute walk, without its two ends. */
function createWalk(from: Coordinate, to: Coordinate, startTime: string): LocationPoint[] {
  return [1, 2, 3, 4, 5, 6, 7, 8, 9].map((step) => ({
    latitude: from.latitude + ((to.latitude - from.latitude) * step) / 10,
    longitude: from.longitude + ((to.longitude - from.longitude) * step) / 10,
    recordedAtMs: toTestMs(startTime) + step * 2 * MINUTE_MS,
    accuracyMeters: 10,
  }));
}

const POINTS = [
  ...createStay(COORDINATE_A, '08:00', '09:00'),
  ...createWalk(COORDINATE_A, COORDINATE_B, '09:00'),
  ...createStay(COORDINATE_B, '09:20', '10:40'),
  ...createWalk(COORDINATE_B, COORDINATE_C, '10:40'),
  ...createStay(COORDINATE_C, '11:00', '12:00'),
];

const EDITS: [string, Edit][] = [
  ['a rename', (db, request) => renameStop(db, { ...request, name: 'Work', scope: 'every_visit' })],
  [
    'another place',
    (db, request, _stop, previous) =>
      assignStopToPlace(db, { ...request, placeId: previous.placeId }),
  ],
  [
    'a moved pin',
    (db, request, stop) =>
      moveStop(db, {
        ...request,
        coordinate: offsetCoordinate(stop.coordinate, { northMeters: 400 }),
      }),
  ],
  [
    'a later arrival',
    (db, request, stop) =>
      editStopTimes(db, { ...request, arrivedAtMs: stop.arrival.epochMs + 30 * MINUTE_MS }),
  ],
  [
    'an earlier arrival',
    (db, request, _stop, previous) =>
      editStopTimes(db, { ...request, arrivedAtMs: previous.departure!.epochMs }),
  ],
  [
    'an earlier departure',
    (db, request, stop) =>
      editStopTimes(db, {
        ...request,
        arrivedAtMs: stop.arrival.epochMs,
        departedAtMs: stop.arrival.epochMs + 20 * MINUTE_MS,
      }),
  ],
  [
    'a split',
    (db, request, stop) =>
      splitStop(db, { ...request, splitAtMs: stop.arrival.epochMs + 30 * MINUTE_MS }),
  ],
  [
    'a merge',
    (db, request, _stop, previous) => mergeStops(db, { ...request, otherStopId: previous.id }),
  ],
  ['a removal', removeFalseStop],
  ['a deletion', deleteStop],
  [
    'a past stop before it',
    (db, _request, stop, previous) =>
      addPastStop(db, {
        coordinate: COORDINATE_D,
        arrivedAtMs: previous.departure!.epochMs,
        departedAtMs: stop.arrival.epochMs,
        timeZone: TEST_TIME_ZONE,
        name: 'Kiosk',
        nowMs,
      }),
  ],
];

/** Records three stops, of which the last is open, and edits the one at `stopIndex`. */
async function recordAndEdit(stopIndex: number, edit: Edit) {
  const journal = createTestJournal();
  await replayPoints(journal, POINTS);
  const stops = await listAllStops(journal.db);
  const stop = stops[stopIndex]!;
  const result = await edit(journal.db, { stopId: stop.id, nowMs }, stop, stops[stopIndex - 1]!);
  expect(result.status).toBe('saved');
  return journal;
}

describe.each([
  ['a closed stop', 1],
  ['the open stop', 2],
])('after an edit of %s', (_description, stopIndex) => {
  test.each(EDITS)('%s survives the same points arriving again', async (_name, edit) => {
    const journal = await recordAndEdit(stopIndex, edit);
    const expectedStops = await listAllStops(journal.db);

    await recordPoints(journal, POINTS);

    expect(await listAllStops(journal.db)).toEqual(expectedStops);
  });

  test.each(EDITS)(
    '%s survives a late point that makes detection start over',
    async (_name, edit) => {
      const journal = await recordAndEdit(stopIndex, edit);
      const summarize = (stops: Stop[]) =>
        stops.map(({ id, placeId, arrival, departure }) => ({ id, placeId, arrival, departure }));
      const expectedStops = summarize(await listAllStops(journal.db));

      await recordPoints(journal, createStay(COORDINATE_A, '08:11', '08:11'));

      expect(summarize(await listAllStops(journal.db))).toEqual(expectedStops);
    },
  );

  test.each(EDITS)('recording continues without overlap after %s', async (_name, edit) => {
    const journal = await recordAndEdit(stopIndex, edit);
    journal.clock.setNowMs(toTestMs('13:00'));

    await recordPoints(journal, [
      ...createStay(COORDINATE_C, '12:02', '12:20'),
      ...createStay(COORDINATE_A, '12:40', '13:00'),
    ]);

    const stops = await listAllStops(journal.db);
    const boundaries = stops.flatMap((stop) => [
      stop.arrival.epochMs,
      stop.departure?.epochMs ?? Infinity,
    ]);
    expect(boundaries).toEqual([...boundaries].sort((first, second) => first - second));
    expect(stops.at(-1)).toMatchObject({
      arrival: { epochMs: toTestMs('12:40') },
      departure: null,
    });
  });
});

test('the points of a deleted stop are not stored again', async () => {
  const journal = await recordAndEdit(1, deleteStop);

  await recordPoints(journal, POINTS);

  const points = await journal.db.selectFrom('points').select(['lat', 'lon']).execute();
  expect(points).not.toContainEqual({ lat: COORDINATE_B.latitude, lon: COORDINATE_B.longitude });
});
