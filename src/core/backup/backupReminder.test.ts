import { createFakeNotifier } from '../../../dev/fakes/fakeNotifier';
import { insertEntryRow, insertStopRow } from '../../../test/support/factories';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import { yieldToEventLoop } from '../async/yieldToEventLoop';
import type { Db } from '../database/database';
import { getSettings } from '../settings/settings';
import { DAY_MS } from '../time/durations';
import {
  dismissBackupReminder,
  isBackupReminderDue,
  recordSavedBackup,
  watchBackupReminder,
} from './backupReminder';

const getTimeOfDay = (dayIndex: number) => TEST_NOW_MS + dayIndex * DAY_MS;

async function isDueOnDay(db: Db, dayIndex: number) {
  return isBackupReminderDue(await getSettings(db), getTimeOfDay(dayIndex));
}

function watchJournal() {
  const journal = createTestJournal();
  const notifier = createFakeNotifier();
  watchBackupReminder({ ...journal, notifier });
  async function listNotifications() {
    // The watcher's query was queued first, so it has finished when this one has.
    await getSettings(journal.db);
    await yieldToEventLoop();
    return notifier.listScheduledNotifications();
  }
  return { ...journal, notifier, listNotifications };
}

test('an empty journal is never due', async () => {
  expect(await isDueOnDay(createTestJournal().db, 365)).toBe(false);
});

test('the reminder is due 30 days after the first unsaved stop', async () => {
  const { db } = createTestJournal();
  await insertStopRow(db);
  await insertEntryRow(db, { created_at: getTimeOfDay(20) });

  expect([await isDueOnDay(db, 29.9), await isDueOnDay(db, 30)]).toEqual([false, true]);
});

test('without content after a saved backup, the reminder is never due', async () => {
  const { db } = createTestJournal();
  await insertStopRow(db);

  await recordSavedBackup(db, getTimeOfDay(1));

  expect(await isDueOnDay(db, 365)).toBe(false);
});

test('content added between the snapshot and the confirmation counts as unsaved', async () => {
  const { db } = createTestJournal();
  await insertEntryRow(db, { created_at: getTimeOfDay(2) });

  await recordSavedBackup(db, getTimeOfDay(1));

  expect(await isDueOnDay(db, 32)).toBe(true);
});

test('editing a note after a backup counts as unsaved', async () => {
  const { db } = createTestJournal();
  await insertEntryRow(db);
  await recordSavedBackup(db, getTimeOfDay(1));

  await db
    .updateTable('entries')
    .set({ text: 'Edited.', updated_at: getTimeOfDay(2) })
    .execute();

  expect(await isDueOnDay(db, 32)).toBe(true);
});

test('a dismissed reminder returns after 30 days', async () => {
  const { db } = createTestJournal();
  await insertStopRow(db);

  await dismissBackupReminder(db, getTimeOfDay(31));

  expect([await isDueOnDay(db, 60), await isDueOnDay(db, 61)]).toEqual([false, true]);
});

test('the first unsaved stop schedules one notification for 30 days later', async () => {
  const { db, listNotifications } = watchJournal();

  await insertStopRow(db);
  await insertEntryRow(db, { created_at: getTimeOfDay(5) });

  expect(await listNotifications()).toMatchObject([{ deliverAtMs: getTimeOfDay(30) }]);
});

test('the notification names no place', async () => {
  const { db, listNotifications } = watchJournal();

  await insertStopRow(db, { place: { name: 'Harbour Café', locality: 'Porto' } });

  const [notification] = await listNotifications();
  expect(`${notification!.title} ${notification!.body}`).not.toMatch(/Harbour|Porto/);
});

test('a saved backup cancels the notification', async () => {
  const { db, listNotifications } = watchJournal();
  await insertStopRow(db);
  await listNotifications();

  await recordSavedBackup(db, getTimeOfDay(1));

  expect(await listNotifications()).toEqual([]);
});

test('a notification whose time has passed is not scheduled again', async () => {
  const { db, listNotifications } = watchJournal();

  await insertStopRow(db, { created_at: getTimeOfDay(-31) });

  expect(await listNotifications()).toEqual([]);
});

test('a failure to schedule is retried at the next write', async () => {
  const { db, notifier, listNotifications } = watchJournal();
  jest.spyOn(notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('unavailable'));
  await insertEntryRow(db);
  await listNotifications();

  await insertEntryRow(db);

  expect(await listNotifications()).toHaveLength(1);
});
