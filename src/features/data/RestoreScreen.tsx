import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { RestorePhase } from '../../core/backup/prepareRestore';
import { createRestoreSession, type RestoreSession } from '../../core/backup/restoreSession';
import type { JobOptions } from '../../core/storage/job';
import { useServices } from '../../services/ServicesContext';
import { useShowToast } from '../../ui/Toast';
import { JobProgressScreen, type JobStep } from '../jobs/JobProgressScreen';
import { useJob } from '../jobs/useJob';
import { RestoreConfirmation } from './RestoreConfirmation';
import { RestoreIntroduction, type RestoreProblem } from './RestoreIntroduction';
import { RestorePasswordForm } from './RestorePasswordForm';

const STEPS: JobStep<RestorePhase>[] = [
  { phase: 'extracting', label: 'Unpacking the backup', weight: 0.5 },
  { phase: 'checking', label: 'Checking every stop and entry', weight: 0.4 },
  { phase: 'indexing', label: 'Preparing search', weight: 0.1 },
];

interface Attempt {
  session: RestoreSession;
  password: string | null;
}

export function RestoreScreen(): ReactNode {
  const services = useServices();
  const showToast = useShowToast();
  const [session, setSession] = useState<RestoreSession | null>(null);
  const [hasCommitFailed, setHasCommitFailed] = useState(false);
  const { state, start, cancel, reset } = useJob(
    (attempt: Attempt, options: JobOptions<RestorePhase>) =>
      attempt.session.prepare(attempt.password, options),
  );
  useEffect(() => () => void session?.close(), [session]);

  const picking = useMutation({
    mutationFn: () => services.documentPicker.pickDocuments({ allowsMultiple: false }),
    onError: () => showToast('That file could not be opened. Try again.'),
  });

  function chooseFile(): void {
    picking.mutate(undefined, {
      onSuccess([document]) {
        if (document === undefined) return;
        const nextSession = createRestoreSession(services, document);
        setHasCommitFailed(false);
        setSession(nextSession);
        start({ session: nextSession, password: null });
      },
    });
  }

  function startOver(): void {
    reset();
    setSession(null);
  }

  if (state.status === 'running') {
    return (
      <JobProgressScreen
        title="Restore backup"
        description="Nothing in your journal changes until you confirm."
        activity="restoring"
        steps={STEPS}
        progress={state.progress}
        onCancel={cancel}
      />
    );
  }

  const result = state.status === 'finished' ? state.result : null;
  if (session !== null && result?.status === 'prepared') {
    return (
      <RestoreConfirmation
        restore={result}
        commitRestore={session.commit}
        onCancel={startOver}
        onFailure={() => {
          setHasCommitFailed(true);
          startOver();
        }}
      />
    );
  }

  const isPasswordWrong = result?.status === 'wrong_password';
  if (session !== null && (isPasswordWrong || result?.status === 'password_required')) {
    return (
      <RestorePasswordForm
        wasPasswordWrong={isPasswordWrong}
        onSubmit={(password) => start({ session, password })}
        onCancel={startOver}
      />
    );
  }

  const problem: RestoreProblem | null =
    state.status === 'failed' || hasCommitFailed ? { status: 'failed' } : result;
  return (
    <RestoreIntroduction problem={problem} isPicking={picking.isPending} onChoose={chooseFile} />
  );
}
