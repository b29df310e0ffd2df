import { keepPreviousData } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { loadLogDay } from '../../core/log/loadLogDay';
import { isValidDay } from '../../core/time/days';
import { useToday } from '../../services/LocaleContext';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { LogDayView } from './LogDayView';
import { LogHeader } from './LogHeader';

export function LogScreen(): ReactNode {
  const db = useDb();
  const today = useToday();
  const { day: requestedDay, entryId } = useLocalSearchParams<{ day?: string; entryId?: string }>();
  const day = isValidDay(requestedDay) && requestedDay < today ? requestedDay : today;
  const logDayQuery = useJournalQuery({
    queryKey: ['logDay', day],
    queryFn: () => loadLogDay(db, day),
    placeholderData: keepPreviousData,
  });

  function selectDay(selectedDay: string): void {
    // Without a `day` parameter, Log moves on at midnight.
    router.setParams({ day: selectedDay === today ? undefined : selectedDay, entryId: undefined });
  }

  function renderContent(): ReactNode {
    if (logDayQuery.isPending) return <LoadingState />;
    if (logDayQuery.isError) {
      return <ErrorState title="This day could not be opened" onRetry={logDayQuery.refetch} />;
    }
    return (
      <LogDayView
        key={`${logDayQuery.data.route.day}/${entryId}`}
        logDay={logDayQuery.data}
        highlightedEntryId={entryId ?? null}
        onSelectDay={selectDay}
      />
    );
  }

  return (
    <Screen edges={['top']}>
      <LogHeader day={day} onSelectDay={selectDay} />
      {renderContent()}
    </Screen>
  );
}
