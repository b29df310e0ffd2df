import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactNode } from 'react';
import { findLastStopBefore } from '../../core/stops/adjacentStops';
import { listStopsByDay } from '../../core/stops/stopQueries';
import { getDaySearchWindow } from '../../core/time/days';
import { useFormatter } from '../../services/LocaleContext';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { ModalFrame } from '../../ui/ModalFrame';
import { PickerLayout } from '../stop-detail/PickerLayout';
import { PastStopSheet, type PastStopContext } from './PastStopSheet';
import { useAddStopHere } from './useAddStopHere';

/** Why the map is shown: for a stop in the past, for lack of a fix, or by the user's choice. */
export type PickReason = 'past' | 'no_fix' | 'chosen';

function PickPositionForm(props: { reason: PickReason; context: PastStopContext }): ReactNode {
  const { reason, context } = props;
  const formatter = useFormatter();
  const [coordinate, setCoordinate] = useState(context.referenceStop?.coordinate ?? null);
  const [isTimesSheetVisible, setIsTimesSheetVisible] = useState(false);
  const addStop = useAddStopHere();
  const isPast = reason === 'past';
  const descriptions: Record<PickReason, string> = {
    past: `${formatter.formatDay(context.day, 'long')}. Drag the map until the pin is where you were.`,
    no_fix: 'Your location isn’t available. Drag the map until the pin is where you are.',
    chosen: 'Drag the map until the pin is where you are.',
  };

  return (
    <PickerLayout
      title={isPast ? 'Add a past stop' : 'Add a stop'}
      description={descriptions[reason]}
      initialCoordinate={coordinate}
      onChange={setCoordinate}
    >
      {!isPast && (
        <Button
          label="I’m here now"
          icon={MapPinPlus}
          isDisabled={coordinate === null}
          isBusy={addStop.status === 'pending'}
          onPress={() => coordinate && addStop.submit(coordinate)}
        />
      )}
      <Button
        label={isPast ? 'Choose times' : 'I was here earlier'}
        variant={isPast ? 'primary' : 'secondary'}
        isDisabled={coordinate === null}
        onPress={() => setIsTimesSheetVisible(true)}
      />
      {coordinate !== null && (
        <PastStopSheet
          isVisible={isTimesSheetVisible}
          coordinate={coordinate}
          context={context}
          onClose={() => setIsTimesSheetVisible(false)}
        />
      )}
    </PickerLayout>
  );
}

export function PickPositionView({ day, reason }: { day: string; reason: PickReason }): ReactNode {
  const db = useDb();
  const query = useJournalQuery({
    queryKey: ['addStopDay', day],
    async queryFn(): Promise<PastStopContext> {
      const stops = await listStopsByDay(db, day);
      const referenceStop =
        stops.at(-1) ?? (await findLastStopBefore(db, getDaySearchWindow(day).endMs));
      return { day, stops, referenceStop };
    },
    // The map reads its first position once, so a cached result would open it at an old stop.
    gcTime: 0,
  });

  if (query.data) return <PickPositionForm reason={reason} context={query.data} />;
  return (
    <ModalFrame>
      {query.isError ? (
        <ErrorState title="The map could not be opened" onRetry={query.refetch} />
      ) : (
        <LoadingState />
      )}
    </ModalFrame>
  );
}
