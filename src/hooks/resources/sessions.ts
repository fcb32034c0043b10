import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import {
  listSessions,
  revokeSession,
  type SessionPage,
} from '../../api/generated/client';
import {cursorPagination} from '../../api/pagination';
import {useApiMutation} from '../useApiMutation';

export function useSessions(): UseInfiniteQueryResult<
  InfiniteData<SessionPage>
> {
  return useInfiniteQuery({
    queryKey: ['sessions', 'list'],
    queryFn: ({pageParam, signal}) =>
      listSessions({cursor: pageParam}, {signal}),
    ...cursorPagination,
    // A sign-in on another phone sends no socket event.
    staleTime: 0,
  });
}

export function useRevokeSession(): UseMutationResult<void, Error, string> {
  return useApiMutation({mutationFn: revokeSession, isErrorInline: true});
}
