export interface JpegOptions {
  /** The long edge is scaled down to this size, and never up. */
  maxEdgePixels: number;
  /** From 0 to 1. */
  quality: number;
}

/** Each method returns the URI of a temporary file, which the caller deletes. */
export interface ImageProcessor {
  /** Writes an upright JPEG without metadata. `sourceUri` can be a file or a photo library URI. */
  createJpeg(sourceUri: string, options: JpegOptions): Promise<string>;
  createVideoFrameJpeg(videoUri: string, options: JpegOptions): Promise<string>;
}
