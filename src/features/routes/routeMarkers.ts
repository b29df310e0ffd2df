import type { Coordinate } from '../../core/geo/coordinate';
import type { StopPin } from '../../core/routes/stopPins';
import type { MapMarker } from '../../services/mapViewProps';

export function getPinId({ visits }: StopPin): string {
  return visits[0]?.stop.id ?? '';
}

function toPinMarker(pin: StopPin, selectedStopId: string | null): MapMarker {
  const numbers = pin.visits.map(({ number }) => number);
  const selectedVisit = pin.visits.find(({ stop }) => stop.id === selectedStopId);
  const sharedLabel =
    numbers.length <= 2 ? numbers.join(', ') : `${numbers[0]} +${numbers.length - 1}`;
  return {
    id: getPinId(pin),
    coordinate: pin.coordinate,
    variant: 'stop',
    label: selectedVisit ? String(selectedVisit.number) : sharedLabel,
    isSelected: selectedVisit !== undefined,
    accessibilityLabel: pin.visits
      .map(({ stop, number }) => `Stop ${number}, ${stop.displayName}`)
      .join('. '),
  };
}

export function createRouteMarkers(
  pins: StopPin[],
  endCoordinate: Coordinate | null,
  selectedStopId: string | null,
): MapMarker[] {
  const pinMarkers = pins.map((pin) => toPinMarker(pin, selectedStopId));
  if (endCoordinate === null) return pinMarkers;
  return [
    {
      id: 'end',
      coordinate: endCoordinate,
      variant: 'position',
      accessibilityLabel: 'Last recorded position',
    },
    ...pinMarkers,
  ];
}
