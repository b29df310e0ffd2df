import { useEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMap, { type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { wrapLongitude } from '../core/geo/coordinate';
import type { MapRegion } from '../core/geo/mapRegion';
import type { MapViewProps } from '../services/mapViewProps';
import { useMapColors } from '../ui/map/mapColors';
import { MapUnavailable } from '../ui/map/MapUnavailable';
import { useIsDarkTheme } from '../ui/theme';
import { createGoogleMapStyle } from './googleMapStyle';
import { getMarkerKey, NativeLines, NativeMarker, NativePolygons } from './nativeMapOverlays';

const MOVE_DURATION_MS = 450;
/** Regions that differ by less than this fraction of their span look the same. */
const REGION_TOLERANCE = 0.02;

/** Android reports east minus west, which is negative across the antimeridian. */
function toMapRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  return {
    latitude,
    longitude: wrapLongitude(longitude),
    latitudeDelta,
    longitudeDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}

/** The map fits a region by widening one of its spans, so the other one identifies the zoom. */
function isShowingRegion(visibleRegion: MapRegion, region: MapRegion): boolean {
  const isClose = (key: keyof MapRegion, span: number): boolean =>
    Math.abs(visibleRegion[key] - region[key]) <= span * REGION_TOLERANCE;
  const { latitudeDelta, longitudeDelta } = region;
  return (
    isClose('latitude', latitudeDelta) &&
    isClose('longitude', longitudeDelta) &&
    (isClose('latitudeDelta', latitudeDelta) || isClose('longitudeDelta', longitudeDelta))
  );
}

function PlatformMap(props: MapViewProps): ReactNode {
  const { region, markers, lines, polygons, isStill = false, onRegionChange } = props;
  const { top = 0, bottom = 0 } = props.insets ?? {};
  const isAndroid = Platform.OS === 'android';
  const isDarkTheme = useIsDarkTheme();
  const mapColors = useMapColors();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<NativeMap>(null);
  /** Null until the first move. */
  const visibleRegionRef = useRef<MapRegion | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [isLaidOut, setIsLaidOut] = useState(false);

  useEffect(() => {
    // Google Maps throws when it must fit a region before it has a size.
    if (!isReady || !isLaidOut) return;
    // The first move repeats `initialRegion`, which can be applied before the padding is.
    const visibleRegion = visibleRegionRef.current ?? region;
    // After an animation that moves nothing, iOS drops the region event of the user's next pan.
    const isAnimated = !isShowingRegion(visibleRegion, region) && !isStill && !isMotionReduced;
    mapRef.current?.animateToRegion(region, isAnimated ? MOVE_DURATION_MS : 0);
    visibleRegionRef.current = region;
  }, [region, top, bottom, isReady, isLaidOut, isStill, isMotionReduced]);

  return (
    <NativeMap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel}
      initialRegion={region}
      // The padding also keeps the provider's logo and legal link uncovered.
      mapPadding={{ top, bottom, left: 0, right: 0 }}
      userInterfaceStyle={isDarkTheme ? 'dark' : 'light'}
      mapType={isAndroid ? 'standard' : 'mutedStandard'}
      customMapStyle={isAndroid ? createGoogleMapStyle(mapColors) : undefined}
      // Even `liteMode={false}` makes Android ignore `userInterfaceStyle`.
      {...(isAndroid && isStill && { liteMode: true })}
      // The toolbar would hand a marker's coordinate to the Google Maps app.
      toolbarEnabled={false}
      scrollEnabled={!isStill}
      zoomEnabled={!isStill}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => setIsReady(true)}
      onLayout={({ nativeEvent }) => setIsLaidOut(nativeEvent.layout.height > top + bottom)}
      onRegionChangeComplete={(nativeRegion) => {
        if (visibleRegionRef.current === null) return;
        visibleRegionRef.current = toMapRegion(nativeRegion);
        onRegionChange?.(visibleRegionRef.current);
      }}
    >
      {polygons && <NativePolygons polygons={polygons} />}
      {lines && <NativeLines lines={lines} />}
      {markers?.map((marker) => (
        <NativeMarker key={getMarkerKey(marker)} marker={marker} onPress={props.onMarkerPress} />
      ))}
    </NativeMap>
  );
}

function NativeMapView(props: MapViewProps): ReactNode {
  const isDarkTheme = useIsDarkTheme();
  const { isStill, accessibilityLabel } = props;
  const stillProps = { accessible: true, role: 'img', accessibilityLabel } as const;
  return (
    <View style={props.style}>
      <View {...(isStill && stillProps)} style={[StyleSheet.absoluteFill, isStill && styles.still]}>
        {/* Android reads the colour scheme only when it creates the map. */}
        <PlatformMap
          key={Platform.OS === 'android' && isDarkTheme ? 'dark' : 'default'}
          {...props}
        />
      </View>
      {props.children}
    </View>
  );
}

function MissingMapView({ style, insets, isStill, fallback }: MapViewProps): ReactNode {
  return (
    <View style={style}>{fallback ?? <MapUnavailable insets={insets} isCompact={isStill} />}</View>
  );
}

/** Google Maps crashes when it mounts without a key. Apple Maps needs none. */
export function createNativeMapView({
  hasMapsKey,
}: {
  hasMapsKey: boolean;
}): ComponentType<MapViewProps> {
  return Platform.OS === 'android' && !hasMapsKey ? MissingMapView : NativeMapView;
}

const styles = StyleSheet.create({ still: { pointerEvents: 'none' } });
