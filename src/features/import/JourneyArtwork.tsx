import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Cloud, House, Pin, Trail, Tree } from '../../ui/artworkShapes';
import { useColors } from '../../ui/theme';

/** A trail that leads from distant stops to a house. */
export function JourneyArtwork(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.accentContainer }]}>
      <Svg width="100%" height="100%" viewBox="0 0 350 140" preserveAspectRatio="xMidYMid slice">
        <Circle cx={286} cy={44} r={24} fill={colors.accent} opacity={0.2} />
        <Cloud x={88} y={36} scale={0.6} />
        <Cloud x={312} y={62} scale={0.45} />
        <Path d="M0 70c44-24 92 10 150 2s128-16 200 10v58H0z" fill={colors.routeContainer} />
        <Path d="M0 112c70-26 130 6 200-4s104-14 150-2v34H0z" fill={colors.route} opacity={0.14} />
        <Tree x={22} y={120} scale={0.7} />
        <Tree x={40} y={126} scale={0.5} />
        <Trail path="M44 82c26 16 50 16 78 12s48 26 88 18 44 12 70 8" />
        <Pin x={44} y={77} scale={0.42} />
        <Pin x={122} y={88} scale={0.6} />
        <Pin x={210} y={105} scale={0.85} />
        <House x={300} y={123} scale={1.1} />
        <Tree x={330} y={124} scale={0.8} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: 5 / 2 } });
