import type { NameState, StopSource } from '../database/tables/stops';
import type { Coordinate } from '../geo/coordinate';
import type { ZonedTime } from '../time/zonedTime';

/** A stop with the name fields of its place. */
export interface Stop {
  id: string;
  placeId: string;
  coordinate: Coordinate;
  radiusMeters: number;
  arrival: ZonedTime;
  /** Null while the stop is open. */
  departure: ZonedTime | null;
  day: string;
  departureDay: string | null;
  timeZone: string;
  source: StopSource;
  /** The name, else the street, the locality or the coordinates. */
  displayName: string;
  placeName: string | null;
  street: string | null;
  locality: string | null;
  countryCode: string | null;
  nameState: NameState;
}

export function getStopDurationMs(stop: Stop, nowMs: number): number {
  return Math.max(0, (stop.departure?.epochMs ?? nowMs) - stop.arrival.epochMs);
}
