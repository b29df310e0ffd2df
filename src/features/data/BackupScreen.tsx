import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { createBackup, type BackupPhase } from '../../core/backup/createBackup';
import type { JobOptions } from '../../core/storage/job';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { JobProgressScreen, type JobStep } from '../jobs/JobProgressScreen';
import { useJob } from '../jobs/useJob';
import { BackupForm } from './BackupForm';
import { BackupReadyScreen } from './BackupReadyScreen';
import { InsufficientStorageBanner } from './InsufficientStorageBanner';

const STEPS: JobStep<BackupPhase>[] = [
  { phase: 'reading', label: 'Reading your journal', weight: 0.3 },
  { phase: 'archiving', label: 'Packing everything into one file', weight: 0.6 },
  { phase: 'checking', label: 'Checking the file', weight: 0.1 },
];

export function BackupScreen(): ReactNode {
  const services = useServices();
  const [password, setPassword] = useState<string | null>(null);
  const { state, start, cancel } = useJob(
    (jobPassword: string | null, options: JobOptions<BackupPhase>) =>
      createBackup(services, { ...options, password: jobPassword }),
  );

  if (state.status === 'running') {
    return (
      <JobProgressScreen
        title="Export backup"
        description="A large journal takes a few minutes. Recording carries on meanwhile."
        activity="backing up"
        steps={STEPS}
        progress={state.progress}
        onCancel={cancel}
      />
    );
  }

  const result = state.status === 'finished' ? state.result : null;
  if (result?.status === 'created') {
    return <BackupReadyScreen backup={result} hasPassword={password !== null} />;
  }

  return (
    <BackupForm
      initialPassword={password}
      banner={
        <>
          {result?.status === 'insufficient_storage' && (
            <InsufficientStorageBanner missingBytes={result.missingBytes} />
          )}
          {state.status === 'failed' && (
            <Banner
              icon={CircleAlert}
              tone="danger"
              title="The backup could not be created"
              message="Your journal is safe. Check that this phone has free space, then try again."
            />
          )}
        </>
      }
      onSubmit={(submittedPassword) => {
        setPassword(submittedPassword);
        start(submittedPassword);
      }}
    />
  );
}
