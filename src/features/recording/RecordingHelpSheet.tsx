import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII } from '../../ui/theme';
import { PROBLEM_HELP, type SystemProblem } from './recordingProblems';

interface RecordingHelpSheetProps {
  problem: SystemProblem;
  isVisible: boolean;
  onClose: () => void;
}

/** Explains a problem that only the phone's settings can solve, and opens them. */
export function RecordingHelpSheet(props: RecordingHelpSheetProps): ReactNode {
  const { problem, isVisible, onClose } = props;
  const { permissions } = useServices();
  const styles = useStyles();
  const { title, reason, steps } = PROBLEM_HELP[problem];
  const openSettings = useMutation({
    mutationFn: () =>
      problem === 'servicesDisabled'
        ? permissions.openLocationSettings()
        : permissions.openAppSettings(),
    onSettled: onClose,
  });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={title}
      description={reason}
      confirmLabel="Open Settings"
      cancelLabel="Not now"
      onConfirm={openSettings.mutate}
      onCancel={onClose}
    >
      <View style={styles.steps}>
        {['Open Settings.', ...steps[Platform.OS === 'android' ? 'android' : 'ios']].map(
          (step, index) => (
            <View key={step} accessible style={styles.step}>
              <View style={styles.number}>
                <Text variant="button" color="accent" maxFontSizeMultiplier={1.4}>
                  {index + 1}
                </Text>
              </View>
              <Text style={styles.instruction}>{step}</Text>
            </View>
          ),
        )}
      </View>
    </ConfirmSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { gap: 12 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  number: {
    minWidth: 32,
    minHeight: 32,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentContainer,
  },
  instruction: { flex: 1 },
}));
