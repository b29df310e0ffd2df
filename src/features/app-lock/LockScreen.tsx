import { useMutation } from '@tanstack/react-query';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { AuthenticationOutcome } from '../../core/lock/deviceAuthenticator';
import { updateSettings } from '../../core/settings/settings';
import { useDb } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SCREEN_MARGIN } from '../../ui/theme';
import { AUTHENTICATION_MESSAGES } from './authenticationMessages';
import { LockIllustration } from './LockIllustration';

interface LockScreenProps {
  /** False for the cover in the app switcher, which has no text and no button. */
  isLocked: boolean;
  lastOutcome: AuthenticationOutcome | null;
  onUnlock: () => void;
}

function getMessage(outcome: AuthenticationOutcome | null): string {
  if (outcome === 'no_passcode') {
    return 'This phone no longer has a passcode. Set one in the phone’s settings, or turn app lock off.';
  }
  return (
    (outcome && AUTHENTICATION_MESSAGES[outcome]) ?? 'Unlock it the way you unlock your phone.'
  );
}

export function LockScreen({ isLocked, lastOutcome, onUnlock }: LockScreenProps): ReactNode {
  const db = useDb();
  const disableLock = useMutation({
    mutationFn: () => updateSettings(db, { app_lock_enabled: 0 }),
  });

  if (!isLocked) {
    return (
      <Screen>
        <View testID="app-switcher-cover" style={styles.cover}>
          <LockIllustration />
        </View>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<LockIllustration />}
          title="Your journal is locked"
          message={getMessage(lastOutcome)}
        />
      </ScrollView>
      <View style={styles.actions}>
        <Button label="Unlock" icon={LockOpen} onPress={onUnlock} />
        {/* Removing a phone's passcode requires that passcode, so this is not a bypass. */}
        {lastOutcome === 'no_passcode' && (
          <Button label="Turn app lock off" variant="text" onPress={disableLock.mutate} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  content: { flexGrow: 1 },
  actions: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 16, gap: 8 },
});
