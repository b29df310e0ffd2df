import type { ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel } = props;
  return (
    <Sheet
      isVisible={props.isVisible}
      title={props.title}
      description={props.description}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={props.isDestructive ? 'danger' : 'primary'}
            isBusy={props.isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      {props.children}
    </Sheet>
  );
}
