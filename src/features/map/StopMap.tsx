import { useMemo, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Coordinate } from '../../core/geo/coordinate';
import { getEnclosingRegion } from '../../core/geo/mapRegion';
import type { RouteLine } from '../../core/routes/measureTrack';
import { useServices } from '../../services/ServicesContext';

interface StopMapProps {
  coordinate: Coordinate;
  trail?: readonly RouteLine[];
  /** The height, in points, that a card covers at the bottom. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
}

const SPAN_METERS = 260;

/** A still map of the streets around one position. */
export function StopMap({ coordinate, trail, bottomInset = 0, style }: StopMapProps): ReactNode {
  const { MapView } = useServices();
  const { latitude, longitude } = coordinate;
  const region = useMemo(
    () => getEnclosingRegion([{ latitude, longitude }], SPAN_METERS),
    [latitude, longitude],
  );
  return (
    <MapView
      isStill
      region={region}
      insets={{ top: 0, bottom: bottomInset }}
      markers={[
        { id: 'position', coordinate, variant: 'position', accessibilityLabel: 'This place' },
      ]}
      lines={trail}
      accessibilityLabel="Map of this place"
      style={style}
    />
  );
}
