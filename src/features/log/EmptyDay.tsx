import { router } from 'expo-router';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { RecordingProblem } from '../../core/tracking/recordingStatus';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TrailIllustration } from '../../ui/TrailIllustration';
import { useRecordingStatus } from '../recording/useRecordingStatus';

function describeEmptyToday(problem: RecordingProblem | null): string {
  if (problem === null) {
    return 'Carry on with your day. Stay somewhere for a few minutes and it appears here.';
  }
  if (problem === 'off') {
    return 'Add one by hand, or turn on recording and stops will add themselves.';
  }
  if (problem === 'denied' || problem === 'servicesDisabled') {
    return 'Add one by hand, or turn on location and stops will add themselves.';
  }
  return 'Add one by hand, or change the setting above to catch them all.';
}

export function EmptyToday(): ReactNode {
  const problem = useRecordingStatus()?.problem ?? null;
  return (
    <EmptyState
      illustration={<TrailIllustration />}
      title="No stops yet today."
      message={describeEmptyToday(problem)}
    >
      <Button
        label="Add stop here"
        icon={MapPinPlus}
        onPress={() => router.navigate('/add-stop')}
      />
      <Button
        label="Add entry"
        icon={Plus}
        variant="secondary"
        onPress={() => router.navigate('/composer')}
      />
      <Button
        label="Build your past from photos"
        variant="text"
        size="small"
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}

export function EmptyPastDay({ day }: { day: string }): ReactNode {
  return (
    <EmptyState
      illustration={<TrailIllustration />}
      title="Nothing recorded this day."
      message="Remember where you were? You can still write it down."
    >
      <Button
        label="Add entry"
        icon={Plus}
        onPress={() => router.navigate(`/composer?day=${day}`)}
      />
      <Button
        label="Add a past stop"
        icon={ClockPlus}
        variant="secondary"
        onPress={() => router.navigate(`/add-stop?day=${day}`)}
      />
    </EmptyState>
  );
}
