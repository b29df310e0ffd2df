import { insertStopRow } from '../../../test/support/factories';
import { createTestJournal } from '../../../test/support/testJournal';
import { listStopsByDay } from './stopQueries';

const WEEKEND_STOP = {
  arrivedAtMs: Date.parse('2026-05-01T18:00:00+01:00'),
  departedAtMs: Date.parse('2026-05-04T08:00:00+01:00'),
};

test.each(['2026-05-01', '2026-05-02', '2026-05-03', '2026-05-04'])(
  'a stop from Friday to Monday is listed on %s',
  async (day) => {
    const { db } = createTestJournal();
    const stop = await insertStopRow(db, WEEKEND_STOP);

    expect(await listStopsByDay(db, day)).toMatchObject([{ id: stop.id }]);
  },
);

test('a stop is not listed on the day after its departure', async () => {
  const { db } = createTestJournal();
  await insertStopRow(db, WEEKEND_STOP);

  expect(await listStopsByDay(db, '2026-05-05')).toEqual([]);
});

test('a stop that ends exactly at midnight does not continue into the next day', async () => {
  const { db } = createTestJournal();
  await insertStopRow(db, { ...WEEKEND_STOP, departedAtMs: Date.parse('2026-05-02T00:00+01:00') });

  expect(await listStopsByDay(db, '2026-05-02')).toEqual([]);
});

test('a stop is filed under the local day of its arrival', async () => {
  const { db } = createTestJournal();
  await insertStopRow(db, {
    arrivedAtMs: Date.parse('2026-04-18T02:00:00Z'),
    timeZone: 'America/Los_Angeles',
  });

  expect(await listStopsByDay(db, '2026-04-17')).toHaveLength(1);
});
