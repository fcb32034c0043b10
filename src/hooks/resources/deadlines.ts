import {
  queryOptions,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {
  createDeadline,
  deleteDeadline,
  getDeadline,
  updateDeadline,
  type DeadlineCreate,
  type DeadlineItem,
  type DeadlineUpdate,
} from '../../api/generated/client';
import type {QueryResult} from '../../types/query';
import {useApiMutation} from '../useApiMutation';
import {useLatestAgendaItem} from './agenda';

function buildDeadlineQuery(deadlineId: string) {
  return queryOptions({
    queryKey: ['deadlines', 'detail', deadlineId],
    queryFn: ({signal}) => getDeadline(deadlineId, {signal}),
  });
}

export function useDeadline(deadlineId: string): QueryResult<DeadlineItem> {
  const {
    data: detail,
    error,
    refetch,
  } = useQuery(buildDeadlineQuery(deadlineId));
  const data = useLatestAgendaItem(
    deadlineId,
    detail,
    ({deadlines}) => deadlines,
  );
  return {data, error, refetch};
}

export function useCreateDeadline(): UseMutationResult<
  DeadlineItem,
  Error,
  DeadlineCreate
> {
  return useApiMutation({mutationFn: createDeadline, isErrorInline: true});
}

export function useUpdateDeadline(
  deadlineId: string,
  {isErrorInline = true}: {isErrorInline?: boolean} = {},
): UseMutationResult<DeadlineItem, Error, DeadlineUpdate> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (update: DeadlineUpdate) => updateDeadline(deadlineId, update),
    onSuccess: deadline =>
      queryClient.setQueryData(
        buildDeadlineQuery(deadlineId).queryKey,
        deadline,
      ),
    isErrorInline,
  });
}

export function useDeleteDeadline(): UseMutationResult<void, Error, string> {
  return useApiMutation({mutationFn: deleteDeadline, isErrorInline: true});
}
