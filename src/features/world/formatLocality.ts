import { getCountryName } from '../../core/geo/countryNames';

/** Returns `Porto, Portugal`, whichever half is known, or null. */
export function formatLocality(place: {
  locality: string | null;
  countryCode: string | null;
}): string | null {
  const countryName = place.countryCode === null ? null : getCountryName(place.countryCode);
  const names = new Set([place.locality, countryName].filter((name) => name !== null));
  return names.size === 0 ? null : [...names].join(', ');
}
