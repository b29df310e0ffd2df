import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { createExpoImageProcessor } from './expoImageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const OUTPUT_URI = 'file:///cache/ImageManipulator/1.jpg';
const OPTIONS = { maxEdgePixels: 1600, quality: 0.8 };
const processor = createExpoImageProcessor();

function mockManipulator() {
  const image = {
    saveAsync: jest.fn().mockResolvedValue({ uri: OUTPUT_URI, width: 1600, height: 1200 }),
    release: jest.fn(),
  };
  const context = { renderAsync: jest.fn().mockResolvedValue(image), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { image, context };
}

function mockVideoPlayer() {
  const frame = { width: 800, height: 450, release: jest.fn() };
  const player = {
    status: 'loading',
    addListener: jest.fn(),
    // iOS answers with no thumbnails until the item has loaded.
    generateThumbnailsAsync: jest.fn(async (): Promise<object[]> =>
      player.status === 'readyToPlay' ? [frame] : [],
    ),
    release: jest.fn(),
  };
  function setStatus(status: string) {
    player.status = status;
    player.addListener.mock.calls[0][1]({ status, oldStatus: 'loading' });
  }
  jest.mocked(createVideoPlayer).mockReturnValue(player as never);
  return { player, frame, setStatus };
}

afterEach(() => jest.useRealTimers());

test('writes a JPEG within the maximum size', async () => {
  const { image } = mockManipulator();

  expect(await processor.createJpeg('ph://ED7AC36B/L0/001', OPTIONS)).toBe(OUTPUT_URI);
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('ph://ED7AC36B/L0/001', {
    maxWidth: 1600,
    maxHeight: 1600,
  });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the context when the image cannot be decoded', async () => {
  const { context } = mockManipulator();
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(processor.createJpeg('file:///1.heic', OPTIONS)).rejects.toThrow('Could not load');

  expect(context.release).toHaveBeenCalled();
});

test('releases the bitmap when it cannot be written', async () => {
  const { image } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(processor.createJpeg('file:///1.jpg', OPTIONS)).rejects.toThrow('No space');

  expect(image.release).toHaveBeenCalled();
});

test('takes the first frame after the video has loaded', async () => {
  mockManipulator();
  const { frame, setStatus } = mockVideoPlayer();

  const result = processor.createVideoFrameJpeg('file:///1.mov', OPTIONS);
  await Promise.resolve();
  setStatus('readyToPlay');

  expect(await result).toBe(OUTPUT_URI);
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(frame, expect.anything());
});

test('releases the player when the video cannot be loaded', async () => {
  const { player, setStatus } = mockVideoPlayer();

  const result = processor.createVideoFrameJpeg('file:///1.mov', OPTIONS);
  setStatus('error');

  await expect(result).rejects.toThrow('could not be loaded');
  expect(player.release).toHaveBeenCalled();
});

test('rejects when the video does not load within 10 seconds', async () => {
  jest.useFakeTimers();
  mockVideoPlayer();

  const result = processor.createVideoFrameJpeg('file:///1.mov', OPTIONS);
  jest.advanceTimersByTime(10_000);

  await expect(result).rejects.toThrow('did not load');
});
