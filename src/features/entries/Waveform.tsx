import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, type ColorName } from '../../ui/theme';

const BAR_WIDTH = 3;
const BAR_GAP = 2.5;

/** The number of bars that fit in `width` points. */
export function getBarCount(width: number): number {
  return Math.max(1, Math.floor((width + BAR_GAP) / (BAR_WIDTH + BAR_GAP)));
}

interface WaveformProps {
  /** One bar each, from 0 to 1. */
  levels: readonly number[];
  /** Bars before this index have the full colour. */
  emphasizedCount: number;
  color: ColorName;
  height: number;
}

export function Waveform({ levels, emphasizedCount, color, height }: WaveformProps): ReactNode {
  const backgroundColor = useColors()[color];
  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor, height: Math.max(BAR_WIDTH, level * height) },
            index >= emphasizedCount && styles.faintBar,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
  faintBar: { opacity: 0.4 },
});
