import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { createExpoAudioPlayer } from './expoAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const FIRST_URI = 'file:///journal/media/first.m4a';
const SECOND_URI = 'file:///journal/media/second.m4a';
const PLAYING_STATUS = {
  isLoaded: true,
  isBuffering: false,
  playing: true,
  didJustFinish: false,
  currentTime: 0,
  error: null,
};

function mockNativePlayer() {
  const player = {
    isLoaded: false,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => undefined),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    emitStatus(status: Partial<AudioStatus>) {
      player.isLoaded = status.isLoaded ?? true;
      player.addListener.mock.calls[0]![1]({ ...PLAYING_STATUS, ...status });
    },
  };
  jest.mocked(createAudioPlayer).mockReturnValueOnce(player as never);
  return player;
}

async function startPlayback() {
  const nativePlayer = mockNativePlayer();
  const player = createExpoAudioPlayer();
  player.play(FIRST_URI);
  await waitFor(() => expect(nativePlayer.play).toHaveBeenCalled());
  return { player, nativePlayer };
}

test('plays while the phone is in silent mode', async () => {
  await startPlayback();

  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
});

test('follows the position', async () => {
  const { player, nativePlayer } = await startPlayback();

  nativePlayer.emitStatus({ currentTime: 3.2 });

  expect(player.getState()).toEqual({ uri: FIRST_URI, status: 'playing', positionSeconds: 3.2 });
});

test('reports a pause by the system', async () => {
  const { player, nativePlayer } = await startPlayback();

  nativePlayer.emitStatus({ playing: false, currentTime: 3 });

  expect(player.getState().status).toBe('paused');
});

test('stops the first recording when a second starts', async () => {
  const { player, nativePlayer } = await startPlayback();
  mockNativePlayer();

  player.play(SECOND_URI);

  expect(nativePlayer.pause).toHaveBeenCalled();
  expect(player.getState().uri).toBe(SECOND_URI);
});

test('unloads at the end', async () => {
  const { player, nativePlayer } = await startPlayback();

  nativePlayer.emitStatus({ playing: false, didJustFinish: true });

  expect(player.getState().uri).toBeNull();
  expect(nativePlayer.release).toHaveBeenCalled();
});

test('reports a file that cannot be decoded', async () => {
  const { player, nativePlayer } = await startPlayback();

  nativePlayer.emitStatus({ isLoaded: false, playing: false, error: 'Source error' });

  expect(player.getState()).toMatchObject({ uri: FIRST_URI, status: 'failed' });
});

test('delays a seek until the file has loaded', () => {
  const nativePlayer = mockNativePlayer();
  createExpoAudioPlayer().seek(FIRST_URI, 6);
  expect(nativePlayer.seekTo).not.toHaveBeenCalled();

  nativePlayer.emitStatus({ playing: false });

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(6, 0, 0);
});
