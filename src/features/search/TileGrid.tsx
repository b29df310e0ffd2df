import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const TILE_COLUMN_COUNT = 3;

/** Half the gap between two tiles. */
export const TILE_INSET = 3;

export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={styles.cell}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -TILE_INSET, flexDirection: 'row', flexWrap: 'wrap' },
  // Just under a third, so that rounding cannot wrap the last column.
  cell: { width: '33.33%', padding: TILE_INSET },
});
