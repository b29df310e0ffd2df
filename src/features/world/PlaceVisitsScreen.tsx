import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { loadPlaceVisits } from '../../core/world/loadPlaceVisits';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { IconButton } from '../../ui/IconButton';
import { LoadingState } from '../../ui/LoadingState';
import { navigateBack } from '../../ui/navigateBack';
import { Screen } from '../../ui/Screen';
import { useRequestPlaceName } from '../naming/useRequestPlaceName';
import { VisitList } from './VisitList';

function PlaceContent({ placeId }: { placeId: string }): ReactNode {
  const db = useDb();
  const placeQuery = useJournalQuery({
    queryKey: ['placeVisits', placeId],
    queryFn: () => loadPlaceVisits(db, placeId),
  });
  useRequestPlaceName(placeId);

  if (placeQuery.isPending) return <LoadingState />;
  if (placeQuery.isError) {
    return <ErrorState title="This place could not be opened." onRetry={placeQuery.refetch} />;
  }
  if (placeQuery.data === null) {
    return (
      <EmptyState
        icon={MapPinOff}
        title="This place is no longer in your journal."
        message="Its visits were deleted, or moved to another place."
      >
        <Button label="Go back" variant="secondary" onPress={navigateBack} />
      </EmptyState>
    );
  }
  return <VisitList place={placeQuery.data} />;
}

export function PlaceVisitsScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const insets = useSafeAreaInsets();
  return (
    <Screen edges={[]}>
      <IconButton
        icon={X}
        label="Close"
        variant="floating"
        onPress={navigateBack}
        style={{ position: 'absolute', top: insets.top + 12, left: 16, zIndex: 1 }}
      />
      <PlaceContent placeId={String(id)} />
    </Screen>
  );
}
