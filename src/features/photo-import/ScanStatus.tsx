import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import type { PhotoPlan } from '../../core/import/photos/planPhotoImport';
import { FREE_HISTORY_DAY_COUNT } from '../../core/purchase/plusGates';
import { useFormatter } from '../../services/LocaleContext';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/ProgressBar';
import { ImportSummaryCard } from '../import/ImportSummaryCard';
import { describeSkippedPhotos } from './photoImportText';
import { PhotoTrailArtwork } from './PhotoTrailArtwork';

export function IntroductionCard(): ReactNode {
  return (
    <ImportSummaryCard
      artwork={<PhotoTrailArtwork />}
      headline="Turn photos into stops"
      details={[
        'Photos from one visit become a stop in your journal. You see a preview before anything is added.',
      ]}
    />
  );
}

export function LockedRangeCard(): ReactNode {
  return (
    <ImportSummaryCard
      artwork={<PhotoTrailArtwork />}
      headline="Older photos need Plus"
      details={[
        `The past ${FREE_HISTORY_DAY_COUNT} days are free to import. Plus, bought once, goes back to your very first photo.`,
      ]}
    />
  );
}

export function ScanningCard({ fraction }: { fraction: number }): ReactNode {
  return (
    <ImportSummaryCard
      artwork={<PhotoTrailArtwork />}
      headline="Finding your photos"
      details={['Only the time and place of each photo are read.']}
    >
      <ProgressBar fraction={fraction} label={fraction < 1 ? 'Reading photos' : 'Finding stops'} />
    </ImportSummaryCard>
  );
}

export function AccessDeniedState(): ReactNode {
  return (
    <EmptyState
      icon={ImageOff}
      title="Photo access is off"
      message="Allow access in Settings, so that the app can read when and where your photos were taken."
    />
  );
}

export function LocationsWithheldState(): ReactNode {
  return (
    <EmptyState
      icon={MapPinOff}
      title="No photo locations"
      message="Allow full access to photos in Settings, and check that your camera saves locations."
    />
  );
}

export function NothingFoundState({ plan }: { plan: PhotoPlan }): ReactNode {
  const skippedPhotos = describeSkippedPhotos(useFormatter(), plan);
  const message = [skippedPhotos, 'Choose other dates to find more.'].filter(Boolean).join(' ');
  return plan.duplicateCount > 0 ? (
    <EmptyState icon={CircleCheck} tone="route" title="Nothing new to import" message={message} />
  ) : (
    <EmptyState icon={ImageOff} title="No photos for these dates" message={message} />
  );
}
