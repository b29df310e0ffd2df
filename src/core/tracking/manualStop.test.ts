import { buildDraft } from '../../../test/support/drafts';
import { COORDINATE_A, COORDINATE_B, insertStopRow } from '../../../test/support/factories';
import {
  createPoint,
  createRecordingJournal,
  createStay,
  deliverEvents,
  listStopRanges,
  listStopRows,
  toEpochMs,
  toPosition,
} from '../../../test/support/traces';
import { saveDraft } from '../entries/saveDraft';
import { moveStop } from '../stops/moveStop';
import { findOpenStop } from '../stops/stopQueries';
import { addStopHere, endOpenStop } from './manualStop';
import { refreshStops } from './recordPoints';

const HOUR = 60;

async function createJournalWithManualStop(coverage: 'background' | 'off') {
  const journal = await createRecordingJournal(coverage);
  await addStopHere(journal, COORDINATE_A);
  return journal;
}

test('a manual stop opens at once with a pending name', async () => {
  const { db } = await createJournalWithManualStop('background');
  expect(await findOpenStop(db)).toMatchObject({
    source: 'manual',
    coordinate: COORDINATE_A,
    nameState: 'pending',
  });
});

test('detection continues and closes a manual stop', async () => {
  const journal = await createJournalWithManualStop('background');
  await deliverEvents(journal, [...createStay(1, 30), createPoint(31, 600)]);
  expect(await listStopRanges(journal)).toEqual([[0, 30]]);
});

test('a manual stop under the threshold is kept', async () => {
  const journal = await createJournalWithManualStop('background');
  await deliverEvents(journal, [createPoint(1), createPoint(2, 600), createPoint(3, 1200)]);
  expect(await listStopRanges(journal)).toEqual([[0, 1]]);
});

test('a manual stop added before the threshold has passed is not duplicated', async () => {
  const journal = await createRecordingJournal();
  await deliverEvents(journal, createStay(0, 4));
  await addStopHere(journal, COORDINATE_A);
  await deliverEvents(journal, createStay(5, 30));
  expect(await listStopRanges(journal)).toEqual([[4, null]]);
});

test('inside the open stop it selects that stop', async () => {
  const journal = await createRecordingJournal();
  await deliverEvents(journal, createStay(0, 10));
  const [stop] = await listStopRows(journal);
  expect(await addStopHere(journal, toPosition(60))).toEqual({
    stopId: stop!.id,
    isExisting: true,
  });
});

test('elsewhere it closes the detected stop', async () => {
  const journal = await createRecordingJournal();
  await deliverEvents(journal, createStay(0, 10));
  journal.clock.setNowMs(toEpochMs(30));
  await addStopHere(journal, COORDINATE_B);
  expect(await listStopRanges(journal)).toEqual([
    [0, 26],
    [30, null],
  ]);
});

test('with recording off it stays open for hours', async () => {
  const journal = await createJournalWithManualStop('off');
  journal.clock.setNowMs(toEpochMs(11 * HOUR));
  await refreshStops(journal);
  expect(await listStopRanges(journal)).toEqual([[0, null]]);
});

test('with recording off the next manual stop ends it', async () => {
  const journal = await createJournalWithManualStop('off');
  journal.clock.setNowMs(toEpochMs(90));
  await addStopHere(journal, COORDINATE_B);
  expect(await listStopRanges(journal)).toEqual([
    [0, 90],
    [90, null],
  ]);
});

test('with recording off the 12-hour rule ends it after 15 minutes', async () => {
  const journal = await createJournalWithManualStop('off');
  journal.clock.setNowMs(toEpochMs(13 * HOUR));
  await addStopHere(journal, COORDINATE_A);
  expect(await listStopRanges(journal)).toEqual([
    [0, 15],
    [13 * HOUR, null],
  ]);
});

test('with recording off the 12-hour rule ends it at its last entry', async () => {
  const journal = await createJournalWithManualStop('off');
  journal.clock.setNowMs(toEpochMs(3 * HOUR));
  await saveDraft(journal, buildDraft({ momentMs: toEpochMs(3 * HOUR) }));

  journal.clock.setNowMs(toEpochMs(16 * HOUR));
  await refreshStops(journal);

  expect(await listStopRanges(journal)).toEqual([[0, 3 * HOUR]]);
});

test('with recording off an entry after a move of its pin continues the same stop', async () => {
  const journal = await createJournalWithManualStop('off');
  const [stop] = await listStopRows(journal);
  await moveStop(journal.db, { stopId: stop!.id, nowMs: toEpochMs(0), coordinate: COORDINATE_B });
  journal.clock.setNowMs(toEpochMs(HOUR));

  await saveDraft(journal, buildDraft({ momentMs: toEpochMs(HOUR) }));
  await refreshStops(journal);

  expect(await listStopRanges(journal)).toEqual([[0, null]]);
});

test('a stop that the user ended stays ended while they remain there', async () => {
  const journal = await createRecordingJournal();
  await deliverEvents(journal, createStay(0, 20));
  await endOpenStop(journal);
  await deliverEvents(journal, createStay(21, 60));
  expect(await listStopRanges(journal)).toEqual([[0, 20]]);
});

test('ending a stop that no point supports opens no second stop', async () => {
  const journal = await createRecordingJournal();
  await insertStopRow(journal.db, {
    source: 'manual',
    arrivedAtMs: toEpochMs(-60),
    departedAtMs: null,
  });
  await refreshStops(journal);
  await endOpenStop(journal);
  expect(await listStopRanges(journal)).toEqual([[-60, 0]]);
});

test('a short manual stop beside the one that the user ended is closed by the departure', async () => {
  const journal = await createJournalWithManualStop('background');
  await deliverEvents(journal, createStay(1, 60));
  await endOpenStop(journal);
  journal.clock.setNowMs(toEpochMs(62));
  await addStopHere(journal, toPosition(70));
  await deliverEvents(journal, createStay(63, 80, 900));
  expect(await listStopRanges(journal)).toEqual([
    [0, 60],
    [62, 62],
    [63, null],
  ]);
});

test('an invalid coordinate is refused', async () => {
  const journal = await createRecordingJournal();
  await expect(addStopHere(journal, { latitude: 0, longitude: 0 })).rejects.toThrow('coordinate');
});
