import { offsetCoordinate, type Coordinate } from '../../src/core/geo/coordinate';
import { addDays } from '../../src/core/time/days';
import { MINUTE_MS } from '../../src/core/time/durations';
import { getTimeZoneAt, toEpochMs } from '../../src/core/time/timeZones';
import type { SampleArtworkName } from './sampleArtwork';

export interface FakePhoto {
  id: string;
  takenAtMs: number;
  coordinate: Coordinate | null;
  artwork: SampleArtworkName;
}

type Visit = [
  daysAgo: number,
  hour: number,
  latitude: number,
  longitude: number,
  artworks: SampleArtworkName[],
];

/** Three outings within the free 30 days, and two trips that need Plus. */
const VISITS: Visit[] = [
  [420, 10, 35.7148, 139.7967, ['town', 'flowers', 'pastries']],
  [419, 9, 35.5171, 138.7518, ['mountains', 'flowers']],
  [183, 11, 46.5763, 7.9904, ['mountains', 'dog', 'coffee']],
  [182, 15, 46.6863, 7.8632, ['town', 'pastries']],
  [26, 10, 39.6052, -9.0853, ['sunset', 'beach', 'dog']],
  [26, 14, 39.6012, -9.0712, ['coffee', 'pastries']],
  [25, 11, 39.3622, -9.1571, ['pastries', 'town', 'flowers']],
  [19, 9, 41.7286, -8.1626, ['dog', 'flowers', 'mountains']],
  [19, 13, 41.7631, -8.1942, ['dog', 'mountains']],
  [12, 11, 40.6413, -8.6537, ['coffee', 'town', 'pastries']],
  [12, 16, 40.6135, -8.7531, ['beach', 'dog', 'beach']],
  [12, 19, 40.6428, -8.7478, ['flowers', 'sunset']],
];

/** A small library dated relative to `today`. Three of its photos have no location. */
export function createSamplePhotos(today: string): FakePhoto[] {
  const photos = VISITS.flatMap(([daysAgo, hour, latitude, longitude, artworks], visitIndex) => {
    const center = { latitude, longitude };
    const startMs = toEpochMs(addDays(today, -daysAgo), hour * 60, getTimeZoneAt(center));
    return artworks.map((artwork, index) => ({
      id: `SAMPLE-${visitIndex}-${index}/L0/001`,
      takenAtMs: startMs + (7 + index * 19) * MINUTE_MS,
      coordinate: offsetCoordinate(center, { northMeters: index * 25 }),
      artwork,
    }));
  });
  const photosWithoutLocation = photos
    .slice(-3)
    .map((photo) => ({ ...photo, id: `SHARED-${photo.id}`, coordinate: null }));
  return [...photos, ...photosWithoutLocation];
}
