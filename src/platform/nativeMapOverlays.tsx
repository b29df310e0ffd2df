import { memo, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker, Polygon, Polyline, type MapMarker as MarkerHandle } from 'react-native-maps';
import { splitAtAntimeridian } from '../core/geo/polyline';
import type { RouteLine } from '../core/routes/measureTrack';
import type { MapMarker, MapPolygon } from '../services/mapViewProps';
import { useMapColors } from '../ui/map/mapColors';
import { MarkerView } from '../ui/map/MarkerView';
import { useColors } from '../ui/theme';

/** Apple Maps ignores `anchor`, and centres a marker's view by default. */
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const DASH_PATTERN_POINTS = [6, 6];

interface NativeMarkerProps {
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

/** Android draws the view into a bitmap once, so a marker whose look changes needs another key. */
export function getMarkerKey({ id, variant, label, photoUri, isSelected }: MapMarker): string {
  return [id, variant, label, photoUri, isSelected].join('/');
}

export function NativeMarker({ marker, onPress }: NativeMarkerProps): ReactNode {
  const markerRef = useRef<MarkerHandle>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <Marker
      ref={markerRef}
      coordinate={marker.coordinate}
      anchor={CENTRE_ANCHOR}
      zIndex={marker.isSelected ? 2 : 1}
      tracksViewChanges={!isLaidOut}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => onPress?.(marker.id)}
    >
      <View collapsable={false} onLayout={() => setIsLaidOut(true)}>
        <MarkerView {...marker} onPhotoLoad={() => markerRef.current?.redraw()} />
      </View>
    </Marker>
  );
}

export const NativeLines = memo(function NativeLines({
  lines,
}: {
  lines: readonly RouteLine[];
}): ReactNode {
  const colors = useColors();
  // Android measures a dash pattern in pixels, and replaces dashes with dots under a round cap.
  const dashScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return lines.flatMap(({ coordinates, isGap }, lineIndex) =>
    splitAtAntimeridian(coordinates).map((part, partIndex) => (
      // The key includes isGap because Android cannot remove a dash pattern from a line.
      <Polyline
        key={[lineIndex, partIndex, isGap].join('/')}
        coordinates={part}
        strokeColor={colors.route}
        strokeWidth={isGap ? 3 : 4.5}
        lineCap={isGap ? 'butt' : 'round'}
        lineJoin="round"
        lineDashPattern={
          isGap ? DASH_PATTERN_POINTS.map((length) => length * dashScale) : undefined
        }
      />
    )),
  );
});

export const NativePolygons = memo(function NativePolygons({
  polygons,
}: {
  polygons: readonly MapPolygon[];
}): ReactNode {
  const mapColors = useMapColors();
  return polygons.map(({ id, outline, holes }) => (
    <Polygon
      key={id}
      coordinates={outline}
      holes={holes.length > 0 ? holes : undefined}
      fillColor={mapColors.visitedCountry}
      strokeColor="transparent"
      strokeWidth={0}
    />
  ));
});
