import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { isValidDay } from '../../core/time/days';
import { useToday } from '../../services/LocaleContext';
import { LocatingView } from './LocatingView';
import { PickPositionView, type PickReason } from './PickPositionView';

/** Adds a stop at the current position, or a past stop if the route has a `day` parameter. */
export function AddStopScreen(): ReactNode {
  const { day } = useLocalSearchParams();
  const today = useToday();
  const [pickReason, setPickReason] = useState<PickReason | null>(null);

  if (day !== undefined) {
    return <PickPositionView day={isValidDay(day) && day < today ? day : today} reason="past" />;
  }
  if (pickReason !== null) return <PickPositionView day={today} reason={pickReason} />;
  return (
    <LocatingView
      onNoFix={() => setPickReason('no_fix')}
      onPickOnMap={() => setPickReason('chosen')}
    />
  );
}
