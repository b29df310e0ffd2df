import { useRef } from 'react';
import { labelNextPhotos } from '../../core/labels/labelQueue';
import { deletePendingFiles } from '../../core/media/pendingFiles';
import { useServices } from '../../services/ServicesContext';
import { useOnDatabaseChange } from '../../services/useOnDatabaseChange';
import { useOnForeground } from '../../services/useOnForeground';

/** Runs `task` on each foreground and after database changes, one call at a time. */
function useMaintenanceTask(task: () => Promise<unknown>): void {
  const lastRunRef = useRef<Promise<unknown>>(Promise.resolve());
  function runTask(): Promise<unknown> {
    lastRunRef.current = lastRunRef.current.then(task, task);
    return lastRunRef.current;
  }
  useOnForeground(runTask);
  useOnDatabaseChange(runTask);
}

/** Deletes the files of deleted entries and labels photos. Mount it once, at the root. */
export function useEntryMaintenance(): void {
  const { database, fileStore, clock, photoLabeler } = useServices();
  const { db } = database;
  useMaintenanceTask(() => deletePendingFiles({ db, fileStore, clock }));
  // Each batch ends in a database change, which starts the next while the app is in the foreground.
  useMaintenanceTask(() => labelNextPhotos({ db, fileStore, photoLabeler }));
}
