import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { FREE_HISTORY_DAY_COUNT } from '../../core/purchase/plusGates';
import { useFormatter } from '../../services/LocaleContext';
import { Banner } from '../../ui/Banner';

export function UpsellBar({ olderPlaceCount }: { olderPlaceCount: number }): ReactNode {
  const olderPlaces = useFormatter().formatCount(olderPlaceCount, 'older place');
  return (
    <Banner
      icon={Lock}
      title={`Last ${FREE_HISTORY_DAY_COUNT} days`}
      message={olderPlaceCount > 0 ? `Plus adds your ${olderPlaces}.` : 'Plus shows every year.'}
      action={{ label: 'Get Plus', onPress: () => router.navigate('/purchase') }}
    />
  );
}
