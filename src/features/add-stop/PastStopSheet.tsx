import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Coordinate } from '../../core/geo/coordinate';
import { addPastStop, getPastStopTimeZone } from '../../core/stops/addPastStop';
import type { Stop } from '../../core/stops/stop';
import { suggestPastStopTimes } from '../../core/stops/suggestPastStopTimes';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { EditError } from '../stop-detail/EditError';
import { StopTimesFields } from '../stop-detail/StopTimesFields';
import { useStopEdit } from '../stop-detail/useStopEdit';
import { openAddedStop } from './openAddedStop';

export interface PastStopContext {
  day: string;
  stops: Stop[];
  /** The stop nearest before the end of the day. It suggests the map position and the zone. */
  referenceStop: Stop | null;
}

interface PastStopSheetProps {
  isVisible: boolean;
  coordinate: Coordinate;
  context: PastStopContext;
  onClose: () => void;
}

/** Keeps the name and the chosen times while it is closed, so that the pin can be adjusted. */
export function PastStopSheet(props: PastStopSheetProps): ReactNode {
  const { isVisible, coordinate, context, onClose } = props;
  const { clock } = useServices();
  const [openedAtMs] = useState(() => clock.getNowMs());
  const [name, setName] = useState('');
  const [chosenTimes, setChosenTimes] = useState<{ arrivedAtMs?: number; departedAtMs?: number }>(
    {},
  );
  // Close, the Android back button and "I’m here now" all leave without saving the name.
  const [blockedExit, setBlockedExit] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(name.trim() !== '', setBlockedExit);
  const edit = useStopEdit((stopId) => {
    setName('');
    disablePrevention();
    onClose();
    openAddedStop(stopId);
  });

  const timeZone = getPastStopTimeZone(coordinate, context.referenceStop);
  const suggestion = suggestPastStopTimes({ ...context, timeZone, nowMs: openedAtMs });
  const arrivedAtMs = chosenTimes.arrivedAtMs ?? suggestion.startMs;
  // Until the user chooses a departure, it follows the arrival.
  const departedAtMs =
    chosenTimes.departedAtMs ??
    Math.min(arrivedAtMs + suggestion.endMs - suggestion.startMs, openedAtMs);
  const times = { arrivedAtMs, departedAtMs, timeZone };

  function saveStop(): void {
    edit.submit((db, nowMs) => addPastStop(db, { ...times, coordinate, name, nowMs }));
  }

  function discardName(): void {
    setName('');
    setBlockedExit(null);
    blockedExit?.repeat();
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title="When were you here?"
        onClose={onClose}
        footer={
          <>
            <EditError message={edit.errorMessage} />
            <Button label="Save stop" isBusy={edit.isPending} onPress={saveStop} />
          </>
        }
      >
        <StopTimesFields
          times={times}
          onChange={(changes) => {
            setChosenTimes({ ...chosenTimes, ...changes });
            edit.clearError();
          }}
        />
        <TextField
          label="Name (optional)"
          placeholder="Home, Work…"
          value={name}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={(text) => {
            setName(text);
            edit.clearError();
          }}
        />
      </Sheet>
      <ConfirmSheet
        isVisible={blockedExit !== null}
        title="Discard the name?"
        description="The name that you typed has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardName}
        onCancel={() => setBlockedExit(null)}
      />
    </>
  );
}
