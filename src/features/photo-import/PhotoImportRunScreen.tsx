import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import type { PhotoImportResult } from '../../core/import/photos/importPhotos';
import type { PhotoPlan } from '../../core/import/photos/planPhotoImport';
import { useFormatter } from '../../services/LocaleContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { FormScreen } from '../../ui/FormScreen';
import { ProgressBar } from '../../ui/ProgressBar';
import { ImportResultScreen } from '../import/ImportResultScreen';
import { PrivacyNote } from '../import/PrivacyNote';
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
    return (
      <FormScreen title={PHOTO_IMPORT_TITLE}>
        <ErrorState
          title="The import could not finish"
          message="Check that this phone has free space, then try again. Nothing is added twice."
          onRetry={onContinue}
        />
      </FormScreen>
    );
  }

  const totalCount = plan.photos.length;
  const currentNumber = Math.min(processedCount + 1, totalCount);
  return (
    <FormScreen
      title={PHOTO_IMPORT_TITLE}
      description="Keep this screen open. If you leave, you can import the rest later."
      footer={
        <Button
          label="Cancel import"
          variant="secondary"
          isBusy={isCancelling}
          onPress={importer.cancel}
        />
      }
    >
      <PhotoSummaryCard plan={plan}>
        <ProgressBar
          fraction={processedCount / totalCount}
          label={`Importing ${formatNumber(currentNumber)} of ${formatNumber(totalCount)}`}
        />
      </PhotoSummaryCard>
      <PrivacyNote>Your photos stay on this phone.</PrivacyNote>
    </FormScreen>
  );
}
