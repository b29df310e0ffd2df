import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { findJournalDayRange } from '../../core/storage/journalSummary';
import type { DayRange } from '../../core/time/days';
import { useToday } from '../../services/LocaleContext';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { Button } from '../../ui/Button';
import { FeatureRow } from '../../ui/FeatureRow';
import { FormScreen } from '../../ui/FormScreen';
import { PaddedCard } from '../../ui/PaddedCard';
import { DayRangePicker } from '../day-range/DayRangePicker';
import { getPastMonth } from '../day-range/getPastMonth';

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

  return (
    <FormScreen
      title="Export GPX"
      description="Your routes and stops in a file that most map and fitness apps can open."
      footer={<Button label="Create GPX file" onPress={onSubmit} />}
    >
      {banner}
      <DayRangePicker range={range} presets={presets} onChange={onChange} />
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
    </FormScreen>
  );
}
