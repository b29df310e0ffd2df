import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import type { Formatter } from '../../core/format/formatter';
import { getCountryName } from '../../core/geo/countryNames';
import type { SearchFilters } from '../../core/search/searchQuery';
import type { DayRange } from '../../core/time/days';
import { useFormatter, useToday } from '../../services/LocaleContext';
import { Chip } from '../../ui/Chip';
import { SCREEN_MARGIN } from '../../ui/theme';
import { DayRangeSheet } from '../calendar/DayRangeSheet';
import { getPastMonth } from '../day-range/getPastMonth';
import { ChoiceSheet } from './ChoiceSheet';

interface SearchFilterBarProps {
  filters: SearchFilters;
  tags: string[];
  countryCodes: string[];
  onChange: (changes: Partial<SearchFilters>) => void;
}

/** Shorter than `formatDayRange`, so that the three chips fit on a line. */
function formatRangeLabel({ fromDay, toDay }: DayRange, { formatDay }: Formatter): string {
  if (fromDay === toDay) return formatDay(fromDay, 'date');
  const [fromYear, toYear] = [fromDay.slice(0, 4), toDay.slice(0, 4)];
  if (fromYear !== toYear) return `${fromYear} – ${toYear}`;
  return `${formatDay(fromDay, 'short')} – ${formatDay(toDay, 'short')}`;
}

export function SearchFilterBar({
  filters,
  tags,
  countryCodes,
  onChange,
}: SearchFilterBarProps): ReactNode {
  const { dayRange, tag, countryCode } = filters;
  const formatter = useFormatter();
  const today = useToday();
  const [openFilter, setOpenFilter] = useState<keyof SearchFilters | null>(null);
  const closeSheet = (): void => setOpenFilter(null);
  const countries = countryCodes
    .map((code) => ({ value: code, label: getCountryName(code) }))
    .sort((first, second) => first.label.localeCompare(second.label));

  function renderChip(filter: keyof SearchFilters, name: string, value: string | null): ReactNode {
    return (
      <Chip
        label={value ?? name}
        accessibilityLabel={value === null ? name : `${name}: ${value}`}
        icon={filter === 'dayRange' ? CalendarDays : undefined}
        trailingIcon={ChevronDown}
        isSelected={value !== null}
        onPress={() => {
          Keyboard.dismiss();
          setOpenFilter(filter);
        }}
      />
    );
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {renderChip('dayRange', 'Dates', dayRange && formatRangeLabel(dayRange, formatter))}
        {renderChip('tag', 'Tag', tag && `#${tag}`)}
        {renderChip('countryCode', 'Country', countryCode && getCountryName(countryCode))}
      </ScrollView>
      <DayRangeSheet
        isVisible={openFilter === 'dayRange'}
        range={dayRange ?? getPastMonth(today)}
        onConfirm={(range) => onChange({ dayRange: range })}
        onClear={() => onChange({ dayRange: null })}
        onClose={closeSheet}
      />
      <ChoiceSheet
        isVisible={openFilter === 'tag'}
        title="Filter by tag"
        choices={tags.map((name) => ({ value: name, label: `#${name}` }))}
        selectedValue={tag}
        anyLabel="Any tag"
        emptyMessage="Tags that you add to entries will appear here."
        onSelect={(value) => onChange({ tag: value })}
        onClose={closeSheet}
      />
      <ChoiceSheet
        isVisible={openFilter === 'countryCode'}
        title="Filter by country"
        choices={countries}
        selectedValue={countryCode}
        anyLabel="Any country"
        emptyMessage="Countries that you stop in will appear here."
        onSelect={(value) => onChange({ countryCode: value })}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 6, paddingBottom: 2, gap: 8 },
});
