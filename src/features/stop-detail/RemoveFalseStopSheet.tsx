import type { ReactNode } from 'react';
import { removeFalseStop } from '../../core/stops/deleteStop';
import { useFormatter } from '../../services/LocaleContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { navigateBack } from '../../ui/navigateBack';
import { EditError } from './EditError';
import type { StopSheetProps } from './stopSheet';
import { useStopEdit } from './useStopEdit';

export function RemoveFalseStopSheet({ detail, isVisible, onClose }: StopSheetProps): ReactNode {
  const { stop, entries } = detail;
  const entryCount = useFormatter().formatCount(entries.length, 'entry', 'entries');
  const keptContent = entries.length > 0 ? `your route and your ${entryCount}` : 'your route';
  const edit = useStopEdit(() => {
    onClose();
    navigateBack();
  });
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Remove this stop?"
      description={`A traffic jam or a slow queue can look like a stop. Removing it keeps ${keptContent} in the day.`}
      confirmLabel="Remove stop"
      isBusy={edit.isPending}
      onConfirm={() => edit.submit((db, nowMs) => removeFalseStop(db, { stopId: stop.id, nowMs }))}
      onCancel={onClose}
    >
      <EditError message={edit.errorMessage} />
    </ConfirmSheet>
  );
}
