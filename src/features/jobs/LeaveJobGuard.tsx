import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

/** Completes the question "Stop …?". */
export type JobActivity = 'importing' | 'exporting' | 'backing up' | 'restoring';

interface LeaveJobGuardProps {
  activity: JobActivity;
  onCancelJob: () => void;
}

/** Render it while a job runs. Going back would cancel minutes of work, so it asks first. */
export function LeaveJobGuard({ activity, onCancelJob }: LeaveJobGuardProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  usePreventRemove(true, () => setIsVisible(true));

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={`Stop ${activity}?`}
      description="It can only finish while this screen is open."
      confirmLabel={`Stop ${activity}`}
      cancelLabel="Keep going"
      onConfirm={() => {
        setIsVisible(false);
        onCancelJob();
      }}
      onCancel={() => setIsVisible(false)}
    />
  );
}
