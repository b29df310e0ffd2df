import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { IconGlyph } from './Icon';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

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
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Toggle label={rowProps.title} isOn={isOn} onChange={onChange} isDisabled={isDisabled} />
      }
    />
  );
}
