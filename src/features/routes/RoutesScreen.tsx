import { keepPreviousData } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getEntrySummariesByStopId } from '../../core/routes/entrySummary';
import { loadDayRoute } from '../../core/routes/loadDayRoute';
import { isValidDay } from '../../core/time/days';
import { useToday } from '../../services/LocaleContext';
import { useDb, useServices } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { TrailIllustration } from '../../ui/TrailIllustration';
import { JournalCalendarSheet } from '../calendar/JournalCalendarSheet';
import { DayRouteView } from './DayRouteView';
import { DaySwitcher } from './DaySwitcher';

interface DayContentProps {
  day: string;
  onOpenCalendar: () => void;
}

function DayContent({ day, onOpenCalendar }: DayContentProps): ReactNode {
  const db = useDb();
  const routeQuery = useJournalQuery({
    queryKey: ['routes', day],
    queryFn: async () => {
      const route = await loadDayRoute(db, day);
      const stopIds = route.stops.map(({ id }) => id);
      return { route, entrySummaries: await getEntrySummariesByStopId(db, stopIds) };
    },
    // The map stays mounted between days, and moves from one to the next.
    placeholderData: keepPreviousData,
  });

  if (routeQuery.isPending) return <LoadingState />;
  if (routeQuery.isError) {
    return <ErrorState title="This day could not be opened" onRetry={routeQuery.refetch} />;
  }
  const { route, entrySummaries } = routeQuery.data;
  if (route.stops.length === 0 && route.endCoordinate === null) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          illustration={<TrailIllustration />}
          title="Nothing recorded this day."
          message="Days with a route have a dot in the calendar."
        >
          <Button label="Choose another day" variant="secondary" onPress={onOpenCalendar} />
        </EmptyState>
      </ScrollView>
    );
  }
  return <DayRouteView route={route} entrySummaries={entrySummaries} />;
}

export function RoutesScreen(): ReactNode {
  const { haptics } = useServices();
  const today = useToday();
  const parameters = useLocalSearchParams();
  const day = isValidDay(parameters.day) ? parameters.day : today;
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const openCalendar = (): void => setIsCalendarVisible(true);

  function selectDay(selectedDay: string): void {
    haptics.playSelection();
    // Without the parameter, the screen follows the clock past midnight.
    router.setParams({ day: selectedDay === today ? undefined : selectedDay });
  }

  return (
    <Screen edges={[]}>
      <DaySwitcher day={day} onSelectDay={selectDay} onOpenCalendar={openCalendar} />
      <DayContent day={day} onOpenCalendar={openCalendar} />
      <JournalCalendarSheet
        isVisible={isCalendarVisible}
        day={day}
        onSelectDay={selectDay}
        onClose={() => setIsCalendarVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1, paddingTop: 96 } });
