import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../ui/theme';

/** A result opens on the first tap while the keyboard is up, and scrolling dismisses it. */
export const KEYBOARD_LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  automaticallyAdjustKeyboardInsets: true,
} as const;

export function SearchScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView {...KEYBOARD_LIST_PROPS} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24, gap: 8 },
});
