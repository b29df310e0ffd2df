import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { PreparedRestore } from '../../core/backup/prepareRestore';
import { getLocalDay } from '../../core/time/zonedTime';
import { useFormatter } from '../../services/LocaleContext';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { navigateBack } from '../../ui/navigateBack';
import { useShowToast } from '../../ui/Toast';
import { useJournalSummaryQuery } from './dataQueries';
import { JournalSummaryCard } from './JournalSummaryCard';
import { useClearCachedQueries } from './useClearCachedQueries';

interface RestoreConfirmationProps {
  restore: PreparedRestore;
  commitRestore: () => Promise<void>;
  onCancel: () => void;
  onFailure: () => void;
}

export function RestoreConfirmation(props: RestoreConfirmationProps): ReactNode {
  const { restore, commitRestore, onCancel, onFailure } = props;
  const { clock, haptics } = useServices();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const clearCachedQueries = useClearCachedQueries();
  const currentSummary = useJournalSummaryQuery().data;
  const commit = useMutation({
    mutationFn: commitRestore,
    async onSuccess() {
      await clearCachedQueries();
      haptics.playSuccess();
      showToast('Your journal has been restored.');
    },
    onError: onFailure,
  });
  const createdDay = getLocalDay({
    epochMs: restore.createdAtMs,
    utcOffsetMinutes: clock.getUtcOffsetMinutes(),
  });

  return (
    <FormScreen
      title="Restore this backup?"
      footer={
        <>
          <Button
            label="Replace my journal"
            variant="danger"
            isBusy={commit.isPending}
            onPress={() => commit.mutate(undefined, { onSuccess: navigateBack })}
          />
          <Button
            label="Cancel"
            variant="secondary"
            isDisabled={commit.isPending}
            onPress={onCancel}
          />
        </>
      }
    >
      {currentSummary?.dayRange !== null && (
        <Banner
          icon={TriangleAlert}
          title="This replaces your journal"
          message="Anything that is not in the backup is deleted. This cannot be undone."
        />
      )}
      <JournalSummaryCard
        title={`Backup of ${formatter.formatDay(createdDay, 'date')}`}
        summary={restore.summary}
      />
      {currentSummary && <JournalSummaryCard title="On this phone now" summary={currentSummary} />}
    </FormScreen>
  );
}
