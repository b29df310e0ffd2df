import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import {
  searchJournal,
  type SearchGroup,
  type SearchResults,
} from '../../core/search/searchJournal';
import { parseSearchTerms, type SearchQuery, type SearchTerm } from '../../core/search/searchQuery';
import { loadSearchSuggestions, type SearchSuggestions } from '../../core/search/searchSuggestions';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';

/** A multiple of the photo grid's column count. */
const GROUP_PAGE_SIZE = 48;

export function useSearchSuggestionsQuery(): UseQueryResult<SearchSuggestions> {
  const db = useDb();
  return useJournalQuery({
    queryKey: ['search', 'suggestions'],
    queryFn: () => loadSearchSuggestions(db),
  });
}

/** The previous results stay visible while the user types, so they carry their own terms. */
export function useSearchOverviewQuery(
  query: SearchQuery,
): UseQueryResult<{ terms: SearchTerm[]; results: SearchResults }> {
  const db = useDb();
  return useJournalQuery({
    queryKey: ['search', 'overview', query],
    queryFn: async () => ({
      terms: parseSearchTerms(query.text),
      results: await searchJournal(db, query),
    }),
    placeholderData: keepPreviousData,
    // A cached result could briefly show an entry that has since been deleted.
    gcTime: 0,
  });
}

export function useSearchGroupQuery(
  query: SearchQuery,
  group: SearchGroup,
): UseInfiniteQueryResult<InfiniteData<SearchResults>> {
  const db = useDb();
  return useInfiniteQuery({
    queryKey: ['search', 'group', group, query],
    queryFn: ({ pageParam }) =>
      searchJournal(db, query, { [group]: { offset: pageParam, limit: GROUP_PAGE_SIZE } }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage[group].matchCount > GROUP_PAGE_SIZE ? lastOffset + GROUP_PAGE_SIZE : undefined,
    enabled: useIsFocused(),
    gcTime: 0,
  });
}
