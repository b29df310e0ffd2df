import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMonths, getMonthStart } from '../../core/calendar/months';
import type { DayRange } from '../../core/time/days';
import { useFormatter, useToday } from '../../services/LocaleContext';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DayGrid } from './DayGrid';
import { MonthGrid } from './MonthGrid';

interface CalendarProps {
  /** The day whose month is shown first. */
  initialDay: string;
  selection: DayRange;
  onSelectDay: (day: string) => void;
}

/** A month calendar. Its title switches to a grid of months, where the arrows step by year. */
export function Calendar({ initialDay, selection, onSelectDay }: CalendarProps): ReactNode {
  const { haptics } = useServices();
  const { formatDay } = useFormatter();
  const currentMonthStart = getMonthStart(useToday());
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDay));
  const [unit, setUnit] = useState<'month' | 'year'>('month');
  const title = unit === 'month' ? formatDay(monthStart, 'month') : monthStart.slice(0, 4);

  function moveBy(stepCount: number): void {
    const nextMonthStart = addMonths(monthStart, unit === 'year' ? stepCount * 12 : stepCount);
    setMonthStart(nextMonthStart < currentMonthStart ? nextMonthStart : currentMonthStart);
  }

  return (
    <View>
      <View style={styles.header}>
        <Touchable
          aria-label={`${title}, choose a month and year`}
          aria-expanded={unit === 'year'}
          onPress={() => setUnit(unit === 'month' ? 'year' : 'month')}
          style={styles.titleButton}
        >
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          <Icon icon={unit === 'month' ? ChevronDown : ChevronUp} size={16} color="accent" />
        </Touchable>
        <IconButton icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => moveBy(-1)} />
        <IconButton
          icon={ChevronRight}
          label={`Next ${unit}`}
          isDisabled={monthStart >= currentMonthStart}
          onPress={() => moveBy(1)}
          style={styles.nextButton}
        />
      </View>
      {unit === 'month' ? (
        <DayGrid
          monthStart={monthStart}
          selection={selection}
          onSelectDay={(day) => {
            haptics.playSelection();
            onSelectDay(day);
          }}
        />
      ) : (
        <MonthGrid
          selectedMonthStart={monthStart}
          onSelectMonth={(selectedMonthStart) => {
            setMonthStart(selectedMonthStart);
            setUnit('month');
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titleButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  title: { flexShrink: 1 },
  nextButton: { marginRight: -12 },
});
