import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ImportCounts } from '../../core/import/importJobs';
import { undoImport } from '../../core/import/undoImport';
import { useFormatter } from '../../services/LocaleContext';
import { useDb } from '../../services/ServicesContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useShowToast } from '../../ui/Toast';
import { formatImportCounts } from './importText';

interface UndoImportSheetProps {
  isVisible: boolean;
  jobId: number;
  counts: ImportCounts;
  onClose: () => void;
  onUndone?: () => void;
}

export function UndoImportSheet({
  isVisible,
  jobId,
  counts,
  onClose,
  onUndone,
}: UndoImportSheetProps): ReactNode {
  const db = useDb();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const undo = useMutation({
    mutationFn: () => undoImport(db, jobId),
    onSuccess() {
      showToast('The import has been undone.');
      onUndone?.();
    },
    onError: () => showToast('The import could not be undone completely. Try again.'),
    onSettled: onClose,
  });

  const removedRows = formatImportCounts(formatter, counts);
  const libraryNote = counts.photoCount > 0 ? ' Your photo library does not change.' : '';
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Undo this import?"
      description={`This removes ${removedRows} from your journal. Entries you wrote are kept, and so are stops that you wrote in or corrected.${libraryNote}`}
      confirmLabel="Undo import"
      isDestructive
      isBusy={undo.isPending}
      onConfirm={undo.mutate}
      // An undo cannot be cancelled once it has begun.
      onCancel={() => !undo.isPending && onClose()}
    />
  );
}
