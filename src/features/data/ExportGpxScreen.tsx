// SCAFFOLD
import type { ReactNode } from 'react';

export function ExportGpxScreen(): ReactNode {
  return null;
}
