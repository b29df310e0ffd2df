import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Overlay } from './Overlay';
import { SHEET_ANIMATION_MS, SheetPanel, type SheetPanelProps } from './SheetPanel';

/** True while the app is locked, so that no sheet opens or shows above the lock screen. */
export const AreSheetsHiddenContext = createContext(false);

/** A bottom sheet. `children` mount when it opens, so their state starts fresh each time. */
export function Sheet(props: SheetPanelProps & { title: string }): ReactNode {
  const { isVisible, onClose, title } = props;
  const areSheetsHidden = use(AreSheetsHiddenContext);
  const [isMounted, setIsMounted] = useState(false);
  if (isVisible && !isMounted && !areSheetsHidden) setIsMounted(true);

  useEffect(() => {
    if (isVisible || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isMounted]);

  if (!isMounted) return null;
  return (
    <Overlay label={title} onRequestClose={onClose}>
      {/* A sheet is outside its screen's native view, so hiding that screen does not hide it. */}
      <View
        aria-hidden={areSheetsHidden}
        collapsable={false}
        style={[styles.content, areSheetsHidden && styles.hidden]}
      >
        <SheetPanel {...props} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
