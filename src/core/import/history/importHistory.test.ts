import {
  COORDINATE_A,
  COORDINATE_B,
  insertPointRow,
  insertStopRow,
} from '../../../../test/support/factories';
import {
  createRecordsFile,
  createSemanticFile,
  createTimelineFile,
  type TestVisit,
} from '../../../../test/support/historyFiles';
import {
  createPlusJournal,
  dumpJournal,
  importAndRead,
  importFiles,
  listPointRows,
  listStopSummaries,
  readHistoryFixture,
  writeDocument,
} from '../../../../test/support/historyImport';
import { createTestJournal, TEST_NOW_MS } from '../../../../test/support/testJournal';
import type { Db } from '../../database/database';
import { offsetCoordinate, type Coordinate } from '../../geo/coordinate';
import { loadDayRoute } from '../../routes/loadDayRoute';
import { deleteStop } from '../../stops/deleteStop';
import { JobCancelledError } from '../../storage/job';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations';
import { STAGING_DIRECTORY } from '../stagingDirectory';
import { scanHistoryFiles } from './scanHistoryFiles';

const START_MS = Date.parse('2026-04-20T00:00:00Z');
const POSITION_B = { lat: COORDINATE_B.latitude, lon: COORDINATE_B.longitude };

function toMs(hour: number) {
  return START_MS + hour * HOUR_MS;
}

function createVisit(startHour: number, endHour: number, coordinate = COORDINATE_A): TestVisit {
  return { coordinate, startMs: toMs(startHour), endMs: toMs(endHour) };
}

/** A point every 5 minutes for half an hour. */
function createStay(startHour: number, coordinate: Coordinate, deviceTag?: number) {
  return Array.from({ length: 7 }, (_, index) => ({
    coordinate,
    deviceTag,
    epochMs: toMs(startHour) + index * 5 * MINUTE_MS,
  }));
}

async function listStopHours(db: Db) {
  const stops = await db.selectFrom('stops').selectAll().orderBy('arrived_at').execute();
  return stops.map((stop) =>
    [stop.arrived_at, stop.departed_at].map((epochMs) => epochMs && (epochMs - START_MS) / HOUR_MS),
  );
}

async function countQueuedLookups(db: Db) {
  const places = await db.selectFrom('places').selectAll().execute();
  return places.filter((place) => place.name_state === 'pending' && !place.is_lookup_deferred)
    .length;
}

describe('importing twice', () => {
  test.each([
    'records.json',
    'semantic.json',
    'android.json',
    'ios.json',
    'track.gpx',
    'waypoints.gpx',
  ])('%s adds nothing', async (fileName) => {
    const journal = await createPlusJournal();
    await importFiles(journal, [readHistoryFixture(fileName)]);
    const expectedRows = await dumpJournal(journal.db);

    const { plan } = await importFiles(journal, [readHistoryFixture(fileName)]);

    expect(plan.newStopCount).toBe(0);
    expect(await dumpJournal(journal.db)).toEqual(expectedRows);
  });

  test('does not bring back a stop that the user deleted, or its points', async () => {
    const journal = await createPlusJournal();
    const text = createRecordsFile(createStay(9, COORDINATE_A));
    await importFiles(journal, [text]);
    const stop = await journal.db.selectFrom('stops').select('id').executeTakeFirstOrThrow();
    await deleteStop(journal.db, { stopId: stop.id, nowMs: TEST_NOW_MS });

    await importFiles(journal, [text]);

    expect(await dumpJournal(journal.db)).toMatchObject({ stops: [], points: [] });
  });
});

