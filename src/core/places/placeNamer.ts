import type { ReverseGeocodeResponse } from '../backend/apiSchemas';
import type { Coordinate } from '../geo/coordinate';

export interface PlaceNamer {
  name(coordinate: Coordinate): Promise<ReverseGeocodeResponse>;
}
