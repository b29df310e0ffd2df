import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getStopDurationMs, type Stop } from '../../core/stops/stop';
import { getLocalDay } from '../../core/time/zonedTime';
import { useFormatter } from '../../services/LocaleContext';
import { useNowMs } from '../../services/useClockValue';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** The average width of a character of a figure, and the margins and padding around a row. */
const CHARACTER_WIDTH = 12.5;
const HORIZONTAL_SPACING = 90;

interface Figure {
  label: string;
  value: string;
  isLive?: boolean;
}

export function StopTimesCard({ stop, onPress }: { stop: Stop; onPress: () => void }): ReactNode {
  const formatter = useFormatter();
  const windowWidth = useWindowDimensions().width;
  const duration = formatter.formatDuration(getStopDurationMs(stop, useNowMs()));
  const figures: Figure[] = [{ label: 'Arrived', value: formatter.formatTime(stop.arrival) }];
  if (stop.departure === null) {
    figures.push({ label: 'Still here', value: duration, isLive: true });
  } else {
    const departureDay = getLocalDay(stop.departure);
    const daySuffix =
      departureDay === stop.day ? '' : ` ${formatter.formatDay(departureDay, 'medium')}`;
    figures.push(
      { label: `Left${daySuffix}`, value: formatter.formatTime(stop.departure) },
      { label: 'Stayed', value: duration },
    );
  }

  // 12-hour times and narrow phones need smaller figures to stay on one line.
  const characterCount = figures.map(({ value }) => value).join('').length;
  const isCompact = characterCount * CHARACTER_WIDTH > windowWidth - HORIZONTAL_SPACING;

  return (
    <Card>
      <Touchable accessibilityHint="Edits the times" onPress={onPress} style={styles.figures}>
        {figures.map(({ label, value, isLive }) => (
          <View key={label} style={styles.figure}>
            <Text variant="caption">{label}</Text>
            <Text
              variant="title"
              color={isLive ? 'accent' : 'text'}
              style={isCompact && styles.compactValue}
            >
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
    gap: 8,
  },
  figure: { flexGrow: 1 },
  compactValue: { fontSize: 20 },
});
