import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PhotoAsset } from '../../core/import/photos/photoLibrary';
import { createThemedStyles } from '../../ui/theme';

const MAX_TILE_COUNT = 6;
/** Up to this many tiles share one row. */
const MAX_ROW_TILE_COUNT = 3;

/** Spreads the tiles over the whole range, so that they do not all show one afternoon. */
function listRows(photos: readonly PhotoAsset[]): PhotoAsset[][] {
  const tileCount = Math.min(MAX_TILE_COUNT, photos.length);
  const tiles = Array.from(
    { length: tileCount },
    (_, index) => photos[Math.floor((index * photos.length) / tileCount)],
  ).filter((photo) => photo !== undefined);
  if (tileCount <= MAX_ROW_TILE_COUNT) return [tiles];
  const firstRowCount = Math.floor(tileCount / 2);
  return [tiles.slice(0, firstRowCount), tiles.slice(firstRowCount)];
}

/** Decorative. `photos` is not empty. */
export function PhotoMosaic({ photos }: { photos: readonly PhotoAsset[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.mosaic}>
      {listRows(photos).map((row) => (
        <View key={row[0]?.id} style={styles.row}>
          {row.map(({ id, uri }) => (
            <Image
              key={id}
              source={{ uri }}
              accessibilityLabel=""
              // The disk cache would keep a copy of a photo that is never imported.
              cachePolicy="memory"
              contentFit="cover"
              style={styles.tile}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mosaic: { aspectRatio: 15 / 8, gap: 2 },
  row: { flex: 1, flexDirection: 'row', gap: 2 },
  tile: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
