import type { Coordinate } from '../geo/coordinate';
import type { DayRoute } from './loadDayRoute';

/** Returns every position that a map of the route has to show. */
export function listRouteCoordinates({ stops, lines, endCoordinate }: DayRoute): Coordinate[] {
  return [
    ...stops.map(({ coordinate }) => coordinate),
    ...lines.flatMap(({ coordinates }) => coordinates),
    ...(endCoordinate ? [endCoordinate] : []),
  ];
}
