import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/IconButton';
import { navigateBack } from '../../ui/navigateBack';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../ui/theme';

/** Excludes the status bar. */
export const TOP_BAR_HEIGHT = 60;
const FADE_DURATION_MS = 160;

interface StopTopBarProps {
  title: string;
  /** True when the map has scrolled away. The bar then has a background and shows `title`. */
  isOpaque: boolean;
  onOpenMenu?: () => void;
}

export function StopTopBar({ title, isOpaque, onOpenMenu }: StopTopBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  const buttonVariant = isOpaque ? 'plain' : 'floating';

  return (
    <View style={[styles.bar, { height: insets.top + TOP_BAR_HEIGHT, paddingTop: insets.top }]}>
      <Animated.View style={[styles.background, backgroundStyle]} />
      <IconButton icon={X} label="Close" variant={buttonVariant} onPress={navigateBack} />
      {isOpaque && (
        <Text variant="heading" numberOfLines={1} isCentered style={styles.title}>
          {title}
        </Text>
      )}
      {onOpenMenu ? (
        <IconButton
          icon={Ellipsis}
          label="Edit stop"
          variant={buttonVariant}
          onPress={onOpenMenu}
        />
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { flex: 1 },
  spacer: { width: MIN_TOUCH_SIZE },
}));
