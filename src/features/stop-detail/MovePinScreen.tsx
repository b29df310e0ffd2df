import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Coordinate } from '../../core/geo/coordinate';
import { moveStop } from '../../core/stops/moveStop';
import type { Stop } from '../../core/stops/stop';
import { Button } from '../../ui/Button';
import { navigateBack } from '../../ui/navigateBack';
import { EditError } from './EditError';
import { PickerLayout } from './PickerLayout';
import { StopLoader } from './StopLoader';
import { useStopEdit } from './useStopEdit';

function MovePinForm({ stop }: { stop: Stop }): ReactNode {
  const [coordinate, setCoordinate] = useState<Coordinate | null>(null);
  const edit = useStopEdit(navigateBack);

  function savePosition(): void {
    if (coordinate === null) return;
    edit.submit((db, nowMs) => moveStop(db, { stopId: stop.id, coordinate, nowMs }));
  }

  return (
    <PickerLayout
      title="Move the pin"
      description="Drag the map until the pin is where you stopped."
      initialCoordinate={stop.coordinate}
      onChange={setCoordinate}
    >
      <EditError message={edit.errorMessage} />
      <Button
        label="Save position"
        isDisabled={coordinate === null}
        isBusy={edit.isPending}
        onPress={savePosition}
      />
    </PickerLayout>
  );
}

export function MovePinScreen(): ReactNode {
  const { stopId } = useLocalSearchParams();
  return <StopLoader stopId={stopId}>{({ stop }) => <MovePinForm stop={stop} />}</StopLoader>;
}
