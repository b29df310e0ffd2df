import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  getVisitDurationMs,
  type PlacePhoto,
  type PlaceVisits,
} from '../../core/world/loadPlaceVisits';
import { useFormatter } from '../../services/LocaleContext';
import { useNowMs } from '../../services/useClockValue';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII, SCREEN_MARGIN } from '../../ui/theme';
import { createCountTotal, Totals } from '../../ui/Totals';
import { Touchable } from '../../ui/Touchable';
import { useHeadlineVariant } from '../../ui/useHeadlineVariant';
import { Thumbnail } from '../entries/Thumbnail';
import { StopMap } from '../map/StopMap';
import { formatLocality } from './formatLocality';

function PhotoStrip({ photos }: { photos: PlacePhoto[] }): ReactNode {
  const styles = useStyles();
  const { formatDay } = useFormatter();
  return (
    <FlatList
      horizontal
      data={photos}
      initialNumToRender={4}
      showsHorizontalScrollIndicator={false}
      keyExtractor={({ entryId }) => entryId}
      renderItem={({ item: { entryId, stopId, day, thumbnailPath } }) => (
        <Touchable
          aria-label={`Photo from ${formatDay(day, 'date')}`}
          onPress={() => router.navigate({ pathname: `/stop/${stopId}`, params: { entryId } })}
        >
          <Thumbnail path={thumbnailPath} style={styles.photo} />
        </Touchable>
      )}
      contentContainerStyle={styles.photos}
    />
  );
}

function VisitDate({ label, day }: { label: string; day: string }): ReactNode {
  const styles = useStyles();
  const { formatRelativeDay } = useFormatter();
  return (
    <View accessible style={styles.date}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="button">{formatRelativeDay(day, 'date')}</Text>
    </View>
  );
}

/** Excludes the status bar. */
export const PLACE_MAP_HEIGHT = 180;

export function PlaceHeader({ place }: { place: PlaceVisits }): ReactNode {
  const { visits, photos } = place;
  const styles = useStyles();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const insets = useSafeAreaInsets();
  const totalMs = useMemo(
    () => visits.reduce((sum, visit) => sum + getVisitDurationMs(visit, nowMs), 0),
    [visits, nowMs],
  );
  const nameVariant = useHeadlineVariant(place.displayName, 0);
  const locality = formatLocality(place);
  const [lastVisit] = visits;
  const firstVisit = visits.at(-1);

  return (
    <View>
      <StopMap
        coordinate={place.coordinate}
        topInset={insets.top}
        bottomInset={RADII.sheet}
        style={[styles.map, { height: insets.top + PLACE_MAP_HEIGHT + RADII.sheet }]}
      />
      <View style={styles.sheet}>
        <View style={styles.titles}>
          <Text variant={nameVariant} role="heading">
            {place.displayName}
          </Text>
          {locality !== null && <Text color="textSecondary">{locality}</Text>}
        </View>
        <Card style={styles.card}>
          <Totals
            totals={[
              createCountTotal(formatter, visits.length, 'visit'),
              { value: formatter.formatDuration(totalMs), label: 'in total' },
            ]}
          />
          <Divider />
          {firstVisit && <VisitDate label="First visit" day={firstVisit.day} />}
          {lastVisit && <VisitDate label="Last visit" day={lastVisit.day} />}
        </Card>
        {photos.length > 0 && <PhotoStrip photos={photos} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { marginBottom: -RADII.sheet },
  sheet: {
    paddingTop: 22,
    gap: 16,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  titles: { paddingHorizontal: SCREEN_MARGIN, gap: 2 },
  card: { marginHorizontal: SCREEN_MARGIN, padding: 16, gap: 10 },
  date: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  photos: { paddingHorizontal: SCREEN_MARGIN, gap: 8 },
  photo: { width: 104, height: 104 },
}));
