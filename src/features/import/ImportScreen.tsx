import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FREE_HISTORY_DAY_COUNT } from '../../core/purchase/plusGates';
import { useSettings } from '../../services/SettingsContext';
import { FormScreen } from '../../ui/FormScreen';
import { IconBadge } from '../../ui/IconBadge';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { JourneyArtwork } from './JourneyArtwork';
import { PastImports } from './PastImports';
import { PrivacyNote } from './PrivacyNote';

const FREE_LIMIT_NOTE = `The past ${FREE_HISTORY_DAY_COUNT} days are free. Plus imports everything before that.`;

export function ImportScreen(): ReactNode {
  const isPlusOwned = useSettings().plus_owned === 1;
  return (
    <FormScreen
      title="Import"
      description="Fill in the days before you started this journal. Any import can be undone."
    >
      <Section footnote={isPlusOwned ? undefined : FREE_LIMIT_NOTE}>
        <JourneyArtwork />
        <ListRow
          title="Photos"
          subtitle="Turn your pictures into stops"
          leading={<IconBadge icon={Images} size={44} />}
          isEmphasized
          onPress={() => router.navigate('/import/photos')}
          style={styles.source}
        />
        <ListRow
          title="Location history"
          subtitle="Google Maps Timeline or GPX"
          leading={<IconBadge icon={Route} size={44} />}
          isEmphasized
          onPress={() => router.navigate('/import/history')}
          style={styles.source}
        />
      </Section>
      <PastImports />
      <PrivacyNote>Photos and files stay on this phone.</PrivacyNote>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ source: { paddingVertical: 14 } });
