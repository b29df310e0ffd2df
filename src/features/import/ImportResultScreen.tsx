import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type ReactNode } from 'react';
import type { ImportResult } from '../../core/import/importJobs';
import { useFormatter } from '../../services/LocaleContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormScreen } from '../../ui/FormScreen';
import { navigateBack } from '../../ui/navigateBack';
import { TrailIllustration } from '../../ui/TrailIllustration';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { formatImportCounts, hasImportedRows } from './importText';
import { UndoImportSheet } from './UndoImportSheet';

interface ImportResultScreenProps {
  title: string;
  result: ImportResult;
  /** The day that "See it in your journal" opens. */
  day: string | undefined;
  /** Imports what a cancelled or failed job left out. */
  onContinue: () => void;
  /** Notes that are particular to the kind of import. */
  children?: ReactNode;
}

const RESULT_TITLES = {
  cancelled: 'Import cancelled',
  failed: 'The import could not finish',
  done: 'Import complete',
};

/** `addedRows` is null when the job added nothing. */
function ResultMessage({
  state,
  addedRows,
}: {
  state: ImportResult['state'];
  addedRows: string | null;
}): ReactNode {
  const outcome = addedRows === null ? 'Nothing was added.' : `Added ${addedRows} so far.`;
  if (state === 'cancelled') {
    return (
      <EmptyState
        icon={CirclePause}
        title={RESULT_TITLES.cancelled}
        message={`${outcome} You can import the rest later, without duplicates.`}
      />
    );
  }
  if (state === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={RESULT_TITLES.failed}
        message={`${outcome} Check that this phone has free space, then try again.`}
      />
    );
  }
  if (addedRows === null) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="route"
        title="Nothing new"
        message="Your journal already had all of this."
      />
    );
  }
  return (
    <EmptyState
      illustration={<TrailIllustration />}
      title={RESULT_TITLES.done}
      message={`Added ${addedRows} to\u00a0your\u00a0journal.`}
    />
  );
}

export function ImportResultScreen({
  title,
  result,
  day,
  onContinue,
  children,
}: ImportResultScreenProps): ReactNode {
  const formatter = useFormatter();
  const [isUndoVisible, setIsUndoVisible] = useState(false);
  const hasRows = hasImportedRows(result);
  useAnnouncement(RESULT_TITLES[result.state]);
  const isDone = result.state === 'done';

  const footer = (
    <>
      {isDone && hasRows && (
        <Button
          label="See it in your journal"
          onPress={() => router.dismissTo({ pathname: '/', params: { day } })}
        />
      )}
      {!isDone && (
        <Button
          label={result.state === 'failed' ? 'Try again' : 'Import the rest'}
          onPress={onContinue}
        />
      )}
      <Button label={isDone ? 'Done' : 'Close'} variant="secondary" onPress={navigateBack} />
    </>
  );
  return (
    <FormScreen title={title} footer={footer}>
      <ResultMessage
        state={result.state}
        addedRows={hasRows ? formatImportCounts(formatter, result) : null}
      />
      {children}
      {hasRows && (
        <Button
          label="Undo this import"
          variant="text"
          size="small"
          onPress={() => setIsUndoVisible(true)}
        />
      )}
      <UndoImportSheet
        isVisible={isUndoVisible}
        jobId={result.jobId}
        counts={result}
        onClose={() => setIsUndoVisible(false)}
        onUndone={navigateBack}
      />
    </FormScreen>
  );
}
