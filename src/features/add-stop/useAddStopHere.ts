import { useMutation, type MutationStatus } from '@tanstack/react-query';
import type { Coordinate } from '../../core/geo/coordinate';
import { addStopHere } from '../../core/tracking/manualStop';
import { useDb, useServices } from '../../services/ServicesContext';
import { useShowToast } from '../../ui/Toast';
import { openAddedStop } from './openAddedStop';

interface AddStopHere {
  status: MutationStatus;
  submit(coordinate: Coordinate): void;
  /** Submits the last coordinate again. */
  retry(): void;
}

/** Opens a stop at a coordinate, now, and shows it. */
export function useAddStopHere(): AddStopHere {
  const db = useDb();
  const { clock, haptics } = useServices();
  const showToast = useShowToast();
  const { mutate, status, variables } = useMutation({
    mutationFn: (coordinate: Coordinate) => addStopHere({ db, clock }, coordinate),
  });

  function submit(coordinate: Coordinate): void {
    // A callback of `mutate` does not run after unmounting, when it would replace another screen.
    mutate(coordinate, {
      onSuccess({ stopId, isExisting }) {
        if (isExisting) showToast('You are already at this stop.');
        else haptics.playSuccess();
        openAddedStop(stopId);
      },
    });
  }

  return { status, submit, retry: () => variables && submit(variables) };
}
