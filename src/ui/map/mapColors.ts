import { useIsDarkTheme } from '../theme';

export const LIGHT_MAP_COLORS = {
  land: '#EFEBE2',
  building: '#E2DCCF',
  street: '#FFFFFF',
  park: '#D3E4C3',
  water: '#C5DCE4',
  border: '#FFFFFF',
  label: '#6B6358',
  visitedCountry: 'rgba(244, 140, 92, 0.28)',
  /** The outline that separates markers and routes from the map. */
  casing: '#FFFFFF',
  halo: 'rgba(181, 65, 29, 0.2)',
  markerShadow: 'rgba(40, 24, 10, 0.3)',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  land: '#25221E',
  building: '#2F2B26',
  street: '#423D36',
  park: '#243527',
  water: '#17262D',
  border: '#14120F',
  label: '#A89F92',
  visitedCountry: 'rgba(230, 104, 62, 0.24)',
  casing: '#1B1815',
  halo: 'rgba(242, 140, 99, 0.24)',
  markerShadow: 'rgba(0, 0, 0, 0.5)',
};

export function useMapColors(): MapColors {
  return useIsDarkTheme() ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
