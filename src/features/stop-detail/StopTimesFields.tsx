import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StopTimes } from '../../core/stops/stopTimeColumns';
import { useFormatter } from '../../services/LocaleContext';
import { Text } from '../../ui/Text';
import { MomentField } from './MomentField';

interface StopTimesFieldsProps {
  times: StopTimes;
  onChange: (changes: { arrivedAtMs?: number; departedAtMs?: number }) => void;
}

/** The arrival and, unless the stop is open, the departure. */
export function StopTimesFields({ times, onChange }: StopTimesFieldsProps): ReactNode {
  const { arrivedAtMs, departedAtMs, timeZone } = times;
  const formatter = useFormatter();

  function describeStay(): string {
    if (departedAtMs === null) return 'You are still here, so this stop has no end yet.';
    if (departedAtMs <= arrivedAtMs) return 'Choose a time after your arrival for leaving.';
    return `A stay of ${formatter.formatDuration(departedAtMs - arrivedAtMs)}, in local time.`;
  }

  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        <MomentField
          label="Arrived"
          epochMs={arrivedAtMs}
          timeZone={timeZone}
          onChange={(epochMs) => onChange({ arrivedAtMs: epochMs })}
        />
        {departedAtMs !== null && (
          <MomentField
            label="Left"
            epochMs={departedAtMs}
            timeZone={timeZone}
            onChange={(epochMs) => onChange({ departedAtMs: epochMs })}
          />
        )}
      </View>
      <Text variant="caption">{describeStay()}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
