import { IDLE_PLAYBACK_STATE, type AudioPlayer, type PlaybackState } from './audioPlayer';

interface PlaybackStore extends Pick<AudioPlayer, 'getState' | 'subscribe'> {
  updateState(changes: Partial<PlaybackState>): void;
}

/** The observable state of an `AudioPlayer`. */
export function createPlaybackStore(): PlaybackStore {
  const listeners = new Set<() => void>();
  let state = IDLE_PLAYBACK_STATE;
  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
  };
}
