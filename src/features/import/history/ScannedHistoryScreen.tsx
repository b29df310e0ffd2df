import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { importHistory } from '../../../core/import/history/importHistory';
import {
  planHistoryImport,
  type HistoryPlan,
} from '../../../core/import/history/planHistoryImport';
import type { HistoryScan } from '../../../core/import/history/scanHistoryFiles';
import type { JobOptions } from '../../../core/storage/job';
import { useDb, useServices } from '../../../services/ServicesContext';
import { useSettings } from '../../../services/SettingsContext';
import { Button } from '../../../ui/Button';
import { ErrorState } from '../../../ui/ErrorState';
import { FormScreen } from '../../../ui/FormScreen';
import { LoadingState } from '../../../ui/LoadingState';
import { ProgressBar } from '../../../ui/ProgressBar';
import { useJob } from '../../data/useJob';
import { ImportResultScreen } from '../ImportResultScreen';
import { LeaveImportGuard } from '../LeaveImportGuard';
import { PrivacyNote } from '../PrivacyNote';
import { HistoryPreviewScreen } from './HistoryPreviewScreen';
import { HistorySummaryCard } from './HistorySummaryCard';
import { HISTORY_IMPORT_TITLE } from './title';

interface ScannedHistoryScreenProps {
  /** Has at least one point or stop. */
  scan: HistoryScan;
  onChooseOtherFiles: () => void;
}

interface ImportRun {
  plan: HistoryPlan;
  resumedJobId?: number;
}

/** The preview, the import and its result. */
export function ScannedHistoryScreen({
  scan,
  onChooseOtherFiles,
}: ScannedHistoryScreenProps): ReactNode {
  const db = useDb();
  const { clock, haptics } = useServices();
  const { plus_owned: plusOwned } = useSettings();
  const [isLookupDeferred, setIsLookupDeferred] = useState(false);

  const planQuery = useQuery({
    queryKey: ['historyPlan', scan.staging.id, plusOwned],
    queryFn: ({ signal }) => planHistoryImport({ db, clock }, scan, signal),
    // Planning ten years takes seconds, so writes to the journal do not repeat it.
    staleTime: 'static',
    gcTime: 0,
  });
  const importJob = useJob(async (run: ImportRun, options: JobOptions<'importing'>) => {
    const { plan, resumedJobId } = run;
    const result = await importHistory(
      { db, clock },
      { scan, plan },
      { ...options, isLookupDeferred, resumedJobId },
    );
    if (result.state === 'done') haptics.playSuccess();
    return { plan, result };
  });

  if (planQuery.isPending) {
    return (
      <FormScreen title={HISTORY_IMPORT_TITLE}>
        <LoadingState />
      </FormScreen>
    );
  }
  if (planQuery.isError) {
    return (
      <FormScreen title={HISTORY_IMPORT_TITLE}>
        <ErrorState title="The preview could not be made" onRetry={planQuery.refetch} />
      </FormScreen>
    );
  }

  const plan = planQuery.data;
  const { state } = importJob;
  const startImport = (): void => importJob.start({ plan });
  if (state.status === 'running') {
    return (
      <FormScreen
        title={HISTORY_IMPORT_TITLE}
        footer={<Button label="Cancel import" variant="secondary" onPress={importJob.cancel} />}
      >
        <HistorySummaryCard scan={scan} plan={plan} scope="allowed">
          <ProgressBar
            fraction={state.progress?.fraction ?? 0}
            label="Importing. Keep the app open."
          />
        </HistorySummaryCard>
        <PrivacyNote>Your history stays on this phone.</PrivacyNote>
        <LeaveImportGuard onCancelImport={importJob.cancel} />
      </FormScreen>
    );
  }
  if (state.status === 'failed') {
    return (
      <FormScreen title={HISTORY_IMPORT_TITLE}>
        <ErrorState
          title="The import could not finish"
          message="Check that this phone has free space, then try again. Nothing is added twice."
          onRetry={startImport}
        />
      </FormScreen>
    );
  }
  if (state.status === 'finished') {
    const { plan: importedPlan, result } = state.result;
    return (
      <ImportResultScreen
        title={HISTORY_IMPORT_TITLE}
        result={result}
        day={importedPlan.allowed.range?.toDay}
        onContinue={() => importJob.start({ plan: importedPlan, resumedJobId: result.jobId })}
      />
    );
  }
  return (
    <HistoryPreviewScreen
      scan={scan}
      plan={plan}
      isLookupDeferred={isLookupDeferred}
      onLookupDeferredChange={setIsLookupDeferred}
      onImport={startImport}
      onChooseOtherFiles={onChooseOtherFiles}
    />
  );
}
