import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchGroup } from '../../core/search/searchJournal';
import { MAX_COUNTED_MATCHES, type SearchPage } from '../../core/search/searchPage';
import { hasFilter, type SearchQuery } from '../../core/search/searchQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Icon } from '../../ui/Icon';
import { LoadingState } from '../../ui/LoadingState';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { EntryResultRow } from './EntryResultRow';
import { GroupHeader } from './GroupHeader';
import { GROUP_TITLES } from './groupTitles';
import { PhotoResultTile } from './PhotoResultTile';
import { PlaceResultRow } from './PlaceResultRow';
import { SearchIllustration } from './SearchIllustration';
import { useSearchOverviewQuery } from './searchQueries';
import { TileGrid } from './TileGrid';

interface ResultGroupProps {
  group: SearchGroup;
  page: SearchPage<unknown>;
  onShowGroup: (group: SearchGroup) => void;
  children: ReactNode;
}

function ResultGroup({ group, page, onShowGroup, children }: ResultGroupProps): ReactNode {
  const { matchCount, results } = page;
  if (matchCount === 0) return null;

  const title = GROUP_TITLES[group];
  const count = matchCount < MAX_COUNTED_MATCHES ? `${matchCount}` : `${MAX_COUNTED_MATCHES - 1}+`;
  return (
    <View>
      <GroupHeader title={title}>
        {matchCount > results.length ? (
          <Touchable
            aria-label={`Show all ${count} ${title.toLowerCase()}`}
            onPress={() => onShowGroup(group)}
            style={styles.showAll}
          >
            <Text variant="label" color="accent">
              Show all {count}
            </Text>
            <Icon icon={ChevronRight} size={15} color="accent" />
          </Touchable>
        ) : (
          <Text variant="caption">{count}</Text>
        )}
      </GroupHeader>
      {children}
    </View>
  );
}

interface SearchOverviewProps {
  query: SearchQuery;
  onShowGroup: (group: SearchGroup) => void;
  onClearFilters: () => void;
}

/** The newest results of each group. */
export function SearchOverview({
  query,
  onShowGroup,
  onClearFilters,
}: SearchOverviewProps): ReactNode {
  const overviewQuery = useSearchOverviewQuery(query);

  if (overviewQuery.isPending) return <LoadingState />;
  if (overviewQuery.isError)
    return <ErrorState title="The search did not finish" onRetry={overviewQuery.refetch} />;

  const { terms, results } = overviewQuery.data;
  const { entries, places, photos } = results;
  if (entries.matchCount + places.matchCount + photos.matchCount === 0) {
    const isFiltered = hasFilter(query);
    return (
      <View style={styles.noMatches}>
        <EmptyState
          illustration={<SearchIllustration />}
          title="No matches"
          message={
            isFiltered
              ? 'Nothing in your journal fits these filters.'
              : 'Try another word, a place, a tag, or something in a photo.'
          }
        >
          {isFiltered && (
            <Button label="Clear filters" variant="secondary" onPress={onClearFilters} />
          )}
        </EmptyState>
      </View>
    );
  }

  return (
    <>
      <ResultGroup group="entries" page={entries} onShowGroup={onShowGroup}>
        <Section>
          {entries.results.map((entry) => (
            <EntryResultRow key={entry.entryId} entry={entry} terms={terms} />
          ))}
        </Section>
      </ResultGroup>
      <ResultGroup group="places" page={places} onShowGroup={onShowGroup}>
        <Section>
          {places.results.map((place) => (
            <PlaceResultRow key={place.placeId} place={place} terms={terms} />
          ))}
        </Section>
      </ResultGroup>
      <ResultGroup group="photos" page={photos} onShowGroup={onShowGroup}>
        <TileGrid>
          {photos.results.map((photo) => (
            <PhotoResultTile key={photo.entryId} photo={photo} />
          ))}
        </TileGrid>
      </ResultGroup>
    </>
  );
}

const styles = StyleSheet.create({
  showAll: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  // At the top instead of centred, where the keyboard would cover it.
  noMatches: { paddingTop: 24 },
});
