import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { LeaveJobGuard } from '../jobs/LeaveJobGuard';
import { PrivacyNote } from './PrivacyNote';

interface ImportProgressScreenProps {
  title: string;
  privacyNote: string;
  isCancelling?: boolean;
  onCancel: () => void;
  /** A summary card with a progress bar. */
  children: ReactNode;
}

export function ImportProgressScreen(props: ImportProgressScreenProps): ReactNode {
  const { title, privacyNote, isCancelling, onCancel, children } = props;
  return (
    <FormScreen
      title={title}
      description="Keep the app open until this finishes."
      footer={
        <Button
          label="Cancel import"
          variant="secondary"
          isBusy={isCancelling}
          onPress={onCancel}
        />
      }
    >
      {children}
      <PrivacyNote>{privacyNote}</PrivacyNote>
      <LeaveJobGuard activity="importing" onCancelJob={onCancel} />
    </FormScreen>
  );
}
