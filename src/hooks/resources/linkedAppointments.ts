import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  listCaseAppointments,
  listClientAppointments,
  type LinkedAppointmentPage,
} from '../../api/generated/client';
import {cursorPagination} from '../../api/pagination';

export interface AppointmentOwner {
  type: 'case' | 'client';
  id: string;
  /** The page that the owner's detail embeds. It shows at once and offline. */
  firstPage: LinkedAppointmentPage;
}

export function useLinkedAppointments({
  type,
  id,
  firstPage,
}: AppointmentOwner): UseInfiniteQueryResult<
  InfiniteData<LinkedAppointmentPage>
> {
  const fetchPage =
    type === 'case' ? listCaseAppointments : listClientAppointments;
  return useInfiniteQuery({
    queryKey: ['linkedAppointments', 'list', {type, id}],
    queryFn: ({pageParam, signal}) =>
      fetchPage(id, {cursor: pageParam}, {signal}),
    ...cursorPagination,
    initialData: {pages: [firstPage], pageParams: [null]},
    meta: {isTransient: true},
  });
}
