import { lookUpNextPlace } from '../../src/core/places/lookUpNextPlace';
import { getSettings, updateSettings } from '../../src/core/settings/settings';
import { DAY_MS } from '../../src/core/time/durations';
import type { FakeServices } from '../fakes/createFakeServices';
import { createItineraryPoints, getItineraryTimeMs, type Itinerary } from './itinerary';
import { replayPoints } from './replayPoints';
import { createSampleHistory, createScriptedDay } from './sampleItineraries';
import { saveScriptedEntry } from './saveScriptedEntry';

const REPLAY_BATCH_SIZE = 200;

/** Passes `itinerary` through the real recording, naming and entry code. The clock follows it. */
export async function playItinerary(services: FakeServices, itinerary: Itinerary): Promise<void> {
  const { clock, placeNamer, locationTracker } = services;
  const { db } = services.database;
  for (const { place } of itinerary.stops) {
    const { coordinate, ...response } = place;
    placeNamer.addPlace(coordinate, response);
    locationTracker.setPosition(coordinate);
  }

  clock.setTimeZone(itinerary.timeZone);
  await replayPoints({ db, clock }, createItineraryPoints(itinerary), REPLAY_BATCH_SIZE);
  for (const entry of itinerary.stops.flatMap((stop) => stop.entries ?? [])) {
    await saveScriptedEntry(services, entry, getItineraryTimeMs(itinerary, entry.time));
  }

  // The app's queue waits a second between lookups, which a fake namer does not need.
  let outcome = 'answered';
  while (outcome === 'answered') outcome = await lookUpNextPlace({ db, clock, placeNamer });
}

/** Fills an empty journal with four years of trips and with `day`, up to 14:32. */
export async function loadSampleJournal(services: FakeServices, day: string): Promise<void> {
  const { db } = services.database;
  const { plus_owned } = await getSettings(db);
  await updateSettings(db, { plus_owned: 1 });
  for (const itinerary of [...createSampleHistory(day), createScriptedDay(day)]) {
    await playItinerary(services, itinerary);
  }
  await updateSettings(db, { plus_owned, last_backup_at: services.clock.getNowMs() - 9 * DAY_MS });
}
