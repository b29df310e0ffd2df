import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_VOICE_SECONDS } from '../../core/entries/entryLimits';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatMediaTime } from '../entries/formatMediaTime';
import { getBarCount, Waveform } from '../entries/Waveform';
import type { LiveRecording } from './useVoiceRecording';

interface RecordingPanelProps {
  recording: LiveRecording;
  onStop: () => void;
}

export function RecordingPanel({ recording, onStop }: RecordingPanelProps): ReactNode {
  const styles = useStyles();
  const [meterWidth, setMeterWidth] = useState(0);
  const barCount = getBarCount(meterWidth);
  // The bars move to the left, with the latest level at the right edge.
  const levels = Array.from(
    { length: barCount },
    (_, index) => recording.recentLevels.at(index - barCount) ?? 0,
  );

  return (
    <Card style={styles.panel}>
      <View style={styles.status}>
        <View style={styles.statusDot} />
        <Text variant="overline" color="accent">
          Recording
        </Text>
      </View>
      <Text variant="display" role="timer" style={styles.timer}>
        {formatMediaTime(recording.durationSeconds)}
      </Text>
      <View
        onLayout={({ nativeEvent }) => setMeterWidth(nativeEvent.layout.width)}
        style={styles.meter}
      >
        <Waveform levels={levels} emphasizedCount={barCount} color="accent" height={64} />
      </View>
      <Touchable aria-label="Stop recording" onPress={onStop} style={styles.stopButton}>
        <Icon icon={Square} size={22} color="onAccent" isFilled />
      </Touchable>
      <Text variant="caption" isCentered>
        Up to {MAX_VOICE_SECONDS / 60} minutes, with the app open.
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { padding: 20, alignItems: 'center', gap: 12 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusDot: { width: 8, height: 8, borderRadius: RADII.full, backgroundColor: colors.accent },
  timer: { fontVariant: ['tabular-nums'] },
  meter: { alignSelf: 'stretch', marginBottom: 4 },
  stopButton: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
}));
