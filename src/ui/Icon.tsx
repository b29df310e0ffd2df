import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  icon: IconGlyph;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={1.9}
      />
    </View>
  );
}
