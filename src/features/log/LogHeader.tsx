import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays } from '../../core/time/days';
import { useFormatter, useToday } from '../../services/LocaleContext';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { JournalCalendarSheet } from '../calendar/JournalCalendarSheet';

interface LogHeaderProps {
  day: string;
  onSelectDay: (day: string) => void;
}

export function LogHeader({ day, onSelectDay }: LogHeaderProps): ReactNode {
  const today = useToday();
  const { formatDay, formatRelativeDay } = useFormatter();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const isRecent = day >= addDays(today, -1);

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="overline">{formatDay(day, isRecent ? 'long' : 'weekdayName')}</Text>
        <Text variant="display" role="heading">
          {formatRelativeDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'date')}
        </Text>
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon={ChevronLeft}
          label="Previous day"
          onPress={() => onSelectDay(addDays(day, -1))}
        />
        {day < today && (
          <IconButton
            icon={ChevronRight}
            label="Next day"
            onPress={() => onSelectDay(addDays(day, 1))}
          />
        )}
        <IconButton
          icon={CalendarDays}
          label="Choose a day"
          variant="muted"
          onPress={() => setIsCalendarVisible(true)}
        />
      </View>
      <JournalCalendarSheet
        isVisible={isCalendarVisible}
        day={day}
        onSelectDay={onSelectDay}
        onClose={() => setIsCalendarVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 10,
    paddingBottom: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});
