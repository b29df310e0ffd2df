import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Coordinate } from '../core/geo/coordinate';
import type { MapRegion } from '../core/geo/mapRegion';
import type { RouteLine } from '../core/routes/measureTrack';

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** `position` is a dot with a halo, `place` a dot or its photo, and the others show their `label`. */
  variant: 'position' | 'place' | 'stop' | 'cluster';
  label?: string;
  /** A local file. */
  photoUri?: string;
  isSelected?: boolean;
  accessibilityLabel: string;
}

/** A tinted area. */
export interface MapPolygon {
  id: string;
  outline: Coordinate[];
  holes: Coordinate[][];
}

/** The heights, in points, of the controls that cover the map. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  /** Fitted between the insets. The map moves whenever this is a different object. */
  region: MapRegion;
  insets?: MapInsets;
  markers?: readonly MapMarker[];
  lines?: readonly RouteLine[];
  polygons?: readonly MapPolygon[];
  /** A still map ignores touches, so it can be part of a card or a list. */
  isStill?: boolean;
  onMarkerPress?: (markerId: string) => void;
  /** Called with the area between the insets after each movement. Both deltas are positive. */
  onRegionChange?: (region: MapRegion) => void;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the map, and not at all in a build that has no map. */
  children?: ReactNode;
  /** Replaces the default notice in a build that has no map. */
  fallback?: ReactNode;
}
