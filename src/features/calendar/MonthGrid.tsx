import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addMonths } from '../../core/calendar/months';
import { useFormatter, useToday } from '../../services/LocaleContext';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface MonthGridProps {
  selectedMonthStart: string;
  onSelectMonth: (monthStart: string) => void;
}

/** The twelve months of the year of `selectedMonthStart`. */
export function MonthGrid({ selectedMonthStart, onSelectMonth }: MonthGridProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { formatDay } = useFormatter();
  const january = `${selectedMonthStart.slice(0, 4)}-01-01`;
  const monthStarts = Array.from({ length: 12 }, (_month, index) => addMonths(january, index));

  function renderMonth(monthStart: string): ReactNode {
    const isSelected = monthStart === selectedMonthStart;
    return (
      <Touchable
        key={monthStart}
        role="radio"
        aria-checked={isSelected}
        disabled={monthStart > today}
        onPress={() => onSelectMonth(monthStart)}
        style={[styles.month, isSelected && styles.selected]}
      >
        <Text variant="button" color={isSelected ? 'onAccent' : 'text'} isCentered>
          {formatDay(monthStart, 'monthName')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Month" style={styles.grid}>
      {monthStarts.map(renderMonth)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    minHeight: 288,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    gap: 12,
  },
  month: {
    flexGrow: 1,
    flexBasis: '28%',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.full,
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.accent },
}));
