import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JournalSummary } from '../../core/storage/journalSummary';
import { useFormatter } from '../../services/LocaleContext';
import { Text } from '../../ui/Text';
import { formatDayRange } from './formatDayRange';
import { PaddedCard } from './PaddedCard';

interface JournalSummaryCardProps {
  title: string;
  summary: JournalSummary;
}

export function JournalSummaryCard({ title, summary }: JournalSummaryCardProps): ReactNode {
  const formatter = useFormatter();
  const figures = [
    { count: summary.stopCount, singular: 'stop', plural: 'stops' },
    { count: summary.placeCount, singular: 'place', plural: 'places' },
    { count: summary.entryCount, singular: 'entry', plural: 'entries' },
    { count: summary.mediaCount, singular: 'media file', plural: 'media files' },
  ];

  return (
    <PaddedCard>
      <View accessible style={styles.titles}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption">
          {summary.dayRange ? formatDayRange(formatter, summary.dayRange) : 'Nothing recorded'}
        </Text>
      </View>
      <View style={styles.figures}>
        {figures.map(({ count, singular, plural }) => (
          <View key={plural} accessible>
            <Text variant="title">{formatter.formatNumber(count)}</Text>
            <Text variant="caption">{count === 1 ? singular : plural}</Text>
          </View>
        ))}
      </View>
    </PaddedCard>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 12 },
});
