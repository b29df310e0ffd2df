import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { MIN_TOUCH_SIZE, RADII, useColors, type ColorName } from './theme';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  muted: { background: 'surfaceMuted', foreground: 'text', icon: 'accent' },
  quiet: { background: 'surfaceMuted', foreground: 'textSecondary', icon: 'textSecondary' },
  accent: { background: 'accentContainer', foreground: 'accent', icon: 'accent' },
  floating: { background: 'surface', foreground: 'text', icon: 'accent' },
  selected: { background: 'text', foreground: 'background', icon: 'background' },
} satisfies Record<string, Record<'background' | 'foreground' | 'icon', ColorName>>;

interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  variant?: Exclude<keyof typeof VARIANT_COLORS, 'selected'>;
  size?: 'regular' | 'small';
  icon?: IconGlyph;
  trailingIcon?: IconGlyph;
  /** Screen readers announce `isSelected` for a radio or a checkbox. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** For a label that must stay whole in a limited width. */
  maxFontScale?: number;
  onPress?: () => void;
}

/** A pressable chip occupies the minimum touch height, so rows of them need no vertical gap. */
export function Chip(props: ChipProps): ReactNode {
  const { label, variant = 'muted', size = 'regular', icon, trailingIcon, isSelected } = props;
  const colors = useColors();
  const palette = VARIANT_COLORS[isSelected ? 'selected' : variant];
  const pill = (
    <View
      style={[
        styles.pill,
        size === 'regular' && styles.regular,
        { backgroundColor: colors[palette.background] },
        variant === 'floating' && {
          borderWidth: 1,
          borderColor: isSelected ? colors.text : colors.surfaceRaised,
          boxShadow: `0 2px 8px ${colors.shadow}`,
        },
      ]}
    >
      {icon && <Icon icon={icon} size={15} color={palette.icon} />}
      <Text
        variant="label"
        color={palette.foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={props.maxFontScale ?? MAX_FONT_SCALE}
        style={[styles.label, size === 'regular' && styles.regularLabel]}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={14} color={palette.foreground} />}
    </View>
  );

  const { onPress, role = 'button' } = props;
  if (!onPress) return pill;
  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected === true}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 4,
    justifyContent: 'center',
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.full,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  regular: { minHeight: 36, paddingHorizontal: 13 },
  label: { flexShrink: 1 },
  regularLabel: { fontSize: 14 },
});
