import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { getStopDurationMs } from '../../core/stops/stop';
import { MINUTE_MS } from '../../core/time/durations';
import { useNowMs } from '../../services/useClockValue';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import type { StopSheetName, StopSheetProps } from './stopSheet';

/** Times are chosen in whole minutes, so a shorter stop may contain no time to split at. */
const MIN_SPLIT_DURATION_MS = 2 * MINUTE_MS;

interface StopMenuSheetProps extends StopSheetProps {
  onOpenSheet: (name: StopSheetName) => void;
}

export function StopMenuSheet({
  detail,
  onOpenSheet,
  ...sheetProps
}: StopMenuSheetProps): ReactNode {
  const { stop, previous, next } = detail;
  const canSplit = getStopDurationMs(stop, useNowMs()) >= MIN_SPLIT_DURATION_MS;
  const canMerge = previous !== null || next !== null;
  const actions: (SheetAction | false)[] = [
    { label: 'Rename or change place', icon: Pencil, onPress: () => onOpenSheet('rename') },
    { label: 'Edit times', icon: Clock, onPress: () => onOpenSheet('times') },
    {
      label: 'Move the pin',
      icon: MapPin,
      onPress: () => router.navigate({ pathname: '/move-pin', params: { stopId: stop.id } }),
    },
    canMerge && {
      label: 'Merge with another stop',
      icon: Merge,
      onPress: () => onOpenSheet('merge'),
    },
    canSplit && { label: 'Split in two', icon: Split, onPress: () => onOpenSheet('split') },
    {
      label: 'I didn’t stop here',
      description: 'Removes the stop and keeps its entries',
      icon: MapPinOff,
      onPress: () => onOpenSheet('remove'),
    },
    {
      label: 'Delete stop',
      description: 'Also deletes its entries',
      icon: Trash,
      isDestructive: true,
      onPress: () => onOpenSheet('delete'),
    },
  ];
  return (
    <ActionSheet
      {...sheetProps}
      title="Edit stop"
      actions={actions.filter((action) => action !== false)}
    />
  );
}
