import type { ReactNode } from 'react';
import { Switch, type StyleProp, type ViewStyle } from 'react-native';
import type { IconGlyph } from './Icon';
import { ListRow } from './ListRow';
import { LIGHT_COLORS, useColors } from './theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.textSecondary, true: colors.route }}
          thumbColor={LIGHT_COLORS.surface}
        />
      }
    />
  );
}
