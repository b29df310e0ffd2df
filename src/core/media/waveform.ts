export const STORED_WAVEFORM_LENGTH = 64;

const SILENCE_DECIBELS = -55;

/** Maps a meter reading in dBFS to a level from 0 to 1. */
export function toLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** Returns `length` levels with two decimals, each the mean of its share of `levels`. */
export function resampleWaveform(levels: readonly number[], length: number): number[] {
  return Array.from({ length }, (_, index) => {
    const startIndex = Math.floor((index * levels.length) / length);
    const endIndex = Math.max(startIndex + 1, Math.floor(((index + 1) * levels.length) / length));
    const total = levels.slice(startIndex, endIndex).reduce((sum, level) => sum + level, 0);
    return Math.round((total / (endIndex - startIndex)) * 100) / 100;
  });
}
