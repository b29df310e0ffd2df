import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { listCountries } from '../../../src/core/geo/countries';
import { toMercatorY } from '../../../src/core/geo/mercator';
import { useMapColors } from '../../../src/ui/map/mapColors';
import { getFrameCentre, getWorldSize, toSvgPath, type Camera, type Frame } from './camera';
import { generateStreetPattern, RIVER_WIDTH } from './streetPattern';

interface LayerProps {
  camera: Camera;
  frame: Frame;
}

export const MIN_STREET_ZOOM = 9;
/** The width of the world in the units of `countriesPath`. */
const PATH_SIZE = 4096;

let countriesPath: string | undefined;

function getCountriesPath(): string {
  countriesPath ??= listCountries()
    .flatMap(({ polygons }) => polygons.flatMap((rings) => rings.slice(0, 1)))
    .map((ring) =>
      ring.map(([longitude, latitude]) => ({
        x: (longitude / 360 + 0.5) * PATH_SIZE,
        y: toMercatorY(latitude) * PATH_SIZE,
      })),
    )
    .map((points) => `${toSvgPath(points, 2)}Z`)
    .join('');
  return countriesPath;
}

function Countries({ camera, frame }: LayerProps): ReactNode {
  const colors = useMapColors();
  const worldSize = getWorldSize(camera);
  const scale = worldSize / PATH_SIZE;
  const centre = getFrameCentre(frame);
  const top = centre.y - camera.y * worldSize;
  return (
    <G fill={colors.land} stroke={colors.border} strokeWidth={0.7 / scale} strokeLinejoin="round">
      <Rect width={frame.width} height={frame.height} fill={colors.water} stroke="none" />
      {[-1, 0, 1].map((copy) => {
        const left = centre.x + (copy - camera.x) * worldSize;
        if (left > frame.width || left + worldSize < 0) return null;
        const transform = `translate(${left} ${top}) scale(${scale})`;
        return <Path key={copy} d={getCountriesPath()} transform={transform} />;
      })}
    </G>
  );
}

function Streets({ camera, frame }: LayerProps): ReactNode {
  const colors = useMapColors();
  const pattern = generateStreetPattern(camera, frame);
  const streetWidth = Math.min(9, pattern.blockSize * 0.075);
  const riverWidth = RIVER_WIDTH * getWorldSize(camera);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={pattern.buildings} fill={colors.building} fillRule="evenodd" />
      <Path d={pattern.parks} fill={colors.park} stroke={colors.park} />
      <Path
        d={pattern.ponds}
        fill={colors.water}
        stroke={colors.water}
        strokeWidth={pattern.blockSize / 5}
      />
      <Path
        d={pattern.footpaths}
        stroke={colors.street}
        strokeWidth={streetWidth / 3}
        opacity={0.6}
      />
      <Path d={pattern.streets} stroke={colors.street} strokeWidth={streetWidth} />
      <Path d={pattern.avenues} stroke={colors.street} strokeWidth={streetWidth * 2} />
      <Path d={pattern.river} stroke={colors.street} strokeWidth={riverWidth + streetWidth * 3} />
      <Path d={pattern.river} stroke={colors.water} strokeWidth={riverWidth} />
      <Path d={pattern.crossAvenues} stroke={colors.street} strokeWidth={streetWidth * 2} />
    </G>
  );
}

export function BaseMap(props: LayerProps): ReactNode {
  return props.camera.zoom < MIN_STREET_ZOOM ? <Countries {...props} /> : <Streets {...props} />;
}
