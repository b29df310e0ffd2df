import type { Clock } from '../../src/core/time/clock';
import { toZonedTime } from '../../src/core/time/timeZones';

export interface FakeClock extends Clock {
  setNowMs(nowMs: number): void;
  advanceBy(durationMs: number): void;
  setTimeZone(timeZone: string): void;
}

interface FakeClockOptions {
  nowMs: number;
  timeZone: string;
  /** True to also advance with real time. The default clock changes only when it is set. */
  isRunning?: boolean;
}

export function createFakeClock(options: FakeClockOptions): FakeClock {
  const getBaseMs = options.isRunning ? Date.now : (): number => 0;
  let offsetMs = options.nowMs - getBaseMs();
  let timeZone = options.timeZone;
  const getNowMs = (): number => getBaseMs() + offsetMs;

  return {
    getNowMs,
    getTimeZone: () => timeZone,
    getUtcOffsetMinutes: () => toZonedTime(getNowMs(), timeZone).utcOffsetMinutes,
    setNowMs(nowMs) {
      offsetMs = nowMs - getBaseMs();
    },
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
  };
}
