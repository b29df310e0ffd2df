import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from './theme';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const SLIDE_DURATION_MS = 160;

interface ToggleProps {
  /** For screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps): ReactNode {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.touchArea}
    >
      <View style={[styles.track, isOn && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, slideStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margin keeps a row with a toggle as tall as a row without one.
  touchArea: { height: MIN_TOUCH_SIZE, marginVertical: -6, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.full,
    backgroundColor: colors.controlTrack,
  },
  checkedTrack: { backgroundColor: colors.route },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
}));
