import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../ui/theme';

/** A magnifying glass over a journal page. */
export function SearchIllustration(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={176} height={152} viewBox="0 0 176 152">
        <Circle cx={88} cy={76} r={74} fill={colors.surfaceMuted} />
        <G transform="rotate(-7 78 74)">
          <Rect x={38} y={24} width={80} height={100} rx={12} fill={colors.surfaceRaised} />
          <Path
            d="M52 44h40M52 56h52M52 68h28"
            stroke={colors.textSecondary}
            strokeOpacity={0.35}
            strokeWidth={4}
            strokeLinecap="round"
          />
          <Path
            d="M52 108c10 2 12-12 22-13s12 2 20-4"
            fill="none"
            stroke={colors.route}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray="0.1 7"
          />
        </G>
        <Path d="m134 108 20 21" stroke={colors.accent} strokeWidth={9} strokeLinecap="round" />
        <Circle
          cx={114}
          cy={87}
          r={27}
          fill={colors.accentContainer}
          stroke={colors.accent}
          strokeWidth={5}
        />
        <Path
          d="M99 84a15 15 0 0 1 12-12"
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.45}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
