import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { MINUTE_MS } from '../core/time/durations';
import { getMinuteOfDay } from '../core/time/zonedTime';
import { useFormatter, useLocaleSettings } from '../services/LocaleContext';
import type { TimePickerProps } from '../services/timePickerProps';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The pickers edit a time on this arbitrary UTC day, so no zone or transition affects them. */
const REFERENCE_MIDNIGHT_MS = Date.UTC(2020, 0, 15);

/** A wheel on iOS. Android has only a dialog, which a tap on the time opens. */
export function NativeTimePicker(props: TimePickerProps): ReactNode {
  const { minuteOfDay, onChange, accessibilityLabel } = props;
  const { formatTime } = useFormatter();
  const { uses24HourClock } = useLocaleSettings();
  const epochMs = REFERENCE_MIDNIGHT_MS + minuteOfDay * MINUTE_MS;
  const pickerOptions = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(epochMs),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(getMinuteOfDay({ epochMs: date.getTime(), utcOffsetMinutes: 0 })),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerOptions}
        display="spinner"
        accessibilityLabel={accessibilityLabel}
        style={styles.wheel}
      />
    );
  }
  const time = formatTime({ epochMs, utcOffsetMinutes: 0 });
  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${time}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerOptions, is24Hour: uses24HourClock })}
      style={styles.dialogButton}
    >
      <Text variant="display">{time}</Text>
      <Text variant="button" color="accent">
        Change time
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
  dialogButton: { padding: 24, alignItems: 'center', gap: 4 },
});
