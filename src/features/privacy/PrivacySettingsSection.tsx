// SCAFFOLD
import type { ReactNode } from 'react';

export function PrivacySettingsSection(): ReactNode {
  return null;
}
