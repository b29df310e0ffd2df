import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles, RADII } from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Shown under the bar, opposite the percentage. */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.floor(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <View style={styles.labels}>
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption">{percent}%</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 8 },
  track: { height: 6, borderRadius: RADII.full, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, minWidth: 6, borderRadius: RADII.full, backgroundColor: colors.accent },
  labels: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
}));
