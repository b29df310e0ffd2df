import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export interface Total {
  value: string;
  label: string;
}

/** These limits keep the totals above a map's list on one line, which leaves room for the list. */
const MAX_VALUE_FONT_SCALE = 1.3;
const MAX_LABEL_FONT_SCALE = 1.4;

/** `plural` defaults to `singular` followed by an s. */
export function createCountTotal(
  { formatNumber }: { formatNumber(value: number): string },
  count: number,
  singular: string,
  plural = `${singular}s`,
): Total {
  return { value: formatNumber(count), label: count === 1 ? singular : plural };
}

/** A row of large figures. It wraps when they do not fit. */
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
          <Text variant="title" maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
            {value}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 8 },
  total: { flexGrow: 1, minWidth: 40 },
});
