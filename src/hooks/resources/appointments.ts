import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  AppointmentStatus,
  getAppointment,
  getAppointmentSummary,
  listAppointments,
  type AppointmentDetail,
  type AppointmentListItem,
  type AppointmentPage,
  type AppointmentSummary,
} from '../../api/generated/client';
import {
  cursorPagination,
  flattenPages,
  type CursorQueryOptions,
} from '../../api/pagination';
import type {QueryResult} from '../../types/query';
import {useDateFormatter} from '../useDateFormatter';

/** The detail's own fields are undefined while only the list item is cached. */
export type Appointment = AppointmentListItem & Partial<AppointmentDetail>;

type AppointmentPages = InfiniteData<AppointmentPage>;

export function hasDetail(
  appointment: Appointment,
): appointment is AppointmentDetail {
  return appointment.history !== undefined;
}

export function buildAppointmentListQuery(
  status: AppointmentStatus,
): CursorQueryOptions<AppointmentPage> {
  return {
    queryKey: ['appointments', 'list', {status}],
    queryFn: ({pageParam, signal}) =>
      listAppointments({status, cursor: pageParam}, {signal}),
    ...cursorPagination,
  };
}

export function buildAppointmentDetailQuery(
  appointmentId: string,
): UseQueryOptions<AppointmentDetail> {
  return {
    queryKey: ['appointments', 'detail', appointmentId],
    queryFn: ({signal}) => getAppointment(appointmentId, {signal}),
  };
}

export function useAppointmentList(
  status: AppointmentStatus,
): UseInfiniteQueryResult<AppointmentPages> {
  return useInfiniteQuery(buildAppointmentListQuery(status));
}

export function useAppointmentSummary(): UseQueryResult<AppointmentSummary> {
  // The date is in the key so that a count from before midnight is never shown as today's.
  const {today} = useDateFormatter();
  return useQuery({
    queryKey: ['appointments', 'summary', today],
    queryFn: ({signal}) => getAppointmentSummary({signal}),
  });
}

/** Returns the cached list item until the detail has loaded, so a detail opens at once. */
export function useAppointment(
  appointmentId: string,
): QueryResult<Appointment> {
  const {
    data: detail,
    error,
    refetch,
  } = useQuery(buildAppointmentDetailQuery(appointmentId));
  const listItem = findListItem(useQueryClient(), appointmentId);
  const isListItemNewer =
    listItem && (!detail || listItem.version > detail.version);

  return {
    data: isListItemNewer ? {...detail, ...listItem} : detail,
    error,
    refetch,
  };
}

/** Returns the `onSuccess` of a write: it caches the detail and updates the row in every list. */
export function useStoreAppointment(): (
  appointment: AppointmentDetail,
) => void {
  const queryClient = useQueryClient();

  return appointment => {
    queryClient.setQueryData(
      buildAppointmentDetailQuery(appointment.id).queryKey,
      appointment,
    );
    for (const status of Object.values(AppointmentStatus)) {
      queryClient.setQueryData<AppointmentPages>(
        buildAppointmentListQuery(status).queryKey,
        list =>
          list && {
            ...list,
            pages: list.pages.map(page => ({
              ...page,
              items: page.items
                .map(item => (item.id === appointment.id ? appointment : item))
                .filter(item => item.status === status),
            })),
          },
      );
    }
  };
}

function findListItem(
  queryClient: QueryClient,
  appointmentId: string,
): AppointmentListItem | undefined {
  // A list that is not on screen may still hold an older version of the appointment.
  return Object.values(AppointmentStatus)
    .flatMap(status =>
      flattenPages(
        queryClient.getQueryData<AppointmentPages>(
          buildAppointmentListQuery(status).queryKey,
        ),
      ),
    )
    .filter(item => item.id === appointmentId)
    .sort((first, second) => second.version - first.version)
    .at(0);
}
