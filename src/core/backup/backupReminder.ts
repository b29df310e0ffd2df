import type { Db } from '../database/database';
import type { JournalDatabase } from '../database/journalDatabase';
import type { Notifier } from '../notifications/notifier';
import { getSettings, updateSettings, type Settings } from '../settings/settings';
import type { Clock } from '../time/clock';
import { DAY_MS } from '../time/durations';

const REMINDER_DELAY_MS = 30 * DAY_MS;

const NOTIFICATION = {
  id: 'backup-reminder',
  title: 'Time to back up your journal',
  body: 'A month of your journal exists only on this phone. Export a backup to keep it safe.',
};

/** Returns when content will have been without a backup for 30 days, or null if none is. */
function getReminderTimeMs(settings: Settings): number | null {
  if (settings.unsaved_content_since === null) return null;
  return Math.max(settings.unsaved_content_since, settings.last_backup_at ?? 0) + REMINDER_DELAY_MS;
}

/** A dismissal hides the reminder for another 30 days. */
export function isBackupReminderDue(settings: Settings, nowMs: number): boolean {
  const reminderTimeMs = getReminderTimeMs(settings);
  if (reminderTimeMs === null || nowMs < reminderTimeMs) return false;
  return nowMs >= (settings.backup_reminder_dismissed_at ?? 0) + REMINDER_DELAY_MS;
}

export function dismissBackupReminder(db: Db, nowMs: number): Promise<void> {
  return updateSettings(db, { backup_reminder_dismissed_at: nowMs });
}

/** Records that the user saved the backup whose snapshot was taken at `createdAtMs`. */
export async function recordSavedBackup(db: Db, createdAtMs: number): Promise<void> {
  const laterContent = db
    .selectFrom('stops')
    .select('created_at')
    .unionAll(db.selectFrom('entries').select('created_at'))
    .as('content');
  await db
    .updateTable('settings')
    .set({
      last_backup_at: createdAtMs,
      unsaved_content_since: db
        .selectFrom(laterContent)
        .select(({ fn }) => fn.min('created_at').as('created_at'))
        .where('created_at', '>', createdAtMs),
    })
    .execute();
}

/**
 * Keeps one notification scheduled for the reminder time. The OS holds it, so it reaches a user who
 * does not open the app. Returns the function that stops watching.
 */
export function watchBackupReminder({
  database,
  notifier,
  clock,
}: {
  database: JournalDatabase;
  notifier: Notifier;
  clock: Clock;
}): () => void {
  let appliedTimeMs: number | null | undefined;

  async function updateNotification(): Promise<void> {
    const reminderTimeMs = getReminderTimeMs(await getSettings(database.db));
    if (reminderTimeMs === appliedTimeMs) return;
    appliedTimeMs = reminderTimeMs;
    if (reminderTimeMs === null) {
      await notifier.cancelNotification(NOTIFICATION.id);
    } else if (reminderTimeMs > clock.getNowMs()) {
      await notifier.scheduleNotification({ ...NOTIFICATION, deliverAtMs: reminderTimeMs });
    }
  }

  function handleChange(): void {
    updateNotification().catch(() => {
      // The next write tries again.
      appliedTimeMs = undefined;
    });
  }

  handleChange();
  return database.subscribeToChanges(handleChange);
}
