// SCAFFOLD
import type { ReactNode } from 'react';

export function PlusSettingsSection(): ReactNode {
  return null;
}
