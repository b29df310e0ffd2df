import type { ReactNode } from 'react';
import { deleteStop } from '../../core/stops/deleteStop';
import { useFormatter } from '../../services/LocaleContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { navigateBack } from '../../ui/navigateBack';
import { EditError } from './EditError';
import type { StopSheetProps } from './stopSheet';
import { useStopEdit } from './useStopEdit';

export function DeleteStopSheet({ detail, isVisible, onClose }: StopSheetProps): ReactNode {
  const { stop, entries } = detail;
  const entryCount = useFormatter().formatCount(entries.length, 'entry', 'entries');
  const subject = entries.length > 0 ? `This visit, its ${entryCount}` : 'This visit';
  const edit = useStopEdit(() => {
    onClose();
    navigateBack();
  });
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Delete this stop?"
      description={`${subject} and the locations recorded during it will be deleted. This cannot be undone.`}
      confirmLabel={entries.length > 0 ? `Delete stop and ${entryCount}` : 'Delete this stop'}
      isDestructive
      isBusy={edit.isPending}
      onConfirm={() => edit.submit((db, nowMs) => deleteStop(db, { stopId: stop.id, nowMs }))}
      onCancel={onClose}
    >
      <EditError message={edit.errorMessage} />
    </ConfirmSheet>
  );
}
