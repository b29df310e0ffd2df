import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { loadRecordingStatus, type RecordingStatus } from '../../core/tracking/recordingStatus';
import { useServices } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';

const QUERY_KEY = ['recordingStatus'];

/** Undefined until it has loaded. It reloads on each foreground, write and permission request. */
export function useRecordingStatus(): RecordingStatus | undefined {
  const { database, clock, permissions } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      permissions.subscribeToChanges(
        () => void queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
      ),
    [permissions, queryClient],
  );

  return useJournalQuery({
    queryKey: QUERY_KEY,
    queryFn: async () =>
      loadRecordingStatus({ db: database.db, clock }, await permissions.getLocationPermission()),
  }).data;
}
