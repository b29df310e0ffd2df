import { insertEntryRow, insertPointRow, insertStopRow } from '../../../test/support/factories';
import { createTestJournal } from '../../../test/support/testJournal';
import { getMonthRange } from './months';
import { listRecordedDays } from './recordedDays';

const MAY = getMonthRange('2026-05-01');

test('a stop marks every day that it covers, also from the month before', async () => {
  const { db } = createTestJournal();
  await insertStopRow(db, {
    arrivedAtMs: Date.parse('2026-04-30T18:00Z'),
    departedAtMs: Date.parse('2026-05-02T08:00Z'),
  });

  expect(await listRecordedDays(db, MAY)).toEqual(['2026-05-01', '2026-05-02']);
});

test('a stop marks its local day, not its UTC day', async () => {
  const { db } = createTestJournal();
  await insertStopRow(db, {
    arrivedAtMs: Date.parse('2026-04-18T02:00Z'),
    timeZone: 'America/Los_Angeles',
  });

  expect(await listRecordedDays(db, getMonthRange('2026-04-01'))).toEqual(['2026-04-17']);
});

test('a point marks a day without stops', async () => {
  const { db } = createTestJournal();
  await insertPointRow(db, { recorded_at: Date.parse('2026-05-20T12:00Z') });

  expect(await listRecordedDays(db, MAY)).toEqual(['2026-05-20']);
});

test('an entry marks a day without stops', async () => {
  const { db } = createTestJournal();
  await insertEntryRow(db, { at: Date.parse('2026-05-31T12:00Z') });

  expect(await listRecordedDays(db, MAY)).toEqual(['2026-05-31']);
});
