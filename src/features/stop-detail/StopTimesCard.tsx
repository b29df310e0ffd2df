import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStopDurationMs, type Stop } from '../../core/stops/stop';
import { getLocalDay } from '../../core/time/zonedTime';
import { useFormatter } from '../../services/LocaleContext';
import { useNowMs } from '../../services/useClockValue';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface Figure {
  label: string;
  value: string;
  isLive?: boolean;
}

export function StopTimesCard({ stop, onPress }: { stop: Stop; onPress: () => void }): ReactNode {
  const formatter = useFormatter();
  const duration = formatter.formatDuration(getStopDurationMs(stop, useNowMs()));
  const figures: Figure[] = [{ label: 'Arrived', value: formatter.formatTime(stop.arrival) }];
  if (stop.departure === null) {
    figures.push(
      { label: 'Left', value: 'Still here', isLive: true },
      { label: 'So far', value: duration },
    );
  } else {
    const departureDay = getLocalDay(stop.departure);
    const daySuffix =
      departureDay === stop.day ? '' : ` ${formatter.formatDay(departureDay, 'medium')}`;
    figures.push(
      { label: `Left${daySuffix}`, value: formatter.formatTime(stop.departure) },
      { label: 'Stayed', value: duration },
    );
  }

  return (
    <Card>
      <Touchable accessibilityHint="Edits the times" onPress={onPress} style={styles.figures}>
        {figures.map(({ label, value, isLive }) => (
          <View key={label}>
            <Text variant="caption">{label}</Text>
            <Text variant="title" color={isLive ? 'accent' : 'text'}>
              {value}
            </Text>
          </View>
        ))}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    paddingHorizontal: 16,
    paddingTop: 14,
    paddingBottom: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
  },
});
