import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import type { PhotoImportResult } from '../../core/import/photos/importPhotos';
import type { PhotoPlan } from '../../core/import/photos/planPhotoImport';
import { useFormatter } from '../../services/LocaleContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormScreen } from '../../ui/FormScreen';
import { ProgressBar } from '../../ui/ProgressBar';
import { ImportErrorScreen } from '../import/ImportErrorScreen';
import { ImportProgressScreen } from '../import/ImportProgressScreen';
import { ImportResultScreen } from '../import/ImportResultScreen';
import { PHOTO_IMPORT_TITLE } from './photoImportText';
import { PhotoSummaryCard } from './PhotoSummaryCard';
import type { PhotoImporter } from './usePhotoImport';

interface ResultScreenProps {
  plan: PhotoPlan;
  result: PhotoImportResult;
  onContinue: () => void;
}

function ResultScreen({ plan, result, onContinue }: ResultScreenProps): ReactNode {
  const photos = useFormatter().formatCount(result.notCopiedCount, 'photo');
  const hasCopyFailures = result.state === 'done' && result.notCopiedCount > 0;
  const failure = {
    icon: CloudOff,
    title: `${photos} could not be copied`,
    message: 'Photos that are kept in the cloud need an internet connection.',
  };

  if (hasCopyFailures && result.photoCount === 0) {
    return (
      <FormScreen
        title={PHOTO_IMPORT_TITLE}
        footer={<Button label="Try again" onPress={onContinue} />}
      >
        <EmptyState {...failure} />
      </FormScreen>
    );
  }
  return (
    <ImportResultScreen
      title={PHOTO_IMPORT_TITLE}
      result={result}
      day={plan.photos.at(-1)?.day}
      onContinue={onContinue}
    >
      {hasCopyFailures && (
        <Banner {...failure} action={{ label: 'Try again', onPress: onContinue }} />
      )}
    </ImportResultScreen>
  );
}

interface PhotoImportRunScreenProps {
  plan: PhotoPlan;
  /** It has been started. */
  importer: PhotoImporter;
  onContinue: () => void;
}

/** The progress of an import, and then its result. */
export function PhotoImportRunScreen({
  plan,
  importer,
  onContinue,
}: PhotoImportRunScreenProps): ReactNode {
  const { formatNumber } = useFormatter();
  const { state, processedCount, isCancelling } = importer;

  if (state.status === 'finished') {
    return <ResultScreen plan={plan} result={state.result} onContinue={onContinue} />;
  }
  if (state.status === 'failed') {
    return <ImportErrorScreen title={PHOTO_IMPORT_TITLE} onRetry={onContinue} />;
  }

  const totalCount = plan.photos.length;
  const currentNumber = Math.min(processedCount + 1, totalCount);
  return (
    <ImportProgressScreen
      title={PHOTO_IMPORT_TITLE}
      privacyNote="Your photos stay on this phone."
      isCancelling={isCancelling}
      onCancel={importer.cancel}
    >
      <PhotoSummaryCard plan={plan}>
        <ProgressBar
          fraction={processedCount / totalCount}
          label={`Importing ${formatNumber(currentNumber)} of ${formatNumber(totalCount)}`}
        />
      </PhotoSummaryCard>
    </ImportProgressScreen>
  );
}
