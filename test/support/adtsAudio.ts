/** One ADTS frame of silence: AAC-LC, 44,100 Hz, mono. */
const SILENT_FRAME = Buffer.from('fff15040017ffc01182007', 'hex');

export const ADTS_FRAME_SECONDS = 1024 / 44_100;

export function createAdtsBytes(frameCount: number) {
  return Uint8Array.from(Buffer.concat(Array(frameCount).fill(SILENT_FRAME)));
}
