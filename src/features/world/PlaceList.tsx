import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isInRegion, type MapRegion } from '../../core/geo/mapRegion';
import type { WorldPlace } from '../../core/world/loadWorld';
import { useFormatter } from '../../services/LocaleContext';
import { IconBadge } from '../../ui/IconBadge';
import { Text } from '../../ui/Text';
import { RADII, SCREEN_MARGIN, useColors } from '../../ui/theme';
import { Thumbnail } from '../entries/Thumbnail';
import { MapListRow } from '../map/MapListRow';
import { formatLocality } from './formatLocality';

interface PlaceListProps {
  places: WorldPlace[];
  visibleRegion: MapRegion;
  header: ReactElement | null;
  bottomPadding: number;
}

const ELSEWHERE_HEADING = 'Elsewhere';
const PICTURE_SIZE = 52;

type PlaceListItem = WorldPlace | typeof ELSEWHERE_HEADING;

function listItems(places: WorldPlace[], region: MapRegion): PlaceListItem[] {
  const inside: WorldPlace[] = [];
  const outside: WorldPlace[] = [];
  for (const place of places) (isInRegion(place.coordinate, region) ? inside : outside).push(place);
  return outside.length === 0 ? inside : [...inside, ELSEWHERE_HEADING, ...outside];
}

function PlaceRow({ place }: { place: WorldPlace }): ReactNode {
  const { formatCount, formatDay } = useFormatter();
  const lastMonth = `${formatDay(place.lastDay, 'monthName')} ${place.lastDay.slice(0, 4)}`;
  return (
    <MapListRow
      title={place.displayName}
      details={[formatLocality(place), formatCount(place.visitCount, 'visit'), lastMonth]}
      leading={
        place.thumbnailPath === null ? (
          <IconBadge icon={MapPin} size={PICTURE_SIZE} />
        ) : (
          <Thumbnail path={place.thumbnailPath} style={styles.thumbnail} />
        )
      }
      onPress={() => router.navigate(`/place/${place.id}`)}
      style={styles.row}
    />
  );
}

/** Every place of the map, with those in view first. */
export function PlaceList({
  places,
  visibleRegion,
  header,
  bottomPadding,
}: PlaceListProps): ReactNode {
  const colors = useColors();
  const listRef = useRef<FlashListRef<PlaceListItem>>(null);
  const items = useMemo(() => listItems(places, visibleRegion), [places, visibleRegion]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [visibleRegion]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => (item === ELSEWHERE_HEADING ? item : item.id)}
      getItemType={(item) => (item === ELSEWHERE_HEADING ? 'heading' : 'place')}
      renderItem={({ item }) =>
        item === ELSEWHERE_HEADING ? (
          <Text variant="overline" role="heading" style={styles.heading}>
            {item}
          </Text>
        ) : (
          <PlaceRow place={item} />
        )
      }
      // The default follows the first visible row when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={{
        paddingTop: header === null ? 4 : 0,
        paddingBottom: bottomPadding,
        backgroundColor: colors.surface,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 2 },
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 4 },
  row: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  thumbnail: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADII.photo },
});
