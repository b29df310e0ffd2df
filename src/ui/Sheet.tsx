import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Overlay } from './Overlay';
import { SHEET_ANIMATION_MS, SheetPanel, type SheetPanelProps } from './SheetPanel';

/** True while the app is locked, so that no sheet opens above the lock screen. */
export const AreSheetsHiddenContext = createContext(false);

/** A bottom sheet. `children` mount when it opens, so their state starts fresh each time. */
export function Sheet(props: SheetPanelProps & { title: string }): ReactNode {
  const { isVisible, onClose, title } = props;
  const areSheetsDeferred = use(AreSheetsHiddenContext);
  const [isMounted, setIsMounted] = useState(false);
  if (isVisible && !isMounted && !areSheetsDeferred) setIsMounted(true);

  useEffect(() => {
    if (isVisible || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isMounted]);

  if (!isMounted) return null;
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
