import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import type { IconGlyph } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { Text } from '../../ui/Text';

interface ExportedFileCardProps {
  icon: IconGlyph;
  path: string;
  details: string[];
}

export function ExportedFileCard({ icon, path, details }: ExportedFileCardProps): ReactNode {
  return (
    <Card accessible style={styles.card}>
      <IconBadge icon={icon} tone="route" size={64} />
      <Text variant="button" isCentered style={styles.name}>
        {path.slice(path.lastIndexOf('/') + 1)}
      </Text>
      <Text variant="caption" isCentered>
        {details.join(' · ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: 16, paddingVertical: 28, gap: 4 },
  name: { marginTop: 12 },
});
