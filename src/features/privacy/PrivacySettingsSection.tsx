import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { AppLockRow } from '../app-lock/AppLockRow';

export function PrivacySettingsSection(): ReactNode {
  return (
    <Section title="Privacy">
      <ListRow
        icon={ShieldCheck}
        title="What leaves this phone"
        onPress={() => router.navigate('/privacy')}
      />
      <AppLockRow />
    </Section>
  );
}
