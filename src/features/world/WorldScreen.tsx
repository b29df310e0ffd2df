// SCAFFOLD
import type { ReactNode } from 'react';

export function WorldScreen(): ReactNode {
  return null;
}
