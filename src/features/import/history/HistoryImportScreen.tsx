import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import type { ScanPhase } from '../../../core/import/history/scanHistoryFiles';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/FormScreen';
import { JobProgressScreen, type JobStep } from '../../jobs/JobProgressScreen';
import { PrivacyNote } from '../PrivacyNote';
import { ExportInstructions } from './ExportInstructions';
import { HISTORY_IMPORT_TITLE } from './historyImportTitle';
import { NothingToImportScreen } from './NothingToImportScreen';
import { ScannedHistoryScreen } from './ScannedHistoryScreen';
import { useHistoryScan } from './useHistoryScan';

const SCAN_STEPS: JobStep<ScanPhase>[] = [
  { phase: 'reading', label: 'Reading your files', weight: 0.6 },
  { phase: 'detecting', label: 'Finding stops', weight: 0.4 },
];

export function HistoryImportScreen(): ReactNode {
  const { state, isChoosing, chooseFiles, cancel } = useHistoryScan();

  if (state.status === 'running') {
    return (
      <JobProgressScreen
        title={HISTORY_IMPORT_TITLE}
        description="Many years can take a few minutes. You see a preview before anything is added."
        activity="importing"
        steps={SCAN_STEPS}
        progress={state.progress}
        onCancel={cancel}
      />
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
          message="Check that this phone has free space, then choose them again. Nothing in your journal has changed."
        />
      )}
      <ExportInstructions />
      <PrivacyNote>Your files stay on this phone.</PrivacyNote>
    </FormScreen>
  );
}
