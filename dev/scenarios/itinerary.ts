import type { LocationPoint } from '../../src/core/detection/observation';
import { offsetCoordinate, type Coordinate } from '../../src/core/geo/coordinate';
import { MINUTE_MS } from '../../src/core/time/durations';
import { toEpochMs } from '../../src/core/time/timeZones';
import type { SampleArtworkName } from '../fakes/sampleArtwork';

const STATIONARY_INTERVAL_MS = 20 * MINUTE_MS;
const MOVING_INTERVAL_MS = MINUTE_MS / 2;

export interface ScriptedPlace {
  coordinate: Coordinate;
  name: string;
  city: string;
  isoCountryCode: string;
}

export interface ScriptedEntry {
  /** Local `HH:MM`, like the times of a stop. */
  time: string;
  text?: string;
  tags?: string[];
  photos?: SampleArtworkName[];
  video?: SampleArtworkName;
  voiceSeconds?: number;
  fileName?: string;
}

export interface ScriptedStop {
  place: ScriptedPlace;
  arrival: string;
  departure: string;
  entries?: ScriptedEntry[];
}

export interface Itinerary {
  day: string;
  timeZone: string;
  stops: ScriptedStop[];
}

export function getItineraryTimeMs({ day, timeZone }: Itinerary, time: string): number {
  return toEpochMs(day, Number(time.slice(0, 2)) * 60 + Number(time.slice(3)), timeZone);
}

/** Alternates between the two axes, as a walk through city blocks does. */
function interpolateWalk(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  const sway = Math.sin(fraction * 3 * Math.PI) / (3.4 * Math.PI);
  return {
    latitude: from.latitude + (to.latitude - from.latitude) * (fraction + sway),
    longitude: from.longitude + (to.longitude - from.longitude) * (fraction - sway),
  };
}

/** Returns the points that a phone would report during `itinerary`. */
export function createItineraryPoints(itinerary: Itinerary): LocationPoint[] {
  const points: LocationPoint[] = [];
  function addPoint(recordedAtMs: number, coordinate: Coordinate): void {
    const noise = {
      northMeters: 3 * Math.sin(points.length),
      eastMeters: 3 * Math.cos(points.length),
    };
    points.push({ ...offsetCoordinate(coordinate, noise), recordedAtMs, accuracyMeters: 12 });
  }

  for (const [index, { place, arrival, departure }] of itinerary.stops.entries()) {
    const departureMs = getItineraryTimeMs(itinerary, departure);
    const arrivalMs = getItineraryTimeMs(itinerary, arrival);
    for (let timeMs = arrivalMs; timeMs < departureMs; timeMs += STATIONARY_INTERVAL_MS) {
      addPoint(timeMs, place.coordinate);
    }
    addPoint(departureMs, place.coordinate);

    const nextStop = itinerary.stops[index + 1];
    if (nextStop === undefined) break;
    const legMs = getItineraryTimeMs(itinerary, nextStop.arrival) - departureMs;
    for (let elapsedMs = MOVING_INTERVAL_MS; elapsedMs < legMs; elapsedMs += MOVING_INTERVAL_MS) {
      const position = interpolateWalk(
        place.coordinate,
        nextStop.place.coordinate,
        elapsedMs / legMs,
      );
      addPoint(departureMs + elapsedMs, position);
    }
  }
  return points;
}
