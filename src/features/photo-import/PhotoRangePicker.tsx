import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRangeLocked, type PhotoRange } from '../../core/import/photos/scanPhotos';
import { FREE_HISTORY_DAY_COUNT } from '../../core/purchase/plusGates';
import { addDays, type DayRange } from '../../core/time/days';
import { useFormatter, useToday } from '../../services/LocaleContext';
import { useSettings } from '../../services/SettingsContext';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { DayRangeSheet } from '../calendar/DayRangeSheet';

export function getPastMonth(today: string): DayRange {
  return { fromDay: addDays(today, -FREE_HISTORY_DAY_COUNT), toDay: today };
}

function listPresets(today: string): { label: string; range: PhotoRange }[] {
  return [
    { label: 'Past month', range: getPastMonth(today) },
    { label: 'Past year', range: { fromDay: addDays(today, -365), toDay: today } },
    { label: 'Everything', range: { fromDay: null, toDay: today } },
  ];
}

interface BoundButtonProps {
  label: 'From' | 'To';
  value: string;
  isLocked?: boolean;
  onPress: () => void;
}

function BoundButton({ label, value, isLocked = false, onPress }: BoundButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label} ${value}${isLocked ? ', needs Plus' : ''}`}
      onPress={onPress}
      style={[styles.bound, label === 'To' && styles.endBound]}
    >
      <Text variant="caption">{label}</Text>
      <View style={styles.value}>
        {isLocked && <Icon icon={Lock} size={15} color="accent" />}
        <Text variant="heading" color={isLocked ? 'accent' : 'text'} style={styles.valueLabel}>
          {value}
        </Text>
      </View>
    </Touchable>
  );
}

interface PhotoRangePickerProps {
  range: PhotoRange;
  onChange: (range: PhotoRange) => void;
}

/** A range that needs Plus can be chosen. It then shows a lock. */
export function PhotoRangePicker({ range, onChange }: PhotoRangePickerProps): ReactNode {
  const today = useToday();
  const { formatDay } = useFormatter();
  const isPlusOwned = useSettings().plus_owned === 1;
  const [sheet, setSheet] = useState({ isVisible: false, bound: 'fromDay' as keyof DayRange });
  const formatBound = (day: string): string => (day === today ? 'Today' : formatDay(day, 'date'));

  return (
    <View style={styles.picker}>
      <Card style={styles.bounds}>
        <BoundButton
          label="From"
          value={range.fromDay === null ? 'First photo' : formatBound(range.fromDay)}
          isLocked={isRangeLocked(range, today, isPlusOwned)}
          onPress={() => setSheet({ isVisible: true, bound: 'fromDay' })}
        />
        <Icon icon={ArrowRight} size={18} color="textSecondary" />
        <BoundButton
          label="To"
          value={formatBound(range.toDay)}
          onPress={() => setSheet({ isVisible: true, bound: 'toDay' })}
        />
      </Card>
      <View style={styles.presets}>
        {listPresets(today).map((preset) => {
          const isLocked = isRangeLocked(preset.range, today, isPlusOwned);
          return (
            <Chip
              key={preset.label}
              label={preset.label}
              accessibilityLabel={isLocked ? `${preset.label}, needs Plus` : undefined}
              icon={isLocked ? Lock : undefined}
              isSelected={preset.range.fromDay === range.fromDay && range.toDay === today}
              onPress={() => onChange(preset.range)}
            />
          );
        })}
      </View>
      <DayRangeSheet
        isVisible={sheet.isVisible}
        range={{ fromDay: range.fromDay ?? getPastMonth(range.toDay).fromDay, toDay: range.toDay }}
        initialBound={sheet.bound}
        onConfirm={onChange}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6, marginVertical: -6 },
  bounds: { flexDirection: 'row', alignItems: 'center' },
  bound: { flex: 1, paddingHorizontal: 16, paddingVertical: 12, gap: 2 },
  endBound: { alignItems: 'flex-end' },
  value: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  valueLabel: { flexShrink: 1 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
});
