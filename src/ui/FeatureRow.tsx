import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconGlyph } from './Icon';
import { IconBadge, type Tone } from './IconBadge';
import { Text } from './Text';

interface FeatureRowProps {
  icon: IconGlyph;
  title: string;
  description: string;
  tone?: Tone;
}

/** One point of an explanation: an icon badge, a heading and a description. */
export function FeatureRow({ icon, title, description, tone }: FeatureRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.labels}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" style={styles.description}>
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14 },
  labels: { flex: 1, marginTop: -2 },
  description: { fontSize: 14, lineHeight: 20 },
});
