import { useQueryClient } from '@tanstack/react-query';

/** After the journal is replaced, covered screens must not show the old one for a moment. */
export function useClearCachedQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.resetQueries({ type: 'inactive' });
}
