import { createContext, use } from 'react';
import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

export const LIGHT_COLORS = {
  background: '#F8F5EF',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEAE0',
  /** A control that sits on `surfaceMuted`, such as the selected segment. */
  surfaceRaised: '#FFFFFF',
  text: '#1F1B16',
  textSecondary: '#6B6358',
  border: '#E5DFD3',
  /** The track of a toggle that is off. Its contrast with `surface` is at least 3:1. */
  controlTrack: '#9A9184',
  accent: '#B5411D',
  onAccent: '#FFFFFF',
  accentContainer: '#FAE9E1',
  route: '#17696B',
  routeContainer: '#E0EFEE',
  danger: '#B3261E',
  dangerContainer: '#FBE7E4',
  scrim: 'rgba(20, 18, 15, 0.5)',
  shadow: 'rgba(60, 42, 18, 0.08)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#14120F',
  surface: '#211E1A',
  surfaceMuted: '#2B2722',
  surfaceRaised: '#47413A',
  text: '#F4EFE6',
  textSecondary: '#A89F92',
  border: '#35302A',
  controlTrack: '#7A7166',
  accent: '#F28C63',
  onAccent: '#24110A',
  accentContainer: '#3A251C',
  route: '#62C5C0',
  routeContainer: '#1A3130',
  danger: '#FF8A80',
  dangerContainer: '#3D211E',
  scrim: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.35)',
};

export const FONTS = {
  serif: 'Newsreader_400Regular',
  serifMedium: 'Newsreader_500Medium',
  sans: 'Inter_400Regular',
  sansMedium: 'Inter_500Medium',
  sansSemiBold: 'Inter_600SemiBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.serifMedium, fontSize: 36, lineHeight: 42, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.serifMedium, fontSize: 25, lineHeight: 30, letterSpacing: -0.2 },
  entry: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 25 },
  composer: { fontFamily: FONTS.serif, fontSize: 21, lineHeight: 30 },
  heading: { fontFamily: FONTS.sansSemiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONTS.sansSemiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.sansMedium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.sansSemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const RADII = { card: 20, photo: 14, sheet: 28, full: 999 };
export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;

/** True around content that is dark in both colour schemes, such as the media viewer. */
export const IsDarkThemeForcedContext = createContext(false);

export function useIsDarkTheme(): boolean {
  const isForced = use(IsDarkThemeForcedContext);
  return useColorScheme() === 'dark' || isForced;
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that gives the style sheet of the current colour scheme. */
export function createThemedStyles<Styles extends NamedStyles>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
