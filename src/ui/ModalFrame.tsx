import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Screen } from './Screen';

/** A close button above a loading, error or empty state. */
export function ModalFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <Screen>
      <View style={styles.bar}>
        <IconButton icon={X} label="Close" variant="muted" onPress={navigateBack} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 16, paddingVertical: 8 },
  content: { flexGrow: 1 },
});
