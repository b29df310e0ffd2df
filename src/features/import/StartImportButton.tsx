import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { isStorageLow } from '../../core/files/lowStorage';
import { useFormatter } from '../../services/LocaleContext';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface StartImportButtonProps {
  label: string;
  variant?: 'primary' | 'secondary';
  requiredBytes: number;
  onStart: () => void;
}

/** Starts an import, after a warning if it would leave little storage free. */
export function StartImportButton({
  label,
  variant,
  requiredBytes,
  onStart,
}: StartImportButtonProps): ReactNode {
  const { fileStore } = useServices();
  const formatter = useFormatter();
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const storageCheck = useMutation({
    mutationFn: () => isStorageLow(fileStore, requiredBytes),
    onSuccess: (isLow) => (isLow ? setIsWarningVisible(true) : onStart()),
  });

  return (
    <>
      <Button
        label={label}
        variant={variant}
        isBusy={storageCheck.isPending}
        onPress={storageCheck.mutate}
      />
      <ConfirmSheet
        isVisible={isWarningVisible}
        title="This phone is low on space"
        description={`The import needs about ${formatter.formatBytes(requiredBytes)}. If space runs out it stops, and you can import the rest later.`}
        confirmLabel="Import anyway"
        onConfirm={() => {
          setIsWarningVisible(false);
          onStart();
        }}
        onCancel={() => setIsWarningVisible(false)}
      />
    </>
  );
}
