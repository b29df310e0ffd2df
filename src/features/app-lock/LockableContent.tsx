import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const IsAppLockedContext = createContext(false);

/**
 * Wraps each screen of the root navigator, native modals included. It hides the screen in the same
 * commit that locks the app, whereas Android shows the lock screen's window a moment later.
 *
 * A screen that opens while the app is locked mounts only after unlocking. A screen that was
 * already open stays mounted, which keeps its draft and the result of a system picker.
 */
export function LockableContent({ children }: { children: ReactNode }): ReactNode {
  const isLocked = use(IsAppLockedContext);
  const [isMounted, setIsMounted] = useState(!isLocked);
  if (!isLocked && !isMounted) setIsMounted(true);

  return (
    <View
      aria-hidden={isLocked}
      collapsable={false}
      style={[styles.content, isLocked && styles.hidden]}
    >
      {isMounted && children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
