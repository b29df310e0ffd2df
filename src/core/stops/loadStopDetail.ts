import type { Db } from '../database/database';
import type { Entry } from '../entries/entry';
import { listEntriesByStop } from '../entries/entryQueries';
import { countVisits } from '../places/countVisits';
import { listKnownPlaces, type KnownPlace } from '../places/knownPlaces';
import { findAdjacentStops, type AdjacentStops } from './adjacentStops';
import type { Stop } from './stop';
import { findStop } from './stopQueries';

export interface StopDetail extends AdjacentStops {
  stop: Stop;
  entries: Entry[];
  /** The number of stops at the same place, including this one. */
  visitCount: number;
  knownPlaces: KnownPlace[];
}

/** Runs seven statements, whatever the number of entries and visits. */
export async function loadStopDetail(db: Db, stopId: string): Promise<StopDetail | null> {
  const stop = await findStop(db, stopId);
  if (stop === null) return null;
  return {
    stop,
    entries: await listEntriesByStop(db, stopId),
    visitCount: await countVisits(db, stop.placeId),
    knownPlaces: await listKnownPlaces(db, stop.coordinate, stop.placeId),
    ...(await findAdjacentStops(db, stop)),
  };
}
