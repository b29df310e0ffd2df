// SCAFFOLD
import type { ReactNode } from 'react';

export function PurchaseScreen(): ReactNode {
  return null;
}
