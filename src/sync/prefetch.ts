// Details are fetched one at a time, which leaves a weak connection free for the open screen.
import type {QueryClient, QueryKey} from '@tanstack/react-query';
import {agendaQuery} from '../api/agendaQuery';
import {IncomePeriod} from '../api/generated/client';
import {upcomingAppointmentsQuery} from '../api/upcomingAppointmentsQuery';
import {
  buildAppointmentDetailQuery,
  buildAppointmentListQuery,
} from '../hooks/resources/appointments';
import {buildAvailabilityQuery} from '../hooks/resources/availability';
import {buildBalanceQuery} from '../hooks/resources/balances';
import {
  buildCaseDetailQuery,
  buildCaseListQuery,
  OPEN_CASES_FILTER,
} from '../hooks/resources/cases';
import {buildIncomeQuery, debtListQuery} from '../hooks/resources/income';
import {getLocalDate, MINUTE_MS} from '../utils/dates';

/** Applies to appointments, hearings and deadlines, each soonest first. */
const MAX_EVENT_COUNT = 30;

/** A list does not reveal every change to a detail, so details are also refetched by age. */
const MAX_DETAIL_AGE_MS = 12 * 60 * MINUTE_MS;

const MAX_INCOME_AGE_MS = 60 * MINUTE_MS;

function getDataAgeMs(queryClient: QueryClient, queryKey: QueryKey): number {
  return Date.now() - (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0);
}

function getRecentDetail(
  queryClient: QueryClient,
  queryKey: QueryKey,
): {version: number} | undefined {
  return getDataAgeMs(queryClient, queryKey) < MAX_DETAIL_AGE_MS
    ? queryClient.getQueryData(queryKey)
    : undefined;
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

export async function prefetchAvailability(
  queryClient: QueryClient,
  timeZone: string,
): Promise<void> {
  const today = getLocalDate(Date.now(), timeZone);
  await queryClient.query(buildAvailabilityQuery(today));
}

export async function prefetchIncome(queryClient: QueryClient): Promise<void> {
  for (const period of Object.values(IncomePeriod)) {
    const incomeQuery = buildIncomeQuery({period});
    if (getDataAgeMs(queryClient, incomeQuery.queryKey) >= MAX_INCOME_AGE_MS) {
      await queryClient.infiniteQuery(incomeQuery);
    }
  }
  if (getDataAgeMs(queryClient, debtListQuery.queryKey) >= MAX_INCOME_AGE_MS) {
    await queryClient.infiniteQuery(debtListQuery);
  }
}
