// SCAFFOLD
import type { ReactNode } from 'react';

export function FakeVideoPlayer(): ReactNode {
  return null;
}
