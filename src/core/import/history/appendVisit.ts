import type { HistoryVisit } from './historyFile';

function hasEqualCoordinate(first: HistoryVisit, second: HistoryVisit): boolean {
  return (
    first.coordinate.latitude === second.coordinate.latitude &&
    first.coordinate.longitude === second.coordinate.longitude
  );
}

/**
 * Adds `visit` to `timeline` so that no two visits overlap. Visits must arrive by start, then end.
 * A lower rank displaces a higher one. Within a rank, the later visit starts when the earlier ends.
 */
export function appendVisit(timeline: HistoryVisit[], visit: HistoryVisit): void {
  let last = timeline.at(-1);
  while (last !== undefined && last.endMs > visit.startMs && last.rank > visit.rank) {
    timeline.pop();
    last = timeline.at(-1);
  }

  if (last === undefined) {
    timeline.push(visit);
    return;
  }
  const isOverlapping = last.endMs > visit.startMs;
  const hasEqualTimes = last.startMs === visit.startMs && last.endMs === visit.endMs;
  const isRepeat = hasEqualCoordinate(last, visit) && (isOverlapping || hasEqualTimes);
  if (isRepeat && last.rank === visit.rank) {
    last.endMs = Math.max(last.endMs, visit.endMs);
    last.name ??= visit.name;
  } else if (!isOverlapping) {
    timeline.push(visit);
  } else if (last.rank === visit.rank && visit.endMs > last.endMs) {
    timeline.push({ ...visit, startMs: last.endMs });
  }
}
