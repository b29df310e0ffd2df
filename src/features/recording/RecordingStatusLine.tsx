import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecordingStatus } from '../../core/tracking/recordingStatus';
import { useFormatter } from '../../services/LocaleContext';
import { useNowMs } from '../../services/useClockValue';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

export function RecordingStatusLine({ status }: { status: RecordingStatus }): ReactNode {
  const { problem, lastPointAtMs } = status;
  const nowMs = useNowMs();
  const { formatTimeAgo } = useFormatter();
  const lastLocation =
    lastPointAtMs === null
      ? 'No recent location.'
      : `Last location ${formatTimeAgo(Math.max(0, nowMs - lastPointAtMs))}.`;

  let line = { icon: Clock, text: lastLocation };
  if (problem === 'off') {
    line = { icon: CirclePause, text: 'Not recording. You can still add stops by hand.' };
  } else if (problem === null) {
    const detail = lastPointAtMs === null ? 'Waiting for a location.' : lastLocation;
    line = { icon: CircleCheck, text: `Recording. ${detail}` };
  }

  return (
    <View style={styles.line}>
      <Icon icon={line.icon} size={16} color={problem === null ? 'route' : 'textSecondary'} />
      <Text variant="caption" style={styles.text}>
        {line.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
