import type { ReactNode } from 'react';
import type { EntryType } from '../../core/database/tables/entries';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

const DELETED_CONTENT: Record<EntryType, string> = {
  text: 'What you wrote',
  photo: 'The entry and its photos',
  voice: 'The entry and its recording',
  video: 'The entry and its video',
  file: 'The entry and its file',
};

interface DeleteEntrySheetProps {
  isVisible: boolean;
  type: EntryType;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteEntrySheet({ type, ...sheetProps }: DeleteEntrySheetProps): ReactNode {
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Delete this entry?"
      description={`${DELETED_CONTENT[type]} will be removed from your journal. This cannot be undone.`}
      confirmLabel="Delete"
      isDestructive
    />
  );
}
