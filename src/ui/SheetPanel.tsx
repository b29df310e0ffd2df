import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles, RADII, SCREEN_MARGIN } from './theme';

export const SHEET_ANIMATION_MS = 240;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

export interface SheetPanelProps {
  isVisible: boolean;
  /** Called by the close button, the backdrop, a downward drag and Android back. */
  onClose: () => void;
  title?: string;
  description?: string;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The backdrop and the panel of a sheet. A transparent route renders it without `Overlay`. */
export function SheetPanel(props: SheetPanelProps): ReactNode {
  const { isVisible, onClose, title, description, footer, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  // Reanimated skips timing animations when Reduce Motion is on.
  const animateTo = useEffectEvent((fraction: number) => {
    const easing = Easing.out(Easing.cubic);
    openFraction.set(withTiming(fraction, { duration: SHEET_ANIMATION_MS, easing }));
  });
  useEffect(() => animateTo(isVisible ? 1 : 0), [isVisible]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, { duration: SHEET_ANIMATION_MS }));
    },
  });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() + (1 - openFraction.get()) * windowHeight }],
  }));

  return (
    <View aria-hidden={!isVisible} style={[styles.container, !isVisible && styles.closing]}>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { marginTop: Math.max(insets.top, 44) + 8, paddingBottom: Math.max(insets.bottom, 16) },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={title === undefined ? styles.grip : styles.header}>
              <View style={styles.handle} />
              {title !== undefined && (
                <Text variant="title" role="heading">
                  {title}
                </Text>
              )}
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {description !== undefined && <Text color="textSecondary">{description}</Text>}
            {children}
          </ScrollView>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
          <IconButton
            icon={X}
            label="Close"
            color="textSecondary"
            onPress={onClose}
            style={styles.closeButton}
          />
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  keyboardArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  grip: { height: 32 },
  header: { paddingTop: 28, paddingBottom: 4, paddingLeft: SCREEN_MARGIN, paddingRight: 60 },
  handle: {
    position: 'absolute',
    top: 8,
    left: '50%',
    width: 36,
    height: 5,
    marginLeft: -18,
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
  closeButton: { position: 'absolute', top: 18, right: 8 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8, gap: 16 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, gap: 8 },
}));
