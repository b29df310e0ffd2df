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
import { ErrorState } from '../../../ui/ErrorState';
import { FormScreen } from '../../../ui/FormScreen';
import { LoadingState } from '../../../ui/LoadingState';
import { ProgressBar } from '../../../ui/ProgressBar';
import { useJob } from '../../jobs/useJob';
import { ImportErrorScreen } from '../ImportErrorScreen';
import { ImportProgressScreen } from '../ImportProgressScreen';
import { ImportResultScreen } from '../ImportResultScreen';
import { HISTORY_IMPORT_TITLE } from './historyImportTitle';
import { HistoryPreviewScreen } from './HistoryPreviewScreen';
import { HistorySummaryCard } from './HistorySummaryCard';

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
      <ImportProgressScreen
        title={HISTORY_IMPORT_TITLE}
        privacyNote="Your files stay on this phone."
        onCancel={importJob.cancel}
      >
        <HistorySummaryCard scan={scan} plan={plan} scope="allowed">
          <ProgressBar fraction={state.progress?.fraction ?? 0} label="Importing" />
        </HistorySummaryCard>
      </ImportProgressScreen>
    );
  }
  if (state.status === 'failed') {
    return <ImportErrorScreen title={HISTORY_IMPORT_TITLE} onRetry={startImport} />;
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
