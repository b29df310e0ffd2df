import type { PlaceTable } from '../database/tables/stops';

type PlaceNameColumns = Pick<PlaceTable, 'name' | 'street' | 'locality' | 'lat' | 'lon'>;

export function getDisplayName({ name, street, locality, lat, lon }: PlaceNameColumns): string {
  return name ?? street ?? locality ?? `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}
