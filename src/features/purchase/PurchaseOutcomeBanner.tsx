import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps, ReactNode } from 'react';
import type { PurchaseOutcome } from '../../core/purchase/purchaseGate';
import { Banner } from '../../ui/Banner';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** Success shows in the screen itself, and the user needs no report of their own cancellation. */
const BANNERS: Record<PurchaseOutcome, ComponentProps<typeof Banner> | null> = {
  owned: null,
  cancelled: null,
  pending: {
    icon: Clock,
    tone: 'route',
    title: 'Waiting for the store',
    message: 'Plus will unlock by itself once the payment is approved.',
  },
  unverified: {
    icon: Clock,
    tone: 'route',
    title: 'Purchase not confirmed yet',
    message: 'You will not pay twice. The app checks again each time you open it.',
  },
  refused: {
    icon: CircleAlert,
    tone: 'danger',
    title: 'The purchase did not go through',
    message: 'Check the payment method in your store account, then try again.',
  },
  store_unreachable: {
    icon: CloudOff,
    title: 'The store could not be reached',
    message: 'Check your connection and that you are signed in to the store.',
  },
  nothing_to_restore: {
    icon: Info,
    title: 'No purchase to restore',
    message: 'Sign in to the store with the account that bought Plus, then try again.',
  },
};

export function PurchaseOutcomeBanner({ outcome }: { outcome: PurchaseOutcome }): ReactNode {
  const banner = BANNERS[outcome];
  // A danger banner announces itself.
  useAnnouncement(banner === null || banner.tone === 'danger' ? null : banner.title);
  return banner && <Banner {...banner} />;
}
