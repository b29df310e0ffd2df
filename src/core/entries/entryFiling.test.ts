import { insertEntryRow, insertStopRow } from '../../../test/support/factories';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import { MINUTE_MS } from '../time/durations';
import { attachEntriesToStop, findStopForMoment } from './entryFiling';
import { findEntry } from './entryQueries';

const atMinute = (minute: number) => TEST_NOW_MS + minute * MINUTE_MS;
const during = (fromMinute: number, toMinute: number) => ({
  arrivedAtMs: atMinute(fromMinute),
  departedAtMs: atMinute(toMinute),
});

describe('findStopForMoment', () => {
  test.each([
    [-31, null],
    [-30, 'first'],
    [10, 'first'],
    [35, 'first'],
    [45, 'second'],
    [110, 'second'],
    [111, null],
  ])('files minute %s under %s', async (minute, expectedStopId) => {
    const { db } = createTestJournal();
    await insertStopRow(db, { id: 'first', ...during(0, 20) });
    await insertStopRow(db, { id: 'second', ...during(60, 80) });

    const stop = await findStopForMoment(db, { momentMs: atMinute(minute), preferredStopId: null });

    expect(stop?.id ?? null).toBe(expectedStopId);
  });

  test('files any later moment under the open stop', async () => {
    const { db } = createTestJournal();
    const { id } = await insertStopRow(db, { arrivedAtMs: atMinute(0), departedAtMs: null });

    expect(
      await findStopForMoment(db, { momentMs: atMinute(600), preferredStopId: null }),
    ).toMatchObject({ id });
  });

  test('gives the boundary between two stops to the preferred one', async () => {
    const { db } = createTestJournal();
    await insertStopRow(db, during(0, 20));
    const { id } = await insertStopRow(db, during(20, 40));

    expect(
      await findStopForMoment(db, { momentMs: atMinute(20), preferredStopId: id }),
    ).toMatchObject({ id });
  });
});

describe('attachEntriesToStop', () => {
  test.each([
    [-30, 'detected'],
    [-31, null],
    [50, 'detected'],
    [51, null],
  ])('gives an entry without a stop at minute %s the stop %s', async (minute, expectedStopId) => {
    const { db } = createTestJournal();
    const entry = await insertEntryRow(db, { at: atMinute(minute) });
    await insertStopRow(db, { id: 'detected', ...during(0, 20) });

    await attachEntriesToStop(db, 'detected');

    expect(await findEntry(db, entry.id)).toMatchObject({ stopId: expectedStopId });
  });

  test('takes an entry that was filed under the previous stop before this one was detected', async () => {
    const { db } = createTestJournal();
    const previousStop = await insertStopRow(db, during(-60, -10));
    const entry = await insertEntryRow(db, { at: atMinute(2), stop_id: previousStop.id });
    const stop = await insertStopRow(db, { arrivedAtMs: atMinute(0), departedAtMs: null });

    await attachEntriesToStop(db, stop.id);

    expect(await findEntry(db, entry.id)).toMatchObject({ stopId: stop.id });
  });

  test('leaves an entry that was written during the previous stop', async () => {
    const { db } = createTestJournal();
    const previousStop = await insertStopRow(db, during(-60, -10));
    const entry = await insertEntryRow(db, { at: atMinute(-11), stop_id: previousStop.id });
    const stop = await insertStopRow(db, during(0, 20));

    await attachEntriesToStop(db, stop.id);

    expect(await findEntry(db, entry.id)).toMatchObject({ stopId: previousStop.id });
  });
});
