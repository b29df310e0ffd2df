import type { ReactNode } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ErrorTextProps {
  message: string;
  isCentered?: boolean;
}

/** An error beside the control that caused it. */
export function ErrorText({ message, isCentered }: ErrorTextProps): ReactNode {
  useAnnouncement(message);
  return (
    <Text variant="caption" color="danger" role="alert" isCentered={isCentered}>
      {message}
    </Text>
  );
}
