import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { HistoryPlan } from '../../../core/import/history/planHistoryImport';
import type { HistoryScan } from '../../../core/import/history/scanHistoryFiles';
import { FREE_HISTORY_DAY_COUNT } from '../../../core/purchase/plusGates';
import { useFormatter } from '../../../services/LocaleContext';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/FormScreen';
import { usePlusGate } from '../../purchase/usePlusGate';
import { formatImportCounts } from '../importText';
import { LookupSwitch } from '../LookupSwitch';
import { StartImportButton } from '../StartImportButton';
import { FileList } from './FileList';
import { HISTORY_IMPORT_TITLE } from './historyImportTitle';
import { HistorySummaryCard } from './HistorySummaryCard';

interface HistoryPreviewScreenProps {
  scan: HistoryScan;
  plan: HistoryPlan;
  isLookupDeferred: boolean;
  onLookupDeferredChange: (isLookupDeferred: boolean) => void;
  onImport: () => void;
  onChooseOtherFiles: () => void;
}

function PlusLimitBanner({ plan }: { plan: HistoryPlan }): ReactNode {
  const freeRows = formatImportCounts(useFormatter(), plan.allowed);
  const message =
    plan.allowed.range === null
      ? `All of this is older than the ${FREE_HISTORY_DAY_COUNT} days that are free to import.`
      : `The past ${FREE_HISTORY_DAY_COUNT} days are free: ${freeRows}.`;
  return <Banner icon={Lock} title="Older history needs Plus" message={message} />;
}

function FileProblemBanner({ scan }: { scan: HistoryScan }): ReactNode {
  const formatter = useFormatter();
  const fileCount = scan.files.filter(
    ({ outcome }) => outcome === 'partial' || outcome === 'unsupported',
  ).length;
  if (fileCount === 0) return null;
  return (
    <Banner
      icon={TriangleAlert}
      title={`${formatter.formatCount(fileCount, 'file')} could not be read in full`}
      message="You can still import everything shown above."
    />
  );
}

export function HistoryPreviewScreen(props: HistoryPreviewScreenProps): ReactNode {
  const { scan, plan, onImport } = props;
  const { requirePlus } = usePlusGate();
  const canImport = plan.allowed.range !== null;

  const footer = (
    <>
      {/* A purchase leads to this preview for the whole range, with its own lookup count. */}
      {plan.isLimited && (
        <Button label="Unlock with Plus" onPress={() => requirePlus(() => undefined)} />
      )}
      {canImport && (
        <StartImportButton
          label={plan.isLimited ? `Import the past ${FREE_HISTORY_DAY_COUNT} days` : 'Import'}
          variant={plan.isLimited ? 'secondary' : 'primary'}
          requiredBytes={plan.requiredBytes}
          onStart={onImport}
        />
      )}
    </>
  );
  return (
    <FormScreen title={HISTORY_IMPORT_TITLE} footer={footer}>
      <HistorySummaryCard scan={scan} plan={plan} scope="total" />
      <FileProblemBanner scan={scan} />
      {plan.isLimited && <PlusLimitBanner plan={plan} />}
      <LookupSwitch
        lookupCount={plan.lookupCount}
        isLookupDeferred={props.isLookupDeferred}
        onChange={props.onLookupDeferredChange}
      />
      <FileList files={scan.files} />
      <Button label="Choose other files" variant="text" onPress={props.onChooseOtherFiles} />
    </FormScreen>
  );
}
