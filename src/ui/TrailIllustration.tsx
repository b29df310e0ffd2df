import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Pin, Trail } from './artworkShapes';
import { useColors } from './theme';
import { useIsWindowShort } from './useIsWindowShort';

/** A dotted trail that leads to a pin, for empty states. */
export function TrailIllustration(): ReactNode {
  const colors = useColors();
  const scale = useIsWindowShort() ? 0.6 : 1;
  return (
    <View aria-hidden>
      <Svg width={216 * scale} height={152 * scale} viewBox="0 0 216 152">
        <Circle cx={112} cy={76} r={74} fill={colors.surfaceMuted} />
        <Path
          d="M41 97c22-20 44-25 66-12s48 12 77-6a74 74 0 0 1-143 18z"
          fill={colors.routeContainer}
        />
        <Trail path="M12 126c30 4 38-26 66-26s34 20 54 14c11-4 18-14 22-27" />
        <Circle cx={12} cy={126} r={7} fill={colors.route} />
        <Pin x={156} y={78} />
      </Svg>
    </View>
  );
}
