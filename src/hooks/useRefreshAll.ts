import {useQueryClient} from '@tanstack/react-query';
import {invalidateAllQueries} from '../api/queryClient';

/** Returns the `onRefresh` of a screen that shows several queries. */
export function useRefreshAll(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateAllQueries(queryClient);
}
