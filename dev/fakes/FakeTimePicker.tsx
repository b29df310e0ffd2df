import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TimePickerProps } from '../../src/services/timePickerProps';
import { IconButton } from '../../src/ui/IconButton';
import { Text } from '../../src/ui/Text';

const MINUTES_PER_DAY = 24 * 60;

/** Two steppers. A test can also call `fireEvent(picker, 'change', minuteOfDay)`. */
export function FakeTimePicker(props: TimePickerProps): ReactNode {
  const { minuteOfDay, onChange, accessibilityLabel } = props;
  const moveBy = (minutes: number): void =>
    onChange((minuteOfDay + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY);

  function renderStepper(unit: string, value: number, stepMinutes: number): ReactNode {
    return (
      <View style={styles.stepper}>
        <IconButton
          icon={ChevronUp}
          label={`One ${unit} later`}
          onPress={() => moveBy(stepMinutes)}
        />
        <Text variant="display">{String(value).padStart(2, '0')}</Text>
        <IconButton
          icon={ChevronDown}
          label={`One ${unit} earlier`}
          onPress={() => moveBy(-stepMinutes)}
        />
      </View>
    );
  }

  return (
    <View role="group" aria-label={accessibilityLabel} style={styles.picker}>
      {renderStepper('hour', Math.floor(minuteOfDay / 60), 60)}
      <Text variant="display">:</Text>
      {renderStepper('minute', minuteOfDay % 60, 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', padding: 16 },
  stepper: { width: 76, alignItems: 'center', gap: 4 },
});
