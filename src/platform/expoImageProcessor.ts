import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { VideoThumbnail } from 'expo-video';
import type { ImageProcessor, JpegOptions } from '../core/media/imageProcessor';
import { withLoadedVideo } from './withLoadedVideo';

/** Releases each native bitmap at once, since the garbage collector does not see its size. */
async function createJpeg(
  source: string | VideoThumbnail,
  { maxEdgePixels, quality }: JpegOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(source, {
    maxWidth: maxEdgePixels,
    maxHeight: maxEdgePixels,
  });
  try {
    const image = await context.renderAsync();
    try {
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
    } finally {
      image.release();
    }
  } finally {
    context.release();
  }
}

function createVideoFrameJpeg(videoUri: string, options: JpegOptions): Promise<string> {
  return withLoadedVideo(videoUri, async (player) => {
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: options.maxEdgePixels,
      maxHeight: options.maxEdgePixels,
    });
    if (frame === undefined) throw new Error('The video has no frame at time 0.');
    try {
      return await createJpeg(frame, options);
    } finally {
      frame.release();
    }
  });
}

export function createExpoImageProcessor(): ImageProcessor {
  return { createJpeg, createVideoFrameJpeg };
}
