import { useState } from 'react';
import { importPhotos, type PhotoImportResult } from '../../core/import/photos/importPhotos';
import { planPhotoImport, type PhotoPlan } from '../../core/import/photos/planPhotoImport';
import type { JobOptions } from '../../core/storage/job';
import { useDb, useServices } from '../../services/ServicesContext';
import { useJob, type JobState } from '../jobs/useJob';

interface ImportRequest {
  /** The plan that the user confirmed. */
  previewPlan: PhotoPlan;
  isLookupDeferred: boolean;
}

export interface PhotoImporter {
  state: JobState<'importing', PhotoImportResult>;
  /** Of the previewed photos, including those of earlier runs. */
  processedCount: number;
  /** True from a cancel until the photo that is being copied is done. */
  isCancelling: boolean;
  /** Imports what the journal does not have yet, so it also continues and retries. */
  start(request: ImportRequest): void;
  cancel(): void;
}

export function usePhotoImport(): PhotoImporter {
  const db = useDb();
  const { clock, fileStore, imageProcessor, haptics } = useServices();
  const [processedCount, setProcessedCount] = useState(0);
  const [isCancelling, setIsCancelling] = useState(false);

  const job = useJob(async (request: ImportRequest, { signal }: JobOptions<'importing'>) => {
    const { previewPlan, isLookupDeferred } = request;
    const plan = await planPhotoImport(db, previewPlan.scan);
    const reportProgress = (fraction: number): void =>
      setProcessedCount(
        previewPlan.photos.length - Math.round(plan.photos.length * (1 - fraction)),
      );
    reportProgress(0);
    const result = await importPhotos({ db, clock, fileStore, imageProcessor }, plan, {
      isLookupDeferred,
      signal,
      // The job's own progress moves by whole percentages, which can be minutes apart here.
      onProgress: ({ fraction }) => reportProgress(fraction),
    });
    if (result.state === 'done' && result.notCopiedCount === 0) haptics.playSuccess();
    return result;
  });

  return {
    state: job.state,
    processedCount,
    isCancelling,
    start(request) {
      setIsCancelling(false);
      job.start(request);
    },
    cancel() {
      setIsCancelling(true);
      job.cancel();
    },
  };
}
