import { useLocalSearchParams } from 'expo-router';
import Earth from 'lucide-react-native/icons/earth';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSettings } from '../../services/SettingsContext';
import { Button } from '../../ui/Button';
import { FeatureRow } from '../../ui/FeatureRow';
import { navigateBack } from '../../ui/navigateBack';
import { SHEET_ANIMATION_MS, SheetPanel } from '../../ui/SheetPanel';
import { Text } from '../../ui/Text';
import { useIsWindowShort } from '../../ui/useIsWindowShort';
import { PlusArtwork } from './PlusArtwork';
import { PurchaseActions } from './PurchaseActions';

const PLUS_FEATURES = [
  { icon: Mic, title: 'Spoken notes and videos', description: 'The sound and motion of a place.' },
  { icon: Paperclip, title: 'File attachments', description: 'Tickets, menus and maps.' },
  { icon: Earth, title: 'Your all-time World map', description: 'Every place, across the years.' },
  { icon: Images, title: 'Imports from any year', description: 'Go back beyond the past month.' },
];

/** With `closeWhenOwned`, a purchase returns straight to the screen that asked for Plus. */
export function PurchaseScreen(): ReactNode {
  const { closeWhenOwned } = useLocalSearchParams();
  const isOwned = useSettings().plus_owned === 1;
  const isWindowShort = useIsWindowShort();
  const [isDismissed, setIsDismissed] = useState(false);
  const isClosing = isDismissed || (isOwned && closeWhenOwned === 'true');
  const dismiss = (): void => setIsDismissed(true);

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(navigateBack, SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return (
    <SheetPanel
      isVisible={!isClosing}
      onClose={dismiss}
      footer={
        isOwned ? <Button label="Done" onPress={dismiss} /> : <PurchaseActions onClose={dismiss} />
      }
    >
      <View style={styles.header}>
        <PlusArtwork isOwned={isOwned} />
        <Text
          variant="title"
          role="heading"
          isCentered
          style={!isWindowShort && styles.largeHeadline}
        >
          {isOwned ? 'Plus is yours' : 'Keep all of it, with\u00A0Plus'}
        </Text>
        <Text color="textSecondary" isCentered>
          {isOwned ? 'Thank you. There is nothing more to pay.' : 'Pay once. No subscription.'}
        </Text>
      </View>
      <View style={[styles.features, !isWindowShort && styles.spacedFeatures]}>
        {PLUS_FEATURES.map((feature) => (
          <FeatureRow key={feature.title} {...feature} tone={isOwned ? 'route' : 'accent'} />
        ))}
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4 },
  largeHeadline: { marginTop: 4, fontSize: 31, lineHeight: 37 },
  features: { gap: 10 },
  spacedFeatures: { paddingHorizontal: 8, paddingVertical: 8, gap: 18 },
});
