import { getDistanceMeters, type Coordinate } from '../geo/coordinate';
import type { Stop } from '../stops/stop';

/** One pin for the stops of a day that would hide each other, such as two stays at home. */
export interface StopPin {
  coordinate: Coordinate;
  /** `number` counts the stops of the day from 1. */
  visits: { stop: Stop; number: number }[];
}

const SHARED_PIN_DISTANCE_METERS = 30;

export function groupStopsIntoPins(stops: readonly Stop[]): StopPin[] {
  const pins: StopPin[] = [];
  stops.forEach((stop, index) => {
    const visit = { stop, number: index + 1 };
    const pin = pins.find(
      ({ coordinate, visits }) =>
        visits[0]?.stop.placeId === stop.placeId ||
        getDistanceMeters(coordinate, stop.coordinate) <= SHARED_PIN_DISTANCE_METERS,
    );
    if (pin === undefined) pins.push({ coordinate: stop.coordinate, visits: [visit] });
    else pin.visits.push(visit);
  });
  return pins;
}

/** Returns the stop that a press on `pin` selects. Repeated presses cycle through its stops. */
export function getNextPinStop(pin: StopPin, selectedStopId: string | null): Stop | undefined {
  const selectedIndex = pin.visits.findIndex(({ stop }) => stop.id === selectedStopId);
  return pin.visits[(selectedIndex + 1) % pin.visits.length]?.stop;
}
