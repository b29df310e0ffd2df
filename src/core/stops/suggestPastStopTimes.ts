import type { TimeInterval } from '../time/days';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { toEpochMs } from '../time/timeZones';
import type { Stop } from './stop';

const SUGGESTED_DURATION_MS = HOUR_MS;
const DAYTIME_START_HOUR = 8;
const DAYTIME_END_HOUR = 22;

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

/** Returns the longest part of `bounds` that no stop covers, in whole minutes. */
function findLongestGap(stops: Stop[], bounds: TimeInterval): TimeInterval | undefined {
  const gapStarts = [-Infinity, ...stops.map((stop) => stop.departure?.epochMs ?? Infinity)];
  return gapStarts
    .map((gapStartMs, index) => {
      const startMs = Math.max(gapStartMs, bounds.startMs);
      const endMs = Math.min(stops[index]?.arrival.epochMs ?? Infinity, bounds.endMs);
      return {
        startMs: Math.ceil(startMs / MINUTE_MS) * MINUTE_MS,
        endMs: Math.floor(endMs / MINUTE_MS) * MINUTE_MS,
      };
    })
    .filter((gap) => getDurationMs(gap) > 0)
    .sort((first, second) => getDurationMs(second) - getDurationMs(first))[0];
}

/** Returns up to an hour in the middle of the day's longest past gap, by preference in daytime. */
export function suggestPastStopTimes(request: SuggestionRequest): TimeInterval {
  const { day, stops, timeZone, nowMs } = request;
  const getBounds = (startHour: number, endHour: number): TimeInterval => ({
    startMs: toEpochMs(day, startHour * 60, timeZone),
    endMs: Math.min(toEpochMs(day, endHour * 60, timeZone), nowMs),
  });
  const wholeDay = getBounds(0, 24);
  const longest =
    findLongestGap(stops, getBounds(DAYTIME_START_HOUR, DAYTIME_END_HOUR)) ??
    findLongestGap(stops, wholeDay) ??
    wholeDay;
  if (getDurationMs(longest) <= SUGGESTED_DURATION_MS) return longest;

  const marginMs = (getDurationMs(longest) - SUGGESTED_DURATION_MS) / 2;
  const startMs = longest.startMs + Math.floor(marginMs / MINUTE_MS) * MINUTE_MS;
  return { startMs, endMs: startMs + SUGGESTED_DURATION_MS };
}
