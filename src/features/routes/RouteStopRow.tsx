import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Formatter } from '../../core/format/formatter';
import type { EntrySummary } from '../../core/routes/entrySummary';
import type { Stop } from '../../core/stops/stop';
import { useFormatter } from '../../services/LocaleContext';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { MapListRow } from '../map/MapListRow';

interface RouteStopRowProps {
  stop: Stop;
  number: number;
  day: string;
  entrySummary: EntrySummary | undefined;
  isSelected: boolean;
  onSelect: () => void;
  onOpen: () => void;
}

/** Describes the part of the stop that falls on `day`. */
function formatStopTimes(stop: Stop, day: string, { formatTime }: Formatter): string {
  const arrival = stop.day === day ? formatTime(stop.arrival) : null;
  const departure = stop.departure && stop.departureDay === day ? formatTime(stop.departure) : null;
  if (arrival === null) return departure === null ? 'All day' : `Until ${departure}`;
  if (departure === null) return `${stop.departure === null ? 'Since' : 'From'} ${arrival}`;
  return arrival === departure ? arrival : `${arrival} – ${departure}`;
}

export function RouteStopRow(props: RouteStopRowProps): ReactNode {
  const { stop, number, day, entrySummary, isSelected, onSelect, onOpen } = props;
  const styles = useStyles();
  const formatter = useFormatter();
  const entryCount = entrySummary?.entryCount ?? 0;
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        role="radio"
        aria-label={`Show stop ${number} on the map`}
        aria-checked={isSelected}
        onPress={onSelect}
        style={styles.numberButton}
      >
        <View style={[styles.number, isSelected && styles.selectedNumber]}>
          <Text
            variant="button"
            color={isSelected ? 'onAccent' : 'accent'}
            maxFontSizeMultiplier={1.2}
            style={styles.numberText}
          >
            {number}
          </Text>
        </View>
      </Touchable>
      <MapListRow
        title={stop.displayName}
        details={[
          formatStopTimes(stop, day, formatter),
          entryCount > 0 ? formatter.formatCount(entryCount, 'entry', 'entries') : null,
        ]}
        thumbnailPath={entrySummary?.thumbnailPath}
        onPress={onOpen}
        style={styles.content}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { marginHorizontal: 8, paddingRight: 12, flexDirection: 'row', borderRadius: 16 },
  selectedRow: { backgroundColor: colors.accentContainer },
  numberButton: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 12, justifyContent: 'center' },
  number: {
    minWidth: 30,
    height: 30,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accentContainer,
  },
  selectedNumber: { backgroundColor: colors.accent },
  numberText: { fontSize: 13 },
  content: { flex: 1 },
}));
