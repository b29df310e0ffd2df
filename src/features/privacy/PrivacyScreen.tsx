import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { updateSettings } from '../../core/settings/settings';
import { useFormatter } from '../../services/LocaleContext';
import { useDb } from '../../services/ServicesContext';
import { useSettings } from '../../services/SettingsContext';
import { FormScreen } from '../../ui/FormScreen';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII } from '../../ui/theme';
import { PLACE_NAME_ATTRIBUTION } from '../licences/credits';
import { RequestKindRow } from './RequestKindRow';
import { INDIRECT_REQUEST_KINDS, NAME_LOOKUP, OTHER_REQUEST_KINDS } from './requestKinds';

function NameLookupSection(): ReactNode {
  const db = useDb();
  const settings = useSettings();
  const { formatNumber } = useFormatter();
  const mutation = useMutation({
    mutationFn: (isOn: boolean) => updateSettings(db, { name_lookups_enabled: isOn ? 1 : 0 }),
  });
  const isOn = mutation.isPending ? mutation.variables : settings.name_lookups_enabled === 1;

  return (
    <Section title="Sent by the app" footnote={PLACE_NAME_ATTRIBUTION}>
      <RequestKindRow {...NAME_LOOKUP} />
      <ListRow title="Lookups sent so far" value={formatNumber(settings.name_lookup_count)} />
      <SwitchRow
        title="Look up place names"
        subtitle={isOn ? undefined : 'New places show their coordinates until you name them.'}
        isOn={isOn}
        onChange={mutation.mutate}
      />
    </Section>
  );
}

export function PrivacyScreen(): ReactNode {
  const styles = useStyles();
  return (
    <FormScreen title="What leaves this phone">
      <View accessible style={styles.summary}>
        <Icon icon={ShieldCheck} color="route" size={28} />
        <Text variant="title">Your journal stays here</Text>
        <Text>
          Your timeline, notes, photos and recordings are never uploaded. There is no account, no
          advertising and no analytics of ours. Everything that is sent is listed below.
        </Text>
      </View>
      <NameLookupSection />
      <Section footnote="As with anything online, whoever receives a request can see your internet address and when it was sent.">
        {OTHER_REQUEST_KINDS.map((kind) => (
          <RequestKindRow key={kind.title} {...kind} />
        ))}
      </Section>
      <Section title="Sent by your phone, or by you">
        {INDIRECT_REQUEST_KINDS.map((kind) => (
          <RequestKindRow key={kind.title} {...kind} />
        ))}
      </Section>
    </FormScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    padding: 20,
    borderRadius: RADII.card,
    backgroundColor: colors.routeContainer,
    gap: 8,
  },
}));
