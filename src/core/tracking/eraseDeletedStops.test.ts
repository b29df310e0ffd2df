import {
  createMarker,
  createPoint,
  createRecordingJournal,
  createStay,
  deliverEvents,
  listStopRanges,
  listStopRows,
  toEpochMs,
  toPosition,
} from '../../../test/support/traces';
import { deleteStop } from '../stops/deleteStop';
import type { LocationEvent } from './locationTracker';
import { addStopHere, endOpenStop } from './manualStop';
import type { RecordingContext } from './recordingContext';
import { recordCoverage, refreshStops } from './recordPoints';

const DELETED_NORTH_METERS = 2000;
const DELETED_LATITUDE = String(toPosition(DELETED_NORTH_METERS).latitude);
const FIRST_STAY = createStay(0, 60, 0, 5);
const DELETED_STAY = createStay(65, 180, DELETED_NORTH_METERS, 5);
const LAST_STAY = createStay(185, 300, 4000, 5);

async function deleteStopAtIndex(journal: RecordingContext, index: number) {
  const stops = await listStopRows(journal);
  await deleteStop(journal.db, { stopId: stops[index]!.id, nowMs: journal.clock.getNowMs() });
}

/** Records `FIRST_STAY` and `events`, and deletes the second stop. */
async function recordAndDelete(events: LocationEvent[]) {
  const journal = await createRecordingJournal();
  await deliverEvents(journal, [...FIRST_STAY, ...events]);
  await deleteStopAtIndex(journal, 1);
  return journal;
}

async function readWorkingState({ db }: RecordingContext) {
  return JSON.stringify([
    await db.selectFrom('detector_checkpoints').selectAll().execute(),
    await db.selectFrom('location_markers').selectAll().execute(),
  ]);
}

describe('the coordinate of a deleted stop', () => {
  test('is in no checkpoint', async () => {
    const journal = await recordAndDelete([...DELETED_STAY, ...LAST_STAY]);

    expect(await readWorkingState(journal)).not.toContain(DELETED_LATITUDE);
  });

  test('is in no marker, also not in the region exit after its departure', async () => {
    const journal = await recordAndDelete([
      createMarker('visit_arrival', 65, DELETED_NORTH_METERS),
      createMarker('visit_departure', 178, DELETED_NORTH_METERS),
      createMarker('region_exit', 183, DELETED_NORTH_METERS),
      ...LAST_STAY,
    ]);

    expect(await readWorkingState(journal)).not.toContain(DELETED_LATITUDE);
  });

  test('is erased at the departure if the stop was open', async () => {
    const journal = await recordAndDelete(DELETED_STAY);

    await deliverEvents(journal, [createPoint(185, 4000)]);

    expect(await readWorkingState(journal)).not.toContain(DELETED_LATITUDE);
  });

  test('is erased when recording is switched off at the stop', async () => {
    const journal = await recordAndDelete(DELETED_STAY);

    await recordCoverage(journal, 'off', toEpochMs(181));

    expect(await readWorkingState(journal)).not.toContain(DELETED_LATITUDE);
  });

  test('is erased at once for an open manual stop with recording off', async () => {
    const journal = await createRecordingJournal('off');
    await addStopHere(journal, toPosition(DELETED_NORTH_METERS));
    journal.clock.setNowMs(toEpochMs(30));

    await deleteStopAtIndex(journal, 0);

    expect(await readWorkingState(journal)).not.toContain(DELETED_LATITUDE);
  });
});

describe('after a deletion', () => {
  test('a late point does not lengthen the stop before the deleted one', async () => {
    const journal = await recordAndDelete([...DELETED_STAY, ...LAST_STAY]);
    const expectedRanges = await listStopRanges(journal);

    await deliverEvents(journal, [createPoint(31)]);

    expect(await listStopRanges(journal)).toEqual(expectedRanges);
  });

  test('a return to the stop before the deleted one is a stop of its own', async () => {
    const journal = await recordAndDelete([
      createPoint(65, DELETED_NORTH_METERS),
      createPoint(80, DELETED_NORTH_METERS),
    ]);

    await deliverEvents(journal, createStay(85, 100));

    expect(await listStopRanges(journal)).toEqual([
      [0, 61],
      [85, null],
    ]);
  });

  test('the stop after the deleted one is continued and closed', async () => {
    const journal = await recordAndDelete([...DELETED_STAY, ...LAST_STAY]);

    await deliverEvents(journal, [...createStay(301, 330, 4000), createPoint(331, 4600)]);

    expect(await listStopRanges(journal)).toEqual([
      [0, 61],
      [185, 330],
    ]);
  });

  test('an open stop does not return while the user stays', async () => {
    const journal = await recordAndDelete(DELETED_STAY);

    for (const point of createStay(185, 400, DELETED_NORTH_METERS, 20)) {
      await deliverEvents(journal, [point]);
    }

    expect(await listStopRanges(journal)).toEqual([[0, 61]]);
  });

  test('a stop that the user had ended does not return while they stay', async () => {
    const journal = await createRecordingJournal();
    await deliverEvents(journal, FIRST_STAY);
    await endOpenStop(journal);
    await deleteStopAtIndex(journal, 0);

    await deliverEvents(journal, createStay(61, 90));

    expect(await listStopRanges(journal)).toEqual([]);
  });

  test('a refresh at the deleted stop writes nothing', async () => {
    const journal = await recordAndDelete(DELETED_STAY);
    const onChange = jest.fn();
    journal.database.subscribeToChanges(onChange);

    await refreshStops(journal);

    expect(onChange).not.toHaveBeenCalled();
  });
});
