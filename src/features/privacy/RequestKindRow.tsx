import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../ui/IconBadge';
import { Text } from '../../ui/Text';
import type { RequestKind } from './requestKinds';

export function RequestKindRow({ icon, title, recipient, description }: RequestKind): ReactNode {
  return (
    <View accessible style={styles.row}>
      <View style={styles.header}>
        <IconBadge icon={icon} />
        <View style={styles.titles}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{recipient}</Text>
        </View>
      </View>
      <Text>{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: 16, gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
