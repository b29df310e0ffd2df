import type { ImageProcessor } from '../../src/core/media/imageProcessor';
import type { FakeDependencies } from './fakeDependencies';
import { writeTemporaryFile } from './temporaryFile';

export interface FakeImageProcessor extends ImageProcessor {
  /** Calls whose source URI satisfies `shouldFail` reject. */
  setFailureCondition(shouldFail: (sourceUri: string) => boolean): void;
}

/** Copies the source unchanged. A fake video is an SVG image, so it is its own first frame. */
export function createFakeImageProcessor({
  fileStore,
}: Pick<FakeDependencies, 'fileStore'>): FakeImageProcessor {
  let shouldFail: (sourceUri: string) => boolean = () => false;

  async function copyImage(sourceUri: string): Promise<string> {
    if (shouldFail(sourceUri)) throw new Error('The image at sourceUri could not be decoded.');
    return writeTemporaryFile(fileStore, 'jpg', await fileStore.readBytes(sourceUri));
  }

  return {
    createJpeg: copyImage,
    createVideoFrameJpeg: copyImage,
    setFailureCondition(condition) {
      shouldFail = condition;
    },
  };
}
