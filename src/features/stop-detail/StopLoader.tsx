import { keepPreviousData } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { loadStopDetail, type StopDetail } from '../../core/stops/loadStopDetail';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { ModalFrame } from '../../ui/ModalFrame';
import { navigateBack } from '../../ui/navigateBack';

interface StopLoaderProps {
  /** A route parameter, which a link can omit or repeat. */
  stopId: string | string[] | undefined;
  children: (detail: StopDetail) => ReactNode;
}

/** Renders `children` with the stop, or else the loading, error or not-found state. */
export function StopLoader({ stopId, children }: StopLoaderProps): ReactNode {
  const db = useDb();
  const query = useJournalQuery<StopDetail | null>({
    queryKey: ['stopDetail', stopId],
    queryFn: () => (typeof stopId === 'string' ? loadStopDetail(db, stopId) : null),
    // A merge can change `stopId` while the screen stays open.
    placeholderData: keepPreviousData,
  });

  if (query.data) return children(query.data);
  return (
    <ModalFrame>
      {query.isPending && <LoadingState />}
      {query.isError && (
        <ErrorState title="This stop could not be opened" onRetry={query.refetch} />
      )}
      {query.isSuccess && (
        <EmptyState
          icon={MapPinOff}
          title="This stop is no longer here"
          message="It was deleted, or merged with another stop."
        >
          <Button label="Go back" variant="secondary" onPress={navigateBack} />
        </EmptyState>
      )}
    </ModalFrame>
  );
}
