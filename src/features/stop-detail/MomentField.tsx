import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { toZonedTime } from '../../core/time/timeZones';
import { getLocalDay } from '../../core/time/zonedTime';
import { useFormatter } from '../../services/LocaleContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DateTimeSheet } from '../calendar/DateTimeSheet';

interface MomentFieldProps {
  label: string;
  epochMs: number;
  timeZone: string;
  onChange: (epochMs: number) => void;
}

/** A tile with a time and its day, which opens a picker. It fills the width of its row. */
export function MomentField({ label, epochMs, timeZone, onChange }: MomentFieldProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const time = toZonedTime(epochMs, timeZone);
  const clockTime = formatter.formatTime(time);
  const day = formatter.formatRelativeDay(getLocalDay(time), 'medium');

  function openPicker(): void {
    // The keyboard of a text field beside this one would cover half of the picker.
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <View style={styles.field}>
      <Touchable
        aria-label={`${label}: ${clockTime}, ${day}`}
        onPress={openPicker}
        style={styles.tile}
      >
        <View style={styles.labels}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text variant="title">{clockTime}</Text>
          <Text variant="caption">{day}</Text>
        </View>
        <Icon icon={ChevronDown} size={18} color="accent" />
      </Touchable>
      <DateTimeSheet
        isVisible={isPickerVisible}
        title={label}
        epochMs={epochMs}
        timeZone={timeZone}
        onConfirm={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { flexGrow: 1, flexBasis: 136 },
  tile: {
    flexGrow: 1,
    paddingVertical: 14,
    paddingLeft: 16,
    paddingRight: 12,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  labels: { flex: 1, gap: 2 },
}));
