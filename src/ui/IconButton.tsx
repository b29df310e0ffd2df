import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` is for use over a map or a photo. */
  variant?: 'plain' | 'muted' | 'floating';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, variant = 'plain', color, isDisabled, style } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant], style]}
    >
      <Icon icon={icon} color={color} size={21} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plain: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  muted: { backgroundColor: colors.surfaceMuted },
  floating: {
    // A shadow does not show on a dark map.
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}, 0 4px 14px ${colors.shadow}`,
  },
}));
