import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { TimeInterval } from '../../../core/time/days';
import { createThemedStyles } from '../../../ui/theme';

const BAR_COUNT = 36;
/** Fewer stops make no recognizable shape. */
const MIN_STOP_COUNT = 20;

interface StopHistogramProps {
  /** In time order. */
  stops: readonly TimeInterval[];
  /** Bars that end before this instant are drawn as locked. */
  fromMs: number;
}

function getBars({ stops, fromMs }: StopHistogramProps): { fraction: number; isLocked: boolean }[] {
  const firstMs = stops[0]?.startMs ?? 0;
  const barMs = ((stops.at(-1)?.startMs ?? 0) - firstMs + 1) / BAR_COUNT;
  const counts = new Array<number>(BAR_COUNT).fill(0);
  for (const { startMs } of stops) {
    const index = Math.floor((startMs - firstMs) / barMs);
    counts[index] = (counts[index] ?? 0) + 1;
  }
  const maxCount = Math.max(...counts);
  return counts.map((count, index) => ({
    fraction: count / maxCount,
    isLocked: firstMs + (index + 1) * barMs <= fromMs,
  }));
}

/** Stops over time, which shows gaps and wrong dates at a glance. The card states the figures. */
export function StopHistogram({ stops, fromMs }: StopHistogramProps): ReactNode {
  const styles = useStyles();
  const bars = useMemo(() => getBars({ stops, fromMs }), [stops, fromMs]);
  if (stops.length < MIN_STOP_COUNT) return null;
  return (
    <View aria-hidden style={styles.chart}>
      {bars.map(({ fraction, isLocked }, index) => (
        <View
          key={index}
          style={[styles.bar, isLocked && styles.lockedBar, { height: `${fraction * 100}%` }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: {
    height: 120,
    paddingHorizontal: 16,
    paddingTop: 24,
    paddingBottom: 16,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    backgroundColor: colors.routeContainer,
  },
  bar: { flex: 1, minHeight: 3, borderRadius: 3, backgroundColor: colors.route },
  lockedBar: { opacity: 0.25 },
}));
