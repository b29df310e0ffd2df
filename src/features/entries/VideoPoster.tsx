import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { DARK_COLORS, RADII } from '../../ui/theme';
import { formatMediaDuration } from './formatMediaTime';
import { useIsFileMissing } from './mediaFiles';
import { Thumbnail } from './Thumbnail';

interface VideoPosterProps {
  mediaPath: string;
  thumbnailPath: string | null;
  durationSeconds: number | null;
}

/** The controls lie on the picture, so they have the same colours in both themes. */
export function VideoPoster({
  mediaPath,
  thumbnailPath,
  durationSeconds,
}: VideoPosterProps): ReactNode {
  if (useIsFileMissing(mediaPath)) {
    return <Thumbnail path={null} missingLabel="Video missing" style={styles.poster} />;
  }
  return (
    <View style={[styles.poster, styles.backdrop]}>
      {thumbnailPath !== null && <Thumbnail path={thumbnailPath} style={StyleSheet.absoluteFill} />}
      <View aria-hidden style={styles.playBadge}>
        <Play size={22} color={DARK_COLORS.text} fill={DARK_COLORS.text} />
      </View>
      {durationSeconds !== null && (
        <Text variant="label" style={styles.duration}>
          {formatMediaDuration(durationSeconds)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { width: '100%', aspectRatio: 16 / 9, alignItems: 'center', justifyContent: 'center' },
  backdrop: { borderRadius: RADII.photo, backgroundColor: DARK_COLORS.surfaceRaised },
  playBadge: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: DARK_COLORS.scrim,
  },
  duration: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    paddingHorizontal: 8,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: 11,
    color: DARK_COLORS.text,
    backgroundColor: DARK_COLORS.scrim,
  },
});
