import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { DARK_COLORS } from '../../ui/theme';

export function MissingMedia({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.container}>
      <ImageOff aria-hidden size={36} color={DARK_COLORS.textSecondary} strokeWidth={1.6} />
      <Text variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text isCentered style={styles.message}>
        Its file is missing or damaged. Restoring a backup may bring it back.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, padding: 40, alignItems: 'center', justifyContent: 'center', gap: 12 },
  title: { color: DARK_COLORS.text },
  message: { color: DARK_COLORS.textSecondary },
});
