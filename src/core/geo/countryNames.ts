import namesByCode from './countryNames.json';

/** Returns the English name of an ISO 3166-1 alpha-2 code, or the code if it is unassigned. */
export function getCountryName(code: string): string {
  return (namesByCode as Record<string, string>)[code] ?? code;
}
