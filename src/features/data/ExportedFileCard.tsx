import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { joinPhrases } from '../../ui/joinPhrases';
import { Text } from '../../ui/Text';
import { ExportedFileArtwork } from './ExportedFileArtwork';

export function ExportedFileCard({
  path,
  details,
}: {
  path: string;
  details: string[];
}): ReactNode {
  return (
    <Card accessible>
      <ExportedFileArtwork />
      <View style={styles.labels}>
        <Text variant="button">{path.slice(path.lastIndexOf('/') + 1)}</Text>
        <Text variant="caption">{joinPhrases(details)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ labels: { padding: 16, gap: 4 } });
