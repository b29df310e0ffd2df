import type { Coordinate } from '../../src/core/geo/coordinate';

function toE7({ latitude, longitude }: Coordinate) {
  return { latitudeE7: Math.round(latitude * 1e7), longitudeE7: Math.round(longitude * 1e7) };
}

function toTime(epochMs: number) {
  return new Date(epochMs).toISOString();
}

interface TestLocation {
  coordinate: Coordinate;
  epochMs: number;
  deviceTag?: number;
}

export function createRecordsFile(locations: TestLocation[]) {
  return JSON.stringify({
    locations: locations.map(({ coordinate, epochMs, deviceTag }) => ({
      ...toE7(coordinate),
      deviceTag,
      timestamp: toTime(epochMs),
    })),
  });
}

export interface TestVisit {
  coordinate: Coordinate;
  startMs: number;
  endMs: number;
  name?: string;
}

export function createSemanticFile(visits: TestVisit[]) {
  return JSON.stringify({
    timelineObjects: visits.map(({ coordinate, startMs, endMs, name }) => ({
      placeVisit: {
        location: { ...toE7(coordinate), name },
        duration: { startTimestamp: toTime(startMs), endTimestamp: toTime(endMs) },
      },
    })),
  });
}

/** An Android export in which a journey of two points leads to each visit. */
export function createTimelineFile(visits: (TestVisit & { utcOffsetMinutes?: number })[]) {
  return JSON.stringify({
    semanticSegments: visits.flatMap(({ coordinate, startMs, endMs, utcOffsetMinutes }) => {
      const location = { latLng: `${coordinate.latitude}°, ${coordinate.longitude}°` };
      return [
        {
          startTime: toTime(startMs - 60_000),
          endTime: toTime(startMs),
          activity: { start: location, end: location },
        },
        {
          startTime: toTime(startMs),
          endTime: toTime(endMs),
          startTimeTimezoneUtcOffsetMinutes: utcOffsetMinutes,
          visit: { topCandidate: { placeLocation: location } },
        },
      ];
    }),
  });
}
