import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/**
 * `useQuery` for a screen. Every committed write marks it stale (see `QueryProvider`). It then
 * refetches at once if its screen is focused, and otherwise when the screen regains focus.
 */
export function useJournalQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  const isFocused = useIsFocused();
  return useQuery({
    ...options,
    // A covered screen loads once, so that it has content when it is revealed.
    enabled: (query) => options.enabled !== false && (isFocused || query.state.data === undefined),
  });
}
