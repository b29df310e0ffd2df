import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays } from '../../core/time/days';
import { useFormatter, useToday } from '../../services/LocaleContext';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../ui/theme';
import { useHeadlineVariant } from '../../ui/useHeadlineVariant';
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
  const title = formatRelativeDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'date');
  const titleVariant = useHeadlineVariant(title, 3 * MIN_TOUCH_SIZE);

  return (
    <View style={styles.header}>
      <Text variant="overline">{formatDay(day, isRecent ? 'long' : 'weekdayName')}</Text>
      <View style={styles.titleRow}>
        <Text variant={titleVariant} role="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous day"
          onPress={() => onSelectDay(addDays(day, -1))}
        />
        {/* It stays on today, so that repeated taps on "Previous day" hit the same button. */}
        <IconButton
          icon={ChevronRight}
          label="Next day"
          isDisabled={day >= today}
          onPress={() => onSelectDay(addDays(day, 1))}
        />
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
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, paddingBottom: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
