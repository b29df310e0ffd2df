import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMonths } from '../../core/calendar/months';
import { useFormatter, useToday } from '../../services/LocaleContext';
import { Button } from '../../ui/Button';

interface MonthGridProps {
  selectedMonthStart: string;
  onSelectMonth: (monthStart: string) => void;
}

/** The twelve months of the year of `selectedMonthStart`. */
export function MonthGrid({ selectedMonthStart, onSelectMonth }: MonthGridProps): ReactNode {
  const today = useToday();
  const { formatDay } = useFormatter();
  const january = `${selectedMonthStart.slice(0, 4)}-01-01`;
  const monthStarts = Array.from({ length: 12 }, (_month, index) => addMonths(january, index));

  return (
    <View style={styles.grid}>
      {monthStarts.map((monthStart) => (
        <Button
          key={monthStart}
          label={formatDay(monthStart, 'monthName')}
          variant={monthStart === selectedMonthStart ? 'primary' : 'secondary'}
          size="small"
          isDisabled={monthStart > today}
          onPress={() => onSelectMonth(monthStart)}
          style={styles.month}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    minHeight: 288,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    columnGap: 12,
  },
  month: { flexGrow: 1, flexBasis: '28%' },
});
