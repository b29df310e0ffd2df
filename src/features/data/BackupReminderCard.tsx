import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dismissBackupReminder, isBackupReminderDue } from '../../core/backup/backupReminder';
import { useServices } from '../../services/ServicesContext';
import { useSettings } from '../../services/SettingsContext';
import { useNowMs } from '../../services/useClockValue';
import { Button } from '../../ui/Button';
import { FeatureRow } from '../../ui/FeatureRow';
import { PaddedCard } from '../../ui/PaddedCard';

export function BackupReminderCard(): ReactNode {
  const { database, clock } = useServices();
  const settings = useSettings();
  const nowMs = useNowMs();
  const dismissal = useMutation({
    mutationFn: () => dismissBackupReminder(database.db, clock.getNowMs()),
  });

  if (!isBackupReminderDue(settings, nowMs)) return null;
  return (
    <PaddedCard>
      <FeatureRow
        icon={Archive}
        title="Time for a backup"
        description={
          settings.last_backup_at === null
            ? 'Your journal exists only on this phone, and you have not backed it up yet.'
            : 'What you have added in the past month or more exists only on this phone.'
        }
      />
      <View style={styles.actions}>
        <Button label="Not now" variant="quiet" size="small" onPress={dismissal.mutate} />
        <Button label="Export backup" size="small" onPress={() => router.navigate('/backup')} />
      </View>
    </PaddedCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
