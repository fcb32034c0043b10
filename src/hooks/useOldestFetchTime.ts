import {notifyManager, useQueryClient} from '@tanstack/react-query';
import {useCallback, useSyncExternalStore} from 'react';

/** Returns when the oldest data of any mounted query was fetched, in epoch milliseconds. */
export function useOldestFetchTime(): number | null {
  const queryCache = useQueryClient().getQueryCache();
  // The cache notifies while other components render, so the listener is deferred.
  const subscribe = useCallback(
    (listener: () => void) =>
      queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );

  return useSyncExternalStore(subscribe, () => {
    const fetchTimes = queryCache
      .findAll({
        type: 'active',
        predicate: ({state}) => state.data !== undefined,
      })
      .map(({state}) => state.dataUpdatedAt);
    return fetchTimes.length > 0 ? Math.min(...fetchTimes) : null;
  });
}
