import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchQuery } from '../../core/search/searchQuery';
import type { SearchSuggestions } from '../../core/search/searchSuggestions';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Thumbnail } from '../entries/Thumbnail';
import { GroupHeader } from './GroupHeader';
import { SearchIllustration } from './SearchIllustration';
import { TileGrid } from './TileGrid';

interface SearchSuggestionListProps {
  suggestions: SearchSuggestions;
  onSelect: (changes: Partial<SearchQuery>) => void;
}

const MAX_TAG_COUNT = 10;

export function SearchSuggestionList({
  suggestions,
  onSelect,
}: SearchSuggestionListProps): ReactNode {
  const { isJournalEmpty, tags, labels } = suggestions;

  if (isJournalEmpty) {
    return (
      <EmptyState
        illustration={<SearchIllustration />}
        title="Nothing to search yet"
        message="As your journal fills, find any day by a word, a place, a tag, or what is in a photo."
      />
    );
  }
  if (tags.length === 0 && labels.length === 0) {
    return (
      <EmptyState
        illustration={<SearchIllustration />}
        title="Find any day again"
        message="Search for a word, a place, a tag, or something in a photo."
      />
    );
  }

  return (
    <>
      {tags.length > 0 && (
        <View>
          <GroupHeader title="Your tags" />
          <View style={styles.tags}>
            {tags.slice(0, MAX_TAG_COUNT).map((tag) => (
              <Chip
                key={tag}
                label={`#${tag}`}
                variant="accent"
                onPress={() => onSelect({ tag })}
              />
            ))}
          </View>
        </View>
      )}
      {labels.length > 0 && (
        <View>
          <GroupHeader title="In your photos" />
          <TileGrid>
            {labels.map(({ label, thumbnailPath }) => (
              <Touchable
                key={label}
                aria-label={`Search for ${label}`}
                onPress={() => onSelect({ text: label })}
                style={styles.tile}
              >
                <Thumbnail path={thumbnailPath} style={styles.thumbnail} />
                <Text
                  variant="entry"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                  style={styles.label}
                >
                  {label}
                </Text>
              </Touchable>
            ))}
          </TileGrid>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: -4, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  tile: { paddingBottom: 8, gap: 4 },
  thumbnail: { width: '100%', aspectRatio: 1, borderRadius: RADII.photo },
  label: { paddingHorizontal: 2, textTransform: 'capitalize' },
});
