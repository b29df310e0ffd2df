export type MediaSource = 'camera' | 'library';

export interface PickedMedia {
  /** A temporary file. Pass it to `FileStore.deleteTemporaryUri` after use. */
  uri: string;
  mimeType: string | null;
  /** Null for a photo, and for a video whose duration the OS does not report. */
  durationSeconds: number | null;
}

export interface CameraCapture {
  type: 'photo' | 'video';
  startedAtMs: number;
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
  /** Resolves to what the camera wrote for a process that was killed meanwhile, or to null. */
  findCameraMedia(capture: CameraCapture): Promise<PickedMedia | null>;
}
