import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Attachment } from '../../core/entries/draft';
import { useServices } from '../../services/ServicesContext';
import { DARK_COLORS, RADII } from '../../ui/theme';
import { useShowToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';
import { useMediaUri } from '../entries/mediaFiles';
import { VideoPoster } from '../entries/VideoPoster';

/** Plays in place, because the viewer shows only saved entries. */
export function VideoPreview({ video }: { video: Attachment }): ReactNode {
  const { VideoPlayer } = useServices();
  const showToast = useShowToast();
  const uri = useMediaUri(video.mediaPath);
  const [isPlaying, setIsPlaying] = useState(false);

  function reportFailure(): void {
    setIsPlaying(false);
    showToast('This video could not be played.');
  }

  if (isPlaying) return <VideoPlayer uri={uri} onError={reportFailure} style={styles.player} />;
  return (
    <Touchable aria-label="Play video" onPress={() => setIsPlaying(true)}>
      <VideoPoster {...video} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  player: {
    width: '100%',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: RADII.photo,
    backgroundColor: DARK_COLORS.background,
  },
});
