import {
  EARTH_RADIUS_METERS,
  getDistanceMeters,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
  type Coordinate,
} from './coordinate';

const GREAT_CIRCLE_STEP_METERS = 100_000;

/** Projects to metres. Longitudes are unwrapped, so the line is continuous at the antimeridian. */
function projectPolyline(coordinates: readonly Coordinate[]): { x: number; y: number }[] {
  const [origin] = coordinates;
  if (origin === undefined) return [];
  const metersPerLongitude = METERS_PER_DEGREE * Math.cos(origin.latitude * RADIANS_PER_DEGREE);
  let unwrapped = origin.longitude;
  return coordinates.map(({ latitude, longitude }) => {
    unwrapped += wrapLongitude(longitude - unwrapped);
    return { x: unwrapped * metersPerLongitude, y: latitude * METERS_PER_DEGREE };
  });
}

/** Douglas-Peucker simplification. It keeps both ends and uses no recursion. */
export function simplifyPolyline(
  coordinates: readonly Coordinate[],
  toleranceMeters: number,
): Coordinate[] {
  const points = projectPolyline(coordinates);
  const keptIndexes = new Set([0, points.length - 1]);
  const ranges: [number, number][] = [[0, points.length - 1]];

  for (let range = ranges.pop(); range !== undefined; range = ranges.pop()) {
    const [startIndex, endIndex] = range;
    const start = points[startIndex];
    const end = points[endIndex];
    if (start === undefined || end === undefined) continue;
    const chordX = end.x - start.x;
    const chordY = end.y - start.y;
    const squaredLength = chordX * chordX + chordY * chordY || 1;

    let farthestIndex = -1;
    let maxSquaredDistance = toleranceMeters * toleranceMeters;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const point = points[index] ?? start;
      const x = point.x - start.x;
      const y = point.y - start.y;
      // The distance is to the segment, not to its line, so the far end of a U-turn is kept.
      const projection = (x * chordX + y * chordY) / squaredLength;
      const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
      const offsetX = x - fraction * chordX;
      const offsetY = y - fraction * chordY;
      const squaredDistance = offsetX * offsetX + offsetY * offsetY;
      if (squaredDistance > maxSquaredDistance) {
        maxSquaredDistance = squaredDistance;
        farthestIndex = index;
      }
    }
    if (farthestIndex === -1) continue;
    keptIndexes.add(farthestIndex);
    ranges.push([startIndex, farthestIndex], [farthestIndex, endIndex]);
  }
  return coordinates.filter((_, index) => keptIndexes.has(index));
}

/** Splits a line where it crosses 180 degrees, which a native map may draw around the globe. */
export function splitAtAntimeridian(coordinates: readonly Coordinate[]): Coordinate[][] {
  let part: Coordinate[] = [];
  const parts = [part];
  for (const coordinate of coordinates) {
    const previous = part.at(-1);
    if (previous !== undefined && Math.abs(coordinate.longitude - previous.longitude) > 180) {
      const edge = previous.longitude > 0 ? 180 : -180;
      const longitudeStep = wrapLongitude(coordinate.longitude - previous.longitude);
      const fraction = longitudeStep === 0 ? 0 : (edge - previous.longitude) / longitudeStep;
      const latitude = previous.latitude + fraction * (coordinate.latitude - previous.latitude);
      part.push({ latitude, longitude: edge });
      part = [{ latitude, longitude: -edge }];
      parts.push(part);
    }
    part.push(coordinate);
  }
  return parts;
}

function toUnitVector({ latitude, longitude }: Coordinate): { x: number; y: number; z: number } {
  const cosine = Math.cos(latitude * RADIANS_PER_DEGREE);
  return {
    x: cosine * Math.cos(longitude * RADIANS_PER_DEGREE),
    y: cosine * Math.sin(longitude * RADIANS_PER_DEGREE),
    z: Math.sin(latitude * RADIANS_PER_DEGREE),
  };
}

/** Returns the shortest path from `from` to `to`, both included, so that a flight is an arc. */
export function interpolateGreatCircle(from: Coordinate, to: Coordinate): Coordinate[] {
  const distanceMeters = getDistanceMeters(from, to);
  const stepCount = Math.ceil(distanceMeters / GREAT_CIRCLE_STEP_METERS);
  const angle = distanceMeters / EARTH_RADIUS_METERS;
  const start = toUnitVector(from);
  const end = toUnitVector(to);

  const path = [from];
  for (let step = 1; step < stepCount; step++) {
    const startWeight = Math.sin((1 - step / stepCount) * angle);
    const endWeight = Math.sin((step / stepCount) * angle);
    const x = startWeight * start.x + endWeight * end.x;
    const y = startWeight * start.y + endWeight * end.y;
    const z = startWeight * start.z + endWeight * end.z;
    path.push({
      latitude: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
      longitude: Math.atan2(y, x) / RADIANS_PER_DEGREE,
    });
  }
  return [...path, to];
}
