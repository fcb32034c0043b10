import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {agendaQuery} from '../../api/agendaQuery';
import type {Agenda} from '../../api/generated/client';
import {CASE_DETAILS_KEY} from './cases';

export function useAgenda(): UseQueryResult<Agenda> {
  return useQuery(agendaQuery);
}

/**
 * Returns the latest version of a hearing or a deadline among `detail`, the cached agenda and the
 * cached cases, so that its screen opens at once and offline.
 */
export function useLatestAgendaItem<Item extends {id: string; version: number}>(
  itemId: string,
  detail: Item | undefined,
  selectItems: (agenda: Agenda) => Item[],
): Item | undefined {
  const queryClient = useQueryClient();
  const cachedItems = [agendaQuery.queryKey, CASE_DETAILS_KEY]
    .flatMap((queryKey: QueryKey) =>
      queryClient.getQueriesData<Agenda>({queryKey}),
    )
    .flatMap(([, agenda]) => (agenda ? selectItems(agenda) : []))
    .filter(({id}) => id === itemId);

  return cachedItems.reduce<Item | undefined>(
    (latest, item) =>
      latest && latest.version >= item.version ? latest : item,
    detail,
  );
}
