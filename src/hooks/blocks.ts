import {
  useInfiniteQuery,
  useQuery,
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
} from '../api/generated/client';
import {cursorPagination} from '../api/pagination';
import {useApiMutation} from './useApiMutation';

export function useBlocks(): UseInfiniteQueryResult<InfiniteData<BlockPage>> {
  return useInfiniteQuery({
    queryKey: ['blocks', 'list'],
    queryFn: ({pageParam, signal}) => listBlocks({cursor: pageParam}, {signal}),
    ...cursorPagination,
  });
}

export function useBlock(
  blockId: string,
  {isEnabled}: {isEnabled: boolean},
): UseQueryResult<Block> {
  return useQuery({
    queryKey: ['blocks', 'detail', blockId],
    queryFn: ({signal}) => getBlock(blockId, {signal}),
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
