import { addDays, type TimeInterval } from '../time/days';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { toEpochMs } from '../time/timeZones';
import type { Stop } from './stop';

const SUGGESTED_DURATION_MS = HOUR_MS;

interface SuggestionRequest {
  day: string;
  /** The stops that cover part of `day`, in arrival order. */
  stops: Stop[];
  timeZone: string;
  nowMs: number;
}

function getDurationMs({ startMs, endMs }: TimeInterval): number {
  return endMs - startMs;
}

/** Returns the past parts of the day that no stop covers, in whole minutes. */
function listFreeIntervals(stops: Stop[], dayInterval: TimeInterval): TimeInterval[] {
  const starts = [dayInterval.startMs, ...stops.map((stop) => stop.departure?.epochMs ?? Infinity)];
  return starts
    .map((startMs, index) => {
      const endMs = Math.min(stops[index]?.arrival.epochMs ?? Infinity, dayInterval.endMs);
      return {
        startMs: Math.ceil(startMs / MINUTE_MS) * MINUTE_MS,
        endMs: Math.floor(endMs / MINUTE_MS) * MINUTE_MS,
      };
    })
    .filter((interval) => getDurationMs(interval) > 0);
}

/** Returns up to an hour in the middle of the longest free part of the day, or of a full day. */
export function suggestPastStopTimes(request: SuggestionRequest): TimeInterval {
  const { day, stops, timeZone, nowMs } = request;
  const dayInterval = {
    startMs: toEpochMs(day, 0, timeZone),
    endMs: Math.min(toEpochMs(addDays(day, 1), 0, timeZone), nowMs),
  };
  const [longest = dayInterval] = listFreeIntervals(stops, dayInterval).sort(
    (first, second) => getDurationMs(second) - getDurationMs(first),
  );
  if (getDurationMs(longest) <= SUGGESTED_DURATION_MS) return longest;

  const marginMs = (getDurationMs(longest) - SUGGESTED_DURATION_MS) / 2;
  const startMs = longest.startMs + Math.floor(marginMs / MINUTE_MS) * MINUTE_MS;
  return { startMs, endMs: startMs + SUGGESTED_DURATION_MS };
}
