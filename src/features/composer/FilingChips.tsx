import { keepPreviousData } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Draft } from '../../core/entries/draft';
import { clampMomentToStop } from '../../core/entries/openDraft';
import { findDraftFiling } from '../../core/entries/saveDraft';
import type { Stop } from '../../core/stops/stop';
import { listStopsByDay } from '../../core/stops/stopQueries';
import { toZonedTime } from '../../core/time/timeZones';
import { getLocalDay } from '../../core/time/zonedTime';
import { useFormatter } from '../../services/LocaleContext';
import { useDb, useServices } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { Chip } from '../../ui/Chip';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { DateTimeSheet } from '../calendar/DateTimeSheet';
import { ChooseStopSheet } from './ChooseStopSheet';

interface FilingChipsProps {
  draft: Draft;
  onChange: (changes: Partial<Pick<Draft, 'stopId' | 'momentMs' | 'timeZone'>>) => void;
}

/** The stop and the moment that the entry is filed under. Changing one moves the other with it. */
export function FilingChips({ draft, onChange }: FilingChipsProps): ReactNode {
  const db = useDb();
  const { clock } = useServices();
  const { formatTime, formatRelativeDay } = useFormatter();
  const [openSheet, setOpenSheet] = useState<'stop' | 'moment' | null>(null);
  const filingQuery = useJournalQuery({
    queryKey: ['composer', 'filing', draft.id, draft.stopId, draft.momentMs, draft.timeZone],
    async queryFn() {
      const { stop, timeZone } = await findDraftFiling(db, draft);
      const time = toZonedTime(draft.momentMs, timeZone);
      return { stop, timeZone, time, dayStops: await listStopsByDay(db, getLocalDay(time)) };
    },
    placeholderData: keepPreviousData,
  });
  if (filingQuery.data === undefined) return <View style={styles.chips} />;

  const { stop, timeZone, time, dayStops } = filingQuery.data;
  const placeLabel = stop?.displayName ?? 'Between stops';
  const momentLabel = `${formatRelativeDay(getLocalDay(time), 'short')}, ${formatTime(time)}`;
  const closeSheet = (): void => setOpenSheet(null);

  function showSheet(sheet: 'stop' | 'moment'): void {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  function selectStop(selectedStop: Stop): void {
    closeSheet();
    onChange({
      stopId: selectedStop.id,
      momentMs: clampMomentToStop(draft.momentMs, selectedStop),
      timeZone: selectedStop.timeZone,
    });
  }

  return (
    <View style={styles.chips}>
      <Chip
        icon={stop === null ? Route : MapPin}
        label={placeLabel}
        accessibilityLabel={`Place: ${placeLabel}`}
        onPress={() => showSheet('stop')}
      />
      <Chip
        icon={Clock}
        label={momentLabel}
        accessibilityLabel={`Time: ${momentLabel}`}
        onPress={() => showSheet('moment')}
      />
      <ChooseStopSheet
        isVisible={openSheet === 'stop'}
        day={getLocalDay(time)}
        stops={dayStops}
        selectedStopId={stop?.id ?? null}
        onSelect={selectStop}
        onClose={closeSheet}
      />
      <DateTimeSheet
        isVisible={openSheet === 'moment'}
        title="When was this?"
        epochMs={draft.momentMs}
        timeZone={timeZone}
        getError={(epochMs) =>
          epochMs > clock.getNowMs() ? 'Choose a time that has already passed.' : null
        }
        onConfirm={(momentMs) => onChange({ momentMs, timeZone })}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
