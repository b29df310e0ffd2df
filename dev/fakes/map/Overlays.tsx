import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { wrapLongitude, type Coordinate } from '../../../src/core/geo/coordinate';
import type { MapViewProps } from '../../../src/services/mapViewProps';
import { useMapColors } from '../../../src/ui/map/mapColors';
import { useColors } from '../../../src/ui/theme';
import { MIN_STREET_ZOOM } from './BaseMap';
import { getWorldSize, projectCoordinate, toSvgPath, type Camera, type Frame } from './camera';

type OverlaysProps = Pick<MapViewProps, 'lines' | 'polygons'> & { camera: Camera; frame: Frame };

export function Overlays({ lines = [], polygons = [], camera, frame }: OverlaysProps): ReactNode {
  const colors = useColors();
  const mapColors = useMapColors();

  /** Keeps the path continuous, in the copy of the world that is nearest to its middle. */
  function projectPath(coordinates: Coordinate[]): string {
    const middle = coordinates[Math.floor(coordinates.length / 2)];
    if (middle === undefined) return '';
    const middleX = projectCoordinate(middle, camera, frame).x;
    return toSvgPath(
      coordinates.map((coordinate) => ({
        x:
          middleX +
          (wrapLongitude(coordinate.longitude - middle.longitude) / 360) * getWorldSize(camera),
        y: projectCoordinate(coordinate, camera, frame).y,
      })),
    );
  }

  const paths = lines.map(({ coordinates, isGap }) => ({ isGap, d: projectPath(coordinates) }));
  const recordedPath = paths.map(({ isGap, d }) => (isGap ? '' : d)).join('');
  const gapPath = paths.map(({ isGap, d }) => (isGap ? d : '')).join('');
  const rings = polygons.flatMap(({ outline, holes }) => [outline, ...holes]);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={rings.map(projectPath).join('')}
        fill={mapColors.visitedCountry}
        fillRule="evenodd"
      />
      {/* The invented streets know nothing of the route, so it gets a street of its own. */}
      {camera.zoom >= MIN_STREET_ZOOM && (
        <Path d={recordedPath} stroke={mapColors.street} strokeWidth={10} />
      )}
      <Path testID="map-route" d={recordedPath} stroke={colors.route} strokeWidth={4.5} />
      <Path d={gapPath} stroke={colors.route} strokeWidth={3} strokeDasharray="5 8" />
    </G>
  );
}
