import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';

export function EditError({ message }: { message: string | null }): ReactNode {
  if (message === null) return null;
  return <Banner icon={CircleAlert} tone="danger" title="Not saved" message={message} />;
}
