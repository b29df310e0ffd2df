import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Nothing in your journal has changed.',
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon={CircleAlert} tone="danger" title={title} message={message}>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
