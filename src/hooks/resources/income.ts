import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  getIncome,
  listCollectedPayments,
  listDebts,
  type DebtPage,
  type Income,
  type PaymentPage,
} from '../../api/generated/client';
import {cursorPagination, type CursorQueryOptions} from '../../api/pagination';
import type {IncomeRange} from '../../types/money';

type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

export const debtListQuery = infiniteQueryOptions({
  queryKey: ['debts', 'list'],
  queryFn: ({pageParam, signal}) => listDebts({cursor: pageParam}, {signal}),
  ...cursorPagination,
});

export function buildIncomeQuery(
  range: IncomeRange,
): CursorQueryOptions<Income> {
  return {
    queryKey: ['income', 'list', range],
    queryFn: ({pageParam, signal}) =>
      getIncome({...range, cursor: pageParam}, {signal}),
    ...cursorPagination,
  };
}

/** The first page has the figures. */
export function useIncome(range: IncomeRange): PagedQuery<Income> {
  return useInfiniteQuery(buildIncomeQuery(range));
}

export function useCollectedPayments(
  range: IncomeRange,
): PagedQuery<PaymentPage> {
  return useInfiniteQuery({
    queryKey: ['payments', 'list', range],
    queryFn: ({pageParam, signal}) =>
      listCollectedPayments({...range, cursor: pageParam}, {signal}),
    ...cursorPagination,
  });
}

export function useDebts(): PagedQuery<DebtPage> {
  return useInfiniteQuery(debtListQuery);
}
