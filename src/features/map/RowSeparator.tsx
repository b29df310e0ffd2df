import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../../ui/Divider';
import { SCREEN_MARGIN } from '../../ui/theme';

export function RowSeparator(): ReactNode {
  return (
    <View style={{ paddingHorizontal: SCREEN_MARGIN }}>
      <Divider />
    </View>
  );
}
