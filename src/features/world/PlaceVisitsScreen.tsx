// SCAFFOLD
import type { ReactNode } from 'react';

export function PlaceVisitsScreen(): ReactNode {
  return null;
}
