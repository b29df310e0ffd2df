import { Image } from 'expo-image';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { VideoPlayerProps } from '../../src/services/videoPlayerProps';

/** A fake video is a still image, shown here under a stand-in for the system's controls. */
export function FakeVideoPlayer({ uri, onError, style }: VideoPlayerProps): ReactNode {
  const [isPlaying, setIsPlaying] = useState(true);
  const Icon = isPlaying ? Pause : Play;
  return (
    <View style={style}>
      <Image
        source={{ uri }}
        accessibilityLabel="Video"
        contentFit="contain"
        onError={onError}
        style={styles.frame}
      />
      <View style={styles.controls}>
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={isPlaying ? 'Pause video' : 'Play video'}
          onPress={() => setIsPlaying(!isPlaying)}
          style={styles.button}
        >
          <Icon size={22} color="white" fill="white" />
        </Pressable>
        <View style={styles.track}>
          <View style={styles.progress} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 8,
    paddingRight: 20,
  },
  button: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  track: { flex: 1, height: 6, borderRadius: 3, backgroundColor: '#FFFFFF44' },
  progress: { width: '30%', height: 6, borderRadius: 3, backgroundColor: 'white' },
});
