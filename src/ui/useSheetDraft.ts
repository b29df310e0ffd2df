import { useState } from 'react';

/** State that starts again from `initialValue` each time that a sheet opens. */
export function useSheetDraft<Value>(
  isVisible: boolean,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const [draft, setDraft] = useState(initialValue);
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) setDraft(initialValue);
  }
  return [draft, setDraft];
}
