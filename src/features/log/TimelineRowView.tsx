import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteLeg } from '../../core/routes/loadDayRoute';
import type { Stop } from '../../core/stops/stop';
import { useFormatter } from '../../services/LocaleContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { EntryGroupView } from '../entries/EntryGroupView';
import { describeStay } from './describeStay';
import { TimelineRail } from './TimelineRail';
import type { TimelineRow } from './timelineRows';

interface TimelineRowViewProps {
  row: TimelineRow;
  day: string;
  nowMs: number;
  isFirst: boolean;
  isLast: boolean;
  highlightedEntryId: string | null;
}

function StopSummary({ stop, day, nowMs }: { stop: Stop; day: string; nowMs: number }): ReactNode {
  const formatter = useFormatter();
  return (
    <Touchable onPress={() => router.navigate(`/stop/${stop.id}`)} style={styles.stop}>
      <Text variant="heading">{stop.displayName}</Text>
      <Text variant="caption">{describeStay(stop, day, nowMs, formatter)}</Text>
    </Touchable>
  );
}

function LegSummary({ leg }: { leg: RouteLeg }): ReactNode {
  const { formatDistance, formatDuration } = useFormatter();
  const distance = formatDistance(leg.distanceMeters);
  const duration = formatDuration(leg.durationMs);
  return (
    <View
      accessible
      role="group"
      aria-label={`Travelled ${distance} in ${duration}`}
      style={styles.leg}
    >
      <Icon icon={Route} size={15} color="route" />
      <Text variant="label" color="route" style={styles.legLabel}>
        {distance} · {duration}
      </Text>
    </View>
  );
}

export function TimelineRowView(props: TimelineRowViewProps): ReactNode {
  const { row, day, nowMs, highlightedEntryId, ...position } = props;
  const { formatDay, formatTime } = useFormatter();

  if (row.kind === 'stop') {
    const { stop } = row;
    const label = stop.day < day ? formatDay(stop.day, 'weekday') : formatTime(stop.arrival);
    return (
      <TimelineRail label={label} marker="stop" {...position}>
        <StopSummary stop={stop} day={day} nowMs={nowMs} />
      </TimelineRail>
    );
  }
  if (row.kind === 'leg') {
    return (
      <TimelineRail {...position}>
        <LegSummary leg={row.leg} />
      </TimelineRail>
    );
  }

  const { group } = row;
  const hasOwnTime = row.kind === 'unfiledEntries' && !group.isContinuation;
  return (
    <TimelineRail
      label={hasOwnTime ? formatTime(group.entries[0].time) : undefined}
      marker={hasOwnTime ? 'entry' : undefined}
      {...position}
    >
      <View style={[styles.entries, group.isContinuation && styles.continuedEntries]}>
        <EntryGroupView group={group} variant="timeline" highlightedEntryId={highlightedEntryId} />
      </View>
    </TimelineRail>
  );
}

const styles = StyleSheet.create({
  stop: { minHeight: MIN_TOUCH_SIZE, paddingBottom: 10, gap: 1 },
  leg: { paddingTop: 2, paddingBottom: 16, flexDirection: 'row', alignItems: 'center', gap: 6 },
  legLabel: { flex: 1 },
  entries: { paddingBottom: 12 },
  // Joins a photo grid to the one above it.
  continuedEntries: { marginTop: -6 },
});
