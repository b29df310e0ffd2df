import type { ReactNode } from 'react';
import { getFirstAllowedDay } from '../../core/purchase/plusGates';
import { loadWorld } from '../../core/world/loadWorld';
import { useToday } from '../../services/LocaleContext';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { usePlusGate } from '../purchase/usePlusGate';
import { EmptyWorld } from './EmptyWorld';
import { WorldView } from './WorldView';

function WorldContent(): ReactNode {
  const db = useDb();
  const { isPlusOwned } = usePlusGate();
  const fromDay = getFirstAllowedDay(useToday(), isPlusOwned);
  const worldQuery = useJournalQuery({
    queryKey: ['world', fromDay],
    queryFn: () => loadWorld(db, fromDay),
  });

  if (worldQuery.isPending) return <LoadingState />;
  if (worldQuery.isError) {
    return <ErrorState title="Your places could not be opened" onRetry={worldQuery.refetch} />;
  }
  const world = worldQuery.data;
  if (world.places.length === 0) return <EmptyWorld olderPlaceCount={world.olderPlaceCount} />;
  return <WorldView key={fromDay} world={world} isPlusOwned={isPlusOwned} />;
}

export function WorldScreen(): ReactNode {
  return (
    <Screen edges={[]}>
      <WorldContent />
    </Screen>
  );
}
