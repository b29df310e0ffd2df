import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { LogDay } from '../../core/log/loadLogDay';
import { useToday } from '../../services/LocaleContext';
import { useNowMs } from '../../services/useClockValue';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { RecoveredDraftCard } from '../composer/RecoveredDraftCard';
import { BackupReminderCard } from '../data/BackupReminderCard';
import { RecordingBanner } from '../recording/RecordingBanner';
import { DayActions } from './DayActions';
import { DayTimeline } from './DayTimeline';
import { EmptyPastDay, EmptyToday } from './EmptyDay';
import { NowCard } from './NowCard';
import { OnThisDayCard } from './OnThisDayCard';
import { PastDayCard } from './PastDayCard';
import { buildTimelineRows } from './timelineRows';

interface LogDayViewProps {
  logDay: LogDay;
  highlightedEntryId: string | null;
  onSelectDay: (day: string) => void;
}

export function LogDayView({
  logDay,
  highlightedEntryId,
  onSelectDay,
}: LogDayViewProps): ReactNode {
  const { route, entries } = logDay;
  const { day } = route;
  const isToday = day === useToday();
  const nowMs = useNowMs();
  const rows = useMemo(() => buildTimelineRows(route, entries), [route, entries]);
  const notices = isToday && (
    <>
      <RecordingBanner />
      <RecoveredDraftCard />
      <BackupReminderCard />
    </>
  );
  const onThisDay = isToday && <OnThisDayCard onSelectDay={onSelectDay} />;

  if (rows.length === 0 && route.distanceMeters === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        {notices}
        {isToday ? <EmptyToday /> : <EmptyPastDay day={day} />}
        {onThisDay}
      </ScrollView>
    );
  }
  return (
    <DayTimeline
      day={day}
      nowMs={nowMs}
      rows={rows}
      highlightedEntryId={highlightedEntryId}
      header={
        <View style={styles.header}>
          {notices}
          {isToday ? <NowCard logDay={logDay} nowMs={nowMs} /> : <PastDayCard logDay={logDay} />}
        </View>
      }
      footer={
        <View style={styles.footer}>
          {route.stops.length === 0 && (
            <Text color="textSecondary" isCentered>
              {isToday ? 'No stops yet today.' : 'No stops this day.'}
            </Text>
          )}
          <DayActions day={day} isToday={isToday} />
          {onThisDay}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, padding: SCREEN_MARGIN, paddingTop: 4, gap: 12 },
  header: { padding: SCREEN_MARGIN, paddingTop: 4, gap: 12 },
  footer: { padding: SCREEN_MARGIN, paddingTop: 8, gap: 16 },
});
