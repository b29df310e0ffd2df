import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Trail } from '../../ui/artworkShapes';
import { useColors } from '../../ui/theme';
import { useIsWindowShort } from '../../ui/useIsWindowShort';

interface PrintProps {
  transform: string;
  /** The picture, 72 by 66 units. */
  children: ReactNode;
}

function Print({ transform, children }: PrintProps): ReactNode {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Rect x={-42} y={-43} width={84} height={94} rx={7} fill={colors.shadow} />
      <Rect x={-42} y={-47} width={84} height={94} rx={7} fill={colors.surfaceRaised} />
      <G transform="translate(-36 -41)">{children}</G>
      <Rect
        x={-34}
        y={33}
        width={36}
        height={4}
        rx={2}
        fill={colors.textSecondary}
        opacity={0.35}
      />
    </G>
  );
}

const STOPS = [
  { x: 72, y: 166 },
  { x: 175, y: 150 },
  { x: 278, y: 170 },
];

/** Three prints above the stops of a dotted trail. */
export function PhotoTrailArtwork(): ReactNode {
  const colors = useColors();
  const isWindowShort = useIsWindowShort();
  if (isWindowShort) return null;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      <Svg width="100%" height="100%" viewBox="0 0 350 210" preserveAspectRatio="xMidYMid slice">
        <Path d="M0 140c60-30 110-6 170-14s120-34 180-6v90H0z" fill={colors.routeContainer} />
        <Trail path="M-4 184c30 6 50-8 76-18s60 18 103-16c30-20 66 34 103 20s50-22 76-18" />
        <Print transform="translate(68 94) rotate(-8)">
          <Rect width={72} height={66} fill={colors.routeContainer} />
          <Circle cx={56} cy={15} r={7} fill={colors.accent} />
          <Path d="M24 66l28-34 20 22v12z" fill={colors.route} opacity={0.5} />
          <Path d="M0 66V52l22-32 34 46z" fill={colors.route} />
          <Path d="M22 20l9 12-6-1-4 5-3-5-4 1z" fill={colors.surface} />
        </Print>
        <Print transform="translate(176 76) rotate(2)">
          <Rect width={72} height={66} fill={colors.accentContainer} />
          <Circle cx={36} cy={40} r={25} fill={colors.accent} opacity={0.2} />
          <Circle cx={36} cy={40} r={16} fill={colors.accent} />
          <Rect y={42} width={72} height={24} fill={colors.route} />
          <Path
            d="M22 48h28M27 54h18M32 60h8"
            stroke={colors.accentContainer}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Print>
        <Print transform="translate(283 98) rotate(8)">
          <Rect width={72} height={66} fill={colors.routeContainer} />
          <Path d="M4 66V34l10-9 10 9v32z" fill={colors.accent} opacity={0.55} />
          <Path d="M25 66V22l11-10 11 10v44z" fill={colors.accent} />
          <Path d="M48 66V38l10-9 10 9v28z" fill={colors.route} />
          <Path
            d="M11 40h6v8h-6zM33 27h6v8h-6zM33 41h6v8h-6zM33 56h6v10h-6zM55 44h6v8h-6z"
            fill={colors.surface}
          />
        </Print>
        {STOPS.map(({ x, y }) => (
          <G key={x}>
            <Circle cx={x} cy={y} r={15} fill={colors.accent} opacity={0.18} />
            <Circle
              cx={x}
              cy={y}
              r={7.5}
              fill={colors.accent}
              stroke={colors.surface}
              strokeWidth={3}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: 5 / 3 } });
