import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { DayRange } from '../../core/time/days';
import { useFormatter } from '../../services/LocaleContext';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DayRangeSheet } from '../calendar/DayRangeSheet';
import { getPastMonth } from './getPastMonth';

/** A null `fromDay` starts at the earliest item. */
interface OpenDayRange {
  fromDay: string | null;
  toDay: string;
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

interface DayRangePickerProps<Range extends OpenDayRange> {
  range: Range;
  presets: { label: string; range: Range }[];
  /** A locked range can be chosen, and shows that it needs Plus. */
  isLocked?: (range: Range) => boolean;
  onChange: (range: Range | DayRange) => void;
}

export function DayRangePicker<Range extends OpenDayRange>({
  range,
  presets,
  isLocked = () => false,
  onChange,
}: DayRangePickerProps<Range>): ReactNode {
  const { fromDay, toDay } = range;
  const { formatRelativeDay } = useFormatter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [initialBound, setInitialBound] = useState<keyof DayRange>('fromDay');

  function openSheet(bound: keyof DayRange): void {
    setInitialBound(bound);
    setIsSheetVisible(true);
  }

  return (
    <View style={styles.picker}>
      <Card style={styles.bounds}>
        <BoundButton
          label="From"
          value={fromDay === null ? 'The start' : formatRelativeDay(fromDay, 'date')}
          isLocked={isLocked(range)}
          onPress={() => openSheet('fromDay')}
        />
        <Icon icon={ArrowRight} size={18} color="textSecondary" />
        <BoundButton
          label="To"
          value={formatRelativeDay(toDay, 'date')}
          onPress={() => openSheet('toDay')}
        />
      </Card>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.presetBar}
        contentContainerStyle={styles.presets}
      >
        {presets.map((preset) => (
          <Chip
            role="radio"
            key={preset.label}
            label={preset.label}
            accessibilityLabel={isLocked(preset.range) ? `${preset.label}, needs Plus` : undefined}
            icon={isLocked(preset.range) ? Lock : undefined}
            isSelected={preset.range.fromDay === fromDay && preset.range.toDay === toDay}
            onPress={() => onChange(preset.range)}
          />
        ))}
      </ScrollView>
      <DayRangeSheet
        isVisible={isSheetVisible}
        range={{ fromDay: fromDay ?? getPastMonth(toDay).fromDay, toDay }}
        initialBound={initialBound}
        onConfirm={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6, marginBottom: -6 },
  bounds: { flexDirection: 'row', alignItems: 'center' },
  bound: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 16, paddingVertical: 12, gap: 2 },
  endBound: { flexShrink: 0, maxWidth: '50%', alignItems: 'flex-end' },
  value: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  valueLabel: { flexShrink: 1 },
  presetBar: { marginHorizontal: -SCREEN_MARGIN },
  presets: { paddingHorizontal: SCREEN_MARGIN, gap: 8 },
});
