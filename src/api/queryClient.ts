import {QueryCache, QueryClient} from '@tanstack/react-query';
import {hasErrorCode} from './errors';
import {isProfileQuery, profileQuery} from './profileQuery';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: error => {
        if (hasErrorCode(error, 'lawyer_not_approved')) {
          void queryClient.invalidateQueries(profileQuery, {
            cancelRefetch: false,
          });
        }
      },
    }),
    // `networkMode: 'always'` makes an offline request fail instead of pausing, so a write is never
    // applied after the lawyer has left its screen. `useLiveUpdates` refetches on recovery.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        // Garbage collection would also remove the query from the offline cache.
        gcTime: Infinity,
      },
      // Variables may hold a password, so a mutation is dropped with its last observer.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  return queryClient;
}

/** Removes every query but the profile. */
export function removePracticeQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({predicate: query => !isProfileQuery(query)});
}

/** Refetches mounted queries and marks the others stale. Never rejects. */
export async function invalidateAllQueries(
  queryClient: QueryClient,
): Promise<void> {
  // React Query does not restart a query's first fetch, whose response may predate the change.
  const loadingQueries = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: query => query.state.data === undefined,
  });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({
    predicate: query => loadingQueries.includes(query),
  });
}
