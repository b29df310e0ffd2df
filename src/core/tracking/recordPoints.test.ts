import { sql } from 'kysely';
import { openNodeJournal } from '../../../dev/node/nodeJournal';
import {
  COORDINATE_A,
  insertEntryRow,
  insertPointRow,
  insertStopRow,
} from '../../../test/support/factories';
import {
  createPoint,
  createRecordingJournal,
  createStay,
  deliverEvents,
  listStopRanges,
  listStopRows,
  toEpochMs,
  toMinute,
} from '../../../test/support/traces';
import type { Db } from '../database/database';
import { getDistanceMeters } from '../geo/coordinate';
import { deleteStop, removeFalseStop } from '../stops/deleteStop';
import { renameStop } from '../stops/renameStop';
import { findOpenStop } from '../stops/stopQueries';
import { recordPoints, refreshStops } from './recordPoints';

const HOUR = 60;
const DAY = 24 * HOUR;
const CLOSED_STOP_POINTS = [...createStay(0, 30), createPoint(31, 600), createPoint(32, 1200)];

async function listPointMinutes(db: Db) {
  const rows = await db.selectFrom('points').select('recorded_at').orderBy('recorded_at').execute();
  return rows.map((row) => toMinute(row.recorded_at));
}

/** Returns a journal that has recorded `points`, and a request to edit its first stop. */
async function recordStop(points = CLOSED_STOP_POINTS) {
  const journal = await createRecordingJournal();
  await deliverEvents(journal, points);
  const [stop] = await listStopRows(journal);
  return {
    journal,
    db: journal.db,
    request: { stopId: stop!.id, nowMs: journal.clock.getNowMs() },
  };
}

