import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JournalSummary } from '../../core/storage/journalSummary';
import { useFormatter } from '../../services/LocaleContext';
import { PaddedCard } from '../../ui/PaddedCard';
import { Text } from '../../ui/Text';
import { createCountTotal, Totals } from '../../ui/Totals';
import { formatDayRange } from '../day-range/formatDayRange';

interface JournalSummaryCardProps {
  title: string;
  summary: JournalSummary;
}

export function JournalSummaryCard({ title, summary }: JournalSummaryCardProps): ReactNode {
  const formatter = useFormatter();
  const totals = [
    createCountTotal(formatter, summary.stopCount, 'stop'),
    createCountTotal(formatter, summary.placeCount, 'place'),
    createCountTotal(formatter, summary.entryCount, 'entry', 'entries'),
    createCountTotal(formatter, summary.mediaCount, 'media file'),
  ];

  return (
    <PaddedCard>
      <View accessible style={styles.titles}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption">
          {summary.dayRange ? formatDayRange(formatter, summary.dayRange) : 'Nothing recorded'}
        </Text>
      </View>
      <Totals totals={totals} />
    </PaddedCard>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2 },
});
