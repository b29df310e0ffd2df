import { CACHE_DIRECTORY } from '../../src/core/files/paths';
import {
  PhotoLocationsWithheldError,
  type PhotoAccess,
  type PhotoLibrary,
} from '../../src/core/import/photos/photoLibrary';
import { getToday } from '../../src/core/time/clock';
import type { TimeInterval } from '../../src/core/time/days';
import type { FakeDependencies } from './fakeDependencies';
import { SAMPLE_ARTWORK } from './sampleArtwork';
import { createSamplePhotos, type FakePhoto } from './samplePhotos';

const PAGE_SIZE = 200;

export interface FakePhotoLibrary extends PhotoLibrary {
  /** Replaces the sample photos. */
  setPhotos(photos: readonly FakePhoto[]): void;
  /** Limited access shows the latest `selectedCount` photos, and `selectMorePhotos` adds the rest. */
  setAccess(access: PhotoAccess, selectedCount?: number): void;
  /** Makes `listPhotos` reject as Android does without its media location permission. */
  setLocationsWithheld(areWithheld: boolean): void;
}

function sortByTime(photos: readonly FakePhoto[]): FakePhoto[] {
  return [...photos].sort((first, second) => first.takenAtMs - second.takenAtMs);
}

function getArtworkPath(artwork: string): string {
  return `${CACHE_DIRECTORY}/photo-library/${artwork}.jpg`;
}

/** Photos with the same artwork share one file. `FakeImageProcessor` can make their copies fail. */
export function createFakePhotoLibrary({
  fileStore,
  clock,
}: Pick<FakeDependencies, 'fileStore' | 'clock'>): FakePhotoLibrary {
  let customPhotos: FakePhoto[] | null = null;
  let access: PhotoAccess = 'full';
  let selectedCount = Infinity;
  let areLocationsWithheld = false;
  /** The photos of the query whose pages are being read. */
  let queryPhotos: FakePhoto[] = [];
  const listeners = new Set<() => void>();

  async function startQuery(interval: TimeInterval | null): Promise<void> {
    for (const [artwork, { svg }] of Object.entries(SAMPLE_ARTWORK)) {
      const path = getArtworkPath(artwork);
      if (!(await fileStore.exists(path))) await fileStore.writeText(path, svg);
    }
    const photos = customPhotos ?? sortByTime(createSamplePhotos(getToday(clock)));
    const { startMs, endMs } = interval ?? { startMs: -Infinity, endMs: Infinity };
    queryPhotos = photos
      .slice(Math.max(0, photos.length - selectedCount))
      .filter(({ takenAtMs }) => takenAtMs >= startMs && takenAtMs < endMs);
  }

  return {
    requestAccess: async () => access,
    async listPhotos({ interval, cursor }) {
      if (areLocationsWithheld) throw new PhotoLocationsWithheldError();
      if (cursor === null) await startQuery(interval);
      const startIndex = Number(cursor ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      return {
        assets: queryPhotos.slice(startIndex, endIndex).map(({ artwork, ...photo }) => ({
          ...photo,
          uri: fileStore.getUri(getArtworkPath(artwork)),
        })),
        totalCount: queryPhotos.length,
        nextCursor: endIndex < queryPhotos.length ? String(endIndex) : null,
      };
    },
    async selectMorePhotos() {
      // As on iOS, the selection arrives after the call has resolved.
      setTimeout(() => {
        selectedCount = Infinity;
        listeners.forEach((listener) => listener());
      }, 0);
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setPhotos(photos) {
      customPhotos = sortByTime(photos);
    },
    setAccess(nextAccess, nextSelectedCount = Infinity) {
      access = nextAccess;
      selectedCount = nextSelectedCount;
    },
    setLocationsWithheld(areWithheld) {
      areLocationsWithheld = areWithheld;
    },
  };
}
