import { useState, type ReactNode } from 'react';
import type { SearchGroup } from '../../core/search/searchJournal';
import { isEmptyQuery, NO_FILTERS, type SearchQuery } from '../../core/search/searchQuery';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { SearchField } from './SearchField';
import { SearchFilterBar } from './SearchFilterBar';
import { SearchGroupList } from './SearchGroupList';
import { SearchOverview } from './SearchOverview';
import { useSearchSuggestionsQuery } from './searchQueries';
import { SearchScrollView } from './SearchScrollView';
import { SearchSuggestionList } from './SearchSuggestionList';

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState<SearchQuery>({ text: '', ...NO_FILTERS });
  const [openGroup, setOpenGroup] = useState<SearchGroup | null>(null);
  const suggestionsQuery = useSearchSuggestionsQuery();
  const suggestions = suggestionsQuery.data;

  function changeQuery(changes: Partial<SearchQuery>): void {
    setQuery((currentQuery) => ({ ...currentQuery, ...changes }));
    setOpenGroup(null);
  }

  function renderContent(): ReactNode {
    if (!isEmptyQuery(query)) {
      return (
        <SearchOverview
          query={query}
          onShowGroup={setOpenGroup}
          onClearFilters={() => changeQuery(NO_FILTERS)}
        />
      );
    }
    if (suggestionsQuery.isError)
      return <ErrorState title="Search could not be opened" onRetry={suggestionsQuery.refetch} />;
    if (suggestions === undefined) return <LoadingState />;
    return <SearchSuggestionList suggestions={suggestions} onSelect={changeQuery} />;
  }

  return (
    <Screen edges={['top']}>
      <SearchField text={query.text} onChange={(text) => changeQuery({ text })} />
      <SearchFilterBar
        filters={query}
        tags={suggestions?.tags ?? []}
        countryCodes={suggestions?.countryCodes ?? []}
        onChange={changeQuery}
      />
      {openGroup === null ? (
        <SearchScrollView>{renderContent()}</SearchScrollView>
      ) : (
        <SearchGroupList query={query} group={openGroup} onBack={() => setOpenGroup(null)} />
      )}
    </Screen>
  );
}
