import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useColors } from './theme';

/** A check mark on a disc, for use inside an `Svg`. `x` and `y` are its centre. */
export function CheckBadgeShape({ x, y }: { x: number; y: number }): ReactNode {
  const colors = useColors();
  return (
    <G>
      <Circle cx={x} cy={y} r={19} fill={colors.route} stroke={colors.surface} strokeWidth={4} />
      <Path
        d={`m${x - 8} ${y} 6 6 10-12`}
        fill="none"
        stroke={colors.surface}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
