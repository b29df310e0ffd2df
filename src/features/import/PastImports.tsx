import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getImportCounts, listImportJobs, type ImportJob } from '../../core/import/importJobs';
import { useFormatter } from '../../services/LocaleContext';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { Banner } from '../../ui/Banner';
import { ListRow } from '../../ui/ListRow';
import { LoadingState } from '../../ui/LoadingState';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatDayRange } from '../day-range/formatDayRange';
import { formatImportCounts } from './importText';
import { UndoImportSheet } from './UndoImportSheet';

const STATE_NOTES: Partial<Record<ImportJob['state'], string>> = {
  cancelled: 'Cancelled part-way',
  failed: 'Stopped part-way',
  undoing: 'Partly undone',
};

function PastImportRow({ job, onUndo }: { job: ImportJob; onUndo: () => void }): ReactNode {
  const formatter = useFormatter();
  const { from_date: fromDay, to_date: toDay } = job;
  const counts = formatImportCounts(formatter, getImportCounts(job));
  const range = fromDay !== null && toDay !== null && formatDayRange(formatter, { fromDay, toDay });
  return (
    <ListRow
      icon={job.kind === 'photos' ? Images : Route}
      tone="route"
      title={range || 'Import'}
      subtitle={[counts, STATE_NOTES[job.state]].filter(Boolean).join('\n')}
      trailing={
        <Touchable aria-label={`Undo the import of ${counts}`} onPress={onUndo} style={styles.undo}>
          <Text variant="button" color="accent">
            Undo
          </Text>
        </Touchable>
      }
    />
  );
}

export function PastImports(): ReactNode {
  const db = useDb();
  const jobsQuery = useJournalQuery({
    queryKey: ['importJobs'],
    queryFn: () => listImportJobs(db),
  });
  // The job outlives the sheet's visibility, so that the text stays while the sheet closes.
  const [selection, setSelection] = useState<{ job: ImportJob; isVisible: boolean } | null>(null);

  if (jobsQuery.isPending) return <LoadingState />;
  if (jobsQuery.isError) {
    return (
      <Banner
        icon={CircleAlert}
        tone="danger"
        title="Past imports could not be opened"
        action={{ label: 'Try again', onPress: () => void jobsQuery.refetch() }}
      />
    );
  }
  return (
    <>
      {jobsQuery.data.length > 0 && (
        <Section title="Past imports">
          {jobsQuery.data.map((job) => (
            <PastImportRow
              key={job.id}
              job={job}
              onUndo={() => setSelection({ job, isVisible: true })}
            />
          ))}
        </Section>
      )}
      {selection !== null && (
        <UndoImportSheet
          isVisible={selection.isVisible}
          jobId={selection.job.id}
          counts={getImportCounts(selection.job)}
          onClose={() => setSelection({ ...selection, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  undo: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
