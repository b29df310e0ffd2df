import { FlashList } from '@shopify/flash-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Entry } from '../../core/entries/entry';
import { IconBadge } from '../../ui/IconBadge';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { EntryGroupView } from '../entries/EntryGroupView';
import { groupEntries, type EntryGroup } from '../entries/groupEntries';
import { TagList } from '../entries/TagList';

interface StopEntryListProps {
  entries: Entry[];
  /** The list opens at this entry and highlights it. */
  highlightedEntryId: string | null;
  header: ReactElement;
  /** The height that the top bar covers. */
  topInset: number;
  onScroll: (offsetY: number) => void;
}

function NoEntries(): ReactNode {
  return (
    <View style={styles.empty}>
      <IconBadge icon={NotebookPen} size={48} />
      <Text variant="entry" role="heading" isCentered style={styles.emptyTitle}>
        Nothing written here yet
      </Text>
      <Text color="textSecondary" isCentered>
        A line or a photo is enough to bring this place back.
      </Text>
    </View>
  );
}

/** Each entry shows its own tags, so the summary appears only when several have some. */
function TagSummary({ groups }: { groups: EntryGroup[] }): ReactNode {
  const tagLists = groups
    .filter(({ isContinuation }) => !isContinuation)
    .map(({ entries }) => entries[0].tags)
    .filter((tags) => tags.length > 0);
  if (tagLists.length < 2) return null;
  return (
    <View style={styles.tagSummary}>
      <Text variant="overline" role="heading">
        Tags at this stop
      </Text>
      <TagList tags={[...new Set(tagLists.flat())].sort()} />
    </View>
  );
}

export function StopEntryList(props: StopEntryListProps): ReactNode {
  const { entries, highlightedEntryId, header, topInset, onScroll } = props;
  const groups = useMemo(() => groupEntries(entries), [entries]);
  const highlightedIndex = groups.findIndex((group) =>
    group.entries.some(({ id }) => id === highlightedEntryId),
  );

  return (
    <FlashList
      data={groups}
      keyExtractor={(group) => group.key}
      getItemType={(group) => group.entries[0].type}
      renderItem={({ item: group }) => (
        <View style={[styles.row, group.isContinuation && styles.continuationRow]}>
          <EntryGroupView group={group} variant="detail" highlightedEntryId={highlightedEntryId} />
        </View>
      )}
      initialScrollIndex={highlightedIndex >= 0 ? highlightedIndex : undefined}
      initialScrollIndexParams={{ viewOffset: -topInset }}
      ListHeaderComponent={header}
      ListEmptyComponent={NoEntries}
      ListFooterComponent={<TagSummary groups={groups} />}
      contentContainerStyle={styles.content}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      // A bounce would pull the map away from the top edge.
      bounces={false}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 24 },
  row: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 24 },
  continuationRow: { paddingTop: 6 },
  empty: { paddingHorizontal: 56, paddingTop: 28, alignItems: 'center', gap: 4 },
  emptyTitle: { marginTop: 10 },
  tagSummary: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 28, gap: 10 },
});
