import { FlashList } from '@shopify/flash-list';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EntryResult, PhotoResult } from '../../core/search/searchEntries';
import type { SearchGroup } from '../../core/search/searchJournal';
import type { PlaceResult } from '../../core/search/searchPlaces';
import { parseSearchTerms, type SearchQuery } from '../../core/search/searchQuery';
import { Card } from '../../ui/Card';
import { ErrorState } from '../../ui/ErrorState';
import { IconButton } from '../../ui/IconButton';
import { LoadingState } from '../../ui/LoadingState';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { EntryResultRow } from './EntryResultRow';
import { GROUP_TITLES } from './groupTitles';
import { NoMatches } from './NoMatches';
import { PhotoResultTile } from './PhotoResultTile';
import { PlaceResultRow } from './PlaceResultRow';
import { useSearchGroupQuery } from './searchQueries';
import { KEYBOARD_LIST_PROPS } from './SearchScrollView';
import { TILE_COLUMN_COUNT, TILE_INSET } from './TileGrid';

type SearchResult = EntryResult | PlaceResult | PhotoResult;

interface SearchGroupListProps {
  query: SearchQuery;
  group: SearchGroup;
  onBack: () => void;
}

/** Every result of one group, loaded a page at a time. */
export function SearchGroupList({ query, group, onBack }: SearchGroupListProps): ReactNode {
  const groupQuery = useSearchGroupQuery(query, group);
  const terms = useMemo(() => parseSearchTerms(query.text), [query.text]);
  const pages = groupQuery.data?.pages;
  const results = useMemo(
    () => pages?.flatMap((page): SearchResult[] => page[group].results),
    [pages, group],
  );
  useAndroidBack(true, onBack);

  function renderResult({ item }: { item: SearchResult }): ReactElement {
    if ('placeId' in item)
      return (
        <Card style={styles.card}>
          <PlaceResultRow place={item} terms={terms} />
        </Card>
      );
    if ('type' in item)
      return (
        <Card style={styles.card}>
          <EntryResultRow entry={item} terms={terms} />
        </Card>
      );
    return (
      <View style={styles.tile}>
        <PhotoResultTile photo={item} />
      </View>
    );
  }

  function renderList(): ReactNode {
    if (groupQuery.isError)
      return <ErrorState title="The search did not finish" onRetry={groupQuery.refetch} />;
    if (results === undefined) return <LoadingState />;
    if (results.length === 0) return <NoMatches />;
    return (
      <FlashList
        {...KEYBOARD_LIST_PROPS}
        testID="search-group-list"
        data={results}
        renderItem={renderResult}
        keyExtractor={(result) => ('placeId' in result ? result.placeId : result.entryId)}
        numColumns={group === 'photos' ? TILE_COLUMN_COUNT : 1}
        onEndReached={() => void groupQuery.fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={2}
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <>
      <View style={styles.header}>
        <IconButton icon={ChevronLeft} label="Back to all results" onPress={onBack} />
        <Text variant="title" role="heading" style={styles.title}>
          {GROUP_TITLES[group]}
        </Text>
      </View>
      {renderList()}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, paddingLeft: 6, flexDirection: 'row', alignItems: 'center' },
  // Newsreader sits high in its line box.
  title: { marginTop: 4 },
  list: { paddingHorizontal: SCREEN_MARGIN - TILE_INSET, paddingBottom: 24 },
  card: { marginHorizontal: TILE_INSET, marginVertical: 5 },
  tile: { padding: TILE_INSET },
});
