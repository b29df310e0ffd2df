import type { Db } from '../database/database';
import type { Entry } from '../entries/entry';
import { listEntries } from '../entries/entryQueries';
import { countVisits } from '../places/countVisits';
import { loadDayRoute, type DayRoute } from '../routes/loadDayRoute';
import type { Stop } from '../stops/stop';

export interface CurrentStop {
  stop: Stop;
  /** Includes this visit. */
  visitCount: number;
}

export interface LogDay {
  route: DayRoute;
  /** The entries whose moment falls on the day, oldest first, with or without a stop. */
  entries: Entry[];
  /** The open stop, if it covers the day. */
  currentStop: CurrentStop | null;
}

/** Loads everything that Log shows for `day`, in at most four statements. */
export async function loadLogDay(db: Db, day: string): Promise<LogDay> {
  const route = await loadDayRoute(db, day);
  const entries = await listEntries(db, (eb) => eb('entries.day', '=', day));
  const stop = route.stops.find(({ departure }) => departure === null);
  const currentStop = stop ? { stop, visitCount: await countVisits(db, stop.placeId) } : null;
  return { route, entries, currentStop };
}
