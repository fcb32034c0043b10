import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createCase,
  getCase,
  listCases,
  updateCase,
  type CaseCreate,
  type CaseDetail,
  type CaseListItem,
  type CasePage,
  type CaseStatus,
  type CaseUpdate,
} from '../../api/generated/client';
import {
  cursorPagination,
  flattenPages,
  type CursorQueryOptions,
} from '../../api/pagination';
import {useConnectivity} from '../../context/ConnectivityContext';
import {matchesQuery} from '../../utils/search';
import {useApiMutation} from '../useApiMutation';
import {useDebouncedValue} from '../useDebouncedValue';

export interface CaseFilter {
  query: string;
  /** Null matches every status. */
  status: CaseStatus | null;
}

interface CaseSearch {
  query: UseInfiniteQueryResult<InfiniteData<CasePage>>;
  cases: CaseListItem[];
  isSearching: boolean;
}

export const CASE_DETAILS_KEY = ['cases', 'detail'];

/** The first filter of the Cases tab. Its first page is prefetched for offline use. */
export const OPEN_CASES_FILTER: CaseFilter = {query: '', status: 'open'};

export function buildCaseListQuery(
  filter: CaseFilter,
): CursorQueryOptions<CasePage> {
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
    queryKey: [...CASE_DETAILS_KEY, caseId],
    queryFn: ({signal}) => getCase(caseId, {signal}),
  };
}

/** The server searches. Offline, the cached rows of the unsearched list are filtered instead. */
export function useCaseSearch(
  searchText: string,
  status: CaseStatus | null,
): CaseSearch {
  const {isOnline} = useConnectivity();
  const searchTerms = useDebouncedValue(searchText.trim());
  const query = useInfiniteQuery({
    ...buildCaseListQuery({query: isOnline ? searchTerms : '', status}),
    placeholderData: keepPreviousData,
  });
  const cases = flattenPages(query.data)
    // Placeholder rows may belong to the previous status.
    .filter(item => status === null || item.status === status)
    .filter(
      ({title, clientName, docketNumber}) =>
        isOnline || matchesQuery(searchTerms, title, clientName, docketNumber),
    );
  return {query, cases, isSearching: searchTerms !== ''};
}

export function useCase(caseId: string): UseQueryResult<CaseDetail> {
  return useQuery(buildCaseDetailQuery(caseId));
}

function useStoreCase(): (caseFile: CaseDetail) => void {
  const queryClient = useQueryClient();
  return caseFile =>
    queryClient.setQueryData(
      buildCaseDetailQuery(caseFile.id).queryKey,
      caseFile,
    );
}

export function useCreateCase(): UseMutationResult<
  CaseDetail,
  Error,
  CaseCreate
> {
  return useApiMutation({
    mutationFn: createCase,
    onSuccess: useStoreCase(),
    isErrorInline: true,
  });
}

export function useUpdateCase(
  caseId: string,
  {isErrorInline = true}: {isErrorInline?: boolean} = {},
): UseMutationResult<CaseDetail, Error, CaseUpdate> {
  return useApiMutation({
    mutationFn: (update: CaseUpdate) => updateCase(caseId, update),
    onSuccess: useStoreCase(),
    isErrorInline,
  });
}
