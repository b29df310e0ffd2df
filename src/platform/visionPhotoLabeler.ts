import { requireNativeModule } from 'expo';
import type { PhotoLabel, PhotoLabeler } from '../core/labels/photoLabeler';

/** Declared in modules/image-classifier. */
interface ImageClassifierModule {
  classifyAsync(fileUri: string, minConfidence: number): Promise<PhotoLabel[]>;
}

/** Vision scores all of its 1,300 classes for every image, most of them near 0. */
const MIN_CONFIDENCE = 0.3;

/** iOS only. */
export function createVisionPhotoLabeler(): PhotoLabeler {
  return {
    labelPhoto: async (fileUri) =>
      requireNativeModule<ImageClassifierModule>('ImageClassifier').classifyAsync(
        fileUri,
        MIN_CONFIDENCE,
      ),
  };
}
