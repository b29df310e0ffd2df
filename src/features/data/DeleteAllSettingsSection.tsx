// SCAFFOLD
import type { ReactNode } from 'react';

export function DeleteAllSettingsSection(): ReactNode {
  return null;
}
