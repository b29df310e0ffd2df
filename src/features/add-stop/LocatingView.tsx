import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { Coordinate } from '../../core/geo/coordinate';
import { requestCurrentPoint } from '../../core/tracking/currentPoint';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { ModalFrame } from '../../ui/ModalFrame';
import { LocatingPulse } from './LocatingPulse';
import { useAddStopHere } from './useAddStopHere';

interface LocatingViewProps {
  onNoFix: () => void;
  onPickOnMap: () => void;
}

/** Waits for a fix and adds a stop at it. A fix that arrives after unmounting is ignored. */
export function LocatingView({ onNoFix, onPickOnMap }: LocatingViewProps): ReactNode {
  const { permissions, locationTracker } = useServices();
  const addStop = useAddStopHere();
  const handleFix = useEffectEvent((coordinate: Coordinate | null) => {
    if (coordinate === null) onNoFix();
    else addStop.submit(coordinate);
  });

  useEffect(() => {
    let isMounted = true;
    void requestCurrentPoint({ permissions, locationTracker })
      .catch(() => null)
      .then((point) => isMounted && handleFix(point));
    return () => {
      isMounted = false;
    };
  }, [permissions, locationTracker]);

  return (
    <ModalFrame>
      {addStop.status === 'error' ? (
        <ErrorState title="The stop could not be saved" onRetry={addStop.retry} />
      ) : (
        <EmptyState
          illustration={<LocatingPulse />}
          title="Finding where you are"
          message="This can take a few seconds indoors."
        >
          <Button
            label="Pick on the map"
            icon={MapIcon}
            variant="secondary"
            isDisabled={addStop.status !== 'idle'}
            onPress={onPickOnMap}
          />
        </EmptyState>
      )}
    </ModalFrame>
  );
}
