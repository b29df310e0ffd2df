import { useDataMaintenance } from '../data/useDataMaintenance';
import { useEntryMaintenance } from '../entries/useEntryMaintenance';
import { useImportRecovery } from '../import/useImportRecovery';
import { usePlaceNaming } from '../naming/usePlaceNaming';
import { useEntitlementSync } from '../purchase/useEntitlementSync';
import { useRecording } from '../recording/useRecording';
import { useSearchIndexing } from '../search/useSearchIndexing';

/** The work that continues on every screen, and while the app is locked. */
export function BackgroundJobs(): null {
  useRecording();
  usePlaceNaming();
  useEntryMaintenance();
  useSearchIndexing();
  useEntitlementSync();
  useImportRecovery();
  useDataMaintenance();
  return null;
}
