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
  createClient,
  getClient,
  listClients,
  updateClient,
  type ClientCreate,
  type ClientDetail,
  type ClientPage,
  type ClientSummary,
  type ClientUpdate,
} from '../../api/generated/client';
import {cursorPagination} from '../../api/pagination';
import {useApiMutation} from '../useApiMutation';
import {useDebouncedValue} from '../useDebouncedValue';

const NATIONAL_NUMBER_LENGTH = 10;

function buildClientDetailQuery(
  clientId: string,
): UseQueryOptions<ClientDetail> {
  return {
    queryKey: ['clients', 'detail', clientId],
    queryFn: ({signal}) => getClient(clientId, {signal}),
  };
}

/** An empty `clientId`, as in a form with no client chosen, fetches nothing. */
export function useClient(clientId: string): UseQueryResult<ClientDetail> {
  return useQuery({
    ...buildClientDetailQuery(clientId),
    enabled: clientId !== '',
  });
}

export function useClientList(
  searchText: string,
): UseInfiniteQueryResult<InfiniteData<ClientPage>> {
  const query = useDebouncedValue(searchText.trim());
  return useInfiniteQuery({
    queryKey: ['clients', 'list', {query}],
    queryFn: ({pageParam, signal}) =>
      listClients({query, cursor: pageParam}, {signal}),
    ...cursorPagination,
    placeholderData: keepPreviousData,
    meta: {isTransient: query !== ''},
  });
}

/** Returns the clients who already have the typed phone number. */
export function useClientsWithPhone(phoneText: string): ClientSummary[] {
  const phone = useDebouncedValue(phoneText.trim());
  const {data} = useQuery({
    queryKey: ['clients', 'phone', phone],
    queryFn: ({signal}) => listClients({phone}, {signal}),
    enabled: phone.length >= NATIONAL_NUMBER_LENGTH,
    meta: {isTransient: true},
  });
  return data?.items ?? [];
}

function useStoreClient(): (client: ClientDetail) => void {
  const queryClient = useQueryClient();
  return client =>
    queryClient.setQueryData(
      buildClientDetailQuery(client.id).queryKey,
      client,
    );
}

export function useCreateClient(): UseMutationResult<
  ClientDetail,
  Error,
  ClientCreate
> {
  return useApiMutation({
    mutationFn: createClient,
    onSuccess: useStoreClient(),
    isErrorInline: true,
  });
}

export function useUpdateClient(
  clientId: string,
  {isErrorInline = true}: {isErrorInline?: boolean} = {},
): UseMutationResult<ClientDetail, Error, ClientUpdate> {
  return useApiMutation({
    mutationFn: (update: ClientUpdate) => updateClient(clientId, update),
    onSuccess: useStoreClient(),
    isErrorInline,
  });
}
