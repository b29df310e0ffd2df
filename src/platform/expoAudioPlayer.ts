import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer as NativePlayer,
  type AudioStatus,
} from 'expo-audio';
import { IDLE_PLAYBACK_STATE, type AudioPlayer } from '../core/media/audioPlayer';
import { createPlaybackStore } from '../core/media/playbackStore';

const UPDATE_INTERVAL_MS = 100;

export function createExpoAudioPlayer(): AudioPlayer {
  const { getState, subscribe, updateState } = createPlaybackStore();
  let loaded: { player: NativePlayer; subscription: { remove(): void } } | null = null;
  /** A position that was chosen before the file had loaded. */
  let pendingSeekSeconds: number | null = null;

  function unload(): void {
    if (loaded === null) return;
    loaded.subscription.remove();
    loaded.player.pause();
    loaded.player.remove();
    loaded.player.release();
    loaded = null;
    pendingSeekSeconds = null;
    updateState(IDLE_PLAYBACK_STATE);
  }

  function reportFailure(uri: string): void {
    if (getState().uri !== uri) return;
    unload();
    updateState({ uri, status: 'failed' });
  }

  function seekLoadedPlayer(player: NativePlayer, uri: string, positionSeconds: number): void {
    pendingSeekSeconds = null;
    player.seekTo(positionSeconds, 0, 0).catch(() => reportFailure(uri));
  }

  function handleStatus(player: NativePlayer, uri: string, status: AudioStatus): void {
    if (status.error) return reportFailure(uri);
    if (status.didJustFinish) return unload();
    if (!status.isLoaded || status.isBuffering) return;
    if (pendingSeekSeconds !== null) return seekLoadedPlayer(player, uri, pendingSeekSeconds);
    updateState({
      status: status.playing ? 'playing' : 'paused',
      positionSeconds: status.currentTime,
    });
  }

  function loadPlayer(uri: string): NativePlayer {
    if (loaded !== null && getState().uri === uri) return loaded.player;
    unload();
    const player = createAudioPlayer({ uri }, { updateInterval: UPDATE_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      handleStatus(player, uri, status),
    );
    loaded = { player, subscription };
    updateState({ ...IDLE_PLAYBACK_STATE, uri });
    return player;
  }

  async function startPlayback(uri: string): Promise<void> {
    const player = loadPlayer(uri);
    updateState({ status: 'playing' });
    await setAudioModeAsync({ playsInSilentMode: true });
    if (loaded?.player === player) player.play();
  }

  return {
    getState,
    subscribe,
    unload,
    play(uri) {
      startPlayback(uri).catch(() => {
        unload();
        updateState({ uri, status: 'failed' });
      });
    },
    pause() {
      if (loaded === null) return;
      loaded.player.pause();
      updateState({ status: 'paused' });
    },
    seek(uri, positionSeconds) {
      const player = loadPlayer(uri);
      updateState({ positionSeconds });
      if (player.isLoaded) seekLoadedPlayer(player, uri, positionSeconds);
      else pendingSeekSeconds = positionSeconds;
    },
  };
}
