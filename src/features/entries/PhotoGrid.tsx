import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface PhotoGridProps<Photo> {
  photos: readonly Photo[];
  getKey: (photo: Photo) => string;
  /** The result must fill its cell with `flex: 1`. */
  renderPhoto: (photo: Photo, index: number) => ReactNode;
}

/** Width over height, by the number of photos in the row. */
const ROW_ASPECT_RATIOS: Record<number, number> = { 1: 3 / 2, 2: 2.45, 3: 3.05 };
/** The first photo of a pair is the wider one. */
const PAIR_LEAD_FLEX = 1.5;

/** Splits `photoCount` into rows of three, led by the larger photos that do not fill such a row. */
function getRowLengths(photoCount: number): number[] {
  if (photoCount === 3) return [1, 2];
  if (photoCount === 4) return [2, 2];
  const fullRows = Array.from({ length: Math.floor(photoCount / 3) }, () => 3);
  return photoCount % 3 === 0 ? fullRows : [photoCount % 3, ...fullRows];
}

export function PhotoGrid<Photo>({
  photos,
  getKey,
  renderPhoto,
}: PhotoGridProps<Photo>): ReactNode {
  const rowLengths = getRowLengths(photos.length);
  return (
    <View style={styles.grid}>
      {rowLengths.map((rowLength, rowIndex) => {
        const startIndex = rowLengths.slice(0, rowIndex).reduce((sum, length) => sum + length, 0);
        const wideColumnIndex = rowLength === 2 ? rowIndex % 2 : null;
        return (
          <View key={rowIndex} style={[styles.row, { aspectRatio: ROW_ASPECT_RATIOS[rowLength] }]}>
            {photos.slice(startIndex, startIndex + rowLength).map((photo, columnIndex) => (
              <View
                key={getKey(photo)}
                style={{ flex: columnIndex === wideColumnIndex ? PAIR_LEAD_FLEX : 1 }}
              >
                {renderPhoto(photo, startIndex + columnIndex)}
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6 },
  row: { width: '100%', flexDirection: 'row', gap: 6 },
});
