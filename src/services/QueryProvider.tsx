import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useOnDatabaseChange } from './useOnDatabaseChange';
import { useOnForeground } from './useOnForeground';

interface QueryProviderProps {
  /** Called for a failed mutation that has no `onError` of its own. */
  onMutationError: () => void;
  children: ReactNode;
}

/** Marks every query stale after a committed write and on each return to the foreground. */
export function QueryProvider({ onMutationError, children }: QueryProviderProps): ReactNode {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        // The default network mode pauses work while offline, and SQLite needs no network.
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, staleTime: Infinity },
          mutations: { networkMode: 'always', onError: onMutationError },
        },
      }),
  );

  useOnDatabaseChange(async () => {
    // A first fetch cannot be cancelled, and may have read the rows from before the write.
    if (queryClient.isFetching() > 0) {
      await queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
    }
    await queryClient.invalidateQueries();
  });
  useOnForeground(() => queryClient.invalidateQueries(undefined, { cancelRefetch: false }));
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
