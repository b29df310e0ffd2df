import type { PhotoLabeler } from '../../src/core/labels/photoLabeler';
import type { FakeDependencies } from './fakeDependencies';
import { readArtworkLabels } from './sampleArtwork';

export interface FakePhotoLabeler extends PhotoLabeler {
  setIsFailing(isFailing: boolean): void;
}

/** Reports the labels that a sample artwork states, and none for any other file. */
export function createFakePhotoLabeler({
  fileStore,
}: Pick<FakeDependencies, 'fileStore'>): FakePhotoLabeler {
  let isFailing = false;
  return {
    async labelPhoto(fileUri) {
      if (isFailing) throw new Error('Image labeling failed.');
      const content = new TextDecoder().decode(await fileStore.readBytes(fileUri));
      return readArtworkLabels(content).map((label, index) => ({
        label,
        confidence: 0.95 - index * 0.1,
      }));
    },
    setIsFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    },
  };
}
