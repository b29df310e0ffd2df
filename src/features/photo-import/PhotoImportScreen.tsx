import { useState, type ReactNode } from 'react';
import type { PhotoPlan } from '../../core/import/photos/planPhotoImport';
import { PhotoImportRunScreen } from './PhotoImportRunScreen';
import { PhotoSelectionScreen } from './PhotoSelectionScreen';
import { usePhotoImport } from './usePhotoImport';

export function PhotoImportScreen(): ReactNode {
  const [isLookupDeferred, setIsLookupDeferred] = useState(false);
  const [confirmedPlan, setConfirmedPlan] = useState<PhotoPlan | null>(null);
  const importer = usePhotoImport();

  function startImport(previewPlan: PhotoPlan): void {
    setConfirmedPlan(previewPlan);
    importer.start({ previewPlan, isLookupDeferred });
  }

  if (confirmedPlan === null) {
    return (
      <PhotoSelectionScreen
        isLookupDeferred={isLookupDeferred}
        onLookupDeferredChange={setIsLookupDeferred}
        onImport={startImport}
      />
    );
  }
  return (
    <PhotoImportRunScreen
      plan={confirmedPlan}
      importer={importer}
      onContinue={() => startImport(confirmedPlan)}
    />
  );
}
