import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Text } from './Text';
import { createThemedStyles, SCREEN_MARGIN } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 4500;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a short message over every screen. */
export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error('useShowToast requires a ToastProvider ancestor.');
  return showToast;
}

function Toast({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = (
    <View style={[styles.toast, { top: insets.top + 8 }]}>
      <Text color="background">{message}</Text>
    </View>
  );
  if (Platform.OS !== 'ios') return toast;
  // A native modal covers the root view on iOS.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<string | null>(null);
  useAnnouncement(message);
  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && <Toast message={message} />}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    padding: 16,
    borderRadius: 16,
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
