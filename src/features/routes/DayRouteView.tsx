import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Formatter } from '../../core/format/formatter';
import { getEnclosingRegion, isInRegion, type MapRegion } from '../../core/geo/mapRegion';
import type { EntrySummary } from '../../core/routes/entrySummary';
import { listRouteCoordinates } from '../../core/routes/listRouteCoordinates';
import type { DayRoute } from '../../core/routes/loadDayRoute';
import { getNextPinStop, groupStopsIntoPins } from '../../core/routes/stopPins';
import type { Stop } from '../../core/stops/stop';
import { MINUTE_MS } from '../../core/time/durations';
import { useFormatter } from '../../services/LocaleContext';
import { useServices } from '../../services/ServicesContext';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { createCountTotal, Totals, type Total } from '../../ui/Totals';
import { FitMapButton } from '../map/FitMapButton';
import { MapPanel } from '../map/MapPanel';
import { RowSeparator } from '../map/RowSeparator';
import { getListBottomPadding, usePanelLayout } from '../map/usePanelLayout';
import { createRouteMarkers, getPinId } from './routeMarkers';
import { RouteStopRow } from './RouteStopRow';

interface DayRouteViewProps {
  route: DayRoute;
  entrySummaries: Record<string, EntrySummary>;
}

const PANEL_HEADER_HEIGHT = 92;
const ROW_HEIGHT = 63;
/** The half row shows that the list scrolls. */
const MAX_COLLAPSED_ROW_COUNT = 3.5;

function listTotals(
  { stops, distanceMeters, movingDurationMs }: DayRoute,
  formatter: Formatter,
): Total[] {
  const totals = [
    createCountTotal(formatter, stops.length, 'stop'),
    { value: formatter.formatDistance(distanceMeters), label: 'travelled' },
  ];
  // Between stops that have no points, the time on the move is unknown rather than zero.
  if (distanceMeters > 0 && movingDurationMs < MINUTE_MS) return totals;
  return [...totals, { value: formatter.formatDuration(movingDurationMs), label: 'on the move' }];
}

export function DayRouteView({ route, entrySummaries }: DayRouteViewProps): ReactNode {
  const { day, stops } = route;
  const { MapView, haptics } = useServices();
  const formatter = useFormatter();
  const isMotionReduced = useReducedMotion();
  const rowCount = Math.min(Math.max(1, stops.length), MAX_COLLAPSED_ROW_COUNT);
  const layout = usePanelLayout(PANEL_HEADER_HEIGHT + rowCount * ROW_HEIGHT);
  const listRef = useRef<FlashListRef<Stop>>(null);
  const coordinates = useMemo(() => listRouteCoordinates(route), [route]);
  const pins = useMemo(() => groupStopsIntoPins(stops), [stops]);
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedStopId, setSelectedStopId] = useState<string | null>(null);
  const [region, setRegion] = useState(() => getEnclosingRegion(coordinates));
  const [visibleRegion, setVisibleRegion] = useState<MapRegion | null>(null);

  // Another day or stop fits the map again. Another point does not, as the user may be panning.
  const contentKey = `${day}/${stops.length}`;
  const [fittedContentKey, setFittedContentKey] = useState(contentKey);
  if (fittedContentKey !== contentKey) {
    setFittedContentKey(contentKey);
    showWholeRoute();
  }

  const selectedIndex = stops.findIndex(({ id }) => id === selectedStopId);
  useEffect(() => {
    if (selectedIndex === -1 || isExpanded) return;
    // scrollToIndex ignores the bottom padding, and would leave the row below the screen's edge.
    const offset = listRef.current?.getLayout(selectedIndex)?.y ?? 0;
    listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [selectedIndex, isExpanded, isMotionReduced]);

  function showWholeRoute(): void {
    setSelectedStopId(null);
    setRegion(getEnclosingRegion(coordinates));
    setVisibleRegion(null);
  }

  function openStop(stop: Stop): void {
    setSelectedStopId(stop.id);
    router.navigate(`/stop/${stop.id}`);
  }

  function selectRow(stop: Stop): void {
    haptics.playSelection();
    setSelectedStopId(stop.id);
    setRegion(getEnclosingRegion([stop.coordinate]));
    setIsExpanded(false);
  }

  function selectPin(pinId: string): void {
    const pin = pins.find((candidate) => getPinId(candidate) === pinId);
    const stop = pin && getNextPinStop(pin, selectedStopId);
    if (stop === undefined) return;
    if (stop.id === selectedStopId) return openStop(stop);
    haptics.playSelection();
    setSelectedStopId(stop.id);
  }

  const isRouteCropped =
    visibleRegion !== null &&
    coordinates.some((coordinate) => !isInRegion(coordinate, visibleRegion));
  return (
    <View onLayout={layout.onLayout} style={styles.container}>
      <MapView
        region={region}
        insets={layout.mapInsets}
        lines={route.lines}
        markers={createRouteMarkers(pins, route.endCoordinate, selectedStopId)}
        onMarkerPress={selectPin}
        onRegionChange={setVisibleRegion}
        accessibilityLabel="Map of the day’s route"
        style={StyleSheet.absoluteFill}
      >
        {isRouteCropped && (
          <FitMapButton
            label="Show the whole day"
            insets={layout.mapInsets}
            onPress={showWholeRoute}
          />
        )}
      </MapView>
      <MapPanel
        layout={layout}
        isExpanded={isExpanded}
        onExpandedChange={setIsExpanded}
        header={<Totals totals={listTotals(route, formatter)} />}
      >
        <FlashList
          key={day}
          ref={listRef}
          data={stops}
          keyExtractor={(stop) => stop.id}
          renderItem={({ item: stop, index }) => (
            <RouteStopRow
              stop={stop}
              number={index + 1}
              day={day}
              entrySummary={entrySummaries[stop.id]}
              isSelected={stop.id === selectedStopId}
              onSelect={() => selectRow(stop)}
              onOpen={() => openStop(stop)}
            />
          )}
          ItemSeparatorComponent={RowSeparator}
          ListEmptyComponent={
            <Text color="textSecondary" style={styles.noStops}>
              No stops this day. A stop appears when you stay somewhere for a while.
            </Text>
          }
          contentContainerStyle={{ paddingBottom: getListBottomPadding(layout, isExpanded) }}
        />
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  noStops: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
