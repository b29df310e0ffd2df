export interface PlaybackState {
  /** The loaded recording, or null when there is none. */
  uri: string | null;
  status: 'playing' | 'paused' | 'failed';
  positionSeconds: number;
}

export const IDLE_PLAYBACK_STATE: PlaybackState = {
  uri: null,
  status: 'paused',
  positionSeconds: 0,
};

/** Holds one recording, so loading another one stops the first. It unloads at the end. */
export interface AudioPlayer {
  /** Resumes `uri` if it is loaded, and else starts it. An error sets the status to 'failed'. */
  play(uri: string): void;
  pause(): void;
  /** Loads `uri` paused if it is not loaded. */
  seek(uri: string, positionSeconds: number): void;
  unload(): void;
  /** Returns the same object until the state changes. */
  getState(): PlaybackState;
  subscribe(listener: () => void): () => void;
}
