import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../ui/theme';

/** A journal that is closed with a clasp. */
export function LockIllustration(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={220} height={220} viewBox="0 0 220 220">
        <Circle cx={110} cy={110} r={108} fill={colors.surfaceMuted} />
        <Ellipse cx={112} cy={187} rx={54} ry={5} fill={colors.shadow} />
        <G transform="rotate(-5 110 110)">
          <Path d="M80 168v28l7-6 7 6v-28z" fill={colors.route} />
          <Rect x={60} y={44} width={104} height={132} rx={12} fill={colors.surfaceRaised} />
          <Rect x={56} y={38} width={104} height={132} rx={12} fill={colors.accent} />
          <Path
            d="M68 38h3v132h-3a12 12 0 0 1-12-12V50a12 12 0 0 1 12-12z"
            fill={colors.scrim}
            opacity={0.3}
          />
          <Path
            d="M86 150c12 1 14-12 26-14s10-12 2-18-8-12-6-18"
            fill="none"
            stroke={colors.onAccent}
            strokeWidth={2.6}
            strokeLinecap="round"
            strokeDasharray="0.1 7"
          />
          <Path
            d="M109 94c-6-8-14-16-14-25a14 14 0 0 1 28 0c0 9-8 17-14 25z"
            fill={colors.onAccent}
          />
          <Circle cx={109} cy={69} r={5} fill={colors.accent} />
          <Path
            d="M147 96h19a4 4 0 0 1 4 4v24a4 4 0 0 1-4 4h-19a16 16 0 0 1 0-32z"
            fill={colors.route}
          />
          <Circle cx={149} cy={109} r={4.5} fill={colors.background} />
          <Path d="M147.5 111h3l1.5 9h-6z" fill={colors.background} />
        </G>
      </Svg>
    </View>
  );
}
