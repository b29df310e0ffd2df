// SCAFFOLD
import type { ReactNode } from 'react';

export function AddStopScreen(): ReactNode {
  return null;
}
