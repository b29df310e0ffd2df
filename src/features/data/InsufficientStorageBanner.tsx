import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useFormatter } from '../../services/LocaleContext';
import { Banner } from '../../ui/Banner';

export function InsufficientStorageBanner({ missingBytes }: { missingBytes: number }): ReactNode {
  const formatter = useFormatter();
  return (
    <Banner
      icon={HardDrive}
      tone="danger"
      title="Not enough space on this phone"
      message={`Free up ${formatter.formatBytes(missingBytes)} and try again. Nothing in your journal has changed.`}
    />
  );
}
