import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { loadPlaceVisits } from '../../core/world/loadPlaceVisits';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { navigateBack } from '../../ui/navigateBack';
import { Screen } from '../../ui/Screen';
import { useRequestPlaceName } from '../naming/useRequestPlaceName';
import { StopTopBar, TOP_BAR_HEIGHT } from '../stop-detail/StopTopBar';
import { PLACE_MAP_HEIGHT } from './PlaceHeader';
import { VisitList } from './VisitList';

export function PlaceVisitsScreen(): ReactNode {
  const db = useDb();
  const placeId = String(useLocalSearchParams().id);
  const [isMapHidden, setIsMapHidden] = useState(false);
  const placeQuery = useJournalQuery({
    queryKey: ['placeVisits', placeId],
    queryFn: () => loadPlaceVisits(db, placeId),
  });
  useRequestPlaceName(placeId);

  function renderContent(): ReactNode {
    if (placeQuery.isPending) return <LoadingState />;
    if (placeQuery.isError) {
      return <ErrorState title="This place could not be opened" onRetry={placeQuery.refetch} />;
    }
    if (placeQuery.data === null) {
      return (
        <EmptyState
          icon={MapPinOff}
          title="This place is no longer in your journal"
          message="Its visits were deleted or moved."
        >
          <Button label="Go back" variant="secondary" onPress={navigateBack} />
        </EmptyState>
      );
    }
    return (
      <VisitList
        place={placeQuery.data}
        onScroll={(offsetY) => setIsMapHidden(offsetY > PLACE_MAP_HEIGHT - TOP_BAR_HEIGHT)}
      />
    );
  }

  return (
    <Screen edges={[]}>
      <StopTopBar title={placeQuery.data?.displayName ?? ''} isOpaque={isMapHidden} />
      {renderContent()}
    </Screen>
  );
}
