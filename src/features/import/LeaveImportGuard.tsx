import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

/** Render it while an import runs. Going back would cancel minutes of work, so it asks first. */
export function LeaveImportGuard({ onCancelImport }: { onCancelImport: () => void }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  usePreventRemove(true, () => setIsVisible(true));
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Stop importing?"
      description="An import runs only while this screen is open."
      confirmLabel="Stop importing"
      cancelLabel="Keep going"
      onConfirm={() => {
        setIsVisible(false);
        onCancelImport();
      }}
      onCancel={() => setIsVisible(false)}
    />
  );
}
