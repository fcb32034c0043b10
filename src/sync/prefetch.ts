import type {QueryClient, QueryKey} from '@tanstack/react-query';
import {upcomingAppointmentsQuery} from '../api/upcomingAppointmentsQuery';
import {
  buildAppointmentDetailQuery,
  buildAppointmentListQuery,
} from '../hooks/appointments';
import {MINUTE_MS} from '../utils/dates';

const MAX_APPOINTMENT_COUNT = 30;

/** A detail embeds other records, whose changes do not increment its `version`. */
const MAX_DETAIL_AGE_MS = 12 * 60 * MINUTE_MS;

function isDetailCurrent(
  queryClient: QueryClient,
  queryKey: QueryKey,
  version: number,
): boolean {
  const state = queryClient.getQueryState<{version: number}>(queryKey);
  return (
    state?.data?.version === version &&
    Date.now() - state.dataUpdatedAt < MAX_DETAIL_AGE_MS
  );
}

// Details are fetched one at a time, which leaves a weak connection free for the open screen.

export async function prefetchAppointments(
  queryClient: QueryClient,
): Promise<void> {
  await queryClient.infiniteQuery(buildAppointmentListQuery('pending'));
  const appointments = await queryClient.query(upcomingAppointmentsQuery);
  for (const {id, version} of appointments.slice(0, MAX_APPOINTMENT_COUNT)) {
    const detailQuery = buildAppointmentDetailQuery(id);
    if (!isDetailCurrent(queryClient, detailQuery.queryKey, version)) {
      await queryClient.query(detailQuery);
    }
  }
}
