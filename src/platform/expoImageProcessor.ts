import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import type { ImageProcessor, JpegOptions } from '../core/media/imageProcessor';

const VIDEO_LOAD_TIMEOUT_MS = 10_000;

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

/** Until the video is loaded, iOS generates no thumbnails. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  if (player.status === 'readyToPlay') return Promise.resolve();
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`The video did not load within ${VIDEO_LOAD_TIMEOUT_MS} ms.`)),
      VIDEO_LOAD_TIMEOUT_MS,
    );
    player.addListener('statusChange', ({ status }) => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timeout);
      if (status === 'readyToPlay') resolve();
      else reject(new Error('The video could not be loaded.'));
    });
  });
}

async function createVideoFrameJpeg(videoUri: string, options: JpegOptions): Promise<string> {
  const player = createVideoPlayer(videoUri);
  try {
    await waitUntilLoaded(player);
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
  } finally {
    player.release();
  }
}

export function createExpoImageProcessor(): ImageProcessor {
  return { createJpeg, createVideoFrameJpeg };
}
