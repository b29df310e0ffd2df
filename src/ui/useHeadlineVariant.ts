import { useWindowDimensions } from 'react-native';
import { MAX_DISPLAY_FONT_SCALE } from './Text';
import { SCREEN_MARGIN } from './theme';

/** The average width of a character in the `display` style, in points. */
const DISPLAY_CHARACTER_WIDTH = 17.5;

/**
 * Returns `display` if `text` fits on one line between the screen margins, beside controls that
 * take `reservedWidth` points, and otherwise the smaller `title`.
 */
export function useHeadlineVariant(text: string, reservedWidth: number): 'display' | 'title' {
  const { width, fontScale } = useWindowDimensions();
  const textWidth =
    text.length * DISPLAY_CHARACTER_WIDTH * Math.min(fontScale, MAX_DISPLAY_FONT_SCALE);
  return textWidth <= width - 2 * SCREEN_MARGIN - reservedWidth ? 'display' : 'title';
}
