import {
  COORDINATE_A,
  COORDINATE_B,
  insertPointRow,
  insertStopRow,
} from '../../../test/support/factories';
import { createTestJournal, TEST_DAY } from '../../../test/support/testJournal';
import type { Db } from '../database/database';
import { offsetCoordinate, type Coordinate } from '../geo/coordinate';
import { addDays } from '../time/days';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { loadDayRoute } from './loadDayRoute';

const START_MS = Date.parse(`${TEST_DAY}T06:00:00Z`);

let db: Db;
beforeEach(() => {
  db = createTestJournal().db;
});

function getCoordinate(northMeters: number, eastMeters = 0): Coordinate {
  return offsetCoordinate(COORDINATE_A, { northMeters, eastMeters });
}

function insertPoint(minute: number, { latitude, longitude }: Coordinate, accuracyMeters = 10) {
  return insertPointRow(db, {
    recorded_at: START_MS + Math.round(minute * MINUTE_MS),
    lat: latitude,
    lon: longitude,
    accuracy_m: accuracyMeters,
  });
}

function insertStop(fromMinute: number, toMinute: number, { latitude, longitude }: Coordinate) {
  return insertStopRow(db, {
    arrivedAtMs: START_MS + fromMinute * MINUTE_MS,
    departedAtMs: START_MS + toMinute * MINUTE_MS,
    lat: latitude,
    lon: longitude,
  });
}

test('an empty day has no stops, lines or position', async () => {
  expect(await loadDayRoute(db, TEST_DAY)).toMatchObject({
    stops: [],
    lines: [],
    endCoordinate: null,
  });
});

test('a leg follows the recorded points between two stops', async () => {
  const from = await insertStop(0, 60, getCoordinate(0));
  await insertPoint(65, getCoordinate(300));
  const to = await insertStop(70, 90, getCoordinate(300, 400));

  expect((await loadDayRoute(db, TEST_DAY)).legs).toEqual([
    {
      fromStopId: from.id,
      toStopId: to.id,
      distanceMeters: expect.closeTo(700, 0),
      durationMs: 10 * MINUTE_MS,
    },
  ]);
});

describe('with imported points', () => {
  function insertImportedPoint(minute: number, { latitude, longitude }: Coordinate) {
    const recordedAtMs = START_MS + minute * MINUTE_MS;
    return insertPointRow(db, {
      recorded_at: recordedAtMs,
      lat: latitude,
      lon: longitude,
      source: 'import',
    });
  }

  test('a journey that was also recorded keeps its length', async () => {
    for (let minute = 0; minute <= 10; minute++)
      await insertPoint(minute, getCoordinate(minute * 100));
    for (let minute = 0.5; minute < 10; minute++)
      await insertImportedPoint(minute, getCoordinate(minute * 100 - 110));

    expect((await loadDayRoute(db, TEST_DAY)).distanceMeters).toBeCloseTo(1000, 0);
  });

  test('a gap in the recording is filled', async () => {
    await insertPoint(0, getCoordinate(0));
    await insertImportedPoint(6, getCoordinate(300));
    await insertPoint(12, getCoordinate(300, 400));

    expect((await loadDayRoute(db, TEST_DAY)).distanceMeters).toBeCloseTo(700, 0);
  });

  test('a short journey between two stops is drawn', async () => {
    await insertStop(0, 60, getCoordinate(0));
    await insertImportedPoint(62, getCoordinate(300));
    await insertStop(65, 90, getCoordinate(300, 400));

    expect((await loadDayRoute(db, TEST_DAY)).distanceMeters).toBeCloseTo(700, 0);
  });
});

test('jitter during a stop adds no distance', async () => {
  await insertStop(0, 60, getCoordinate(0));
  for (let minute = 0; minute <= 60; minute++)
    await insertPoint(minute, getCoordinate(minute % 2 ? 40 : -40));

  expect((await loadDayRoute(db, TEST_DAY)).distanceMeters).toBe(0);
});

test('jitter during the open stop adds no distance', async () => {
  await insertStopRow(db, { arrivedAtMs: START_MS, departedAtMs: null });
  await insertPoint(5, getCoordinate(40));
  await insertPoint(6, getCoordinate(-40));

  expect((await loadDayRoute(db, TEST_DAY)).distanceMeters).toBe(0);
});

test('movement within the accuracy of the points adds no distance', async () => {
  await insertPoint(0, getCoordinate(0), 65);
  await insertPoint(1, getCoordinate(50), 65);

  expect((await loadDayRoute(db, TEST_DAY)).distanceMeters).toBe(0);
});

test('a point that is accurate only to kilometres is not drawn', async () => {
  await insertPoint(0, getCoordinate(0));
  await insertPoint(5, getCoordinate(5000), 3000);

  expect((await loadDayRoute(db, TEST_DAY)).lines).toEqual([]);
});

