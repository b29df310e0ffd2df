import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_STYLES, useColors, type ColorName, type TextVariant } from './theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Headlines are already large, so they scale less with the system text size. */
export const MAX_DISPLAY_FONT_SCALE = 1.3;
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: MAX_DISPLAY_FONT_SCALE,
  title: 1.5,
};
export const MAX_FONT_SCALE = 2;

const SECONDARY_VARIANTS: TextVariant[] = ['caption', 'overline'];

export function Text({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
