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
        <ListRow
          title="Photos"
          subtitle="Build stops from where and when your photos were taken"
          leading={<IconBadge icon={Images} size={48} />}
          isEmphasized
          onPress={() => router.navigate('/import/photos')}
          style={styles.source}
        />
        <ListRow
          title="Location history"
          subtitle="Google Maps Timeline, Google Takeout or GPX files"
          leading={<IconBadge icon={Route} size={48} />}
          isEmphasized
          onPress={() => router.navigate('/import/history')}
          style={styles.source}
        />
      </Section>
      <PastImports />
      <PrivacyNote>Photos and files are read on this phone only.</PrivacyNote>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ source: { paddingVertical: 16 } });
