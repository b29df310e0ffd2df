import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { DataSettingsSection } from '../data/DataSettingsSection';
import { DeleteAllSettingsSection } from '../data/DeleteAllSettingsSection';
import { PLACE_NAME_ATTRIBUTION } from '../licences/credits';
import { PrivacySettingsSection } from '../privacy/PrivacySettingsSection';
import { PlusSettingsSection } from '../purchase/PlusSettingsSection';
import { RecordingSettingsSection } from '../recording/RecordingSettingsSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen edges={['top']}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="display" role="heading">
          Settings
        </Text>
        <RecordingSettingsSection />
        <DataSettingsSection />
        <PrivacySettingsSection />
        <PlusSettingsSection />
        <Section title="About" footnote={PLACE_NAME_ATTRIBUTION}>
          <ListRow icon={Scale} title="Licences" onPress={() => router.navigate('/licences')} />
        </Section>
        <DeleteAllSettingsSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 16, paddingBottom: 32, gap: 24 },
});
