// SCAFFOLD
import type { ReactNode } from 'react';

export function MediaViewerScreen(): ReactNode {
  return null;
}
