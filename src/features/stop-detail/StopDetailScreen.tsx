import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StopDetail } from '../../core/stops/loadStopDetail';
import { Screen } from '../../ui/Screen';
import { useRequestPlaceName } from '../naming/useRequestPlaceName';
import { DeleteStopSheet } from './DeleteStopSheet';
import { EditTimesSheet } from './EditTimesSheet';
import { MergeSheet } from './MergeSheet';
import { RemoveFalseStopSheet } from './RemoveFalseStopSheet';
import { RenameSheet } from './RenameSheet';
import { SplitSheet } from './SplitSheet';
import { StopEntryList } from './StopEntryList';
import { StopFooter } from './StopFooter';
import { StopHeader } from './StopHeader';
import { StopLoader } from './StopLoader';
import { StopMenuSheet } from './StopMenuSheet';
import type { StopSheetName, StopSheetProps } from './stopSheet';
import { StopTopBar, TOP_BAR_HEIGHT } from './StopTopBar';

/** The share of the window's height that the map takes below the status bar. */
const MAP_HEIGHT_FRACTION = 0.22;

interface StopContentProps {
  detail: StopDetail;
  highlightedEntryId: string | null;
}

function StopContent({ detail, highlightedEntryId }: StopContentProps): ReactNode {
  const { stop, entries } = detail;
  const insets = useSafeAreaInsets();
  const mapHeight = insets.top + Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  const topBarHeight = insets.top + TOP_BAR_HEIGHT;
  const [isMapHidden, setIsMapHidden] = useState(false);
  const [openSheet, setOpenSheet] = useState<StopSheetName | null>(null);
  useRequestPlaceName(stop.placeId);

  function getSheetProps(name: StopSheetName): StopSheetProps {
    return { detail, isVisible: openSheet === name, onClose: () => setOpenSheet(null) };
  }

  return (
    <Screen edges={['bottom']}>
      <StopTopBar
        title={stop.displayName}
        isOpaque={isMapHidden}
        onOpenMenu={() => setOpenSheet('menu')}
      />
      <StopEntryList
        entries={entries}
        highlightedEntryId={highlightedEntryId}
        header={<StopHeader detail={detail} mapHeight={mapHeight} onOpenSheet={setOpenSheet} />}
        topInset={topBarHeight}
        onScroll={(offsetY) => setIsMapHidden(offsetY > mapHeight - topBarHeight)}
      />
      <StopFooter stop={stop} />

      <StopMenuSheet {...getSheetProps('menu')} onOpenSheet={setOpenSheet} />
      <RenameSheet {...getSheetProps('rename')} />
      <EditTimesSheet {...getSheetProps('times')} />
      <MergeSheet {...getSheetProps('merge')} />
      <SplitSheet {...getSheetProps('split')} />
      <RemoveFalseStopSheet {...getSheetProps('remove')} />
      <DeleteStopSheet {...getSheetProps('delete')} />
    </Screen>
  );
}

export function StopDetailScreen(): ReactNode {
  const { id, entryId } = useLocalSearchParams();
  const highlightedEntryId = typeof entryId === 'string' ? entryId : null;
  return (
    <StopLoader stopId={id}>
      {(detail) => <StopContent detail={detail} highlightedEntryId={highlightedEntryId} />}
    </StopLoader>
  );
}
