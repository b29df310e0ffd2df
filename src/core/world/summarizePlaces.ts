import type { WorldPlace } from './loadWorld';

export interface PlacesSummary {
  placeCount: number;
  cityCount: number;
  /** The country with the most places first. Only stops count, so a flight over one does not. */
  countryCodes: string[];
  firstDay: string | null;
}

export function summarizePlaces(places: readonly WorldPlace[]): PlacesSummary {
  const cityKeys = new Set<string>();
  const placeCountsByCountry = new Map<string, number>();
  let firstDay: string | null = null;

  for (const place of places) {
    const { locality, countryCode } = place;
    if (locality !== null) cityKeys.add(`${countryCode}/${locality}`);
    if (countryCode !== null) {
      placeCountsByCountry.set(countryCode, (placeCountsByCountry.get(countryCode) ?? 0) + 1);
    }
    if (firstDay === null || place.firstDay < firstDay) firstDay = place.firstDay;
  }
  const countryCodes = [...placeCountsByCountry]
    .sort((first, second) => second[1] - first[1])
    .map(([code]) => code);
  return { placeCount: places.length, cityCount: cityKeys.size, countryCodes, firstDay };
}
