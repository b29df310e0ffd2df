import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TrailIllustration } from '../../ui/TrailIllustration';
import { useRecordingStatus } from '../recording/useRecordingStatus';

export function EmptyToday(): ReactNode {
  const isImpaired = Boolean(useRecordingStatus()?.problem);
  return (
    <EmptyState
      illustration={<TrailIllustration />}
      title="No stops yet today."
      message={
        isImpaired
          ? 'Add one by hand, or turn on location and stops will add themselves.'
          : 'Carry on with your day. Stay somewhere for a few minutes and it appears here.'
      }
    >
      <Button label="Add stop here" icon={MapPinPlus} onPress={() => router.push('/add-stop')} />
      <Button
        label="Add entry"
        icon={Plus}
        variant="secondary"
        onPress={() => router.push('/composer')}
      />
      <Button
        label="Build your past from photos"
        variant="text"
        size="small"
        onPress={() => router.push('/import')}
      />
    </EmptyState>
  );
}

export function EmptyPastDay(): ReactNode {
  return (
    <EmptyState
      illustration={<TrailIllustration />}
      title="Nothing recorded this day."
      message="Remember where you were? You can still write it down."
    />
  );
}
