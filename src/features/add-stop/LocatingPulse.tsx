import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, RADII } from '../../ui/theme';

const SIZE = 208;
const PULSE_DURATION_MS = 1800;

/** A position dot inside rings, one of which spreads outwards unless Reduce Motion is on. */
export function LocatingPulse(): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
    return () => cancelAnimation(progress);
  }, [progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.3 * (1 - progress.get()),
    transform: [{ scale: progress.get() }],
  }));

  return (
    <View aria-hidden style={styles.outerRing}>
      <View style={styles.middleRing} />
      <View style={styles.halo} />
      <Animated.View style={[styles.pulse, pulseStyle]} />
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const createCircle = (size: number) =>
    ({ position: 'absolute', width: size, height: size, borderRadius: RADII.full }) as const;
  const outline = { borderWidth: 1.5, borderColor: colors.border };
  return {
    outerRing: {
      ...createCircle(SIZE),
      ...outline,
      position: 'relative',
      alignItems: 'center',
      justifyContent: 'center',
    },
    middleRing: { ...createCircle(148), ...outline },
    halo: { ...createCircle(88), backgroundColor: colors.accentContainer },
    pulse: { ...createCircle(SIZE), backgroundColor: colors.accent },
    dot: {
      ...createCircle(28),
      borderWidth: 4,
      borderColor: colors.surface,
      backgroundColor: colors.accent,
    },
  };
});
