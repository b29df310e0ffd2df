import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';

export function MissingMedia({ title }: { title: string }): ReactNode {
  return (
    <EmptyState
      icon={ImageOff}
      title={title}
      message="Its file is missing or damaged. Restoring a backup may bring it back."
    />
  );
}
