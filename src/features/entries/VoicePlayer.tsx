import { useFocusEffect } from 'expo-router';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useCallback, useState, useSyncExternalStore, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { IDLE_PLAYBACK_STATE, type PlaybackState } from '../../core/media/audioPlayer';
import { resampleWaveform } from '../../core/media/waveform';
import { useServices } from '../../services/ServicesContext';
import { ErrorText } from '../../ui/ErrorText';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatMediaDuration, formatMediaTime } from './formatMediaTime';
import { useIsFileMissing, useMediaUri } from './mediaFiles';
import { MediaRow } from './MediaRow';
import { getBarCount, Waveform } from './Waveform';

interface VoicePlayerProps {
  mediaPath: string;
  durationSeconds: number;
  waveform: number[] | null;
  onLongPress?: () => void;
}

const SEEK_STEP_SECONDS = 5;
const DEFAULT_TRACK_WIDTH = 160;
const WAVEFORM_HEIGHT = 28;
/** Keeps the noise of a silent recording from being drawn at full height. */
const MIN_PEAK_LEVEL = 0.4;

/** Returns the state of `uri`, and stops it when its screen is covered or its row goes. */
function usePlaybackState(uri: string): PlaybackState {
  const { audioPlayer } = useServices();
  useFocusEffect(
    useCallback(
      () => () => {
        if (audioPlayer.getState().uri === uri) audioPlayer.unload();
      },
      [audioPlayer, uri],
    ),
  );
  return useSyncExternalStore(audioPlayer.subscribe, () =>
    audioPlayer.getState().uri === uri ? audioPlayer.getState() : IDLE_PLAYBACK_STATE,
  );
}

function toBarLevels(waveform: number[] | null, barCount: number): number[] {
  const levels = resampleWaveform(waveform ?? [], barCount);
  const peakLevel = Math.max(MIN_PEAK_LEVEL, ...levels);
  return levels.map((level) => level / peakLevel);
}

export function VoicePlayer({
  mediaPath,
  durationSeconds,
  waveform,
  onLongPress,
}: VoicePlayerProps): ReactNode {
  const styles = useStyles();
  const { audioPlayer } = useServices();
  const uri = useMediaUri(mediaPath);
  const isMissing = useIsFileMissing(mediaPath);
  const playback = usePlaybackState(uri);
  const [trackWidth, setTrackWidth] = useState(DEFAULT_TRACK_WIDTH);
  // Seeking waits for the release, because a touch on the track can turn into a scroll.
  const [scrubSeconds, setScrubSeconds] = useState<number | null>(null);

  if (isMissing) {
    return <MediaRow icon={MicOff} title="Voice note" subtitle="Recording missing" isUnavailable />;
  }

  const isPlaying = playback.status === 'playing';
  const positionSeconds = scrubSeconds ?? playback.positionSeconds;
  const barCount = getBarCount(trackWidth);
  const clampSeconds = (seconds: number): number => Math.min(durationSeconds, Math.max(0, seconds));
  const getTouchSeconds = ({ nativeEvent }: GestureResponderEvent): number =>
    clampSeconds((nativeEvent.locationX / trackWidth) * durationSeconds);

  return (
    <View style={styles.container}>
      <View style={styles.player}>
        <Touchable
          aria-label={isPlaying ? 'Pause voice note' : 'Play voice note'}
          onPress={() => (isPlaying ? audioPlayer.pause() : audioPlayer.play(uri))}
          onLongPress={onLongPress}
          style={styles.button}
        >
          <Icon icon={isPlaying ? Pause : Play} size={17} color="background" isFilled />
        </Touchable>
        <View
          accessible
          // iOS derives no trait from `role="slider"`, so VoiceOver would offer no swipe to seek.
          accessibilityRole="adjustable"
          aria-label="Playback position"
          aria-valuemin={0}
          aria-valuemax={Math.round(durationSeconds)}
          aria-valuenow={Math.floor(positionSeconds)}
          aria-valuetext={`${formatMediaTime(positionSeconds)} of ${formatMediaDuration(durationSeconds)}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
            audioPlayer.seek(uri, clampSeconds(positionSeconds + direction * SEEK_STEP_SECONDS));
          }}
          onLayout={({ nativeEvent }) =>
            setTrackWidth(nativeEvent.layout.width || DEFAULT_TRACK_WIDTH)
          }
          onStartShouldSetResponder={() => true}
          onResponderMove={(event) => setScrubSeconds(getTouchSeconds(event))}
          onResponderTerminate={() => setScrubSeconds(null)}
          onResponderRelease={(event) => {
            audioPlayer.seek(uri, getTouchSeconds(event));
            setScrubSeconds(null);
          }}
          style={styles.track}
        >
          <Waveform
            levels={toBarLevels(waveform, barCount)}
            emphasizedCount={
              positionSeconds > 0 ? Math.ceil((positionSeconds / durationSeconds) * barCount) : 0
            }
            color="route"
            height={WAVEFORM_HEIGHT}
          />
        </View>
        <Text variant="label" color="route" style={styles.time}>
          {positionSeconds > 0
            ? formatMediaTime(positionSeconds)
            : formatMediaDuration(durationSeconds)}
        </Text>
      </View>
      {playback.status === 'failed' && <ErrorText message="This recording could not be played." />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 4 },
  player: {
    padding: 4,
    paddingRight: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: RADII.full,
    backgroundColor: colors.routeContainer,
  },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.route,
  },
  track: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  time: { fontVariant: ['tabular-nums'] },
}));
