/** `0:10`, `12:05`. A fraction of a second is dropped. */
export function formatMediaTime(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** The length of a recording, to the nearest second and never `0:00`. */
export function formatMediaDuration(durationSeconds: number): string {
  return formatMediaTime(Math.max(1, Math.round(durationSeconds)));
}
