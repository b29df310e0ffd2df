import type { ReactNode } from 'react';
import type { SearchGroup } from '../../core/search/searchJournal';
import { hasFilter, type SearchQuery } from '../../core/search/searchQuery';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { Section } from '../../ui/Section';
import { EntryResultRow } from './EntryResultRow';
import { NoMatches } from './NoMatches';
import { PhotoResultTile } from './PhotoResultTile';
import { PlaceResultRow } from './PlaceResultRow';
import { ResultGroup } from './ResultGroup';
import { useSearchOverviewQuery } from './searchQueries';
import { TileGrid } from './TileGrid';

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
    return <NoMatches onClearFilters={hasFilter(query) ? onClearFilters : undefined} />;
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
