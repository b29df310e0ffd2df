import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useId, type ReactNode } from 'react';
import { openDraft, type DraftTarget } from '../../core/entries/openDraft';
import { useServices } from '../../services/ServicesContext';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { ModalFrame } from '../../ui/ModalFrame';
import { DraftEditor } from './DraftEditor';

/** A link can repeat a parameter, which makes it an array, or leave it empty. */
function toSingleValue(value: string | string[] | undefined): string | undefined {
  return typeof value === 'string' && value !== '' ? value : undefined;
}

export function ComposerScreen(): ReactNode {
  const { database, clock } = useServices();
  const params = useLocalSearchParams();
  const instanceId = useId();
  const target: DraftTarget = {
    draftId: toSingleValue(params.draftId),
    entryId: toSingleValue(params.entryId),
    stopId: toSingleValue(params.stopId),
    day: toSingleValue(params.day),
  };
  // Read once: from then on the editor owns the draft.
  const draftQuery = useQuery({
    queryKey: ['composer', 'openedDraft', instanceId, target],
    queryFn: () => openDraft({ db: database.db, clock }, target),
    staleTime: 'static',
    gcTime: 0,
  });

  if (draftQuery.data) {
    return <DraftEditor key={draftQuery.data.draft.id} openedDraft={draftQuery.data} />;
  }
  return (
    <ModalFrame>
      {draftQuery.isPending && <LoadingState />}
      {draftQuery.isError && (
        <ErrorState title="This entry could not be opened" onRetry={draftQuery.refetch} />
      )}
      {draftQuery.isSuccess && (
        <EmptyState
          icon={FileX}
          title="This entry is no longer here"
          message="It may have been deleted."
        />
      )}
    </ModalFrame>
  );
}