test('a point 15 km away for 10 seconds leaves no spike', async () => {
  await insertPoint(0, getCoordinate(0));
  await insertPoint(5, getCoordinate(400));
  await insertPoint(5 + 1 / 6, getCoordinate(400, 15_000));
  await insertPoint(5 + 2 / 6, getCoordinate(420));

  expect((await loadDayRoute(db, TEST_DAY)).distanceMeters).toBeCloseTo(420, 0);
});

test('two outliers in a row leave no spike', async () => {
  await insertPoint(0, getCoordinate(0));
  await insertPoint(0.25, getCoordinate(0, 2000));
  await insertPoint(0.5, getCoordinate(30, 2000));
  await insertPoint(0.75, getCoordinate(60));

  expect((await loadDayRoute(db, TEST_DAY)).distanceMeters).toBeCloseTo(60, 0);
});

test('an outlier at the end of the day leaves no spike', async () => {
  await insertPoint(0, getCoordinate(0));
  await insertPoint(5, getCoordinate(400));
  await insertPoint(5.2, getCoordinate(15_000));

  expect((await loadDayRoute(db, TEST_DAY)).distanceMeters).toBeCloseTo(400, 0);
});

test('a walk there and back is not a spike', async () => {
  await insertPoint(0, getCoordinate(0));
  await insertPoint(6, getCoordinate(500));
  await insertPoint(12, getCoordinate(0));

  expect((await loadDayRoute(db, TEST_DAY)).distanceMeters).toBeCloseTo(1000, 0);
});

test('a long gap between points is a dashed line', async () => {
  await insertPoint(0, getCoordinate(0));
  await insertPoint(2, getCoordinate(200));
  await insertPoint(30, getCoordinate(5000));
  await insertPoint(32, getCoordinate(5200));

  const { lines } = await loadDayRoute(db, TEST_DAY);

  expect(lines.map(({ isGap }) => isGap)).toEqual([false, true, false]);
});

test('stops without points are joined by a dashed line', async () => {
  await insertStop(0, 10, COORDINATE_A);
  await insertStop(15, 20, COORDINATE_B);

  expect((await loadDayRoute(db, TEST_DAY)).lines).toEqual([
    { coordinates: [COORDINATE_A, COORDINATE_B], isGap: true },
  ]);
});

test('hours between two nearby stops do not count as time on the move', async () => {
  await insertStop(0, 10, COORDINATE_A);
  await insertStop(300, 310, COORDINATE_B);

  expect((await loadDayRoute(db, TEST_DAY)).movingDurationMs).toBe(0);
});

test('a flight without points counts as time on the move', async () => {
  await insertStop(0, 60, COORDINATE_A);
  await insertStop(180, 200, { latitude: 48.86, longitude: 2.35 });

  expect((await loadDayRoute(db, TEST_DAY)).movingDurationMs).toBe(2 * HOUR_MS);
});

test('a step across the antimeridian is 21 km long', async () => {
  await insertPoint(0, { latitude: -16.8, longitude: 179.9 });
  await insertPoint(30, { latitude: -16.8, longitude: -179.9 });

  expect((await loadDayRoute(db, TEST_DAY)).distanceMeters / 1000).toBeCloseTo(21, 0);
});

test('a day with one point has that point as its end', async () => {
  await insertPoint(0, COORDINATE_A);

  expect((await loadDayRoute(db, TEST_DAY)).endCoordinate).toEqual(COORDINATE_A);
});

test('the points of a day are not part of the day before', async () => {
  await insertPoint(0, COORDINATE_A);

  expect((await loadDayRoute(db, addDays(TEST_DAY, -1))).endCoordinate).toBeNull();
});

describe('a drive of 12,000 points with one corner', () => {
  beforeEach(async () => {
    const rows = Array.from({ length: 12_000 }, (_, index) => {
      const { latitude, longitude } = getCoordinate(
        Math.min(index, 6000) * 10,
        Math.max(0, index - 6000) * 10,
      );
      const point = { recorded_at: START_MS + index * SECOND_MS, lat: latitude, lon: longitude };
      return { ...point, source: 'detailed' as const, day: TEST_DAY };
    });
    for (let start = 0; start < rows.length; start += 2000) {
      await db
        .insertInto('points')
        .values(rows.slice(start, start + 2000))
        .execute();
    }
  });

  test('is drawn with three coordinates', async () => {
    const { lines } = await loadDayRoute(db, TEST_DAY);

    expect(lines.flatMap(({ coordinates }) => coordinates)).toHaveLength(3);
  });

  test('keeps its length to within 1%', async () => {
    expect((await loadDayRoute(db, TEST_DAY)).distanceMeters / 120_000).toBeCloseTo(1, 1.7);
  });
});
