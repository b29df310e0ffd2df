import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getMonthGrid, getMonthRange, getMonthStart } from '../../core/calendar/months';
import { listRecordedDays } from '../../core/calendar/recordedDays';
import type { DayRange } from '../../core/time/days';
import { useFormatter, useLocaleSettings, useToday } from '../../services/LocaleContext';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Seven columns leave no room for the largest text sizes. */
const MAX_FONT_SCALE = 1.3;

interface DayGridProps {
  monthStart: string;
  selection: DayRange;
  onSelectDay: (day: string) => void;
}

/** The days of one month, with a dot under each recorded day. Future days are disabled. */
export function DayGrid({ monthStart, selection, onSelectDay }: DayGridProps): ReactNode {
  const styles = useStyles();
  const db = useDb();
  const today = useToday();
  const { formatDay } = useFormatter();
  const weeks = getMonthGrid(monthStart, useLocaleSettings().firstWeekday);
  const recordedDaysQuery = useJournalQuery({
    queryKey: ['recordedDays', monthStart],
    queryFn: () => listRecordedDays(db, getMonthRange(monthStart)),
  });

  function renderDay(day: string): ReactNode {
    if (getMonthStart(day) !== monthStart) return <View key={day} style={styles.cell} />;
    const isRecorded = day <= today && recordedDaysQuery.data?.includes(day) === true;
    const isSelected = day === selection.fromDay || day === selection.toDay;
    const isInRange = day > selection.fromDay && day < selection.toDay;
    const unselectedColor = day === today ? 'accent' : 'text';
    return (
      <Touchable
        key={day}
        role="radio"
        aria-label={`${formatDay(day, 'long')}${isRecorded ? ', recorded' : ''}`}
        aria-checked={isSelected}
        disabled={day > today}
        onPress={() => onSelectDay(day)}
        style={styles.cell}
      >
        <View style={[styles.disc, isInRange && styles.rangeDisc, isSelected && styles.selected]}>
          <Text
            variant={isSelected || day === today ? 'button' : 'body'}
            color={isSelected ? 'onAccent' : unselectedColor}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {Number(day.slice(8))}
          </Text>
          {isRecorded && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="caption"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDay(day, 'weekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', marginHorizontal: -6 },
  weekday: { flex: 1, paddingBottom: 6 },
  cell: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 40,
    height: 40,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rangeDisc: { backgroundColor: colors.accentContainer },
  selected: { backgroundColor: colors.accent },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 5,
    height: 5,
    borderRadius: RADII.full,
    backgroundColor: colors.route,
  },
  selectedDot: { backgroundColor: colors.onAccent },
}));
