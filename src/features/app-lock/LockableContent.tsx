import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const IsAppLockedContext = createContext(false);

/**
 * Wraps each screen of the root navigator. iOS presents a native modal above the lock screen when
 * a link opens it later, so every screen hides its own content.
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
