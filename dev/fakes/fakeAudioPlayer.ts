import { IDLE_PLAYBACK_STATE, type AudioPlayer } from '../../src/core/media/audioPlayer';
import { createPlaybackStore } from '../../src/core/media/playbackStore';
import { readFakeRecordingSeconds } from './fakeAudioRecorder';
import type { FakeDependencies } from './fakeDependencies';

const TICK_INTERVAL_MS = 100;

/** Makes no sound. The position follows `clock`, and a missing file fails. */
export function createFakeAudioPlayer({
  fileStore,
  clock,
}: Pick<FakeDependencies, 'fileStore' | 'clock'>): AudioPlayer {
  const { getState, subscribe, updateState } = createPlaybackStore();
  let tickInterval: ReturnType<typeof setInterval> | undefined;

  function unload(): void {
    clearInterval(tickInterval);
    updateState(IDLE_PLAYBACK_STATE);
  }

  function load(uri: string): void {
    if (getState().uri === uri) return;
    unload();
    updateState({ uri });
  }

  function startTicking(durationSeconds: number): void {
    let lastTickMs = clock.getNowMs();
    clearInterval(tickInterval);
    tickInterval = setInterval(() => {
      const elapsedSeconds = (clock.getNowMs() - lastTickMs) / 1000;
      lastTickMs = clock.getNowMs();
      const positionSeconds = getState().positionSeconds + elapsedSeconds;
      if (positionSeconds >= durationSeconds) unload();
      else if (elapsedSeconds > 0) updateState({ positionSeconds });
    }, TICK_INTERVAL_MS);
  }

  return {
    getState,
    subscribe,
    unload,
    play(uri) {
      load(uri);
      updateState({ status: 'playing' });
      const isPlaying = (): boolean => getState().uri === uri && getState().status === 'playing';
      readFakeRecordingSeconds(fileStore, uri).then(
        (durationSeconds) => isPlaying() && startTicking(durationSeconds),
        () => isPlaying() && updateState({ status: 'failed' }),
      );
    },
    pause() {
      clearInterval(tickInterval);
      updateState({ status: 'paused' });
    },
    seek(uri, positionSeconds) {
      load(uri);
      updateState({ positionSeconds });
    },
  };
}
