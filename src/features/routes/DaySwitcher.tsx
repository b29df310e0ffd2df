import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addDays } from '../../core/time/days';
import { useFormatter, useToday } from '../../services/LocaleContext';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useMapControlsTop } from '../map/usePanelLayout';

interface DaySwitcherProps {
  day: string;
  onSelectDay: (day: string) => void;
  onOpenCalendar: () => void;
}

export function DaySwitcher({ day, onSelectDay, onOpenCalendar }: DaySwitcherProps): ReactNode {
  const styles = useStyles();
  const top = useMapControlsTop();
  const today = useToday();
  const dayLabel = useFormatter().formatRelativeDay(day, 'medium');
  return (
    <View style={[styles.container, { top }]}>
      <View style={styles.pill}>
        <IconButton
          icon={ChevronLeft}
          label="Previous day"
          onPress={() => onSelectDay(addDays(day, -1))}
        />
        <Touchable
          aria-label={`${dayLabel}, choose a day`}
          onPress={onOpenCalendar}
          style={styles.dayButton}
        >
          <Icon icon={CalendarDays} size={18} color="accent" />
          <Text
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.dayLabel}
          >
            {dayLabel}
          </Text>
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label="Next day"
          isDisabled={day >= today}
          onPress={() => onSelectDay(addDays(day, 1))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    zIndex: 1,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    width: '100%',
    maxWidth: 290,
    padding: 1,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    flexDirection: 'row',
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}, 0 4px 14px ${colors.shadow}`,
  },
  dayButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  dayLabel: { flexShrink: 1 },
}));
