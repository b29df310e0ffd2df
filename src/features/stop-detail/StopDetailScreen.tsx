// SCAFFOLD
import type { ReactNode } from 'react';

export function StopDetailScreen(): ReactNode {
  return null;
}
