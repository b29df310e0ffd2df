import { useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../ui/theme';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { RowSeparator } from './RowSeparator';
import type { PanelLayout } from './usePanelLayout';

interface MapPanelProps {
  layout: PanelLayout;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  /** Dragging it moves the panel. It must contain no control. */
  header: ReactNode;
  /** A list, padded by `getListBottomPadding`. */
  children: ReactNode;
}

const ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };
/** A release settles where the finger would be after this long. */
const MOMENTUM_SECONDS = 0.2;

/** A bottom panel over a map. It slides at full height, so its list is not laid out on each frame. */
export function MapPanel({
  layout,
  isExpanded,
  onExpandedChange,
  header,
  children,
}: MapPanelProps): ReactNode {
  const styles = useStyles();
  const slideDistance = layout.expandedHeight - layout.collapsedHeight;
  const expandedFraction = useSharedValue(isExpanded ? 1 : 0);

  // Reanimated skips timing animations when Reduce Motion is on.
  useEffect(() => {
    expandedFraction.set(withTiming(isExpanded ? 1 : 0, ANIMATION));
  }, [expandedFraction, isExpanded]);

  useAndroidBack(isExpanded, () => onExpandedChange(false));

  const dragGesture = usePanGesture({
    activeOffsetY: [-8, 8],
    onUpdate: ({ changeY }) => {
      'worklet';
      expandedFraction.set(clamp(expandedFraction.get() - changeY / slideDistance, 0, 1));
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      const willExpand =
        expandedFraction.get() - (velocityY * MOMENTUM_SECONDS) / slideDistance > 0.5;
      expandedFraction.set(withTiming(willExpand ? 1 : 0, ANIMATION));
      scheduleOnRN(onExpandedChange, willExpand);
    },
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - expandedFraction.get()) * slideDistance }],
  }));

  return (
    <Animated.View style={[styles.panel, { height: layout.expandedHeight }, positionStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          {header}
          <Pressable
            role="button"
            aria-label={isExpanded ? 'Collapse the list' : 'Expand the list'}
            aria-expanded={isExpanded}
            onPress={() => onExpandedChange(!isExpanded)}
            style={styles.handleButton}
          >
            {({ pressed }) => <View style={[styles.handle, pressed && styles.pressedHandle]} />}
          </Pressable>
        </View>
      </GestureDetector>
      <RowSeparator />
      <View style={styles.list}>{children}</View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 20px ${colors.shadow}`,
  },
  header: { paddingTop: 24, paddingBottom: 12, paddingHorizontal: SCREEN_MARGIN },
  handleButton: {
    position: 'absolute',
    top: 0,
    left: '50%',
    width: 120,
    height: MIN_TOUCH_SIZE,
    marginLeft: -60,
    paddingTop: 8,
    alignItems: 'center',
  },
  handle: { width: 36, height: 5, borderRadius: RADII.full, backgroundColor: colors.border },
  pressedHandle: { backgroundColor: colors.textSecondary },
  list: { flex: 1 },
}));
