import { COORDINATE_A, COORDINATE_B } from '../../../../test/support/factories';
import {
  createRecordsFile,
  createSemanticFile,
  createTimelineFile,
} from '../../../../test/support/historyFiles';
import {
  createPlusJournal,
  importAndRead,
  importFiles,
} from '../../../../test/support/historyImport';
import {
  createStay,
  createVisit,
  listStopHours,
  START_MS,
} from '../../../../test/support/historyVisits';
import { TEST_NOW_MS } from '../../../../test/support/testJournal';
import { offsetCoordinate } from '../../geo/coordinate';
import { loadDayRoute } from '../../routes/loadDayRoute';
import { HOUR_MS } from '../../time/durations';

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
