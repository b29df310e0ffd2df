import type { MediaPicker, MediaPickerResult, PickedMedia } from '../../src/core/media/mediaPicker';
import type { FakeDependencies } from './fakeDependencies';
import { SAMPLE_ARTWORK, type SampleArtworkName } from './sampleArtwork';
import { writeTemporaryFile } from './temporaryFile';

interface FakeSelection {
  artworks: SampleArtworkName[];
  /** Applies to a video. */
  durationSeconds?: number;
}

type FakeResult = FakeSelection | Exclude<MediaPickerResult['status'], 'picked'> | Error;

export interface FakeMediaPicker extends MediaPicker {
  /** Without it, the picker returns the next sample artworks: three from the library, else one. */
  setNextResult(result: FakeResult): void;
}

const ARTWORK_NAMES = Object.keys(SAMPLE_ARTWORK) as SampleArtworkName[];
const DEFAULT_VIDEO_SECONDS = 24;

export function createFakeMediaPicker({
  fileStore,
}: Pick<FakeDependencies, 'fileStore'>): FakeMediaPicker {
  let nextResult: FakeResult | null = null;
  let nextArtworkIndex = 0;

  function selectNextArtworks(count: number): FakeSelection {
    const artworks = [...ARTWORK_NAMES, ...ARTWORK_NAMES].slice(
      nextArtworkIndex,
      nextArtworkIndex + count,
    );
    nextArtworkIndex = (nextArtworkIndex + count) % ARTWORK_NAMES.length;
    return { artworks };
  }

  async function pickMedia(
    type: 'photo' | 'video',
    defaultCount: number,
  ): Promise<MediaPickerResult> {
    const result = nextResult ?? selectNextArtworks(defaultCount);
    nextResult = null;
    if (typeof result === 'string') return { status: result };
    if (!('artworks' in result)) throw result;

    const isVideo = type === 'video';
    const writeArtwork = async (name: SampleArtworkName): Promise<PickedMedia> => ({
      uri: await writeTemporaryFile(fileStore, isVideo ? 'mp4' : 'jpg', SAMPLE_ARTWORK[name].svg),
      mimeType: isVideo ? 'video/mp4' : 'image/jpeg',
      durationSeconds: isVideo ? (result.durationSeconds ?? DEFAULT_VIDEO_SECONDS) : null,
    });
    return { status: 'picked', media: await Promise.all(result.artworks.map(writeArtwork)) };
  }

  return {
    pickPhotos: ({ source, maxCount }) =>
      pickMedia('photo', source === 'camera' ? 1 : Math.min(3, maxCount)),
    pickVideo: () => pickMedia('video', 1),
    async findCameraMedia({ type }) {
      const result = await pickMedia(type, 1);
      return result.status === 'picked' ? (result.media[0] ?? null) : null;
    },
    setNextResult(result) {
      nextResult = result;
    },
  };
}
