import { useMutation } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { recordSavedBackup } from '../../core/backup/backupReminder';
import { BACKUP_MIME_TYPE, type CreatedBackup } from '../../core/backup/createBackup';
import { useFormatter } from '../../services/LocaleContext';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { FormScreen } from '../../ui/FormScreen';
import { navigateBack } from '../../ui/navigateBack';
import { useShowToast } from '../../ui/Toast';
import { ExportedFileCard } from './ExportedFileCard';
import { useShareFile } from './useShareFile';

interface BackupReadyScreenProps {
  backup: CreatedBackup;
  hasPassword: boolean;
}

export function BackupReadyScreen({ backup, hasPassword }: BackupReadyScreenProps): ReactNode {
  const { database, haptics } = useServices();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const sharing = useShareFile(BACKUP_MIME_TYPE);
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmation = useMutation({
    mutationFn: () => recordSavedBackup(database.db, backup.createdAtMs),
    onSuccess() {
      haptics.playSuccess();
      showToast('Your journal is backed up.');
      setIsConfirming(false);
      navigateBack();
    },
  });

  return (
    <FormScreen
      title="Backup ready"
      description="It is still only on this phone. Save it to a computer or a drive that you trust."
      footer={
        <Button
          label="Save or share"
          icon={Share}
          isBusy={sharing.isPending}
          onPress={() => sharing.mutate(backup.path, { onSuccess: () => setIsConfirming(true) })}
        />
      }
    >
      <ExportedFileCard
        path={backup.path}
        details={[
          formatter.formatBytes(backup.sizeBytes),
          hasPassword ? 'Password protected' : 'No password',
        ]}
      />
      {backup.missingMediaCount > 0 && (
        <Banner
          icon={ImageOff}
          title="Some media could not be included"
          message={`${formatter.formatCount(backup.missingMediaCount, 'file is', 'files are')} missing from this phone. Every entry is still in the backup.`}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Did you save the backup?"
        description="The app cannot see where the file went. It counts as your latest backup once you confirm."
        confirmLabel="Yes, I saved it"
        cancelLabel="Not yet"
        isBusy={confirmation.isPending}
        onConfirm={confirmation.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </FormScreen>
  );
}
