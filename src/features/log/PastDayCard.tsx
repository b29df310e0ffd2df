import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Formatter } from '../../core/format/formatter';
import { getEnclosingRegion } from '../../core/geo/mapRegion';
import type { LogDay } from '../../core/log/loadLogDay';
import { listRouteCoordinates } from '../../core/routes/listRouteCoordinates';
import { groupStopsIntoPins } from '../../core/routes/stopPins';
import { useFormatter } from '../../services/LocaleContext';
import type { MapMarker } from '../../services/mapViewProps';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { createCountTotal, Totals, type Total } from '../../ui/Totals';
import { Touchable } from '../../ui/Touchable';
import { getPinId } from '../routes/routeMarkers';

/** Keeps the outermost markers clear of the card's edges. */
const MAP_INSETS = { top: 8, bottom: 8 };

function listTotals({ route, entries }: LogDay, formatter: Formatter): Total[] {
  return [
    route.stops.length > 0 && createCountTotal(formatter, route.stops.length, 'stop'),
    route.distanceMeters > 0 && {
      value: formatter.formatDistance(route.distanceMeters),
      label: 'travelled',
    },
    entries.length > 0 && createCountTotal(formatter, entries.length, 'entry', 'entries'),
  ].filter((total) => total !== false);
}

/** The map and totals of an earlier day, which open it in Routes. Null for a day with no position. */
export function PastDayCard({ logDay }: { logDay: LogDay }): ReactNode {
  const { route } = logDay;
  const { MapView } = useServices();
  const totals = listTotals(logDay, useFormatter());
  const region = useMemo(() => getEnclosingRegion(listRouteCoordinates(route)), [route]);
  if (route.stops.length === 0 && route.lines.length === 0) return null;

  const summary = totals.map(({ value, label }) => `${value} ${label}`).join(', ');
  const markers = groupStopsIntoPins(route.stops).map((pin): MapMarker => ({
    id: getPinId(pin),
    coordinate: pin.coordinate,
    variant: 'place',
    accessibilityLabel: 'Stop',
  }));
  return (
    <Card>
      <Touchable
        aria-label={`${summary}. See this day on the map`}
        onPress={() => router.navigate(`/routes?day=${route.day}`)}
      >
        <View aria-hidden>
          <MapView
            isStill
            region={region}
            insets={MAP_INSETS}
            lines={route.lines}
            markers={markers}
            accessibilityLabel="Map of the day’s route"
            style={styles.map}
          />
        </View>
        <View aria-hidden style={styles.body}>
          <View style={styles.totals}>
            <Totals totals={totals} />
          </View>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 136 },
  body: { paddingHorizontal: 16, paddingVertical: 12, flexDirection: 'row', alignItems: 'center' },
  totals: { flex: 1 },
});
