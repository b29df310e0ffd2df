import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useFormatter } from '../../services/LocaleContext';
import { useSettings } from '../../services/SettingsContext';
import { useNowMs } from '../../services/useClockValue';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { StorageUsageRow } from './StorageUsageRow';

export function DataSettingsSection(): ReactNode {
  const { last_backup_at: lastBackupAtMs } = useSettings();
  const formatter = useFormatter();
  const nowMs = useNowMs();

  return (
    <Section
      title="Your data"
      footnote="Your journal is not part of your phone’s own backup. Export a backup to keep it safe."
    >
      <ListRow
        icon={Images}
        title="Import photos or history"
        onPress={() => router.navigate('/import')}
      />
      <ListRow icon={Share} title="Export GPX" onPress={() => router.navigate('/export-gpx')} />
      <ListRow
        icon={Archive}
        title="Export backup"
        value={lastBackupAtMs === null ? 'Never' : formatter.formatTimeAgo(nowMs - lastBackupAtMs)}
        onPress={() => router.navigate('/backup')}
      />
      <ListRow
        icon={ArchiveRestore}
        title="Restore backup"
        onPress={() => router.navigate('/restore')}
      />
      <StorageUsageRow />
    </Section>
  );
}
