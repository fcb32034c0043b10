import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createBlock,
  deleteBlock,
  getBlock,
  listBlocks,
  listHolidays,
  type Block,
  type BlockCreate,
  type BlockPage,
  type HolidayList,
} from '../../api/generated/client';
import {cursorPagination, flattenPages} from '../../api/pagination';
import {useApiMutation} from '../useApiMutation';

const blockListQuery = infiniteQueryOptions({
  queryKey: ['blocks', 'list'],
  queryFn: ({pageParam, signal}) => listBlocks({cursor: pageParam}, {signal}),
  ...cursorPagination,
});

export function useBlocks(): UseInfiniteQueryResult<InfiniteData<BlockPage>> {
  return useInfiniteQuery(blockListQuery);
}

export function useBlock(
  blockId: string,
  {isEnabled}: {isEnabled: boolean},
): UseQueryResult<Block> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['blocks', 'detail', blockId],
    queryFn: ({signal}) => getBlock(blockId, {signal}),
    initialData: () =>
      flattenPages<Block>(
        queryClient.getQueryData(blockListQuery.queryKey),
      ).find(block => block.id === blockId),
    enabled: isEnabled,
  });
}

export function useHolidays(): UseQueryResult<HolidayList> {
  return useQuery({
    queryKey: ['holidays', 'list'],
    queryFn: ({signal}) => listHolidays({signal}),
  });
}

export function useCreateBlock(): UseMutationResult<Block, Error, BlockCreate> {
  return useApiMutation({mutationFn: createBlock, isErrorInline: true});
}

export function useDeleteBlock(): UseMutationResult<void, Error, string> {
  return useApiMutation({mutationFn: deleteBlock, isErrorInline: true});
}