describe('existing stops', () => {
  test('a visit that overlaps a stop at the same place is skipped', async () => {
    const journal = await createPlusJournal();
    await insertStopRow(journal.db, { arrivedAtMs: toMs(10), departedAtMs: toMs(11) });

    await importFiles(journal, [createSemanticFile([createVisit(9, 12)])]);

    expect(await listStopHours(journal.db)).toEqual([[10, 11]]);
  });

  test('a visit that overlaps a stop elsewhere gets its longest free part, once', async () => {
    const journal = await createPlusJournal();
    await insertStopRow(journal.db, {
      arrivedAtMs: toMs(10),
      departedAtMs: toMs(11),
      ...POSITION_B,
    });
    const text = createSemanticFile([createVisit(9, 14)]);

    await importFiles(journal, [text]);
    await importFiles(journal, [text]);

    expect(await listStopHours(journal.db)).toEqual([
      [10, 11],
      [11, 14],
    ]);
  });

  test('a visit around a much shorter imported stop gets its longest free part, once', async () => {
    const journal = await createPlusJournal();
    await insertStopRow(journal.db, {
      arrivedAtMs: toMs(11),
      departedAtMs: toMs(11),
      import_job_id: 99,
    });
    const text = createSemanticFile([createVisit(9, 17)]);

    await importFiles(journal, [text]);
    await importFiles(journal, [text]);

    expect(await listStopHours(journal.db)).toEqual([
      [11, 11],
      [11, 17],
    ]);
  });

  test('nothing is imported after the arrival of the open stop', async () => {
    const journal = await createPlusJournal();
    await insertStopRow(journal.db, { arrivedAtMs: toMs(10), departedAtMs: null, ...POSITION_B });

    await importFiles(journal, [createSemanticFile([createVisit(9, 11), createVisit(50, 51)])]);

    expect(await listStopHours(journal.db)).toEqual([
      [9, 10],
      [10, null],
    ]);
  });

  test('a recorded point is not added again with fewer digits', async () => {
    const journal = await createPlusJournal();
    const coordinate = { latitude: 41.14960004321, longitude: -8.61100006789 };
    await insertPointRow(journal.db, {
      recorded_at: START_MS,
      lat: coordinate.latitude,
      lon: coordinate.longitude,
    });

    await importFiles(journal, [createRecordsFile([{ coordinate, epochMs: START_MS }])]);

    expect(await listPointRows(journal.db)).toHaveLength(1);
  });
});

describe('within an import', () => {
  test('a visit in two monthly files counts once', async () => {
    const text = createSemanticFile([createVisit(9, 10)]);

    expect((await importAndRead(text, text)).stops).toHaveLength(1);
  });

  test('a visit starts when the one that it overlaps ends', async () => {
    const journal = await createPlusJournal();

    await importFiles(journal, [
      createSemanticFile([createVisit(10, 12, COORDINATE_B), createVisit(9, 11)]),
    ]);

    expect(await listStopHours(journal.db)).toEqual([
      [9, 11],
      [11, 12],
    ]);
  });

  test('a stated visit displaces the stop detected in Records', async () => {
    const { stops } = await importAndRead(
      createRecordsFile(createStay(9, COORDINATE_A)),
      createSemanticFile([{ ...createVisit(9.25, 10), name: 'Library' }]),
    );

    expect(stops).toMatchObject([{ name: 'Library' }]);
  });

  test('a stop is detected across two files', async () => {
    const stay = createStay(9, COORDINATE_A);

    const { stops } = await importAndRead(
      createRecordsFile(stay.slice(3)),
      createRecordsFile(stay.slice(0, 3)),
    );

    expect(stops).toMatchObject([
      { arrival: '2026-04-20T09:00:00.000Z', departure: '2026-04-20T09:30:00.000Z' },
    ]);
  });

  test('detection follows the device with the most points of the day', async () => {
    const tabletPoints = createStay(9.01, COORDINATE_B, -2).slice(0, 5);

    const { stops } = await importAndRead(
      createRecordsFile([...tabletPoints, ...createStay(9, COORDINATE_A, 1)]),
    );

    expect(stops).toMatchObject([
      { lat: expect.closeTo(COORDINATE_A.latitude, 5), departure: '2026-04-20T09:30:00.000Z' },
    ]);
  });

  test('the route does not jump to a device that was left at home', async () => {
    const journal = await createPlusJournal();
    const walk = createStay(9, COORDINATE_A, 1).map((point, index) => ({
      ...point,
      coordinate: offsetCoordinate(COORDINATE_A, { eastMeters: index * 400 }),
    }));
    const tabletPoints = createStay(9.04, COORDINATE_B, 2).slice(0, 5);

    await importFiles(journal, [createRecordsFile([...walk, ...tabletPoints])]);

    expect((await loadDayRoute(journal.db, '2026-04-20')).distanceMeters).toBeCloseTo(2400, -1);
  });

  test('two hikes from one trailhead, six days apart, are not one stop', async () => {
    const { stops } = await importAndRead(
      createRecordsFile([...createStay(9, COORDINATE_A), ...createStay(6 * 24, COORDINATE_A)]),
    );

    expect(stops).toHaveLength(2);
  });

  test('more points than one page, all at one instant, are all imported', async () => {
    const locations = Array.from({ length: 2500 }, (_, index) => ({
      coordinate: offsetCoordinate(COORDINATE_A, { eastMeters: index }),
      epochMs: START_MS,
    }));

    expect((await importAndRead(createRecordsFile(locations))).points).toHaveLength(2500);
  });

  test('a stop does not extend into the future', async () => {
    const visit = {
      coordinate: COORDINATE_A,
      startMs: TEST_NOW_MS - HOUR_MS,
      endMs: TEST_NOW_MS + HOUR_MS,
    };

    const { stops } = await importAndRead(createSemanticFile([visit]));

    expect(stops[0]?.departure).toBe(new Date(TEST_NOW_MS).toISOString());
  });

  test.each([120, -420, 330, 0])(
    'a stated offset of %i overrules the zone of the coordinate',
    async (utcOffsetMinutes) => {
      const { stops } = await importAndRead(
        createTimelineFile([{ ...createVisit(9, 10), utcOffsetMinutes }]),
      );

      expect(stops).toMatchObject([{ utcOffsetMinutes }]);
    },
  );
});

