import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findJournalDayRange } from '../../core/storage/journalSummary';
import { addDays, type DayRange } from '../../core/time/days';
import { useFormatter, useToday } from '../../services/LocaleContext';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FeatureRow } from '../../ui/FeatureRow';
import { FormScreen } from '../../ui/FormScreen';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { DayRangeSheet } from '../calendar/DayRangeSheet';
import { PaddedCard } from './PaddedCard';

export function getPastMonth(today: string): DayRange {
  return { fromDay: addDays(today, -30), toDay: today };
}

interface GpxRangeFormProps {
  range: DayRange;
  /** Why the previous attempt produced no file. */
  banner: ReactNode;
  onChange: (range: DayRange) => void;
  onSubmit: () => void;
}

export function GpxRangeForm({ range, banner, onChange, onSubmit }: GpxRangeFormProps): ReactNode {
  const db = useDb();
  const today = useToday();
  const { formatDay } = useFormatter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [initialBound, setInitialBound] = useState<keyof DayRange>('fromDay');
  const { data: journalRange } = useJournalQuery({
    queryKey: ['data', 'dayRange'],
    queryFn: () => findJournalDayRange(db),
  });

  const presets = [
    { label: 'Today', range: { fromDay: today, toDay: today } },
    { label: 'Past month', range: getPastMonth(today) },
  ];
  if (journalRange) {
    // After a flight westward, the last recorded day can be later than today.
    const toDay = journalRange.toDay > today ? journalRange.toDay : today;
    presets.push({ label: 'Everything', range: { fromDay: journalRange.fromDay, toDay } });
  }

  function renderBound(title: string, bound: keyof DayRange): ReactNode {
    return (
      <ListRow
        title={title}
        value={range[bound] === today ? 'Today' : formatDay(range[bound], 'date')}
        onPress={() => {
          setInitialBound(bound);
          setIsSheetVisible(true);
        }}
      />
    );
  }

  return (
    <FormScreen
      title="Export GPX"
      description="Your routes and stops in a file that most map and fitness apps can open."
      footer={<Button label="Create GPX file" onPress={onSubmit} />}
    >
      {banner}
      <View style={styles.range}>
        <Section>
          {renderBound('From', 'fromDay')}
          {renderBound('To', 'toDay')}
        </Section>
        <View style={styles.presets}>
          {presets.map((preset) => (
            <Chip
              key={preset.label}
              label={preset.label}
              isSelected={
                preset.range.fromDay === range.fromDay && preset.range.toDay === range.toDay
              }
              onPress={() => onChange(preset.range)}
            />
          ))}
        </View>
      </View>
      <PaddedCard>
        <FeatureRow
          icon={Route}
          tone="route"
          title="A track for each day"
          description="Every recorded position, with its time."
        />
        <FeatureRow
          icon={MapPin}
          title="A waypoint for each stop"
          description="With its name, arrival and departure. Notes and photos are only in a backup."
        />
      </PaddedCard>
      <DayRangeSheet
        isVisible={isSheetVisible}
        range={range}
        initialBound={initialBound}
        onConfirm={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  range: { gap: 8 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
