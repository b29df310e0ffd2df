export const MAX_SCALE = 5;
export const DOUBLE_TAP_SCALE = 2.5;

export interface Size {
  width: number;
  height: number;
}

/** Returns the size at which an image of `aspectRatio` fits inside `viewport`. */
export function getFittedSize(aspectRatio: number, viewport: Size): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Limits an offset along one axis, so that no gap opens between the photo and the screen edge. */
export function clampOffset(offset: number, scaledLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (scaledLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Returns the offset that keeps the point at `focalOffset` from the centre still while scaling. */
export function getOffsetAfterZoom(
  offset: number,
  focalOffset: number,
  scaleChange: number,
): number {
  'worklet';
  return focalOffset - (focalOffset - offset) * scaleChange;
}