describe('without Plus', () => {
  const firstFreeMs = Date.parse('2026-04-04T00:00:00+01:00');

  test('only the past 30 days are imported', async () => {
    const journal = createTestJournal();
    const visits = [firstFreeMs - DAY_MS, firstFreeMs].map((startMs) => ({
      coordinate: COORDINATE_A,
      startMs,
      endMs: startMs + HOUR_MS,
    }));

    const { plan } = await importFiles(journal, [createTimelineFile(visits)]);

    expect(plan).toMatchObject({
      isLimited: true,
      total: { stopCount: 2, pointCount: 4 },
      allowed: { stopCount: 1, pointCount: 1 },
    });
    expect(await dumpJournal(journal.db)).toMatchObject({
      stops: [{ day: '2026-04-04' }],
      points: [{ recorded_at: firstFreeMs }],
    });
  });

  test('an older file has no allowed range', async () => {
    const { plan } = await importFiles(createTestJournal(), [readHistoryFixture('android.json')]);

    expect(plan.total.range).toEqual({ fromDay: '2025-01-31', toDay: '2025-02-01' });
    expect(plan.allowed.range).toBeNull();
  });
});

describe('lookups', () => {
  function createVisitsAtThreePlaces(visitCount: number) {
    return Array.from({ length: visitCount }, (_, index) =>
      createVisit(
        -index - 1,
        -index - 0.5,
        offsetCoordinate(COORDINATE_A, { northMeters: (index % 3) * 500 + (index % 20) }),
      ),
    );
  }

  test('1,000 stops at 3 places queue 3 lookups', async () => {
    const journal = await createPlusJournal();

    await importFiles(journal, [createSemanticFile(createVisitsAtThreePlaces(1000))]);

    expect(await countQueuedLookups(journal.db)).toBe(3);
  });

  test('the preview counts exactly the lookups that the import queues', async () => {
    const journal = await createPlusJournal();
    await insertStopRow(journal.db, { place: { name_state: 'user' } });
    const visits = Array.from({ length: 120 }, (_, index) => ({
      ...createVisit(
        index,
        index + 0.5,
        offsetCoordinate(COORDINATE_A, {
          northMeters: (index * 37) % 290,
          eastMeters: (index * 11) % 70,
        }),
      ),
      name: index % 7 === 0 ? 'Bakery' : undefined,
    }));

    const { plan } = await importFiles(journal, [createSemanticFile(visits)]);

    expect(plan.lookupCount).toBeGreaterThan(3);
    expect(await countQueuedLookups(journal.db)).toBe(plan.lookupCount);
  });

  test('a deferred import queues none', async () => {
    const journal = await createPlusJournal();

    await importFiles(journal, [createSemanticFile(createVisitsAtThreePlaces(3))], {
      isLookupDeferred: true,
    });

    expect(await countQueuedLookups(journal.db)).toBe(0);
  });

  test('none is queued while the import runs', async () => {
    const journal = await createPlusJournal();
    const counts: Promise<number>[] = [];

    await importFiles(journal, [createTimelineFile(createVisitsAtThreePlaces(60))], {
      onProgress: () => counts.push(countQueuedLookups(journal.db)),
    });

    expect(new Set(await Promise.all(counts))).toEqual(new Set([0]));
  });
});

describe('cancelling', () => {
  const text = createTimelineFile(
    Array.from({ length: 60 }, (_, index) => createVisit(index, index + 0.5)),
  );

  test('a scan leaves no temporary file', async () => {
    const journal = await createPlusJournal();
    const controller = new AbortController();

    const scanning = scanHistoryFiles(journal, [await writeDocument(journal, text)], {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(scanning).rejects.toThrow(JobCancelledError);
    expect(await journal.fileStore.listDirectory(STAGING_DIRECTORY)).toEqual([]);
  });

  test('an import keeps its rows, and the next import adds the rest', async () => {
    const journal = await createPlusJournal();
    const controller = new AbortController();

    const first = await importFiles(journal, [text], {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    const second = await importFiles(journal, [text]);

    expect(first.result).toMatchObject({ state: 'cancelled', stopCount: 25, pointCount: 0 });
    expect(second.result).toMatchObject({ state: 'done', stopCount: 35, pointCount: 120 });
    expect(await listStopSummaries(journal.db)).toHaveLength(60);
  });
});
