import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useColors } from './theme';

/** A dotted trail that leads to a pin, for empty states. */
export function TrailIllustration(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={216} height={152} viewBox="0 0 216 152">
        <Circle cx={112} cy={76} r={74} fill={colors.surfaceMuted} />
        <Path
          d="M41 97c22-20 44-25 66-12s48 12 77-6a74 74 0 0 1-143 18z"
          fill={colors.routeContainer}
        />
        <Ellipse cx={156} cy={80} rx={11} ry={3.5} fill={colors.text} opacity={0.12} />
        <Path
          d="M12 126c30 4 38-26 66-26s34 20 54 14c11-4 18-14 22-27"
          fill="none"
          stroke={colors.route}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray="0.5 9"
        />
        <Circle cx={12} cy={126} r={7} fill={colors.route} />
        <Path
          d="M156 78c-9-12-21-25-21-38a21 21 0 0 1 42 0c0 13-12 26-21 38z"
          fill={colors.accent}
        />
        <Circle cx={156} cy={40} r={7.5} fill={colors.background} />
      </Svg>
    </View>
  );
}
