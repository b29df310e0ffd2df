import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Pin, Trail } from '../../ui/artworkShapes';
import { CheckBadgeShape } from '../../ui/CheckBadgeShape';
import { useColors } from '../../ui/theme';

const PAGE_PATH = 'M12 0h74l30 30v106a12 12 0 0 1-12 12H12a12 12 0 0 1-12-12V12A12 12 0 0 1 12 0z';

/** A finished document with a route on it, in front of hills. */
export function ExportedFileArtwork(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      <Svg width="100%" height="100%" viewBox="0 0 350 210" preserveAspectRatio="xMidYMid slice">
        <Circle cx={282} cy={62} r={24} fill={colors.accent} opacity={0.2} />
        <Path d="M0 132c56-34 112-4 172-8s118-30 178 0v86H0z" fill={colors.routeContainer} />
        <Path d="M0 178c70-26 130 10 200 0s104-18 150-4v36H0z" fill={colors.route} opacity={0.14} />
        <G transform="translate(111 36) rotate(-5)">
          <Path d={PAGE_PATH} transform="translate(0 4)" fill={colors.shadow} />
          <Path d={PAGE_PATH} fill={colors.surfaceRaised} />
          <Path d="M86 0l30 30H96a10 10 0 0 1-10-10z" fill={colors.textSecondary} opacity={0.25} />
          <Rect
            x={16}
            y={20}
            width={44}
            height={5}
            rx={2.5}
            fill={colors.textSecondary}
            opacity={0.35}
          />
          <Rect
            x={16}
            y={33}
            width={28}
            height={5}
            rx={2.5}
            fill={colors.textSecondary}
            opacity={0.35}
          />
          <Trail path="M22 126c16 2 16-16 30-14s22 4 26-8" />
          <Circle cx={22} cy={126} r={5} fill={colors.route} />
          <Pin x={79} y={97} scale={0.7} />
        </G>
        <CheckBadgeShape x={238} y={166} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: 5 / 3 } });
