import { useEffect } from 'react';
import { watchBackupReminder } from '../../core/backup/backupReminder';
import {
  deleteDiscardedJournals,
  deleteStagedJournals,
} from '../../core/storage/journalReplacement';
import { deleteExpiredExports } from '../../core/storage/temporaryExports';
import { useServices } from '../../services/ServicesContext';
import { useOnForeground } from '../../services/useOnForeground';

/** Mounted once at the root. Schedules the backup reminder and deletes temporary files. */
export function useDataMaintenance(): void {
  const { database, notifier, fileStore, clock } = useServices();

  useEffect(() => watchBackupReminder({ database, notifier, clock }), [database, notifier, clock]);

  // Only at start-up, since the app also returns to the foreground in the middle of a restore.
  useEffect(() => {
    deleteStagedJournals(fileStore).catch(() => undefined);
  }, [fileStore]);

  useOnForeground(() => deleteDiscardedJournals(fileStore));
  useOnForeground(() => deleteExpiredExports(fileStore, clock.getNowMs()));
}
