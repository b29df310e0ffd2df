import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

interface ImportSummaryCardProps {
  /** Fills the top of the card from edge to edge. */
  artwork?: ReactNode;
  headline: string;
  /** One caption line each. */
  details: string[];
  /** A progress bar while the import runs. */
  children?: ReactNode;
}

export function ImportSummaryCard({
  artwork,
  headline,
  details,
  children,
}: ImportSummaryCardProps): ReactNode {
  return (
    <Card>
      {artwork}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="title" role="heading">
            {headline}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="caption">
              {detail}
            </Text>
          ))}
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { padding: 16, gap: 16 }, labels: { gap: 4 } });
