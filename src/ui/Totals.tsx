import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export interface Total {
  value: string;
  label: string;
}

/** `plural` defaults to `singular` followed by an s. */
export function createCountTotal(
  { formatNumber }: { formatNumber(value: number): string },
  count: number,
  singular: string,
  plural = `${singular}s`,
): Total {
  return { value: formatNumber(count), label: count === 1 ? singular : plural };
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
