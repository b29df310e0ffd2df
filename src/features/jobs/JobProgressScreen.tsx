import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { JobProgress } from '../../core/storage/job';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { Icon } from '../../ui/Icon';
import { PaddedCard } from '../../ui/PaddedCard';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { LeaveJobGuard, type JobActivity } from './LeaveJobGuard';

export interface JobStep<Phase extends string> {
  phase: Phase;
  label: string;
  /** The step's part of the progress bar. The weights of a job add up to 1. */
  weight: number;
}

interface JobProgressScreenProps<Phase extends string> {
  title: string;
  description: string;
  activity: JobActivity;
  steps: JobStep<Phase>[];
  progress: JobProgress<Phase> | null;
  onCancel: () => void;
}

export function JobProgressScreen<Phase extends string>({
  title,
  description,
  activity,
  steps,
  progress,
  onCancel,
}: JobProgressScreenProps<Phase>): ReactNode {
  const colors = useColors();
  const stepIndex = Math.max(
    0,
    steps.findIndex((step) => step.phase === progress?.phase),
  );
  const finishedWeight = steps.slice(0, stepIndex).reduce((sum, step) => sum + step.weight, 0);
  const fraction = finishedWeight + (steps[stepIndex]?.weight ?? 0) * (progress?.fraction ?? 0);

  return (
    <FormScreen
      title={title}
      description={description}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <PaddedCard>
        {steps.map((step, index) => (
          <View key={step.phase} style={styles.step}>
            <View aria-hidden style={styles.marker}>
              {index < stepIndex && <Icon icon={Check} color="route" />}
              {index === stepIndex && <ActivityIndicator size="small" color={colors.accent} />}
              {index > stepIndex && (
                <View style={[styles.dot, { backgroundColor: colors.border }]} />
              )}
            </View>
            <Text
              variant={index === stepIndex ? 'heading' : 'body'}
              color={index === stepIndex ? 'text' : 'textSecondary'}
              style={styles.label}
            >
              {step.label}
            </Text>
          </View>
        ))}
        <ProgressBar fraction={fraction} label="Keep the app open" />
      </PaddedCard>
      <LeaveJobGuard activity={activity} onCancelJob={onCancel} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  marker: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 10, height: 10, borderRadius: 5 },
  label: { flex: 1 },
});
