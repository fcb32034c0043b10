// Details are fetched one at a time, which leaves a weak connection free for the open screen.
import type {QueryClient, QueryKey} from '@tanstack/react-query';
import {agendaQuery} from '../api/agendaQuery';
import {upcomingAppointmentsQuery} from '../api/upcomingAppointmentsQuery';
import {
  buildAppointmentDetailQuery,
  buildAppointmentListQuery,
} from '../hooks/appointments';
import {buildBalanceQuery} from '../hooks/balances';
import {
  buildCaseDetailQuery,
  buildCaseListQuery,
  OPEN_CASES_FILTER,
} from '../hooks/cases';
import {MINUTE_MS} from '../utils/dates';

/** Applies to appointments, hearings and deadlines, each soonest first. */
const MAX_EVENT_COUNT = 30;

/** A list does not reveal every change to a detail, so details are also refetched by age. */
const MAX_DETAIL_AGE_MS = 12 * 60 * MINUTE_MS;

function getRecentDetail(
  queryClient: QueryClient,
  queryKey: QueryKey,
): {version: number} | undefined {
  const state = queryClient.getQueryState<{version: number}>(queryKey);
  const isRecent =
    state && Date.now() - state.dataUpdatedAt < MAX_DETAIL_AGE_MS;
  return isRecent ? state.data : undefined;
}

export async function prefetchAppointments(
  queryClient: QueryClient,
): Promise<void> {
  await queryClient.infiniteQuery(buildAppointmentListQuery('pending'));
  const appointments = await queryClient.query(upcomingAppointmentsQuery);
  for (const {id, version} of appointments.slice(0, MAX_EVENT_COUNT)) {
    const detailQuery = buildAppointmentDetailQuery(id);
    if (
      getRecentDetail(queryClient, detailQuery.queryKey)?.version !== version
    ) {
      await queryClient.query(buildBalanceQuery({appointmentId: id}));
      await queryClient.query(detailQuery);
    }
  }
}

export async function prefetchCases(queryClient: QueryClient): Promise<void> {
  const {pages} = await queryClient.infiniteQuery(
    buildCaseListQuery(OPEN_CASES_FILTER),
  );
  const {hearings, deadlines} = await queryClient.query(agendaQuery);
  const appointments = await queryClient.query(upcomingAppointmentsQuery);
  // The case of tomorrow's hearing may be beyond the list's first page.
  const upcomingCaseIds = [hearings, deadlines, appointments].flatMap(events =>
    events.slice(0, MAX_EVENT_COUNT).flatMap(({caseId}) => caseId ?? []),
  );
  const listedCaseIds = pages[0].items.map(({id}) => id);

  for (const caseId of new Set([...upcomingCaseIds, ...listedCaseIds])) {
    const detailQuery = buildCaseDetailQuery(caseId);
    if (getRecentDetail(queryClient, detailQuery.queryKey) === undefined) {
      await queryClient.query(buildBalanceQuery({caseId}));
      await queryClient.query(detailQuery);
    }
  }
}
