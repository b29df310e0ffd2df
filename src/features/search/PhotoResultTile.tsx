import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PhotoResult } from '../../core/search/searchEntries';
import { useFormatter } from '../../services/LocaleContext';
import { RADII } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Thumbnail } from '../entries/Thumbnail';
import { openSearchResult } from './openSearchResult';

export function PhotoResultTile({ photo }: { photo: PhotoResult }): ReactNode {
  const { formatDay } = useFormatter();
  return (
    <Touchable
      aria-label={`Photo from ${formatDay(photo.day, 'date')}`}
      onPress={() => openSearchResult(photo)}
    >
      <Thumbnail path={photo.thumbnailPath} style={styles.thumbnail} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '100%', aspectRatio: 1, borderRadius: RADII.photo },
});
