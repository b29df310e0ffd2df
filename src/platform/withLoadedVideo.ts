import { createVideoPlayer, type VideoPlayer } from 'expo-video';

const VIDEO_LOAD_TIMEOUT_MS = 10_000;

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

/** Until a video is loaded, its player has no duration, and on iOS generates no thumbnails. */
export async function withLoadedVideo<Result>(
  videoUri: string,
  read: (player: VideoPlayer) => Result | Promise<Result>,
): Promise<Result> {
  const player = createVideoPlayer(videoUri);
  try {
    await waitUntilLoaded(player);
    return await read(player);
  } finally {
    player.release();
  }
}
