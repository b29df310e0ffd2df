import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADII, useColors, type ColorName } from './theme';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onAccent' },
  text: { background: null, foreground: 'accent' },
  quiet: { background: null, foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  icon?: IconGlyph;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        background !== null && { backgroundColor: colors[background] },
        background !== null && size === 'large' && styles.large,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} size={18} color={foreground} />}
      <Text
        variant={size === 'large' ? 'heading' : 'button'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.full,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  large: { minHeight: 52, paddingHorizontal: 24 },
  label: { flexShrink: 1 },
});
