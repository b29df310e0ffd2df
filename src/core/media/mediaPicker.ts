export type MediaSource = 'camera' | 'library';

export interface PickedMedia {
  /** A temporary file. Pass it to `FileStore.deleteTemporaryUri` after use. */
  uri: string;
  mimeType: string | null;
  /** Null for a photo, and for a video whose duration the OS does not report. */
  durationSeconds: number | null;
}

export type MediaPickerResult =
  | { status: 'picked'; media: PickedMedia[] }
  | { status: 'cancelled' | 'permission_denied' | 'camera_unavailable' };

export interface MediaPicker {
  /** The camera returns one photo. */
  pickPhotos(options: { source: MediaSource; maxCount: number }): Promise<MediaPickerResult>;
  /** Only the camera applies `maxDurationSeconds`, and not on every phone. */
  pickVideo(options: {
    source: MediaSource;
    maxDurationSeconds: number;
  }): Promise<MediaPickerResult>;
}
