import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../services/SettingsContext';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { PurchaseOutcomeBanner } from './PurchaseOutcomeBanner';
import { usePurchaseMutation } from './usePurchaseMutation';

function openPurchaseSheet(): void {
  router.navigate('/purchase');
}

export function PlusSettingsSection(): ReactNode {
  const isOwned = useSettings().plus_owned === 1;
  const mutation = usePurchaseMutation();

  if (isOwned) {
    return (
      <Section title="Plus">
        <ListRow
          icon={BadgeCheck}
          tone="route"
          title="Plus is yours"
          subtitle="Everything is unlocked. Thank you."
          onPress={openPurchaseSheet}
        />
      </Section>
    );
  }
  return (
    <View style={styles.container}>
      <Section title="Plus">
        <ListRow
          icon={Sparkles}
          title="Get Plus"
          subtitle="Voice, video, files and all your years"
          onPress={openPurchaseSheet}
        />
        <ListRow
          icon={RotateCcw}
          title="Restore purchase"
          value={mutation.isPending ? 'Checking…' : undefined}
          trailing={null}
          isDisabled={mutation.isPending}
          onPress={() => mutation.mutate('restore')}
        />
      </Section>
      {mutation.isSuccess && <PurchaseOutcomeBanner outcome={mutation.data} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 10 } });
