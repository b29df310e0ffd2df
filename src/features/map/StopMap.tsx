import { useMemo, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Coordinate } from '../../core/geo/coordinate';
import { getEnclosingRegion } from '../../core/geo/mapRegion';
import type { RouteLine } from '../../core/routes/measureTrack';
import { useServices } from '../../services/ServicesContext';

interface StopMapProps {
  coordinate: Coordinate;
  trail?: readonly RouteLine[];
  /** The heights, in points, that the status bar and a card cover. */
  topInset?: number;
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
}

const SPAN_METERS = 260;

/** A still map of the streets around one position. */
export function StopMap(props: StopMapProps): ReactNode {
  const { coordinate, trail, topInset = 0, bottomInset = 0, style } = props;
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
      insets={{ top: topInset, bottom: bottomInset }}
      markers={[
        { id: 'position', coordinate, variant: 'position', accessibilityLabel: 'This place' },
      ]}
      lines={trail}
      accessibilityLabel="Map of this place"
      style={style}
    />
  );
}
