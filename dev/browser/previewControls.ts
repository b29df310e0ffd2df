import { router } from 'expo-router';
import type { Db } from '../../src/core/database/database';
import { CACHE_DIRECTORY, JOURNAL_DIRECTORY } from '../../src/core/files/paths';
import { updateSettings } from '../../src/core/settings/settings';
import { getToday } from '../../src/core/time/clock';
import { addDays } from '../../src/core/time/days';
import { DAY_MS } from '../../src/core/time/durations';
import { getTimeZoneAt } from '../../src/core/time/timeZones';
import { refreshStops } from '../../src/core/tracking/recordPoints';
import { fakeMap } from '../fakes/FakeMapView';
import { parsePointsCsv } from '../scenarios/parsePointsCsv';
import { loadSampleJournal, playItinerary } from '../scenarios/playItinerary';
import { replayPoints } from '../scenarios/replayPoints';
import { createScriptedDay } from '../scenarios/sampleItineraries';
import type { PreviewServices } from './createPreviewServices';
import { clearPreviewState, savePreviewState } from './previewState';

/** What the control panel and the browser tests can do to the simulated phone. */
export interface PreviewControls {
  services: PreviewServices;
  db: Db;
  fakeMap: typeof fakeMap;
  router: typeof router;
  /** Completes Onboarding with location allowed at all times. */
  skipOnboarding(): Promise<void>;
  /** Plays today in an empty journal, and otherwise tomorrow. */
  playScriptedDay(): Promise<void>;
  /** Requires an empty journal. */
  loadSampleJournal(): Promise<void>;
  /** Replays a `.points.csv` trace, moved by whole days to follow the clock. */
  replayTrace(csvText: string): Promise<void>;
  advanceClock(durationMs: number): Promise<void>;
  setOnline(isOnline: boolean): void;
  setPlusOwned(isOwned: boolean): Promise<void>;
  /** Simulates leaving the app and returning to it. */
  reopenApp(): void;
  /** Removes everything. The page must then be reloaded. */
  eraseInstall(): Promise<void>;
}

declare global {
  interface Window {
    /** Set once the app in this window has started. */
    preview: PreviewControls;
  }
}

/** react-native-web derives `AppState` from the visibility of the document. */
function reopenApp(): void {
  for (const value of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }
  Reflect.deleteProperty(document, 'visibilityState');
}

export function createPreviewControls(services: PreviewServices): PreviewControls {
  const { clock, database, fileStore, permissions, placeNamer, purchaseGate, sqlite } = services;
  const { db } = database;

  async function skipOnboarding(): Promise<void> {
    permissions.setLocationPermission({ access: 'always' });
    await updateSettings(db, { onboarded: 1 });
  }

  async function finishClockChange(): Promise<void> {
    await refreshStops({ db, clock });
    savePreviewState({
      clockOffsetMs: clock.getNowMs() - Date.now(),
      timeZone: clock.getTimeZone(),
    });
    await sqlite.saveAll();
  }

  async function runScenario(play: () => Promise<void>): Promise<void> {
    await play();
    await skipOnboarding();
    await finishClockChange();
  }

  return {
    services,
    db,
    fakeMap,
    router,
    skipOnboarding,
    reopenApp,
    loadSampleJournal: () => runScenario(() => loadSampleJournal(services, getToday(clock))),
    playScriptedDay: () =>
      runScenario(async () => {
        const point = await db.selectFrom('points').select('day').limit(1).executeTakeFirst();
        const day = addDays(getToday(clock), point === undefined ? 0 : 1);
        await playItinerary(services, createScriptedDay(day));
      }),
    replayTrace: (csvText) =>
      runScenario(async () => {
        const points = parsePointsCsv(csvText);
        const [firstPoint] = points;
        if (firstPoint === undefined) throw new Error('The trace has no points.');
        const shiftMs = Math.ceil((clock.getNowMs() - firstPoint.recordedAtMs) / DAY_MS) * DAY_MS;
        clock.setTimeZone(getTimeZoneAt(firstPoint));
        services.locationTracker.setPosition(null);
        // The fake would name every stop after its café in Porto. These show coordinates instead.
        for (const point of points) placeNamer.addPlace(point, {});
        await replayPoints(
          { db, clock },
          points.map((point) => ({ ...point, recordedAtMs: point.recordedAtMs + shiftMs })),
        );
      }),
    async advanceClock(durationMs) {
      clock.advanceBy(durationMs);
      await finishClockChange();
      reopenApp();
    },
    setOnline(isOnline) {
      placeNamer.setMode(isOnline ? 'online' : 'offline');
      savePreviewState({ isOnline });
    },
    async setPlusOwned(isOwned) {
      purchaseGate.setOwned(isOwned);
      await updateSettings(db, { plus_owned: isOwned ? 1 : 0 });
    },
    eraseInstall: () =>
      database.runWhileClosed(async () => {
        await fileStore.delete(JOURNAL_DIRECTORY);
        await fileStore.delete(CACHE_DIRECTORY);
        clearPreviewState();
      }),
  };
}
