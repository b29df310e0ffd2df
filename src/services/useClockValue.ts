import { useEffect, useEffectEvent, useState } from 'react';
import { getToday, type Clock } from '../core/time/clock';
import { useServices } from './ServicesContext';
import { useOnDatabaseChange } from './useOnDatabaseChange';
import { useOnForeground } from './useOnForeground';

const TICK_INTERVAL_MS = 15_000;

function useClockValue<Value>(readValue: (clock: Clock) => Value): Value {
  const { clock } = useServices();
  const [value, setValue] = useState(() => readValue(clock));
  const refreshValue = (): void => setValue(readValue(clock));
  const onTick = useEffectEvent(refreshValue);

  useOnForeground(refreshValue);
  useOnDatabaseChange(refreshValue);
  useEffect(() => {
    const timer = setInterval(() => onTick(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return value;
}

/** The time for display, refreshed every 15 s. A write reads the clock itself. */
export function useNowMs(): number {
  return useClockValue((clock) => clock.getNowMs());
}

/** The current local day. It follows midnight and changes of zone. */
export function useCurrentDay(): string {
  return useClockValue(getToday);
}
