import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  /** Names the dialog for screen readers. */
  label: string;
  /** Called by the Android back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Covers the window, native modals included. The overlay that mounts last is on top.
 *
 * iOS does not use `Modal`, because UIKit drops a presentation that starts during another, as when
 * one sheet opens the next. The overlay also covers system pickers there: close it before them.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      {/* The insets of the screen beneath do not apply: an iOS page sheet has no top inset. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </GestureHandlerRootView>
  );
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
