import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Formatter } from '../../core/format/formatter';
import type { CurrentStop, LogDay } from '../../core/log/loadLogDay';
import type { DayRoute } from '../../core/routes/loadDayRoute';
import { getStopDurationMs } from '../../core/stops/stop';
import { useFormatter } from '../../services/LocaleContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { joinPhrases } from '../../ui/joinPhrases';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { StopMap } from '../map/StopMap';
import { useRecordingStatus } from '../recording/useRecordingStatus';
import { describeVisitNumber } from './describeVisitNumber';

function describeCurrentStop(
  { stop, visitCount }: CurrentStop,
  today: string,
  nowMs: number,
  { formatDay, formatTime, formatDuration, formatNumber }: Formatter,
): string {
  const arrivalDay = stop.day === today ? '' : `${formatDay(stop.day, 'weekday')} `;
  return joinPhrases([
    `Since ${arrivalDay}${formatTime(stop.arrival)}`,
    formatDuration(getStopDurationMs(stop, nowMs)),
    describeVisitNumber(visitCount, formatNumber),
  ]);
}

function describeTravel(route: DayRoute, { formatTime, formatDistance }: Formatter): string {
  const lastStop = route.stops.at(-1);
  const parts = [
    lastStop?.departure && `Left ${lastStop.displayName} at ${formatTime(lastStop.departure)}`,
    route.distanceMeters > 0 && `${formatDistance(route.distanceMeters)} today`,
  ];
  return parts.filter(Boolean).join(' · ') || 'A stop appears when you stay somewhere.';
}

/** The current stop, or "Moving", with the two main actions of Log. */
export function NowCard({ logDay, nowMs }: { logDay: LogDay; nowMs: number }): ReactNode {
  const { route, currentStop } = logDay;
  const formatter = useFormatter();
  const problem = useRecordingStatus()?.problem;
  const isRecording = problem !== 'off' && problem !== 'denied' && problem !== 'servicesDisabled';
  const stop = currentStop?.stop;
  const coordinate = stop?.coordinate ?? (isRecording ? route.endCoordinate : null);

  return (
    <Card>
      {coordinate && <StopMap coordinate={coordinate} trail={route.lines} style={styles.map} />}
      <View style={styles.body}>
        <Touchable
          onPress={() =>
            stop ? router.navigate(`/stop/${stop.id}`) : router.navigate(`/routes?day=${route.day}`)
          }
          style={styles.summary}
        >
          <View style={styles.titleRow}>
            <Text variant="title" numberOfLines={2} style={styles.title}>
              {stop?.displayName ?? (isRecording ? 'Moving' : 'Between stops')}
            </Text>
            {stop && <Chip label="Here now" variant="accent" size="small" />}
          </View>
          <Text variant="caption">
            {currentStop
              ? describeCurrentStop(currentStop, route.day, nowMs, formatter)
              : describeTravel(route, formatter)}
          </Text>
        </Touchable>
        <View style={styles.actions}>
          <Button
            label="Add entry"
            icon={Plus}
            size="small"
            onPress={() => router.navigate(stop ? `/composer?stopId=${stop.id}` : '/composer')}
            style={styles.action}
          />
          <Button
            label="Add stop here"
            icon={MapPinPlus}
            variant="secondary"
            size="small"
            onPress={() => router.navigate('/add-stop')}
            style={styles.action}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 112 },
  body: { padding: 16, paddingTop: 12, gap: 12 },
  summary: { gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // With this padding, both buttons fit on one line of a 360-point screen.
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
});
