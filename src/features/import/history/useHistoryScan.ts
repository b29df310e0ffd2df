import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PickedDocument } from '../../../core/files/documentPicker';
import {
  scanHistoryFiles,
  type HistoryScan,
  type ScanPhase,
} from '../../../core/import/history/scanHistoryFiles';
import type { JobOptions } from '../../../core/storage/job';
import { useDb, useServices } from '../../../services/ServicesContext';
import { useShowToast } from '../../../ui/Toast';
import { useJob, type JobState } from '../../jobs/useJob';

interface HistoryScanner {
  state: JobState<ScanPhase, HistoryScan>;
  isChoosing: boolean;
  /** Opens the system picker and scans the chosen files. Cancelling it keeps the last scan. */
  chooseFiles(): void;
  cancel(): void;
}

/** Owns the temporary files of a scan: the picker's copies and the staging database. */
export function useHistoryScan(): HistoryScanner {
  const db = useDb();
  const { documentPicker, sqlite, fileStore, clock } = useServices();
  const showToast = useShowToast();

  const scanJob = useJob(async (documents: PickedDocument[], options: JobOptions<ScanPhase>) => {
    try {
      return await scanHistoryFiles({ db, sqlite, fileStore, clock }, documents, options);
    } finally {
      void Promise.allSettled(documents.map(({ uri }) => fileStore.deleteTemporaryUri(uri)));
    }
  });
  const scan = scanJob.state.status === 'finished' ? scanJob.state.result : null;
  useEffect(() => () => void scan?.staging.discard(), [scan]);

  const picker = useMutation({
    mutationFn: () => documentPicker.pickDocuments({ allowsMultiple: true }),
    onSuccess: (documents) => documents.length > 0 && scanJob.start(documents),
    onError: () => showToast('The files could not be opened. Try again.'),
  });

  return {
    state: scanJob.state,
    isChoosing: picker.isPending,
    chooseFiles: () => picker.mutate(),
    cancel() {
      scanJob.cancel();
      scanJob.reset();
    },
  };
}
