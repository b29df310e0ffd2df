import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Coordinate } from '../../core/geo/coordinate';
import { addStopHere } from '../../core/tracking/manualStop';
import { useDb, useServices } from '../../services/ServicesContext';
import { useShowToast } from '../../ui/Toast';
import { openAddedStop } from './openAddedStop';

/** Opens a stop at a coordinate, now, and shows it. */
export function useAddStopHere(): UseMutationResult<void, Error, Coordinate> {
  const db = useDb();
  const { clock, haptics } = useServices();
  const showToast = useShowToast();
  return useMutation({
    async mutationFn(coordinate: Coordinate) {
      const { stopId, isExisting } = await addStopHere({ db, clock }, coordinate);
      if (isExisting) showToast('You are already at this stop.');
      else haptics.playSuccess();
      openAddedStop(stopId);
    },
  });
}
