import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
  UseQueryOptions,
} from '@tanstack/react-query';
import {
  getCase,
  listCases,
  type CaseDetail,
  type CasePage,
  type CaseStatus,
} from '../api/generated/client';
import {cursorPagination} from '../api/pagination';

export interface CaseFilter {
  query: string;
  /** Null matches every status. */
  status: CaseStatus | null;
}

/** The first filter of the Cases tab. Its first page is prefetched for offline use. */
export const OPEN_CASES_FILTER: CaseFilter = {query: '', status: 'open'};

export function buildCaseListQuery(
  filter: CaseFilter,
): UseInfiniteQueryOptions<
  CasePage,
  Error,
  InfiniteData<CasePage>,
  QueryKey,
  string | null
> {
  return {
    queryKey: ['cases', 'list', filter],
    queryFn: ({pageParam, signal}) =>
      listCases({...filter, cursor: pageParam}, {signal}),
    ...cursorPagination,
    meta: {isTransient: filter.query !== ''},
  };
}

export function buildCaseDetailQuery(
  caseId: string,
): UseQueryOptions<CaseDetail> {
  return {
    queryKey: ['cases', 'detail', caseId],
    queryFn: ({signal}) => getCase(caseId, {signal}),
  };
}
