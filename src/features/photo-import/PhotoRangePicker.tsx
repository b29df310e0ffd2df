import type { ReactNode } from 'react';
import { isRangeLocked, type PhotoRange } from '../../core/import/photos/scanPhotos';
import { addDays } from '../../core/time/days';
import { useToday } from '../../services/LocaleContext';
import { useSettings } from '../../services/SettingsContext';
import { DayRangePicker } from '../day-range/DayRangePicker';
import { getPastMonth } from '../day-range/getPastMonth';

function listPresets(today: string): { label: string; range: PhotoRange }[] {
  return [
    { label: 'Past month', range: getPastMonth(today) },
    { label: 'Past year', range: { fromDay: addDays(today, -365), toDay: today } },
    { label: 'Everything', range: { fromDay: null, toDay: today } },
  ];
}

interface PhotoRangePickerProps {
  range: PhotoRange;
  onChange: (range: PhotoRange) => void;
}

export function PhotoRangePicker({ range, onChange }: PhotoRangePickerProps): ReactNode {
  const today = useToday();
  const isPlusOwned = useSettings().plus_owned === 1;
  return (
    <DayRangePicker
      range={range}
      presets={listPresets(today)}
      isLocked={(candidate) => isRangeLocked(candidate, today, isPlusOwned)}
      onChange={onChange}
    />
  );
}
