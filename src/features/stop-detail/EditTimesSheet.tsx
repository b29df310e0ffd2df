import { useState, type ReactNode } from 'react';
import { editStopTimes } from '../../core/stops/editStopTimes';
import type { Stop } from '../../core/stops/stop';
import type { StopTimes } from '../../core/stops/stopTimeColumns';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { EditError } from './EditError';
import type { StopSheetProps } from './stopSheet';
import { StopTimesFields } from './StopTimesFields';
import { useStopEdit } from './useStopEdit';

function EditTimesForm({ stop, onSaved }: { stop: Stop; onSaved: () => void }): ReactNode {
  const [times, setTimes] = useState<StopTimes>({
    arrivedAtMs: stop.arrival.epochMs,
    departedAtMs: stop.departure?.epochMs ?? null,
    timeZone: stop.timeZone,
  });
  const edit = useStopEdit(onSaved);

  function saveTimes(): void {
    const { arrivedAtMs, departedAtMs } = times;
    edit.submit((db, nowMs) =>
      editStopTimes(db, {
        stopId: stop.id,
        arrivedAtMs,
        departedAtMs: departedAtMs ?? undefined,
        nowMs,
      }),
    );
  }

  return (
    <>
      <StopTimesFields
        times={times}
        onChange={(changes) => {
          setTimes({ ...times, ...changes });
          edit.clearError();
        }}
      />
      <EditError message={edit.errorMessage} />
      <Button label="Save times" isBusy={edit.isPending} onPress={saveTimes} />
    </>
  );
}

export function EditTimesSheet({ detail, isVisible, onClose }: StopSheetProps): ReactNode {
  return (
    <Sheet isVisible={isVisible} title="Edit times" onClose={onClose}>
      <EditTimesForm stop={detail.stop} onSaved={onClose} />
    </Sheet>
  );
}
