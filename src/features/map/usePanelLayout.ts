import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapSize } from '../../core/geo/mercator';
import type { MapInsets } from '../../services/mapViewProps';

export interface PanelLayout {
  /** For the view that contains the map and the panel. */
  onLayout: (event: LayoutChangeEvent) => void;
  collapsedHeight: number;
  expandedHeight: number;
  mapInsets: MapInsets;
  /** The part of the map between `mapInsets`. */
  mapSize: MapSize;
}

const CONTROLS_MARGIN = 8;
const CONTROLS_HEIGHT = 52;
const MAX_COLLAPSED_FRACTION = 0.46;

/** Returns the position of the controls that float at the top of a full-screen map. */
export function useMapControlsTop(): number {
  return useSafeAreaInsets().top + CONTROLS_MARGIN;
}

/** Divides a screen between the top controls, the map and a `MapPanel`. */
export function usePanelLayout(preferredCollapsedHeight: number): PanelLayout {
  const { width, height: windowHeight, fontScale } = useWindowDimensions();
  const top = useMapControlsTop() + CONTROLS_HEIGHT;
  const [height, setHeight] = useState(windowHeight);
  const collapsedHeight = Math.round(
    Math.min(preferredCollapsedHeight * Math.max(1, fontScale), height * MAX_COLLAPSED_FRACTION),
  );
  return {
    onLayout({ nativeEvent: { layout } }) {
      // A tab that is not shown can be laid out with no height.
      if (layout.height > 0) setHeight(layout.height);
    },
    collapsedHeight,
    expandedHeight: height - top - CONTROLS_MARGIN,
    mapInsets: { top, bottom: collapsedHeight },
    mapSize: { width, height: height - top - collapsedHeight },
  };
}

/** The padding that lets a list scroll its last row above the screen's edge. */
export function getListBottomPadding(layout: PanelLayout, isExpanded: boolean): number {
  return CONTROLS_MARGIN + (isExpanded ? 0 : layout.expandedHeight - layout.collapsedHeight);
}