describe('storing', () => {
  test('a future-dated point is rejected, and a later valid one is used', async () => {
    const journal = await createRecordingJournal();
    await recordPoints(journal, [createPoint(107)]);
    await deliverEvents(journal, [createPoint(5)]);
    expect(await listPointMinutes(journal.db)).toEqual([5]);
  });

  test('an invalid point does not cost the rest of its batch', async () => {
    const journal = await createRecordingJournal();
    const invalidPoints = [{ ...createPoint(1), latitude: NaN }, createPoint(2, 0, -1)];
    await deliverEvents(journal, [...invalidPoints, createPoint(3)]);
    expect(await listPointMinutes(journal.db)).toEqual([3]);
  });

  test('a fractional time is stored as an integer', async () => {
    const journal = await createRecordingJournal();

    await recordPoints(journal, [{ ...createPoint(0), recordedAtMs: toEpochMs(0) + 0.4 }]);

    expect(await journal.db.selectFrom('points').select('recorded_at').execute()).toEqual([
      { recorded_at: toEpochMs(0) },
    ]);
  });

  test('an accuracy of 0 is stored as unknown', async () => {
    const journal = await createRecordingJournal();

    await recordPoints(journal, [createPoint(0, 0, 0)]);

    expect(await journal.db.selectFrom('points').select('accuracy_m').execute()).toEqual([
      { accuracy_m: null },
    ]);
  });

  test('nothing is stored while recording is off', async () => {
    const journal = await createRecordingJournal();
    await journal.db.updateTable('settings').set({ tracking_mode: 'off' }).execute();
    await deliverEvents(journal, createStay(0, 10));
    expect(await listPointMinutes(journal.db)).toEqual([]);
  });

  test('points survive a failure of detection, and the next run detects from them', async () => {
    const journal = await createRecordingJournal();
    await sql`create trigger fail before insert on stops begin select raise(abort, 'full'); end`.execute(
      journal.db,
    );
    await expect(deliverEvents(journal, CLOSED_STOP_POINTS)).rejects.toMatchObject({
      message: 'full',
    });

    await sql`drop trigger fail`.execute(journal.db);
    await refreshStops(journal);
    expect(await listStopRanges(journal)).toEqual([[0, 30]]);
  });

  test('imported points take no part in detection', async () => {
    const journal = await createRecordingJournal();
    for (const minute of [5, 6]) {
      await insertPointRow(journal.db, {
        recorded_at: toEpochMs(minute),
        lat: 50,
        source: 'import',
      });
    }
    await deliverEvents(journal, [createPoint(0), createPoint(20)]);
    expect(await listStopRanges(journal)).toEqual([[0, null]]);
  });

  test('a refresh that changes nothing writes nothing', async () => {
    const { journal } = await recordStop();
    const onChange = jest.fn();
    journal.database.subscribeToChanges(onChange);
    await refreshStops(journal);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('checkpoints older than 7 days are deleted', async () => {
    const journal = await createRecordingJournal();
    for (let day = 0; day < 30; day += 1) await deliverEvents(journal, [createPoint(day * DAY)]);
    const rows = await journal.db.selectFrom('detector_checkpoints').select('epoch_hour').execute();
    expect(rows).toHaveLength(9);
  });
});

describe('incremental detection', () => {
  test('a point every 15 minutes for 8 hours, with a restart after each, is one stop', async () => {
    let journal = await createRecordingJournal();
    for (const point of createStay(0, 8 * HOUR, 0, 15)) {
      await deliverEvents(journal, [point]);
      await journal.db.destroy();
      journal = openNodeJournal(journal.rootDirectory, journal.clock);
    }
    expect(await listStopRanges(journal)).toEqual([[0, null]]);
  });

  test('overlapping calls give one stop', async () => {
    const journal = await createRecordingJournal();
    await Promise.all(CLOSED_STOP_POINTS.map((point) => deliverEvents(journal, [point])));
    expect(await listStopRanges(journal)).toEqual([[0, 30]]);
  });

  test('the clock opens the stop of a silent phone', async () => {
    const journal = await createRecordingJournal();
    await deliverEvents(journal, [createPoint(0)]);
    journal.clock.setNowMs(toEpochMs(6));
    await refreshStops(journal);
    expect(await listStopRanges(journal)).toEqual([[0, null]]);
  });

  test('a stop that the clock opened in a tunnel is removed with its place', async () => {
    const journal = await createRecordingJournal();
    journal.clock.setNowMs(toEpochMs(10));
    await deliverEvents(journal, [createPoint(0)]);
    await deliverEvents(journal, [createPoint(15, 12_000)]);
    expect(await journal.db.selectFrom('places').selectAll().execute()).toEqual([]);
  });

  test('a stop that timed out is extended under its identifier', async () => {
    const { journal, request } = await recordStop(createStay(0, 30));
    journal.clock.setNowMs(toEpochMs(2 * DAY));
    await refreshStops(journal);
    expect(await listStopRanges(journal)).toEqual([[0, 30]]);

    await deliverEvents(journal, [createPoint(2 * DAY)]);
    expect(await listStopRows(journal)).toMatchObject([{ id: request.stopId, departed_at: null }]);
  });

  test('the place follows a stop that a poor first fix misplaced', async () => {
    const journal = await createRecordingJournal();
    journal.clock.setNowMs(toEpochMs(6));
    await deliverEvents(journal, [createPoint(0, 90, 150)]);
    await deliverEvents(journal, [createPoint(20, 0, 10)]);

    const places = await journal.db
      .selectFrom('places')
      .select(['lat as latitude', 'lon as longitude'])
      .execute();
    expect(places.map((place) => Math.round(getDistanceMeters(place, COORDINATE_A)))).toEqual([0]);
  });

  test('recording continues after the clock is set back', async () => {
    const { journal } = await recordStop(createStay(0, 30));
    journal.clock.setNowMs(toEpochMs(-DAY));
    for (const point of createStay(-DAY, -DAY + 10, 2000)) await deliverEvents(journal, [point]);
    expect(await listStopRanges(journal)).toEqual([
      [-DAY, null],
      [0, 30],
    ]);
  });
});

describe("the user's edits", () => {
  test('the same points after a rename leave the one renamed stop', async () => {
    const { journal, db, request } = await recordStop();
    await renameStop(db, { ...request, name: 'Work', scope: 'every_visit' });
    const stopsAfterRename = await listStopRows(journal);

    await deliverEvents(journal, [...CLOSED_STOP_POINTS, createPoint(10.5, 20)]);
    expect(await listStopRows(journal)).toEqual(stopsAfterRename);
  });

  test('the same points after a deletion do not restore the stop', async () => {
    const { journal, db, request } = await recordStop();
    await deleteStop(db, request);
    await deliverEvents(journal, CLOSED_STOP_POINTS);

    expect(await listStopRanges(journal)).toEqual([]);
  });

  test('an open stop that was removed does not return while the user stays', async () => {
    const { journal, db, request } = await recordStop(createStay(0, 30));
    await removeFalseStop(db, request);
    await deliverEvents(journal, [...createStay(31, 90), ...createStay(95, 110, 2000)]);
    expect(await listStopRanges(journal)).toEqual([[95, null]]);
  });

  test('a renamed open stop is closed by the departure', async () => {
    const { journal, db, request } = await recordStop(createStay(0, 10));
    await renameStop(db, { ...request, name: 'Work', scope: 'every_visit' });
    await deliverEvents(journal, [...CLOSED_STOP_POINTS, ...createStay(34, 50, 2000)]);
    expect(await listStopRanges(journal)).toEqual([
      [0, 30],
      [34, null],
    ]);
  });

  test('a renamed open stop that an outlier closed opens again', async () => {
    const { journal, db, request } = await recordStop(createStay(0, 10));
    await renameStop(db, { ...request, name: 'Work', scope: 'every_visit' });
    await deliverEvents(journal, [createPoint(12, 400)]);
    await deliverEvents(journal, [createPoint(14)]);
    expect(await findOpenStop(db)).toMatchObject({ id: request.stopId, displayName: 'Work' });
  });

  test('a detected stop does not overlap an imported one', async () => {
    const journal = await createRecordingJournal();
    await insertStopRow(journal.db, {
      source: 'import',
      arrivedAtMs: toEpochMs(0),
      departedAtMs: toEpochMs(10),
    });
    await deliverEvents(journal, CLOSED_STOP_POINTS);
    expect(await listStopRanges(journal)).toEqual([
      [0, 10],
      [10, 30],
    ]);
  });
});

describe('entries', () => {
  test('an entry written before the stop was detected is filed under it', async () => {
    const journal = await createRecordingJournal();
    await insertEntryRow(journal.db, { at: toEpochMs(2) });
    await deliverEvents(journal, createStay(0, 10));

    const entries = await journal.db.selectFrom('entries').select('stop_id').execute();
    expect(entries).toEqual([{ stop_id: (await findOpenStop(journal.db))!.id }]);
  });

  test('a stop with an entry is kept when later points do not confirm it', async () => {
    const journal = await createRecordingJournal();
    journal.clock.setNowMs(toEpochMs(10));
    await deliverEvents(journal, [createPoint(0)]);
    const stop = await findOpenStop(journal.db);
    await insertEntryRow(journal.db, { at: toEpochMs(10), stop_id: stop!.id });

    await deliverEvents(journal, [createPoint(15, 12_000)]);
    expect(await listStopRows(journal)).toMatchObject([
      { id: stop!.id, departed_at: toEpochMs(10) },
    ]);
  });

  test('late points that join two stops keep the entries of both', async () => {
    const journal = await createRecordingJournal('foreground');
    await deliverEvents(journal, [...createStay(0, 10), ...createStay(30, 40)]);
    for (const stop of await listStopRows(journal)) {
      await insertEntryRow(journal.db, { at: stop.arrived_at, stop_id: stop.id });
    }

    await deliverEvents(journal, createStay(11, 29));
    const [stop] = await listStopRows(journal);
    const entries = await journal.db.selectFrom('entries').select('stop_id').execute();
    expect(entries).toEqual([{ stop_id: stop!.id }, { stop_id: stop!.id }]);
  });
});
