import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function DeleteAllSettingsSection(): ReactNode {
  return (
    <Section>
      <ListRow
        icon={Trash}
        tone="danger"
        title="Delete all data"
        onPress={() => router.navigate('/delete-all')}
      />
    </Section>
  );
}
