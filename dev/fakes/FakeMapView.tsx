import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { MapRegion } from '../../src/core/geo/mapRegion';
import type { MapSize } from '../../src/core/geo/mercator';
import type { MapMarker, MapViewProps } from '../../src/services/mapViewProps';
import { useMapColors } from '../../src/ui/map/mapColors';
import { MapUnavailable } from '../../src/ui/map/MapUnavailable';
import { getMarkerSize, MarkerView } from '../../src/ui/map/MarkerView';
import { BaseMap } from './map/BaseMap';
import { fitCamera, getCameraRegion, projectCoordinate, type Camera } from './map/camera';
import { Overlays } from './map/Overlays';
import { useMapGestures } from './map/useMapGestures';

/** Used until the first layout, which Jest never performs. The base map is not drawn until then. */
const DEFAULT_SIZE: MapSize = { width: 390, height: 760 };

const availabilityListeners = new Set<() => void>();
let isMapAvailable = true;

export const fakeMap = {
  /** False simulates an Android build without a maps key. */
  setAvailable(isAvailable: boolean): void {
    isMapAvailable = isAvailable;
    availabilityListeners.forEach((listener) => listener());
  },
};

function subscribeToAvailability(listener: () => void): () => void {
  availabilityListeners.add(listener);
  return () => availabilityListeners.delete(listener);
}

function DrawnMap(props: MapViewProps): ReactNode {
  const { region, markers = [], isStill = false, onMarkerPress, accessibilityLabel } = props;
  const { top = 0, bottom = 0 } = props.insets ?? {};
  const mapColors = useMapColors();
  const [size, setSize] = useState(DEFAULT_SIZE);
  const [movement, setMovement] = useState<{ region: MapRegion; camera: Camera }>();

  const frame = useMemo(() => ({ ...size, top, bottom }), [size, top, bottom]);
  const fittedCamera = useMemo(() => fitCamera(region, frame), [region, frame]);
  const camera = movement?.region === region ? movement.camera : fittedCamera;
  const { isDragging, handlers } = useMapGestures((update) => {
    setMovement((last) => ({
      region,
      camera: update(last?.region === region ? last.camera : fittedCamera),
    }));
  });

  const reportRegion = useEffectEvent(() => props.onRegionChange?.(getCameraRegion(camera, frame)));
  useEffect(() => {
    if (!isDragging) reportRegion();
  }, [camera, isDragging]);

  function renderMarker(marker: MapMarker): ReactNode {
    const { x, y } = projectCoordinate(marker.coordinate, camera, frame);
    const { width, height } = getMarkerSize(marker);
    if (x < -width || x > size.width + width || y < -height || y > size.height + height)
      return null;
    const position = {
      left: x - width / 2,
      top: y - height / 2,
      zIndex: marker.isSelected ? 1 : 0,
    };
    const style = [styles.marker, position];
    if (onMarkerPress === undefined || marker.variant === 'position') {
      return (
        <View
          key={marker.id}
          accessible
          role="img"
          aria-label={marker.accessibilityLabel}
          style={style}
        >
          <MarkerView {...marker} />
        </View>
      );
    }
    return (
      <Pressable
        key={marker.id}
        role="button"
        aria-label={marker.accessibilityLabel}
        onPress={() => onMarkerPress(marker.id)}
        style={style}
      >
        <MarkerView {...marker} />
      </Pressable>
    );
  }

  return (
    <View
      role={isStill ? 'img' : 'group'}
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab has no size in a browser.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
      style={[styles.map, isStill && styles.still, { backgroundColor: mapColors.land }]}
      {...(isStill ? {} : handlers)}
    >
      <Svg width={size.width} height={size.height}>
        {size !== DEFAULT_SIZE && <BaseMap camera={camera} frame={frame} />}
        <Overlays lines={props.lines} polygons={props.polygons} camera={camera} frame={frame} />
      </Svg>
      {markers.map(renderMarker)}
    </View>
  );
}

/** Draws the bundled countries or an invented town, with the real markers and lines on top. */
export function FakeMapView(props: MapViewProps): ReactNode {
  const { style, insets, isStill, fallback, children } = props;
  const isAvailable = useSyncExternalStore(subscribeToAvailability, () => isMapAvailable);
  if (!isAvailable) {
    return (
      <View style={style}>
        {fallback ?? <MapUnavailable insets={insets} isCompact={isStill} />}
      </View>
    );
  }
  return (
    <View style={style}>
      <DrawnMap {...props} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', userSelect: 'none' },
  still: { pointerEvents: 'none' },
  marker: { position: 'absolute' },
});
