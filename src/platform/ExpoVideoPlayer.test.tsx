import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { ExpoVideoPlayer } from './ExpoVideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

async function renderPlayer() {
  const player = {
    play: jest.fn(),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  jest.mocked(useVideoPlayer).mockImplementation((_source, setUp) => {
    setUp?.(player as never);
    return player as never;
  });
  const onError = jest.fn();
  await render(<ExpoVideoPlayer uri="file:///journal/media/clip.mov" onError={onError} />);
  return { player, onError, emitStatusChange: player.addListener.mock.calls[0]![1] };
}

test('starts playing when it mounts', async () => {
  const { player } = await renderPlayer();

  expect(player.play).toHaveBeenCalled();
});

test.each([
  [{ status: 'error', oldStatus: 'loading', error: { message: 'Source error' } }, 1],
  [{ status: 'readyToPlay', oldStatus: 'loading' }, 0],
])('the status change %j calls onError %s times', async (payload, callCount) => {
  const { onError, emitStatusChange } = await renderPlayer();

  emitStatusChange(payload);

  expect(onError).toHaveBeenCalledTimes(callCount);
});
