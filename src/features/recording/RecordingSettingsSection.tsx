// SCAFFOLD
import type { ReactNode } from 'react';

export function RecordingSettingsSection(): ReactNode {
  return null;
}
