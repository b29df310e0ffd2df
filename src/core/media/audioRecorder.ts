export interface RecordingProgress {
  durationSeconds: number;
  /** Loudness from 0 to 1. */
  level: number;
}

export interface AudioRecording {
  /** A temporary file. Pass it to `FileStore.deleteTemporaryUri` after use. */
  uri: string;
  mimeType: string;
  durationSeconds: number;
  /** `interrupted`: by a call, by leaving the app, by a recorder error or by a crash. */
  endReason: 'stopped' | 'limit' | 'interrupted';
}

export interface RecordingSession {
  /** For `findRecording`. Unlike the URI, it is the same after an app update. */
  fileName: string;
  stop(): void;
  /** Resolves however the recording ends, to null when no playable file was written. */
  result: Promise<AudioRecording | null>;
}

export interface RecordingOptions {
  maxDurationSeconds: number;
  /** Called about ten times a second. */
  onProgress: (progress: RecordingProgress) => void;
}

export interface AudioRecorder {
  /** Resolves to true when the microphone may be used. */
  requestPermission(): Promise<boolean>;
  startRecording(options: RecordingOptions): Promise<RecordingSession>;
  /** Resolves to what a killed process had recorded, or to null when no audio remains. */
  findRecording(fileName: string): Promise<AudioRecording | null>;
  /** Writes a temporary MP4 copy of a recording and resolves to its URI. */
  createMp4(recordingUri: string): Promise<string>;
}
