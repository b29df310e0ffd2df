import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { UnfinishedDraftBanner } from './UnfinishedDraftBanner';

/** For Log. Null when no draft is waiting. */
export function RecoveredDraftCard(): ReactNode {
  return (
    <UnfinishedDraftBanner
      onContinue={(draftId) => router.navigate({ pathname: '/composer', params: { draftId } })}
    />
  );
}
