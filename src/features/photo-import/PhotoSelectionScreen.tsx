import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { PhotoPlan } from '../../core/import/photos/planPhotoImport';
import { isRangeLocked, type PhotoRange } from '../../core/import/photos/scanPhotos';
import { useFormatter, useToday } from '../../services/LocaleContext';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/ErrorState';
import { FormScreen } from '../../ui/FormScreen';
import { getPastMonth } from '../day-range/getPastMonth';
import { LookupSwitch } from '../import/LookupSwitch';
import { PrivacyNote } from '../import/PrivacyNote';
import { StartImportButton } from '../import/StartImportButton';
import { usePlusGate } from '../purchase/usePlusGate';
import { LimitedAccessBanner } from './LimitedAccessBanner';
import { PHOTO_IMPORT_TITLE } from './photoImportText';
import { PhotoRangePicker } from './PhotoRangePicker';
import { PhotoSummaryCard } from './PhotoSummaryCard';
import {
  AccessDeniedState,
  IntroductionCard,
  LocationsWithheldState,
  LockedRangeCard,
  NothingFoundState,
  ScanningCard,
} from './ScanStatus';
import { usePhotoScan } from './usePhotoScan';

interface PhotoSelectionScreenProps {
  isLookupDeferred: boolean;
  onLookupDeferredChange: (isLookupDeferred: boolean) => void;
  onImport: (plan: PhotoPlan) => void;
}

/** The range, the scan and the preview. */
export function PhotoSelectionScreen(props: PhotoSelectionScreenProps): ReactNode {
  const { permissions, photoLibrary } = useServices();
  const { formatCount } = useFormatter();
  const today = useToday();
  const { isPlusOwned, requirePlus } = usePlusGate();
  const scanner = usePhotoScan();
  // Null follows the past month, whose first day would otherwise become locked at midnight.
  const [chosenRange, setChosenRange] = useState<PhotoRange | null>(null);
  const range = chosenRange ?? getPastMonth(today);
  const { state } = scanner;
  const preview = state.status === 'finished' ? state.result : null;
  const isAccessLimited =
    preview !== null && 'isAccessLimited' in preview && preview.isAccessLimited;
  const startScan = (): void => scanner.start(range);

  // iOS reports the photos that the user adds to a limited selection only as a library change.
  const [isSelectionObserved, setIsSelectionObserved] = useState(false);
  const onLibraryChange = useEffectEvent(startScan);
  useEffect(() => {
    if (isSelectionObserved) return photoLibrary.subscribeToChanges(() => onLibraryChange());
  }, [isSelectionObserved, photoLibrary]);

  function changeRange(nextRange: PhotoRange | null): void {
    setChosenRange(nextRange);
    scanner.clear();
  }

  function rescanSelection(): void {
    setIsSelectionObserved(true);
    startScan();
  }

  function renderScreen(content: ReactNode, footer?: ReactNode): ReactNode {
    return (
      <FormScreen title={PHOTO_IMPORT_TITLE} footer={footer}>
        {preview?.kind !== 'denied' && <PhotoRangePicker range={range} onChange={changeRange} />}
        {isAccessLimited && <LimitedAccessBanner onSelected={rescanSelection} />}
        {content}
        <PrivacyNote>Your photos stay on this phone.</PrivacyNote>
      </FormScreen>
    );
  }

  if (isRangeLocked(range, today, isPlusOwned)) {
    return renderScreen(
      <LockedRangeCard />,
      <>
        <Button label="Unlock with Plus" onPress={() => requirePlus(startScan)} />
        <Button label="Use the past month" variant="text" onPress={() => changeRange(null)} />
      </>,
    );
  }
  if (state.status === 'running') {
    return renderScreen(
      <ScanningCard fraction={state.progress?.fraction ?? 0} />,
      <Button label="Cancel" variant="secondary" onPress={scanner.clear} />,
    );
  }
  if (state.status === 'failed') {
    return renderScreen(<ErrorState title="Your photos could not be read" onRetry={startScan} />);
  }
  if (preview === null || preview.kind === 'locked') {
    return renderScreen(<IntroductionCard />, <Button label="Find photos" onPress={startScan} />);
  }
  if (preview.kind !== 'planned') {
    return renderScreen(
      preview.kind === 'denied' ? <AccessDeniedState /> : <LocationsWithheldState />,
      <>
        <Button label="Open Settings" onPress={() => void permissions.openAppSettings()} />
        <Button label="Try again" variant="text" onPress={startScan} />
      </>,
    );
  }

  const { plan } = preview;
  if (plan.photos.length === 0) return renderScreen(<NothingFoundState plan={plan} />);
  return renderScreen(
    <>
      <PhotoSummaryCard plan={plan} />
      <LookupSwitch
        lookupCount={plan.lookupCount}
        isLookupDeferred={props.isLookupDeferred}
        onChange={props.onLookupDeferredChange}
      />
    </>,
    <StartImportButton
      label={`Import ${formatCount(plan.photos.length, 'photo')}`}
      requiredBytes={plan.requiredBytes}
      onStart={() => props.onImport(plan)}
    />,
  );
}
