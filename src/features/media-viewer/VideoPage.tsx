import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Entry } from '../../core/entries/entry';
import { useServices } from '../../services/ServicesContext';
import { useIsFileMissing, useMediaUri } from '../entries/mediaFiles';
import { VideoPoster } from '../entries/VideoPoster';
import { MissingMedia } from './MissingMedia';

interface VideoPageProps {
  entry: Entry;
  mediaPath: string;
  /** Only the page in view has a player. */
  isActive: boolean;
  /** The heights of the bars, which must not cover the player's controls. */
  insets: { top: number; bottom: number };
}

export function VideoPage({ entry, mediaPath, isActive, insets }: VideoPageProps): ReactNode {
  const { VideoPlayer } = useServices();
  const uri = useMediaUri(mediaPath);
  const isMissing = useIsFileMissing(mediaPath);
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);

  if (isMissing || hasFailed) return <MissingMedia title="This video could not be played" />;
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isActive && isFocused ? (
        <VideoPlayer uri={uri} onError={() => setHasFailed(true)} style={styles.player} />
      ) : (
        <VideoPoster
          mediaPath={mediaPath}
          thumbnailPath={entry.thumbnailPath}
          durationSeconds={entry.durationSeconds}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
  player: { flex: 1 },
});
