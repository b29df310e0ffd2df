import ImageLabeling from '@react-native-ml-kit/image-labeling';
import type { PhotoLabeler } from '../core/labels/photoLabeler';

/** Android only. The model is bundled, and the library drops labels under a confidence of 0.5. */
export function createMlKitPhotoLabeler(): PhotoLabeler {
  return {
    async labelPhoto(fileUri) {
      // The library downloads an HTTP URL.
      if (!fileUri.startsWith('file://')) throw new Error('fileUri must have the file scheme.');
      const labels = await ImageLabeling.label(fileUri);
      return labels.map(({ text, confidence }) => ({ label: text, confidence }));
    },
  };
}
