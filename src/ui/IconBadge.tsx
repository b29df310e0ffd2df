import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { useColors } from './theme';

export type Tone = 'accent' | 'route' | 'danger';

interface IconBadgeProps {
  icon: IconGlyph;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted rounded square. */
export function IconBadge({ icon, tone = 'accent', size = 36 }: IconBadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.31,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[`${tone}Container`],
      }}
    >
      <Icon icon={icon} color={tone} size={Math.round(size / 2)} />
    </View>
  );
}
