import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { StopDetail } from '../../core/stops/loadStopDetail';
import { splitStop } from '../../core/stops/splitStop';
import { getStopInterval } from '../../core/stops/stopEdit';
import { MINUTE_MS } from '../../core/time/durations';
import { toZonedTime } from '../../core/time/timeZones';
import { useFormatter } from '../../services/LocaleContext';
import { useNowMs } from '../../services/useClockValue';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII } from '../../ui/theme';
import { useShowToast } from '../../ui/Toast';
import { EditError } from './EditError';
import { formatStopSpan } from './formatStopSpan';
import { MomentField } from './MomentField';
import type { StopSheetProps } from './stopSheet';
import { useStopEdit } from './useStopEdit';

interface SplitPreviewProps {
  detail: StopDetail;
  splitAtMs: number;
  endMs: number;
}

function SplitPreview({ detail, splitAtMs, endMs }: SplitPreviewProps): ReactNode {
  const { stop, entries } = detail;
  const styles = useStyles();
  const formatter = useFormatter();
  const splitTime = toZonedTime(splitAtMs, stop.timeZone);
  const earlierFraction = (splitAtMs - stop.arrival.epochMs) / (endMs - stop.arrival.epochMs);
  const earlierEntryCount = entries.filter((entry) => entry.time.epochMs < splitAtMs).length;
  const formatEntryCount = (count: number): string =>
    count === 0 ? 'No entries' : formatter.formatCount(count, 'entry', 'entries');

  return (
    <View style={styles.preview}>
      <View style={styles.row}>
        <View style={[styles.earlierBar, { flex: earlierFraction }]} />
        <View style={[styles.laterBar, { flex: 1 - earlierFraction }]} />
      </View>
      <View style={styles.row}>
        <View style={styles.part}>
          <Text variant="button" color="accent">
            {formatStopSpan(formatter, { ...stop, departure: splitTime }, stop.day)}
          </Text>
          <Text variant="caption">{formatEntryCount(earlierEntryCount)}</Text>
        </View>
        <View style={[styles.part, styles.laterPart]}>
          <Text variant="button" color="route" style={styles.laterSpan}>
            {formatStopSpan(formatter, { ...stop, arrival: splitTime }, stop.day)}
          </Text>
          <Text variant="caption">{formatEntryCount(entries.length - earlierEntryCount)}</Text>
        </View>
      </View>
    </View>
  );
}

function SplitForm({ detail, onSaved }: { detail: StopDetail; onSaved: () => void }): ReactNode {
  const { stop } = detail;
  const styles = useStyles();
  const { startMs, endMs } = getStopInterval(stop, useNowMs());
  const [splitAtMs, setSplitAtMs] = useState(
    Math.round((startMs + endMs) / 2 / MINUTE_MS) * MINUTE_MS,
  );
  const edit = useStopEdit(onSaved);

  return (
    <>
      <View style={styles.row}>
        <MomentField
          label="Split at"
          epochMs={splitAtMs}
          timeZone={stop.timeZone}
          onChange={(epochMs) => {
            setSplitAtMs(epochMs);
            edit.clearError();
          }}
        />
      </View>
      {splitAtMs > startMs && splitAtMs < endMs && (
        <SplitPreview detail={detail} splitAtMs={splitAtMs} endMs={endMs} />
      )}
      <EditError message={edit.errorMessage} />
      <Button
        label="Split stop"
        isBusy={edit.isPending}
        onPress={() =>
          edit.submit((db, nowMs) => splitStop(db, { stopId: stop.id, splitAtMs, nowMs }))
        }
      />
    </>
  );
}

export function SplitSheet({ detail, isVisible, onClose }: StopSheetProps): ReactNode {
  const showToast = useShowToast();
  return (
    <Sheet
      isVisible={isVisible}
      title="Split in two"
      description="Afterwards you can rename or move each part on its own."
      onClose={onClose}
    >
      <SplitForm
        detail={detail}
        onSaved={() => {
          onClose();
          showToast('Split in two. This is the later stop.');
        }}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => {
  const bar = { height: 8, minWidth: 8, borderRadius: RADII.full };
  return {
    preview: { gap: 10, paddingVertical: 4 },
    row: { flexDirection: 'row', gap: 4 },
    earlierBar: { ...bar, backgroundColor: colors.accent },
    laterBar: { ...bar, backgroundColor: colors.route },
    part: { flex: 1 },
    laterSpan: { textAlign: 'right' },
    laterPart: { alignItems: 'flex-end' },
  };
});
