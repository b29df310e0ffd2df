import { insertEntryRow } from '../../../test/support/factories';
import { insertStopBetween, listStopIntervals, toTestMs } from '../../../test/support/stopEditing';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import { listEntriesByStop } from '../entries/entryQueries';
import { mergeStops } from './mergeStops';

const nowMs = TEST_NOW_MS;

test.each(['earlier', 'later'] as const)('merging from the %s stop spans both', async (side) => {
  const { db } = createTestJournal();
  const earlier = await insertStopBetween(db, '08:00', '09:00');
  const later = await insertStopBetween(db, '09:20', '11:00');
  const [stop, other] = side === 'earlier' ? [earlier, later] : [later, earlier];

  await mergeStops(db, { stopId: stop.id, otherStopId: other.id, nowMs });

  expect(await listStopIntervals(db)).toEqual(['08:00-11:00']);
});

test('keeps the entries of both stops and of the time between them', async () => {
  const { db } = createTestJournal();
  const earlier = await insertStopBetween(db, '07:00', '08:00');
  const later = await insertStopBetween(db, '10:00', '11:00');
  await insertEntryRow(db, { stop_id: earlier.id, at: toTestMs('07:30') });
  await insertEntryRow(db, { stop_id: null, at: toTestMs('09:00') });
  await insertEntryRow(db, { stop_id: later.id, at: toTestMs('10:30') });

  await mergeStops(db, { stopId: earlier.id, otherStopId: later.id, nowMs });

  expect(await listEntriesByStop(db, later.id)).toHaveLength(3);
});

test.each([
  ['named', 'named', 'Long'],
  ['user', 'named', 'Short'],
  ['user', 'user', 'Long'],
] as const)(
  'a short %s stop and a long %s stop keep "%s"',
  async (shortState, longState, expectedName) => {
    const { db } = createTestJournal();
    const short = await insertStopBetween(db, '08:00', '08:10', {
      place: { name: 'Short', name_state: shortState },
    });
    const long = await insertStopBetween(db, '08:20', '11:00', {
      place: { name: 'Long', name_state: longState },
    });

    await mergeStops(db, { stopId: short.id, otherStopId: long.id, nowMs });

    expect(await db.selectFrom('places').select('name').execute()).toEqual([
      { name: expectedName },
    ]);
  },
);

test('a merge with the open stop stays open', async () => {
  const { db } = createTestJournal();
  const earlier = await insertStopBetween(db, '08:00', '09:00');
  const open = await insertStopBetween(db, '09:20', null);

  await mergeStops(db, { stopId: earlier.id, otherStopId: open.id, nowMs });

  expect(await listStopIntervals(db)).toEqual(['08:00-open']);
});

test('a recorded stop merged with an imported one does not belong to the import', async () => {
  const { db } = createTestJournal();
  const recorded = await insertStopBetween(db, '08:00', '09:00');
  const imported = await insertStopBetween(db, '09:20', '11:00', {
    source: 'import',
    import_job_id: 1,
  });

  await mergeStops(db, { stopId: recorded.id, otherStopId: imported.id, nowMs });

  expect(await db.selectFrom('stops').select('import_job_id').execute()).toEqual([
    { import_job_id: null },
  ]);
});

test('refuses two stops that have another between them', async () => {
  const { db } = createTestJournal();
  const first = await insertStopBetween(db, '08:00', '09:00');
  await insertStopBetween(db, '09:10', '09:20');
  const third = await insertStopBetween(db, '10:00', '11:00');

  const result = await mergeStops(db, { stopId: first.id, otherStopId: third.id, nowMs });

  expect(result).toEqual({ status: 'refused', reason: 'not_adjacent' });
});

test('merges a stop that has no duration with one that begins at the same instant', async () => {
  const { db } = createTestJournal();
  const instant = await insertStopBetween(db, '08:00', '08:00');
  const stop = await insertStopBetween(db, '08:00', '09:00');

  await mergeStops(db, { stopId: stop.id, otherStopId: instant.id, nowMs });

  expect(await listStopIntervals(db)).toEqual(['08:00-09:00']);
});
