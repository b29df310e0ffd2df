import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';

export interface Total {
  value: string;
  label: string;
}

/** A row of large figures. It wraps when the text is large. */
export function Totals({ totals }: { totals: Total[] }): ReactNode {
  return (
    <View style={styles.row}>
      {totals.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={styles.total}
        >
          <Text variant="title">{value}</Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4 },
  total: { flexGrow: 1, minWidth: 52 },
});
