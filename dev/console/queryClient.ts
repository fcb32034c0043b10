import {MutationCache, QueryClient} from '@tanstack/react-query';
import {installDirectoryClient} from '../directory/client';

const POLL_INTERVAL_MS = 2000;

export function createConsoleQueryClient(): QueryClient {
  installDirectoryClient(window.serverSettings);
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {refetchInterval: POLL_INTERVAL_MS, retry: false},
    },
    mutationCache: new MutationCache({
      onSettled: () => queryClient.invalidateQueries(),
    }),
  });
  return queryClient;
}
