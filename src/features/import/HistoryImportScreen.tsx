import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import type { ScanPhase } from '../../core/import/history/scanHistoryFiles';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { JobProgressScreen, type JobStep } from '../data/JobProgressScreen';
import { ExportInstructions } from './history/ExportInstructions';
import { NothingToImportScreen } from './history/NothingToImportScreen';
import { ScannedHistoryScreen } from './history/ScannedHistoryScreen';
import { HISTORY_IMPORT_TITLE } from './history/title';
import { useHistoryScan } from './history/useHistoryScan';
import { LeaveImportGuard } from './LeaveImportGuard';
import { PrivacyNote } from './PrivacyNote';

const SCAN_STEPS: JobStep<ScanPhase>[] = [
  { phase: 'reading', label: 'Reading your files', share: 0.6 },
  { phase: 'detecting', label: 'Finding stops', share: 0.4 },
];

export function HistoryImportScreen(): ReactNode {
  const { state, isChoosing, chooseFiles, cancel } = useHistoryScan();

  if (state.status === 'running') {
    return (
      <>
        <JobProgressScreen
          title={HISTORY_IMPORT_TITLE}
          description="Many years can take a few minutes. You will see a preview before anything is added."
          steps={SCAN_STEPS}
          progress={state.progress}
          onCancel={cancel}
        />
        <LeaveImportGuard onCancelImport={cancel} />
      </>
    );
  }
  if (state.status === 'finished') {
    const scan = state.result;
    return scan.pointCount === 0 && scan.visits.length === 0 ? (
      <NothingToImportScreen files={scan.files} onChooseOtherFiles={chooseFiles} />
    ) : (
      <ScannedHistoryScreen key={scan.staging.id} scan={scan} onChooseOtherFiles={chooseFiles} />
    );
  }
  return (
    <FormScreen
      title={HISTORY_IMPORT_TITLE}
      description="Turn your Google Maps Timeline or GPX tracks into stops and routes."
      footer={
        <Button label="Choose files" icon={FolderOpen} isBusy={isChoosing} onPress={chooseFiles} />
      }
    >
      {state.status === 'failed' && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title="The files could not be read"
          message="Check that this phone has free space, then choose them again. Your journal has not changed."
        />
      )}
      <ExportInstructions />
      <PrivacyNote>Your files stay on this phone.</PrivacyNote>
    </FormScreen>
  );
}
