import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconBadge } from '../IconBadge';
import { Text } from '../Text';
import { SCREEN_MARGIN } from '../theme';
import { useMapColors } from './mapColors';

interface MapUnavailableProps {
  insets?: { top: number; bottom: number };
  /** Shows only the artwork, for a map that decorates a card. */
  isCompact?: boolean;
}

const CONTOURS = [0, 1, 2, 3, 4, 5]
  .map((index) => {
    const step = index * 26;
    const upper = `M-10 ${40 + step}C50 ${70 + step} ${70 + step / 2} ${step - 10} ${130 + step} -10`;
    const lower = `M410 ${350 - step}C340 ${310 - step} ${320 - step / 2} ${400 - step} ${260 - step} 410`;
    return upper + lower;
  })
  .join('');

/** Fills the area of a map in a build that cannot show one. */
export function MapUnavailable({ insets, isCompact = false }: MapUnavailableProps): ReactNode {
  const mapColors = useMapColors();
  const padding = { paddingTop: insets?.top, paddingBottom: insets?.bottom };
  return (
    <View style={[styles.container, padding, { backgroundColor: mapColors.land }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
          <Path d={CONTOURS} fill="none" stroke={mapColors.building} strokeWidth={1.5} />
        </Svg>
      </View>
      <IconBadge icon={MapIcon} tone="route" size={48} />
      {!isCompact && (
        <View style={styles.labels}>
          <Text variant="heading" isCentered>
            Map unavailable
          </Text>
          <Text variant="caption" isCentered>
            Everything you recorded is in the list below.
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    paddingHorizontal: SCREEN_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  labels: { maxWidth: 280, gap: 4 },
});
