import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from './theme';

interface ScreenProps {
  /** The system bars to stay clear of. A tab screen omits `bottom`: the tab bar covers it. */
  edges?: readonly ('top' | 'bottom')[];
  children: ReactNode;
}

export function Screen({ edges = ['top', 'bottom'], children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const style = {
    flex: 1,
    backgroundColor: useColors().background,
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
  };
  return <View style={style}>{children}</View>;
}
