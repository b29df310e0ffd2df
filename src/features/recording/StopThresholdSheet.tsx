import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { useSheetDraft } from '../../ui/useSheetDraft';

const MIN_STOP_MINUTES = 3;
const MAX_STOP_MINUTES = 60;
const PRESETS = [5, 10, 20, 60].map((minutes) => ({ value: minutes, label: `${minutes} min` }));

interface StopThresholdSheetProps {
  isVisible: boolean;
  stopMinutes: number;
  onSave: (stopMinutes: number) => void;
  onCancel: () => void;
}

function describeThreshold(minutes: number): string {
  if (minutes < 5) return 'Catches quick errands, and some waits in traffic.';
  if (minutes < 15) return 'Catches a coffee or a shop.';
  return 'Leaves out errands and keeps longer visits.';
}

export function StopThresholdSheet(props: StopThresholdSheetProps): ReactNode {
  const { isVisible, stopMinutes, onSave, onCancel } = props;
  const [minutes, setMinutes] = useSheetDraft(isVisible, stopMinutes);

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Count a stop after"
      description="How long you stay in one place before it becomes a stop. Earlier stops do not change."
      confirmLabel="Save"
      onConfirm={() => onSave(minutes)}
      onCancel={onCancel}
    >
      <View style={styles.content}>
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label="One minute less"
            variant="muted"
            isDisabled={minutes <= MIN_STOP_MINUTES}
            onPress={() => setMinutes(minutes - 1)}
          />
          <Text variant="display" aria-live="polite" isCentered style={styles.value}>
            {minutes} minutes
          </Text>
          <IconButton
            icon={Plus}
            label="One minute more"
            variant="muted"
            isDisabled={minutes >= MAX_STOP_MINUTES}
            onPress={() => setMinutes(minutes + 1)}
          />
        </View>
        <Text variant="caption" isCentered>
          {describeThreshold(minutes)}
        </Text>
        <SegmentedControl
          label="Common durations"
          options={PRESETS}
          value={minutes}
          onChange={setMinutes}
        />
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingVertical: 8 },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flex: 1 },
});
