import { planPhotoImport, type PhotoPlan } from '../../core/import/photos/planPhotoImport';
import {
  scanPhotos,
  type PhotoRange,
  type PhotoScanOutcome,
} from '../../core/import/photos/scanPhotos';
import type { JobOptions } from '../../core/storage/job';
import { useDb, useServices } from '../../services/ServicesContext';
import { useJob, type JobState } from '../jobs/useJob';

export type PhotoPreview =
  | Exclude<PhotoScanOutcome, { kind: 'scanned' }>
  | { kind: 'planned'; isAccessLimited: boolean; plan: PhotoPlan };

interface PhotoScanner {
  state: JobState<'scanning', PhotoPreview>;
  start(range: PhotoRange): void;
  /** Cancels a scan that is running, and discards a finished one. */
  clear(): void;
}

export function usePhotoScan(): PhotoScanner {
  const db = useDb();
  const { clock, photoLibrary } = useServices();
  const job = useJob(
    async (range: PhotoRange, options: JobOptions<'scanning'>): Promise<PhotoPreview> => {
      const outcome = await scanPhotos({ db, clock, photoLibrary }, range, options);
      if (outcome.kind !== 'scanned') return outcome;
      const plan = await planPhotoImport(db, outcome.scan, options.signal);
      return { kind: 'planned', isAccessLimited: outcome.isAccessLimited, plan };
    },
  );

  return {
    state: job.state,
    start: job.start,
    clear() {
      job.cancel();
      job.reset();
    },
  };
}
