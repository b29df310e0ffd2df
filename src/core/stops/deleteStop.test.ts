import { insertEntryRow, insertPointRow } from '../../../test/support/factories';
import { insertStopBetween, listAllStops, toTestMs } from '../../../test/support/stopEditing';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import { findEntry } from '../entries/entryQueries';
import { deleteStop, removeFalseStop } from './deleteStop';

const nowMs = TEST_NOW_MS;

/** A stop at 10:00-11:00 with one photo, and points before, during and after it. */
async function createContext() {
  const { db } = createTestJournal();
  const stop = await insertStopBetween(db, '10:00', '11:00');
  const entry = await insertEntryRow(db, {
    stop_id: stop.id,
    type: 'photo',
    at: toTestMs('10:30'),
  });
  for (const time of ['09:59', '10:00', '10:30', '11:00', '11:01']) {
    await insertPointRow(db, { recorded_at: toTestMs(time) });
  }
  return { db, entry, request: { stopId: stop.id, nowMs } };
}

describe('deleteStop', () => {
  test('deletes the stop and its place', async () => {
    const { db, request } = await createContext();

    await deleteStop(db, request);

    expect(await listAllStops(db)).toEqual([]);
    expect(await db.selectFrom('places').selectAll().execute()).toEqual([]);
  });

  test('deletes the entries and queues their files for deletion', async () => {
    const { db, entry, request } = await createContext();

    await deleteStop(db, request);

    expect(await findEntry(db, entry.id)).toBeNull();
    expect(await db.selectFrom('pending_file_deletions').select('path').execute()).toEqual([
      { path: entry.media_path },
    ]);
  });

  test('deletes only the points recorded during the stop', async () => {
    const { db, request } = await createContext();

    await deleteStop(db, request);

    expect(await db.selectFrom('points').select('recorded_at').execute()).toEqual([
      { recorded_at: toTestMs('09:59') },
      { recorded_at: toTestMs('11:01') },
    ]);
  });
});

describe('removeFalseStop', () => {
  test('removes the stop and keeps its entries without a stop', async () => {
    const { db, entry, request } = await createContext();

    await removeFalseStop(db, request);

    expect(await listAllStops(db)).toEqual([]);
    expect(await findEntry(db, entry.id)).toMatchObject({ stopId: null });
  });

  test('keeps the points', async () => {
    const { db, request } = await createContext();

    await removeFalseStop(db, request);

    expect(await db.selectFrom('points').selectAll().execute()).toHaveLength(5);
  });
});
