import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EntryType } from '../../core/database/tables/entries';
import { createExcerpt, highlightMatches } from '../../core/search/highlightMatches';
import type { EntryResult } from '../../core/search/searchEntries';
import type { SearchTerm } from '../../core/search/searchQuery';
import { useFormatter } from '../../services/LocaleContext';
import { Chip } from '../../ui/Chip';
import { IconBadge } from '../../ui/IconBadge';
import { joinPhrases } from '../../ui/joinPhrases';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Thumbnail } from '../entries/Thumbnail';
import { HighlightedText } from './HighlightedText';
import { openSearchResult } from './openSearchResult';

const PREVIEW_SIZE = 52;

const TYPE_NAMES: Record<EntryType, string> = {
  text: 'Note',
  photo: 'Photo',
  voice: 'Voice note',
  video: 'Video',
  file: 'File',
};

function MediaPreview({ entry }: { entry: EntryResult }): ReactNode {
  if (entry.type === 'text') return null;
  if (entry.type === 'voice') return <IconBadge icon={Mic} tone="route" size={PREVIEW_SIZE} />;
  if (entry.type === 'file') return <IconBadge icon={FileText} size={PREVIEW_SIZE} />;
  return <Thumbnail path={entry.thumbnailPath} style={styles.thumbnail} />;
}

export const EntryResultRow = memo(function EntryResultRow({
  entry,
  terms,
}: {
  entry: EntryResult;
  terms: SearchTerm[];
}): ReactNode {
  const { formatRelativeDay } = useFormatter();
  const { place } = entry;
  const placeName = [...new Set([place?.displayName, place?.locality])].filter(Boolean).join(', ');
  const fileName = entry.type === 'file' ? entry.fileName : null;
  const matchingTags = entry.tags.filter((tag) =>
    highlightMatches(tag, terms).some(({ isMatch }) => isMatch),
  );

  return (
    <Touchable onPress={() => openSearchResult(entry)} style={styles.row}>
      <View style={styles.labels}>
        {entry.text !== null && (
          <HighlightedText
            variant="entry"
            numberOfLines={3}
            text={createExcerpt(entry.text, terms)}
            terms={terms}
          />
        )}
        {fileName !== null && (
          <HighlightedText variant="button" numberOfLines={2} text={fileName} terms={terms} />
        )}
        {entry.text === null && fileName === null && (
          <Text variant="button">{TYPE_NAMES[entry.type]}</Text>
        )}
        <Text variant="caption">
          {joinPhrases([placeName, formatRelativeDay(entry.day, 'date')].filter(Boolean))}
        </Text>
        {matchingTags.length > 0 && (
          <View style={styles.tags}>
            {matchingTags.map((tag) => (
              <Chip key={tag} label={`#${tag}`} variant="accent" size="small" />
            ))}
          </View>
        )}
      </View>
      <MediaPreview entry={entry} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 16,
    paddingVertical: 13,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  labels: { flex: 1, gap: 4 },
  tags: { marginTop: 4, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  thumbnail: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: RADII.photo },
});
