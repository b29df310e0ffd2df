import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FileStore } from '../../core/files/fileStore';
import { toStorePath } from '../../core/files/paths';
import type { Formatter } from '../../core/format/formatter';
import { getEnclosingRegion, type MapRegion } from '../../core/geo/mapRegion';
import { getZoomLevel } from '../../core/geo/mercator';
import { listCountryShapes } from '../../core/world/countryShapes';
import type { World, WorldPlace } from '../../core/world/loadWorld';
import { createPlaceClusterIndex, type PlaceCluster } from '../../core/world/placeClusters';
import { summarizePlaces, type PlacesSummary } from '../../core/world/summarizePlaces';
import { getCountryRegion, getPlacesRegion } from '../../core/world/worldRegion';
import { useFormatter } from '../../services/LocaleContext';
import type { MapMarker } from '../../services/mapViewProps';
import { useServices } from '../../services/ServicesContext';
import { createCountTotal, Totals, type Total } from '../../ui/Totals';
import { FitMapButton } from '../map/FitMapButton';
import { MapPanel } from '../map/MapPanel';
import { getListBottomPadding, usePanelLayout } from '../map/usePanelLayout';
import { CountryFilter } from './CountryFilter';
import { PlaceList } from './PlaceList';
import { UpsellBar } from './UpsellBar';

interface WorldViewProps {
  world: World;
  isPlusOwned: boolean;
}

const PANEL_HEIGHT = 162;
const UPSELL_BAR_HEIGHT = 80;
/** Closer in, the 1:50m boundaries visibly miss the coast and the tint covers the whole map. */
const MAX_TINT_ZOOM = 8;
const MIN_CLUSTER_SPAN_METERS = 100;

function filterByCountry(places: WorldPlace[], countryCode: string | null): WorldPlace[] {
  return countryCode === null
    ? places
    : places.filter((place) => place.countryCode === countryCode);
}

function getFilterRegion(places: WorldPlace[], countryCode: string | null): MapRegion {
  const coordinates = filterByCountry(places, countryCode).map(({ coordinate }) => coordinate);
  return countryCode === null
    ? getPlacesRegion(coordinates)
    : getCountryRegion(countryCode, coordinates);
}

function toMarker(cluster: PlaceCluster, fileStore: FileStore, formatter: Formatter): MapMarker {
  const { id, coordinate, kind: variant } = cluster;
  if (cluster.kind === 'place') {
    const { displayName, thumbnailPath } = cluster.place;
    const photoUri =
      thumbnailPath === null ? undefined : fileStore.getUri(toStorePath(thumbnailPath));
    return { id, coordinate, variant, photoUri, accessibilityLabel: displayName };
  }
  const label = formatter.formatNumber(cluster.placeCount);
  return { id, coordinate, variant, label, accessibilityLabel: `Group of ${label} places` };
}

function listTotals(summary: PlacesSummary, isAllTime: boolean, formatter: Formatter): Total[] {
  const totals = [
    createCountTotal(formatter, summary.placeCount, 'place'),
    createCountTotal(formatter, summary.cityCount, 'city', 'cities'),
    createCountTotal(formatter, summary.countryCodes.length, 'country', 'countries'),
  ];
  if (!isAllTime || summary.firstDay === null) return totals;
  return [...totals, { value: summary.firstDay.slice(0, 4), label: 'first stop' }];
}

export function WorldView({ world, isPlusOwned }: WorldViewProps): ReactNode {
  const { MapView, fileStore, haptics } = useServices();
  const formatter = useFormatter();
  const layout = usePanelLayout(PANEL_HEIGHT + (isPlusOwned ? 0 : UPSELL_BAR_HEIGHT));
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedCode, setSelectedCode] = useState<string | null>(null);
  const [region, setRegion] = useState(() => getFilterRegion(world.places, null));
  const [visibleRegion, setVisibleRegion] = useState(region);

  const { countryCodes } = useMemo(() => summarizePlaces(world.places), [world.places]);
  // The last place of the selected country can be deleted.
  const countryCode = countryCodes.find((code) => code === selectedCode) ?? null;
  const places = useMemo(
    () => filterByCountry(world.places, countryCode),
    [world.places, countryCode],
  );
  const summary = useMemo(() => summarizePlaces(places), [places]);
  const filterRegion = useMemo(
    () => getFilterRegion(world.places, countryCode),
    [world.places, countryCode],
  );
  const clusterIndex = useMemo(() => createPlaceClusterIndex(places), [places]);
  const clusters = clusterIndex.listClusters(visibleRegion, layout.mapSize);

  const zoom = getZoomLevel(visibleRegion, layout.mapSize);
  const isZoomedIn = zoom > getZoomLevel(filterRegion, layout.mapSize) + 1;
  // A string keeps the native polygons when a write changes the places but not the countries.
  const tintedCodes = zoom > MAX_TINT_ZOOM ? '' : summary.countryCodes.join();
  const polygons = useMemo(
    () => (tintedCodes === '' ? [] : listCountryShapes(tintedCodes.split(','))),
    [tintedCodes],
  );

  function showRegion(nextRegion: MapRegion): void {
    // A copy, because the map moves only for a different object.
    setRegion({ ...nextRegion });
    setVisibleRegion(nextRegion);
  }

  function selectCountry(code: string | null): void {
    haptics.playSelection();
    setSelectedCode(code);
    showRegion(getFilterRegion(world.places, code));
  }

  function openCluster(clusterId: string): void {
    const cluster = clusters.find(({ id }) => id === clusterId);
    if (cluster === undefined) return;
    if (cluster.kind === 'place') return router.navigate(`/place/${cluster.id}`);
    haptics.playSelection();
    const coordinates = cluster.listPlaces().map(({ coordinate }) => coordinate);
    showRegion(getEnclosingRegion(coordinates, MIN_CLUSTER_SPAN_METERS));
    if (!cluster.canExpand) setIsExpanded(true);
  }

  return (
    <View onLayout={layout.onLayout} style={styles.container}>
      <CountryFilter
        countryCodes={countryCodes}
        selectedCode={countryCode}
        onSelect={selectCountry}
      />
      <MapView
        region={region}
        insets={layout.mapInsets}
        polygons={polygons}
        markers={clusters.map((cluster) => toMarker(cluster, fileStore, formatter))}
        onMarkerPress={openCluster}
        onRegionChange={setVisibleRegion}
        accessibilityLabel="Map of your places"
        style={StyleSheet.absoluteFill}
      >
        {isZoomedIn && (
          <FitMapButton
            label="Show all places"
            insets={layout.mapInsets}
            onPress={() => showRegion(filterRegion)}
          />
        )}
      </MapView>
      <MapPanel
        layout={layout}
        isExpanded={isExpanded}
        onExpandedChange={setIsExpanded}
        header={<Totals totals={listTotals(summary, isPlusOwned, formatter)} />}
      >
        <PlaceList
          places={places}
          visibleRegion={visibleRegion}
          header={isPlusOwned ? null : <UpsellBar olderPlaceCount={world.olderPlaceCount} />}
          bottomPadding={getListBottomPadding(layout, isExpanded)}
        />
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
