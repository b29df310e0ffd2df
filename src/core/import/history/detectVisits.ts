import { createImportDetector } from '../../detection/importDetector';
import type { ClosedStop } from '../../detection/observation';
import { MAX_ACCURACY_METERS } from '../../detection/thresholds';
import type { TimeInterval } from '../../time/days';
import { DAY_MS } from '../../time/durations';
import { VISIT_RANKS, type HistoryVisit } from './historyFile';
import { E7_SCALE } from './parsers/values';
import type { StagingDatabase } from './StagingDatabase';

function toVisit(stop: ClosedStop): HistoryVisit {
  return {
    coordinate: stop.coordinate,
    startMs: stop.arrivedAtMs,
    endMs: stop.departedAtMs,
    radiusMeters: stop.radiusMeters,
    rank: VISIT_RANKS.detected,
    name: null,
    timeZone: null,
    utcOffsetMinutes: null,
  };
}

/** Returns the tag of the device with the most points in `day`, and marks the others inaccurate. */
async function selectMainDevice(
  staging: StagingDatabase,
  day: TimeInterval,
): Promise<number | null> {
  const [mainDeviceTag = null, ...otherDeviceTags] = await staging.listDeviceTags(day);
  for (const deviceTag of otherDeviceTags) await staging.markDeviceInaccurate(deviceTag, day);
  return mainDeviceTag;
}

interface DetectionOptions {
  /** The files whose points are used. */
  fileIndexes: ReadonlySet<number>;
  stopMinutes: number;
  onPage(pointCount: number): Promise<void>;
}

/**
 * Runs the app's detector over the staged points and stages its stops. An export interleaves all
 * devices of an account, so each UTC day follows only the device with the most points.
 */
export async function detectVisits(
  staging: StagingDatabase,
  options: DetectionOptions,
): Promise<void> {
  const detector = createImportDetector(options.stopMinutes);
  let dayEndMs = 0;
  let dayDeviceTag: number | null = null;

  for await (const page of staging.readPoints(0)) {
    const stops: ClosedStop[] = [];
    for (const point of page) {
      const [recordedAtMs, latitudeE7, longitudeE7, accuracyMeters, deviceTag, fileIndex] = point;
      if (!options.fileIndexes.has(fileIndex)) continue;
      if (accuracyMeters !== null && accuracyMeters > MAX_ACCURACY_METERS) continue;
      if (deviceTag !== null && recordedAtMs >= dayEndMs) {
        const startMs = recordedAtMs - (recordedAtMs % DAY_MS);
        dayEndMs = startMs + DAY_MS;
        dayDeviceTag = await selectMainDevice(staging, { startMs, endMs: dayEndMs });
      }
      if (deviceTag !== null && deviceTag !== dayDeviceTag) continue;

      const latitude = latitudeE7 / E7_SCALE;
      const longitude = longitudeE7 / E7_SCALE;
      stops.push(...detector.addPoint({ recordedAtMs, latitude, longitude, accuracyMeters }));
    }
    await staging.insertVisits(stops.map(toVisit), null);
    await options.onPage(page.length);
  }
  await staging.insertVisits(detector.finish().map(toVisit), null);
}
