// SCAFFOLD
import type { ReactNode } from 'react';

export function RoutesScreen(): ReactNode {
  return null;
}
