import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listAnniversaries, type Anniversary } from '../../core/log/onThisDay';
import { useFormatter, useToday } from '../../services/LocaleContext';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { IconBadge } from '../../ui/IconBadge';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { Thumbnail } from '../entries/Thumbnail';

const THUMBNAIL_SIZE = 76;

function AnniversaryRow({
  anniversary,
  onPress,
}: {
  anniversary: Anniversary;
  onPress: () => void;
}): ReactNode {
  const { formatCount } = useFormatter();
  const { yearsAgo, placeName, locality, note, stopCount, thumbnailPath } = anniversary;
  const context = [`${formatCount(yearsAgo, 'year')} ago`, locality !== placeName && locality];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.labels}>
        <Text variant="label" color="accent">
          {context.filter(Boolean).join(' · ')}
        </Text>
        {placeName !== null && (
          <Text variant="heading" numberOfLines={2}>
            {placeName}
          </Text>
        )}
        {note !== null && (
          <Text variant="entry" numberOfLines={2}>
            {note}
          </Text>
        )}
        {note === null && stopCount > 1 && (
          <Text variant="caption">and {formatCount(stopCount - 1, 'other stop')}</Text>
        )}
      </View>
      {thumbnailPath === null ? (
        <IconBadge icon={MapPin} size={44} />
      ) : (
        <Thumbnail path={thumbnailPath} style={styles.thumbnail} />
      )}
    </Touchable>
  );
}

/** This date in earlier years. It renders nothing when there is none. */
export function OnThisDayCard({ onSelectDay }: { onSelectDay: (day: string) => void }): ReactNode {
  const db = useDb();
  const today = useToday();
  const { data: anniversaries = [] } = useJournalQuery({
    queryKey: ['anniversaries', today],
    queryFn: () => listAnniversaries(db, today),
  });

  if (anniversaries.length === 0) return null;
  return (
    <Section title="On this day">
      {anniversaries.map((anniversary) => (
        <AnniversaryRow
          key={anniversary.day}
          anniversary={anniversary}
          onPress={() => onSelectDay(anniversary.day)}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { padding: 16, flexDirection: 'row', alignItems: 'center', gap: 14 },
  labels: { flex: 1, gap: 2 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
});
