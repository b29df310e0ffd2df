import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MINUTE_MS } from '../../core/time/durations';
import type { PlaceVisit, PlaceVisits } from '../../core/world/loadPlaceVisits';
import { useFormatter } from '../../services/LocaleContext';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { MapListRow } from '../map/MapListRow';
import { RowSeparator } from '../map/RowSeparator';
import { PlaceHeader } from './PlaceHeader';

/** A visit, or the first day of the month that heads the visits after it. */
type VisitListItem = PlaceVisit | string;

function insertMonthHeadings(visits: PlaceVisit[]): VisitListItem[] {
  const items: VisitListItem[] = [];
  const monthDays = new Set<string>();
  for (const visit of visits) {
    const monthDay = `${visit.day.slice(0, 7)}-01`;
    if (!monthDays.has(monthDay)) items.push(monthDay);
    monthDays.add(monthDay);
    items.push(visit);
  }
  return items;
}

function VisitRow({ visit }: { visit: PlaceVisit }): ReactNode {
  const { arrival, departure, entryCount } = visit;
  const { formatRelativeDay, formatTime, formatDuration, formatCount } = useFormatter();
  const durationMs = departure === null ? 0 : departure.epochMs - arrival.epochMs;
  return (
    <View>
      <MapListRow
        title={formatRelativeDay(visit.day, 'medium')}
        details={[
          departure === null ? `Since ${formatTime(arrival)}` : formatTime(arrival),
          durationMs >= MINUTE_MS ? formatDuration(durationMs) : null,
          entryCount > 0 ? formatCount(entryCount, 'entry', 'entries') : null,
        ]}
        thumbnailPath={visit.thumbnailPath}
        onPress={() => router.navigate(`/stop/${visit.stopId}`)}
        style={styles.row}
      />
      <RowSeparator />
    </View>
  );
}

interface VisitListProps {
  place: PlaceVisits;
  onScroll: (offsetY: number) => void;
}

export function VisitList({ place, onScroll }: VisitListProps): ReactNode {
  const { formatDay } = useFormatter();
  const insets = useSafeAreaInsets();
  const items = useMemo(() => insertMonthHeadings(place.visits), [place.visits]);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.stopId)}
      getItemType={(item) => (typeof item === 'string' ? 'month' : 'visit')}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text variant="overline" role="heading" style={styles.month}>
            {formatDay(item, 'month')}
          </Text>
        ) : (
          <VisitRow visit={item} />
        )
      }
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      ListHeaderComponent={<PlaceHeader place={place} />}
      contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 24, paddingBottom: 2 },
  row: { paddingHorizontal: SCREEN_MARGIN },
});
